import { api } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import { at, brokeredPair, publishFor, refusalOf } from '../support/scenes';

describe('asking to represent someone', () => {
  const world = useWorld();
  const ask = (asker, person, role = 'helper') =>
    asker.attempt(api.requestRepresentation, { body: { phoneHash: person.hash, role } });

  it('looks the same for a member, a non-member and someone who blocked the asker', async () => {
    const [asker, member, blocker] = [
      await world.join('Sunita'),
      await world.join('Rohan'),
      await world.join('Kabir'),
    ];
    await blocker.call(api.block, { body: { userId: asker.userId } });
    for (const person of [member, world.person(), blocker]) {
      expect((await ask(asker, person)).body).toEqual({ id: expect.any(String), state: 'requested' });
    }
    expect(await asker.list(api.representations)).toMatchObject(
      Array(3).fill({ state: 'requested', profile: null }),
    );
    expect([
      (await member.call(api.attention)).requests,
      (await blocker.call(api.attention)).requests,
    ]).toEqual([1, 0]);
  });

  it('waits for a number to join, whose owner chooses the profile that it covers', async () => {
    const [asker, parent] = [await world.join('Rekha'), world.person('Sunita')];
    const { id } = (await ask(asker, parent)).body;
    expect((await ask(asker, parent)).body.id).toBe(id);
    await parent.signUp();
    const son = await publishFor(parent, world.person('Rohan'), 'male');
    const approval = { params: { id }, body: { profileId: son.profileId } };
    expect(await refusalOf(asker.attempt(api.approveRepresentation, approval))).toBe('403 not_allowed');
    await parent.call(api.approveRepresentation, approval);
    expect(await asker.list(api.myProfiles)).toMatchObject([{ id: son.profileId, role: 'helper' }]);
  });

  it('cannot be approved once declined or taken back', async () => {
    const [asker, rohan] = [await world.join('Sunita'), await world.join('Rohan', 'male')];
    for (const [person, route, state] of [
      [rohan, api.declineRepresentation, 'declined'],
      [asker, api.endRepresentation, 'revoked'],
    ]) {
      const params = { id: (await ask(asker, rohan)).body.id };
      await person.call(route, { params });
      const approval = await rohan.attempt(api.approveRepresentation, {
        params,
        body: { profileId: rohan.profileId },
      });
      expect(approval.body).toMatchObject({ code: 'finished', state });
    }
  });

  it.each(['arjun', 'devika'])('can be ended by %s', async (side) => {
    const scene = await brokeredPair(world);
    await scene[side].call(api.endRepresentation, { params: { id: scene.representationId } });
    expect(await refusalOf(scene.devika.attempt(api.feed, at(scene.arjun)))).toBe('403 not_allowed');
    expect(await scene.devika.list(api.representations)).toMatchObject([{ state: 'revoked', profile: null }]);
  });

  it('needs broker mode to ask as a broker, and stops at 50 a day', async () => {
    const asker = await world.join('Sunita');
    expect(await refusalOf(ask(asker, world.person(), 'broker'))).toBe('403 broker_mode_off');
    await publishFor(asker, world.person(), 'male');
    for (let count = 1; count < 50; count++) await ask(asker, world.person());
    expect(await refusalOf(ask(asker, world.person()))).toBe('422 daily_limit');
  });
});
