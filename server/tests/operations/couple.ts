import { api } from '@matchmaking/contract';
import sharp from 'sharp';
import { expect } from 'vitest';
import { Person, type Site } from '../support/person';

// Tabs, line breaks and backslashes are what a copy between databases gets wrong.
const GREETING = 'नमस्ते 🙏\tAsha\n\\N \\. "hello"';

function portrait() {
  return sharp({ create: { width: 600, height: 800, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** Two linked members with published profiles. */
export async function neighbours(site: Site) {
  const [asha, bala] = [await Person.join(site, 'Asha', 'female'), await Person.join(site, 'Bala', 'male')];
  await asha.sync(bala);
  await bala.sync(asha);
  return { asha, bala };
}

/** A little of everything that is stored: members, links, a photo, a conversation. The result is plain data. */
export async function seedCouple(site: Site) {
  const { asha, bala } = await neighbours(site);
  const { photoIds } = await asha.call(api.addPhoto, {
    params: { id: asha.profileId },
    photo: await portrait(),
  });
  const conversationId = await bala.connectWith(asha);
  const socket = await bala.openSocket();
  await socket.send(conversationId, GREETING);
  socket.close();
  const { phone, token, profileId } = bala;
  return { bala: { phone, token, profileId }, ashaPhone: asha.phone, photoId: photoIds[0], conversationId };
}

/** The old token works, all of it reads back, and new rows can be added beside it. */
export async function expectCoupleIntact(site: Site, seeded: Awaited<ReturnType<typeof seedCouple>>) {
  const { photoId, conversationId, ashaPhone } = seeded;
  const bala = Object.assign(new Person(site), seeded.bala);
  expect(await bala.call(api.me)).toMatchObject({ name: 'Bala', phone: bala.phone });
  expect(await bala.list(api.messages, { params: { id: conversationId } })).toMatchObject([
    { body: GREETING },
  ]);
  const photo = await bala.attempt(api.photo, { params: { photoId } });
  expect(await sharp(photo.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 600 });

  const newcomer = await Person.join(site, 'Chetan', 'male');
  await newcomer.sync(bala);
  expect(await newcomer.feed()).toMatchObject([{ firstName: 'Asha', degree: 2, photoId }]);
  await newcomer.sync(Object.assign(new Person(site), { phone: ashaPhone }));
  expect(await newcomer.feed()).toMatchObject([{ firstName: 'Asha', degree: 1 }]);
}
