import { api } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import {
  answering,
  at,
  brokeredPair,
  interest,
  introduction,
  publishFor,
  refusalOf,
  switchFor,
} from '../support/scenes';

const SENTENCE = 'This member has turned off introductions from you.';

describe('disabling a broker', () => {
  const world = useWorld();

  it.each(['arjun', 'bhavna'])(
    'by %s closes and hides a half-accepted introduction, and refuses the next',
    async (side) => {
      const scene = await brokeredPair(world);
      const { arjun, bhavna, devika } = scene;
      const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
      await arjun.call(api.acceptIntroduction, answering(id, arjun));
      expect(await scene[side].list(api.profileBrokers, at(scene[side]))).toMatchObject([
        { name: 'Devika', pendingApproaches: 1 },
      ]);

      await scene[side].call(api.disableBroker, switchFor(scene[side], devika));
      expect([await arjun.inbox('introductions'), await bhavna.inbox('introductions')]).toEqual([[], []]);
      expect((await devika.attempt(api.introduce, introduction(arjun, bhavna))).body.message).toBe(SENTENCE);
      expect(await devika.list(api.brokerClients)).toHaveLength(side === 'arjun' ? 0 : 1);
    },
  );

  it('gives the sentence even when it ended the broker’s sight of the profile, but a block comes first', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await arjun.call(api.updatePrivacy, { ...at(arjun), body: { visibleDegree: 0 } });
    await arjun.call(api.disableBroker, switchFor(arjun, devika));
    expect((await devika.attempt(api.introduce, introduction(arjun, bhavna))).body.message).toBe(SENTENCE);
    await bhavna.call(api.block, { body: { userId: devika.userId } });
    expect(await refusalOf(devika.attempt(api.introduce, introduction(arjun, bhavna)))).toBe('404 not_found');
  });

  it('leaves an open conversation, with the broker still named', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const { id } = await devika.call(api.sendInterest, interest(arjun, bhavna, { vouched: true }));
    await bhavna.call(api.acceptInterest, { params: { id } });
    await arjun.call(api.disableBroker, switchFor(arjun, devika));
    expect(await arjun.list(api.conversations)).toMatchObject([
      { state: 'active', broker: { name: 'Devika' } },
    ]);
  });

  it('names the member in any role, but not what they send for themselves', async () => {
    const [kabir, bhavna] = [await world.join('Kabir', 'male'), await world.join('Bhavna', 'female')];
    await kabir.sync(bhavna);
    const brother = await publishFor(kabir, world.person('Rohan'), 'male');
    await bhavna.call(api.disableBroker, switchFor(bhavna, kabir));
    expect((await kabir.attempt(api.sendInterest, interest(brother, bhavna))).body.message).toBe(SENTENCE);
    expect((await kabir.attempt(api.sendInterest, interest(kabir, bhavna))).ok).toBe(true);
  });

  it('follows the subject’s number onto new profiles', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await bhavna.call(api.disableBroker, switchFor(bhavna, devika));
    await bhavna.call(api.removeProfile, at(bhavna));
    await bhavna.publish('female');
    expect((await devika.attempt(api.introduce, introduction(arjun, bhavna))).body.message).toBe(SENTENCE);
    await devika.call(api.requestRepresentation, { body: { phoneHash: bhavna.hash, role: 'broker' } });
    expect(await bhavna.list(api.representations)).toEqual([]);
  });

  it('cannot be read, undone or done for a member by a stranger who makes a profile for their number', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const [stranger, gopal] = [await world.join('Stranger'), await world.join('Gopal')];
    await gopal.represent(arjun);
    await arjun.call(api.disableBroker, switchFor(arjun, gopal));
    const copy = await publishFor(stranger, arjun.at(world), 'male');
    expect(await stranger.list(api.profileBrokers, at(copy))).toEqual([]);
    await stranger.call(api.enableBroker, switchFor(copy, gopal));
    await stranger.call(api.disableBroker, switchFor(copy, devika));
    expect((await devika.attempt(api.introduce, introduction(arjun, bhavna))).ok).toBe(true);
    expect(await arjun.list(api.profileBrokers, at(arjun))).toMatchObject([
      { disabled: false },
      { name: 'Gopal', disabled: true },
    ]);
  });

  it('by one creator binds later profiles for that number, but not another creator’s earlier one', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const [mother, stranger, subject] = [
      await world.join('Sunita'),
      await world.join('Stranger'),
      world.person('Rohan'),
    ];
    await mother.sync(bhavna);
    const son = await publishFor(mother, subject.at(world), 'male');
    const copy = await publishFor(stranger, subject.at(world), 'male');
    await stranger.call(api.disableBroker, switchFor(copy, mother));
    expect((await mother.attempt(api.sendInterest, interest(son, bhavna))).ok).toBe(true);

    await mother.call(api.disableBroker, switchFor(son, devika));
    const aunt = await world.join('Meena');
    const later = await publishFor(aunt, subject.at(world), 'male');
    await devika.sync(aunt);
    expect((await devika.attempt(api.introduce, introduction(arjun, later))).body.message).toBe(SENTENCE);
  });

  it('revives nothing when undone', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await devika.call(api.introduce, introduction(arjun, bhavna));
    await arjun.call(api.disableBroker, switchFor(arjun, devika));
    await arjun.call(api.enableBroker, switchFor(arjun, devika));
    expect(await arjun.inbox('introductions')).toEqual([]);
    expect(await refusalOf(devika.attempt(api.introduce, introduction(arjun, bhavna)))).toBe(
      '403 not_allowed',
    );
  });
});
