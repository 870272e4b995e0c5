import { randomUUID } from 'node:crypto';
import { api, LIMITS } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { brokered, chatting, say } from '../chat/couples';
import { Moderator, openReportsOn } from '../moderation/moderator';
import { useWorld } from '../support';

const world = useWorld();

test('a report changes nothing for the member reported, however many there are', async () => {
  const { him, her } = await chatting(world);
  const body = { profileId: him.profileId, reason: 'underage' } as const;
  for (let sent = 0; sent < LIMITS.reportsPerDay; sent++) await her.call(api.report, { body });
  expect((await her.attempt(api.report, { body })).body.code).toBe('daily_limit');
  expect(await openReportsOn(world, him)).toHaveLength(LIMITS.reportsPerDay);
  expect(await her.feed()).toMatchObject([{ profileId: him.profileId }]);
  expect(await him.list(api.conversations)).toMatchObject([{ state: 'active' }]);
});

test('a broker without a profile can be reported', async () => {
  const { broker, her } = await brokered(world);
  await her.call(api.report, { body: { userId: broker.userId, reason: 'other' } });
  expect(await openReportsOn(world, broker)).toHaveLength(1);
});

test('either side of a blocked chat can report, and so can someone who blocked from the feed', async () => {
  const { him, her } = await chatting(world);
  const passerBy = await world.join('Charu', 'female');
  await passerBy.sync(him);
  for (const blocker of [her, passerBy]) {
    await blocker.call(api.block, { body: { profileId: him.profileId } });
    await blocker.call(api.report, { body: { profileId: him.profileId, reason: 'harassment' } });
  }
  await him.call(api.report, { body: { profileId: her.profileId, reason: 'fake' } });
  expect([(await openReportsOn(world, him)).length, (await openReportsOn(world, her)).length]).toEqual([
    2, 1,
  ]);
});

test('a chat can be reported after the other side removed their profile', async () => {
  const { him, her, id } = await chatting(world);
  await say(him, id, 'A threat');
  await him.call(api.removeProfile, { params: { id: him.profileId } });
  expect(await her.list(api.conversations)).toMatchObject([{ other: null, otherProfileId: him.profileId }]);
  await her.call(api.report, {
    body: { profileId: him.profileId, conversationId: id, reason: 'harassment' },
  });
  const [report] = await openReportsOn(world, him);
  expect((await (await Moderator.signedIn(world)).open(report!)).html).toContain('A threat');
});

test('someone who withdraws an abusive note and hides can be reported with it, and blocked', async () => {
  const [him, her, stranger] = [
    await world.join('Arjun', 'male'),
    await world.join('Bhavna', 'female'),
    await world.join('Charu'),
  ];
  await him.sync(her);
  const { id } = await him.call(api.sendInterest, {
    body: { fromProfileId: him.profileId, toProfileId: her.profileId, note: 'An insult' },
  });
  await him.call(api.withdrawInterest, { params: { id } });
  await him.call(api.removeProfile, { params: { id: him.profileId } });

  const [row] = await her.inbox();
  expect(row).toMatchObject({ other: null, otherProfileId: him.profileId });
  const body = { profileId: row.otherProfileId, approachId: row.id, reason: 'harassment' } as const;
  const [hers, strangers] = [await her.call(api.report, { body }), await stranger.call(api.report, { body })];
  const moderator = await Moderator.signedIn(world);
  expect((await moderator.open(`/reports/${hers.id}`)).html).toContain('An insult');
  expect((await moderator.open(`/reports/${strangers.id}`)).html).not.toContain('An insult');

  await her.call(api.block, { body: { profileId: row.otherProfileId } });
  expect(await her.inbox()).toEqual([]);
});

test('someone seen only in the feed can be reported after they block or pause, with no sign of which', async () => {
  const her = await world.join('Bhavna', 'female');
  const [blocker, pauser] = [await world.join('Arjun', 'male'), await world.join('Sunil', 'male')];
  await her.sync(blocker, pauser);
  await blocker.call(api.block, { body: { phoneHash: her.hash } });
  await pauser.call(api.updateProfile, { params: { id: pauser.profileId }, body: { state: 'paused' } });

  for (const profileId of [blocker.profileId, pauser.profileId, randomUUID()]) {
    const { status, body } = await her.attempt(api.report, { body: { profileId, reason: 'fake' } });
    expect([status, body]).toEqual([200, { id: expect.any(String) }]);
  }
  for (const him of [blocker, pauser]) expect(await openReportsOn(world, him)).toHaveLength(1);
});

test('neither someone else’s chat nor one’s own profile can be reported', async () => {
  const { him, id } = await chatting(world);
  const stranger = await world.join('Sunil', 'male');
  const report = async (target: object) =>
    (await stranger.attempt(api.report, { body: { reason: 'fake', ...target } })).body.code;
  expect(await report({ userId: him.userId, conversationId: id })).toBe('not_found');
  expect(await report({ profileId: stranger.profileId })).toBe('own_account');
  expect(await openReportsOn(world, him)).toEqual([]);
});

test('a moderator sees the latest messages that were attached, and no others', async () => {
  const { him, her, id } = await chatting(world);
  await say(him, id, ...Array.from({ length: 51 }, (_, place) => `Message number ${place}.`));
  const about = { profileId: him.profileId, reason: 'harassment' } as const;
  const withChat = await her.call(api.report, { body: { ...about, conversationId: id } });
  const without = await her.call(api.report, { body: about });
  await say(him, id, 'Sent afterwards');
  await him.call(api.deleteMe);

  const moderator = await Moderator.signedIn(world);
  const { html } = await moderator.open(`/reports/${withChat.id}`);
  expect(html.match(/Message number \d+/g)).toEqual(
    Array.from({ length: 50 }, (_, place) => `Message number ${place + 1}`),
  );
  expect(html).not.toContain('Sent afterwards');
  expect((await moderator.open(`/reports/${without.id}`)).html).not.toContain('Message number');
});
