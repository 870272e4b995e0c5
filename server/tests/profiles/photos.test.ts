import { randomBytes } from 'node:crypto';
import { api, LIMITS } from '@matchmaking/contract';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import { at, linkedPair, refusalOf } from '../support/scenes';

const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const snapshot = await canvas(60, 40).jpeg().toBuffer();

describe('photos', () => {
  const world = useWorld();
  const upload = (person, photo = snapshot, headers?) =>
    person.attempt(api.addPhoto, { ...at(person), photo, headers });
  const download = (person, photoId, headers?) => person.attempt(api.photo, { params: { photoId }, headers });

  async function storedFiles() {
    const names = [];
    for await (const name of world.services.photos.names()) names.push(name);
    return names.length;
  }

  it('come back upright, shrunk and without metadata', async () => {
    const asha = await world.join('Asha', 'female');
    const fromCamera = await canvas(3000, 2000)
      .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '18/1 31/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const [photoId] = (await upload(asha, fromCamera)).body.photoIds;
    const { width, height, exif, orientation } = await sharp(
      (await download(asha, photoId)).bytes,
    ).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 853, height: 1280 });
  });

  it('are served only while the profile may be seen, cached copies included', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    const [photoId] = (await upload(bhavna)).body.photoIds;
    const cached = { 'if-none-match': (await download(arjun, photoId)).headers.get('etag') };
    expect((await download(arjun, photoId, cached)).status).toBe(304);
    expect((await download(await world.join('Stranger'), photoId)).status).toBe(404);
    await bhavna.call(api.updatePrivacy, { ...at(bhavna), body: { visibleDegree: 0 } });
    expect((await download(arjun, photoId, cached)).status).toBe(404);
  });

  it.each([
    ['a text file', () => Buffer.from('my biodata'), /not a photo/],
    [
      'a drawing',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      /not a photo/,
    ],
    ['a cut-off photo', () => snapshot.subarray(0, 200), /not a photo/],
    ['a file over 15 MB', () => randomBytes(LIMITS.photoBytes + 1), /15 MB/],
    ['81 megapixels', () => canvas(9000, 9000).png().toBuffer(), /megapixels/],
  ])('refuse %s by its cause, and keep the rest', async (_, file, message) => {
    const asha = await world.join('Asha', 'female');
    const { photoIds } = (await upload(asha)).body;
    expect((await upload(asha, await file())).body.message).toMatch(message);
    expect((await asha.call(api.managedProfile, at(asha))).photoIds).toEqual(photoIds);
  });

  it('stop at six, and leave no file behind when refused, replayed or removed', async () => {
    const asha = await world.join('Asha', 'female');
    const before = await storedFiles();
    for (let again = 0; again < 2; again++) await upload(asha, snapshot, { 'idempotency-key': 'first' });
    await Promise.all(Array.from({ length: 6 }, () => upload(asha)));
    expect(await refusalOf(upload(asha))).toBe('422 too_many_photos');
    expect((await storedFiles()) - before).toBe(12);

    const reversed = (await asha.call(api.managedProfile, at(asha))).photoIds.toReversed();
    await asha.call(api.orderPhotos, { ...at(asha), body: { photoIds: reversed } });
    const left = await asha.call(api.removePhoto, { params: { id: asha.profileId, photoId: reversed[0] } });
    expect(left.photoIds).toEqual(reversed.slice(1));
    await asha.call(api.removeProfile, at(asha));
    expect(await storedFiles()).toBe(before);
  });
});
