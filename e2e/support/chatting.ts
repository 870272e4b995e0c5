import { api } from '@matchmaking/contract';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { eventually, type Person, type World } from '../../server/tests/support';
import { button, openTab } from './controls';

/** Asha and Ravi, who have saved each other's numbers. */
export async function acquaintances(world: World) {
  const asha = await world.join('Asha Rao', 'female');
  const ravi = await world.join('Ravi Menon', 'male');
  await asha.sync(ravi);
  await ravi.sync(asha);
  return { asha, ravi };
}

export async function couple(world: World) {
  const { asha, ravi } = await acquaintances(world);
  return { asha, ravi, conversationId: await asha.connectWith(ravi) };
}

/** Two who accepted this broker's introduction. */
export async function introducedCouple(world: World, broker: Person) {
  const { asha, ravi } = await acquaintances(world);
  await broker.sync(asha, ravi);
  await broker.represent(asha);
  const body = {
    profileAId: asha.profileId,
    profileBId: ravi.profileId,
    note: 'Both teach.',
    vouched: true,
  } as const;
  const params = { id: (await broker.call(api.introduce, { body })).id };
  await asha.call(api.acceptIntroduction, { params, body: { profileId: asha.profileId } });
  await ravi.call(api.acceptIntroduction, { params, body: { profileId: ravi.profileId } });
  const [conversation] = await asha.list(api.conversations);
  return { asha, ravi, conversationId: conversation!.id };
}

/** Sends messages from outside any browser. */
export async function say(person: Person, conversationId: string, ...bodies: string[]) {
  const socket = await person.openSocket();
  for (const body of bodies) expect(await socket.send(conversationId, body)).toMatchObject({ ok: true });
  socket.close();
}

/** What the server holds, oldest first. */
export async function storedBodies(person: Person, id: string) {
  return (await person.list(api.messages, { params: { id } })).map(({ body }) => body).reverse();
}

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const bubble = (page: Page, text: string) => page.getByRole('listitem').filter({ hasText: text });

export async function openChat(page: Page, name: string) {
  await openTab(page, 'Chats');
  await button(page, new RegExp(`^${name}`)).click();
  await page.getByRole('list', { name: 'Messages' }).waitFor();
}

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** The given texts in the order in which the thread shows them, from the top. */
export async function shownOrder(page: Page, texts: string[]) {
  const tops = await Promise.all(texts.map(async (text) => (await bubble(page, text).boundingBox())!.y));
  return texts.toSorted((a, b) => tops[texts.indexOf(a)]! - tops[texts.indexOf(b)]!);
}

/** Waits until what the device has stored under a key (null: under all of them) passes the check. */
export function untilStored(page: Page, key: string | null, check: (stored: string) => boolean) {
  const read = key ? `localStorage.getItem('${key}') ?? ''` : 'JSON.stringify(localStorage)';
  return eventually(
    async () => check(await page.evaluate<string>(read)),
    `storage to pass ${check.toString()}`,
  );
}
