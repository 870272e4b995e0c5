import { api } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import {
  at,
  brokeredPair,
  interest,
  introduction,
  linkedPair,
  publishFor,
  refusalOf,
} from '../support/scenes';

describe('a block', () => {
  const world = useWorld();
  const block = (person, body) => person.call(api.block, { body });

  it('closes the chat and hides each from the other; unblocking reopens nothing', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    await arjun.connectWith(bhavna);
    const { id } = await block(arjun, { profileId: bhavna.profileId });
    expect(await arjun.list(api.blocks)).toMatchObject([{ id, name: 'Bhavna' }]);
    for (const [viewer, other] of [
      [arjun, bhavna],
      [bhavna, arjun],
    ]) {
      expect(await viewer.list(api.conversations)).toMatchObject([{ state: 'closed', other: null }]);
      expect(await refusalOf(viewer.attempt(api.profile, at(other)))).toBe('404 not_found');
      expect(await refusalOf(viewer.attempt(api.sendInterest, interest(viewer, other)))).toBe(
        '404 not_found',
      );
    }
    expect(await refusalOf(bhavna.attempt(api.unblock, { params: { id } }))).toBe('404 not_found');

    await arjun.call(api.unblock, { params: { id } });
    expect(await arjun.feed()).toMatchObject([{ standing: { status: 'none' } }]);
    expect(await arjun.list(api.conversations)).toMatchObject([{ state: 'closed' }]);
  });

  it('can name a number before it joins, and outlives deleting and rejoining', async () => {
    const [bhavna, boss] = [await world.join('Bhavna', 'female'), world.person('Boss')];
    await block(bhavna, { phoneHash: boss.hash });
    for (let joins = 0; joins < 2; joins++) {
      await boss.signUp();
      await boss.publish('male');
      expect((await boss.sync(bhavna)).memberCount).toBe(0);
      expect(await boss.feed()).toEqual([]);
      await boss.call(api.deleteMe);
    }
  });

  it('covers the profiles that either holds or is the subject of', async () => {
    const [mother, bhavna] = [await world.join('Sunita'), await world.join('Bhavna', 'female')];
    const son = await publishFor(mother, world.person('Rohan'), 'male');
    const nephew = await publishFor(mother, world.person('Kabir'), 'male');
    await bhavna.sync(mother);
    await block(bhavna, { phoneHash: son.hash });
    expect(await bhavna.feed()).toMatchObject([{ profileId: nephew.profileId }]);
    expect(await refusalOf(mother.attempt(api.sendInterest, interest(son, bhavna)))).toBe('404 not_found');
    await block(bhavna, { profileId: nephew.profileId });
    expect([await bhavna.feed(), (await bhavna.list(api.blocks)).length]).toEqual([[], 2]);
  });

  it('ends a representation, and what the broker had pending', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await devika.call(api.introduce, introduction(arjun, bhavna));
    await block(arjun, { userId: devika.userId });
    expect([await devika.list(api.myProfiles), await bhavna.inbox('introductions')]).toEqual([[], []]);
  });

  it('never ties a number to a profile, or unveils a name', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await bhavna.call(api.updatePrivacy, { ...at(bhavna), body: { visibleDegree: 1 } });
    await devika.call(api.introduce, introduction(arjun, bhavna));
    const byProfile = await block(arjun, { profileId: bhavna.profileId });
    expect(await block(arjun, { profileId: bhavna.profileId })).toEqual(byProfile);
    expect(await block(arjun, { phoneHash: bhavna.hash })).not.toEqual(byProfile);
    expect(await arjun.list(api.blocks)).toMatchObject([{ name: null }, { name: null }]);
  });

  it.each(['removeProfile', 'deleteMe'] as const)(
    'can be placed from a chat after the other side’s %s',
    async (route) => {
      const { arjun, bhavna } = await linkedPair(world);
      await arjun.connectWith(bhavna);
      await arjun.send(api[route], at(arjun));
      await block(bhavna, { profileId: arjun.profileId });

      if (route === 'deleteMe') await arjun.signUp();
      await arjun.publish('male');
      await arjun.sync(bhavna);
      expect(await arjun.feed()).toEqual([]);
    },
  );

  it('is refused for oneself, and for a profile never seen', async () => {
    const [asha, stranger] = [await world.join('Asha', 'female'), await world.join('Stranger', 'male')];
    const attempt = (body) => refusalOf(asha.attempt(api.block, { body }));
    expect([await attempt({ phoneHash: asha.hash }), await attempt({ profileId: asha.profileId })]).toEqual(
      Array(2).fill('422 own_block'),
    );
    expect([await attempt({ profileId: stranger.profileId }), await attempt({})]).toEqual([
      '404 not_found',
      '422 invalid',
    ]);
  });
});
