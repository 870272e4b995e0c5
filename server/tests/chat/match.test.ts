import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { bornAgo, useWorld, type Person } from '../support';
import { brokered, chatting, marry } from './couples';

const world = useWorld();

const confirm = (person: Person, id: string) => person.attempt(api.confirmMatch, { params: { id } });
const matchSeenBy = async (person: Person, id: string) =>
  (await person.call(api.conversation, { params: { id } })).match;
const stateOf = async (person: Person) => (await person.list(api.myProfiles))[0]?.state;

test('the first confirmation changes no profile, and can be taken back', async () => {
  const { him, her, id } = await chatting(world);
  expect((await confirm(him, id)).body).toEqual({ matched: false });
  expect((await confirm(him, id)).body).toEqual({ matched: false });
  expect(await matchSeenBy(her, id)).toEqual({ mine: false, theirs: true, matchedAt: null });
  await him.call(api.retractMatch, { params: { id } });
  expect((await confirm(her, id)).body).toEqual({ matched: false });
  expect(await stateOf(him)).toBe('published');
});

test('the second takes both out of feeds and closes their other approaches, until they publish again', async () => {
  const { him, her, id } = await chatting(world);
  const rival = await world.join('Ravi', 'male');
  await rival.sync(her);
  await rival.call(api.sendInterest, {
    body: { fromProfileId: rival.profileId, toProfileId: her.profileId },
  });
  await marry(id, him, her);

  expect([await stateOf(him), await stateOf(her)]).toEqual(['matched', 'matched']);
  expect(await rival.feed()).toEqual([]);
  expect(await rival.inbox('sent')).toMatchObject([{ state: 'expired' }]);
  expect((await him.attempt(api.retractMatch, { params: { id } })).body).toMatchObject({ state: 'matched' });
  await her.call(api.updateProfile, { params: { id: her.profileId }, body: { state: 'published' } });
  expect((await confirm(him, id)).body).toEqual({ matched: true });
  expect(await rival.feed()).toMatchObject([{ profileId: her.profileId }]);
});

test('both confirming at once makes one match, paid once', async () => {
  const { broker, him, her, id } = await brokered(world);
  const replies = await Promise.all([him, her, him, her].map((side) => confirm(side, id)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect((await matchSeenBy(him, id)).matchedAt).not.toBeNull();
  expect(await broker.call(api.rewards)).toMatchObject({ available: 0, pending: 500 });
});

test('someone who confirmed in two chats is matched in only one', async () => {
  const { him, her, id } = await chatting(world);
  const other = await world.join('Charu', 'female');
  await other.sync(him);
  const otherId = await him.connectWith(other);
  await marry(id, him);
  await marry(otherId, him);
  const replies = await Promise.all([confirm(her, id), confirm(other, otherId)]);
  expect(replies.filter(({ body }) => body.matched)).toHaveLength(1);
  expect([await stateOf(her), await stateOf(other)].sort()).toEqual(['matched', 'published']);
  expect((await confirm(him, replies[0].body.matched ? otherId : id)).status).toBe(422);
});

test('a closed chat cannot confirm', async () => {
  const { him, her, id } = await chatting(world);
  await marry(id, him);
  await him.call(api.block, { body: { profileId: her.profileId } });
  expect((await confirm(her, id)).body).toMatchObject({ code: 'conversation_closed' });
});

test('a man can confirm from his 21st birthday, and a woman from her 18th', async () => {
  const him = await world.join('Arjun', 'male', { birthDate: bornAgo(21, -1) });
  const her = await world.join('Bhavna', 'female', { birthDate: bornAgo(18) });
  await him.sync(her);
  const id = await him.connectWith(her);
  await marry(id, her);
  expect(await confirm(him, id)).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('21') },
  });
  world.clock.advance({ days: 1 });
  expect((await confirm(him, id)).body).toEqual({ matched: true });
});
