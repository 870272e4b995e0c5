import { randomBytes } from 'node:crypto';
import { api, LIMITS, mobileNumbersIn } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { addressBooks } from '../../src/network/tables';
import { useWorld, type Person } from '../support';
import { chain, connector, namesInFeed } from './people';

const world = useWorld();
const strangers = (count: number) => Array.from({ length: count }, () => randomBytes(32).toString('hex'));
const send = (person: Person, hashes: string[], mode?: 'add') =>
  person.attempt(api.syncContacts, { body: { hashes, mode } });
const contactCount = async (person: Person) => (await person.call(api.networkSummary)).contactCount;
const pair = async () => [await world.join('Asha', 'female'), await world.join('Ravi', 'male')] as const;
const hashesIn = (...entries: string[]) =>
  entries
    .flatMap((entry) => mobileNumbersIn(entry))
    .map((phone) => world.services.secrets.digestOfPhone(phone));

describe('a sync', () => {
  it('replaces the contacts, or adds to them when asked', async () => {
    const [asha, ravi] = await pair();
    const [dev, omar] = [await world.join('Dev', 'male'), await world.join('Omar', 'male')];
    await asha.sync(ravi);
    await asha.sync(dev);
    expect(await namesInFeed(asha)).toEqual(['Dev']);
    await send(asha, [omar.hash], 'add');
    expect((await namesInFeed(asha)).sort()).toEqual(['Dev', 'Omar']);
  });

  it("ignores repeats, letter case and the member's own number", async () => {
    const [asha, ravi] = await pair();
    const { body } = await send(asha, [asha.hash, ravi.hash.toUpperCase(), ravi.hash]);
    expect(body).toEqual({
      memberCount: 1,
      found: [1, 2].map((position) => ({ position, userId: ravi.userId })),
    });
    expect(await contactCount(asha)).toBe(1);
  });

  it('finds a member whose mobile is saved after a landline, among service codes and blanks', async () => {
    const [asha, ravi] = await pair();
    await send(asha, hashesIn('*123#', '', '198', `020 2567 8901 / 0${ravi.phone.slice(3)}`));
    expect(await asha.feed()).toMatchObject([{ firstName: 'Ravi', degree: 1 }]);
    expect(await contactCount(asha)).toBe(1);
  });

  it('stores neither the hash that was sent nor a part of it', async () => {
    const [asha, ravi] = await pair();
    await asha.sync(ravi);
    const stored = JSON.stringify(await world.services.database.db.select().from(addressBooks));
    expect(stored).toContain(world.services.secrets.numberKey(ravi.hash));
    expect(stored.replaceAll('-', '')).not.toContain(ravi.hash.slice(0, 16));
  });

  it('keeps the earlier links when it is refused', async () => {
    const [asha, ravi] = await pair();
    await asha.sync(ravi);
    const halfRead = await send(asha, [...strangers(2000), 'not a hash']);
    const tooMany = await send(asha, strangers(LIMITS.contacts + 1));
    const tooManyInAll = await send(asha, strangers(LIMITS.contacts), 'add');

    expect([halfRead, tooMany, tooManyInAll].map(({ status }) => status)).toEqual([422, 422, 422]);
    expect(tooMany.body.message).toContain('10,000');
    expect(tooManyInAll.body).toMatchObject({
      code: 'too_many_contacts',
      message: expect.stringContaining('10,000'),
    });
    expect(await contactCount(asha)).toBe(1);
    expect(await namesInFeed(asha)).toEqual(['Ravi']);
  });

  it('accepts 15,000 new numbers in 30 days, not counting those already held', async () => {
    const asha = await world.join('Asha');
    const first = strangers(10_000);
    const second = [...first.slice(5000), ...strangers(5000)];
    for (const hashes of [first, first, second, second.slice(1)])
      expect((await send(asha, hashes)).ok).toBe(true);

    const refusal = await send(asha, strangers(1), 'add');
    expect(refusal.body).toMatchObject({
      code: 'too_many_new_contacts',
      message: expect.stringContaining('15,000'),
    });
    expect(await contactCount(asha)).toBe(9999);
    world.clock.advance({ days: 30, minutes: 1 });
    expect((await send(asha, strangers(1), 'add')).ok).toBe(true);
  });

  it('loses no number when two devices add at once', async () => {
    const asha = await world.join('Asha');
    await Promise.all(Array.from({ length: 6 }, () => send(asha, strangers(5), 'add')));
    expect(await contactCount(asha)).toBe(30);
  });

  it('is undone by removing the contacts, which keeps the links that others made', async () => {
    const [asha, ravi] = await pair();
    const dev = await world.join('Dev', 'male');
    await Promise.all([asha.sync(ravi), ravi.sync(), dev.sync(asha)]);
    await asha.call(api.removeContacts);

    expect(await asha.call(api.me)).toMatchObject({ lastSyncedAt: null });
    expect(await contactCount(asha)).toBe(0);
    expect([await namesInFeed(ravi), await namesInFeed(dev)]).toEqual([[], ['Asha']]);
  });
});

