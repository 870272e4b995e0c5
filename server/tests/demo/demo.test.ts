import { api } from '@matchmaking/contract';
import { beforeAll, expect, test } from 'vitest';
import { loadDemo } from '../../src/demo/load-demo';
import { members } from '../../src/members/tables';
import { Moderator } from '../moderation/moderator';
import { useWorld } from '../support';

const world = useWorld();
const memberCount = () => world.services.database.db.$count(members);
let guide = '';
let membersAfterInterruption = 0;

beforeAll(async () => {
  const photos = { ...world.services.photos, put: () => Promise.reject(new Error('The disk is full')) };
  await expect(loadDemo({ ...world.services, photos })).rejects.toThrow('The disk is full');
  membersAfterInterruption = await memberCount();
  guide = (await loadDemo(world.services)).join('\n');
}, 300_000);

async function signInAs(name: string) {
  const person = world.person(name);
  person.phone = `+91${new RegExp(`(\\d+) (\\d+)  ${name}`).exec(guide)!.slice(1).join('')}`;
  await person.signIn();
  const profiles = await person.list(api.myProfiles);
  return Object.assign(person, { profiles, profileId: profiles[0]!.id });
}

test('an interrupted load leaves nobody behind, and a finished one is not repeated', async () => {
  const loaded = await memberCount();
  expect([membersAfterInterruption, loaded > 250]).toEqual([0, true]);
  expect((await loadDemo(world.services)).join('\n')).toBe(guide);
  expect(await memberCount()).toBe(loaded);
});

test('the seeker has a feed at every degree, with photos and connectors, and things to answer', async () => {
  const seeker = await signInAs('Ananya');
  const feed = await seeker.feed();
  for (const degree of [1, 2, 3])
    expect(feed.filter((card) => card.degree === degree).length).toBeGreaterThan(1);
  expect(feed.filter(({ connectorCount }) => connectorCount > 0).length).toBeGreaterThan(20);
  expect((await seeker.attempt(api.photo, { params: { photoId: feed[0]!.photoId! } })).ok).toBe(true);
  expect(await seeker.inbox('received')).toHaveLength(3);
  expect((await seeker.inbox('introductions')).map(({ state }) => state)).toEqual(['open', 'connected']);

  const [chat] = await seeker.list(api.conversations);
  expect(chat).toMatchObject({ unread: 1, other: { firstName: 'Rohan' }, broker: { name: 'Lata Gokhale' } });
  expect(await (await signInAs('Rohan')).list(api.conversations)).toMatchObject([{ id: chat!.id }]);
});

test('the parent runs two profiles, each with an interest waiting', async () => {
  const parent = await signInAs('Sunita');
  expect(parent.profiles.map(({ relation }) => relation).sort()).toEqual(['daughter', 'son']);
  for (const { id } of parent.profiles) {
    parent.profileId = id;
    expect((await parent.inbox()).map(({ state }) => state)).toContain('pending');
  }
});

test('the broker has requests to answer and points to redeem', async () => {
  const broker = await signInAs('Lata');
  expect((await broker.call(api.attention)).brokerRequests).toBe(2);
  expect(await broker.call(api.rewards)).toMatchObject({ available: 550, pending: 500, underReview: false });
  const card = (await broker.list(api.giftCards)).find(({ pointsCost }) => pointsCost === 500)!;
  expect((await broker.call(api.redeem, { body: { giftCardId: card.id } })).code).toMatch(/^DEMO-/);
});

test('a newcomer who adds the printed contacts gets a full feed', async () => {
  const newcomer = await world.join('Asha', 'female');
  const printed = guide.match(/\d{5} \d{5}/g)!.map((number) => `+91${number.replace(' ', '')}`);
  await newcomer.sync(...printed.slice(4).map((phone) => Object.assign(world.person(), { phone })));
  expect((await newcomer.feed()).length).toBeGreaterThan(40);
});

test('the printed password opens a queue with reports in it', async () => {
  const [, name = '', password = ''] = /Name: (\S+) +Password: (\S+)/.exec(guide)!;
  const moderator = new Moderator(world);
  await moderator.submit('/sign-in', { name, password });
  expect((await moderator.open('')).html.match(/Under 18|Harassment|Fake profile/g)).toEqual([
    'Under 18',
    'Harassment',
    'Fake profile',
  ]);
});
