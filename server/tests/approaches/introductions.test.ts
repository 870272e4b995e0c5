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
} from '../support/scenes';

describe('introductions', () => {
  const world = useWorld();
  const setPrivacy = (person, body) => person.call(api.updatePrivacy, { ...at(person), body });
  const rowOf = async (person) => (await person.inbox('introductions'))[0];

  it('are vouched, name their broker everywhere, and need both sides to accept', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    expect((await devika.attempt(api.introduce, introduction(arjun, bhavna, false))).body.field).toBe(
      'vouched',
    );
    const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
    expect(await refusalOf(devika.attempt(api.acceptIntroduction, answering(id, arjun)))).toBe(
      '403 not_allowed',
    );
    expect(await refusalOf(arjun.attempt(api.acceptIntroduction, answering(id, bhavna)))).toBe(
      '403 not_allowed',
    );

    expect(await arjun.call(api.acceptIntroduction, answering(id, arjun))).toEqual({
      id,
      state: 'open',
      conversationId: null,
    });
    expect(await rowOf(bhavna)).toMatchObject({ broker: { name: 'Devika' }, otherAccepted: true });
    expect((await bhavna.call(api.acceptIntroduction, answering(id, bhavna))).state).toBe('connected');
    expect(await arjun.list(api.conversations)).toMatchObject([{ broker: { name: 'Devika' } }]);
    const detail = await bhavna.call(api.profile, { ...at(arjun), query: { as: bhavna.profileId } });
    expect(detail).toMatchObject({ introducedBy: { name: 'Devika' }, actions: ['chat', 'mark'] });
  });

  it('tell one side nothing of the other’s decline, and are not repeated either way round', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
    await arjun.call(api.declineIntroduction, answering(id, arjun));
    expect(JSON.stringify(await rowOf(bhavna))).not.toContain('declined');
    expect((await bhavna.attempt(api.acceptIntroduction, answering(id, bhavna))).body.state).toBe('closed');
    expect(await devika.list(api.carriedApproaches, { query: { tab: 'finished' } })).toMatchObject([
      { answerA: 'declined' },
    ]);
    expect(await refusalOf(devika.attempt(api.introduce, introduction(arjun, bhavna)))).toBe(
      '422 unavailable',
    );
    await bhavna.sync(arjun);
    const seen = await bhavna.call(api.profile, {
      params: { id: arjun.profileId },
      query: { as: bhavna.profileId },
    });
    expect(seen).toMatchObject({ standing: { status: 'none' }, actions: ['mark'] });
    expect(seen.obstacle).not.toContain('decline');
  });

  it('veil a side whose visibility does not admit the other, until that side accepts', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    for (const side of [arjun, bhavna]) await setPrivacy(side, { visibleDegree: 1 });
    const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
    for (const [viewer, other] of [
      [arjun, bhavna],
      [bhavna, arjun],
    ]) {
      const row = await rowOf(viewer);
      expect([row.other, row.note]).toEqual([
        { veiled: true, profileId: other.profileId, age: 28, city: 'Pune' },
        null,
      ]);
      expect(await refusalOf(viewer.attempt(api.profile, at(other)))).toBe('404 not_found');
    }
    await bhavna.call(api.acceptIntroduction, answering(id, bhavna));
    expect((await rowOf(arjun)).other).toMatchObject({ veiled: false, firstName: 'Bhavna' });
    expect((await rowOf(bhavna)).other.veiled).toBe(true);
  });

  it('can join two who are more than three degrees apart', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await devika.sync(bhavna);
    await devika.call(api.introduce, introduction(arjun, bhavna));
    expect((await rowOf(bhavna)).other).toMatchObject({ veiled: false, degree: null });
    expect((await rowOf(arjun)).other.veiled).toBe(true);
  });

  it('must reach B, unless the broker represents B too', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const introduce = () => refusalOf(devika.attempt(api.introduce, introduction(arjun, bhavna)));
    await setPrivacy(bhavna, { contactableDegree: 0 });
    expect(await introduce()).toBe('403 not_contactable');
    await setPrivacy(bhavna, { visibleDegree: 0 });
    expect(await introduce()).toBe('404 not_found');
    await devika.represent(bhavna);
    expect(await introduce()).toBe('200');
  });

  it('obey blocks, family marks and whom the client seeks', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const introduce = () => refusalOf(devika.attempt(api.introduce, introduction(arjun, bhavna)));
    await arjun.call(api.updateProfile, { ...at(arjun), body: { seeking: 'male' } });
    expect(await introduce()).toBe('422 not_sought');
    await bhavna.call(api.setMark, {
      params: { id: bhavna.profileId, kind: 'family', targetId: arjun.profileId },
    });
    expect(await introduce()).toBe('422 unavailable');
    await bhavna.call(api.block, { body: { phoneHash: arjun.hash } });
    expect(await introduce()).toBe('404 not_found');
  });

  it('are refused between two profiles that one person holds', async () => {
    const { devika } = await brokeredPair(world);
    const groom = await publishFor(devika, world.person('Rohan'), 'male', { role: 'broker' });
    const bride = await publishFor(devika, world.person('Meera'), 'female', { role: 'broker' });
    expect(await refusalOf(devika.attempt(api.introduce, introduction(groom, bride)))).toBe(
      '422 same_holder',
    );
  });

  it('keep from a broker whatever they do not carry', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    await arjun.call(api.sendInterest, interest(arjun, bhavna));
    expect(await devika.list(api.inbox, { ...at(arjun), query: { tab: 'sent' } })).toEqual([]);
    const refusal = await devika.attempt(api.sendInterest, interest(arjun, bhavna, { vouched: true }));
    expect(refusal.body).toEqual({ code: 'unavailable', message: expect.any(String) });
  });

  it.each([
    ['withdrawing', ({ devika }, id) => devika.call(api.withdrawIntroduction, { params: { id } })],
    ['leaving broker mode', ({ devika }) => devika.call(api.updateMe, { body: { brokerMode: false } })],
    [
      'ending the representation',
      ({ arjun, representationId: id }) => arjun.call(api.endRepresentation, { params: { id } }),
    ],
  ])('close on %s', async (_, end) => {
    const scene = await brokeredPair(world);
    const { id } = await scene.devika.call(api.introduce, introduction(scene.arjun, scene.bhavna));
    await end(scene, id);
    expect(await rowOf(scene.bhavna)).toMatchObject({ state: 'closed', actions: [] });
  });

  it('stop at 20 a day for one client', async () => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    for (let count = 0; count < 20; count++) {
      const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
      await devika.call(api.withdrawIntroduction, { params: { id } });
    }
    expect(await refusalOf(devika.attempt(api.introduce, introduction(arjun, bhavna)))).toBe(
      '422 daily_limit',
    );
  });
});