describe('a link', () => {
  it('needs only one of the two to have saved the other, and ends when neither has', async () => {
    const [asha, ravi] = await pair();
    await Promise.all([asha.sync(ravi), ravi.sync(asha)]);
    await asha.sync();
    expect([await namesInFeed(asha), await namesInFeed(ravi)]).toEqual([['Ravi'], ['Asha']]);
    await ravi.sync();
    expect([await namesInFeed(asha), await namesInFeed(ravi)]).toEqual([[], []]);
  });

  it('does not pass through someone who has not joined, until they do', async () => {
    const [asha, ravi] = await pair();
    const aunt = world.person('Aunt');
    await Promise.all([asha.sync(aunt), ravi.sync(aunt)]);
    expect(await asha.feed()).toEqual([]);
    await aunt.signUp();
    expect(await asha.feed()).toMatchObject([{ firstName: 'Ravi', degree: 2 }]);
  });

  it('ends with an account, and returns when the number joins again', async () => {
    const [asha, ravi] = await pair();
    await asha.sync(ravi);
    await ravi.call(api.deleteMe);
    expect((await asha.call(api.networkSummary)).reach.first).toBe(0);
    world.clock.advance({ minutes: 1 });
    await (await ravi.signUp()).publish('male');
    expect(await namesInFeed(asha)).toEqual(['Ravi']);
  });

  it('reaches a member who chose "Only people I saved" only from those they saved', async () => {
    const [asha, ravi] = await pair();
    await asha.sync(ravi);
    await ravi.call(api.updateMe, { body: { onlySavedContacts: true } });
    expect(await asha.sync(ravi)).toEqual({ memberCount: 0, found: [] });
    expect(await asha.feed()).toEqual([]);
    await ravi.sync(asha);
    expect(await namesInFeed(asha)).toEqual(['Ravi']);
  });

  it('is cut by a block, also one made before the other joined, and carries no path', async () => {
    const [asha, ravi] = await pair();
    const aunt = world.person('Aunt');
    await Promise.all([asha.sync(aunt), ravi.sync(aunt)]);
    const { id } = await asha.call(api.block, { body: { phoneHash: aunt.hash } });
    await aunt.signUp();
    expect([await asha.feed(), await ravi.feed()]).toEqual([[], []]);
    await asha.call(api.unblock, { params: { id } });
    expect(await namesInFeed(ravi)).toEqual(['Asha']);
  });
});

describe('my network', () => {
  it('names only saved contacts who are connectors or hold a profile that the viewer may see', async () => {
    const [asha, ravi] = await pair();
    const [lata, unsaved] = [await connector(world, 'Lata'), await connector(world, 'Unsaved')];
    const [quiet, hidden, paused] = [
      await world.join('Quiet'),
      await world.join('Hidden', 'male'),
      await world.join('Paused', 'male'),
    ];
    await hidden.call(api.updatePrivacy, { params: { id: hidden.profileId }, body: { visibleDegree: 0 } });
    await paused.call(api.updateProfile, { params: { id: paused.profileId }, body: { state: 'paused' } });
    await lata.call(api.updateMe, { body: { brokerMode: true } });
    await unsaved.sync(asha);

    expect(await asha.sync(quiet, ravi, hidden, world.person(), lata, paused)).toEqual({
      memberCount: 2,
      found: [
        { position: 1, userId: ravi.userId },
        { position: 4, userId: lata.userId },
      ],
    });
    expect(await asha.list(api.networkMembers, { query: { limit: 1 } })).toEqual([
      { userId: lata.userId, name: 'Lata', isBroker: true },
      { userId: ravi.userId, name: 'Ravi', isBroker: false },
    ]);
    expect(await asha.list(api.networkMembers, { query: { search: ' rAV' } })).toMatchObject([
      { name: 'Ravi' },
    ]);
    expect(await send(asha, [], 'add')).toMatchObject({ body: { memberCount: 2, found: [] } });
  });

  it('counts the members at each degree', async () => {
    const people = await Promise.all(Array.from({ length: 6 }, () => connector(world)));
    await chain(...people.slice(0, 5));
    await chain(people[5]!, people[1]!);
    expect(await people[0]!.call(api.networkSummary)).toEqual({
      contactCount: 1,
      memberCount: 1,
      reach: { first: 1, second: 2, third: 1 },
    });
  });
});
