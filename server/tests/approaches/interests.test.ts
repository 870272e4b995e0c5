import { api, dateInIndia, midnightInIndia } from '@matchmaking/contract';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import { at, interest, linkedPair, refusalOf } from '../support/scenes';

describe('interests', () => {
  const world = useWorld();
  const send = (from, to, rest?) => from.attempt(api.sendInterest, interest(from, to, rest));
  const setPrivacy = (person, body) => person.call(api.updatePrivacy, { ...at(person), body });

  async function sent(rest?) {
    const pair = await linkedPair(world);
    const { id } = (await send(pair.arjun, pair.bhavna, rest)).body;
    return { ...pair, id, it: { params: { id } } };
  }

  it('open a conversation for both only once the recipient accepts', async () => {
    const { arjun, bhavna, it } = await sent({ note: ' नमस्ते ' });
    expect(await bhavna.inbox()).toMatchObject([
      {
        state: 'pending',
        note: 'नमस्ते',
        broker: null,
        actions: ['accept', 'decline'],
        other: { firstName: 'Arjun' },
      },
    ]);
    expect(await refusalOf(arjun.attempt(api.acceptInterest, it))).toBe('403 not_allowed');
    expect(await refusalOf(bhavna.attempt(api.withdrawInterest, it))).toBe('403 not_allowed');
    expect(await arjun.list(api.conversations)).toEqual([]);

    const { conversationId } = await bhavna.call(api.acceptInterest, it);
    expect(await arjun.inbox('sent')).toMatchObject([{ state: 'accepted', conversationId, actions: [] }]);
    expect(await refusalOf(send(bhavna, arjun))).toBe('422 already_connected');
    expect((await arjun.attempt(api.withdrawInterest, it)).body).toMatchObject({
      code: 'finished',
      state: 'accepted',
    });
  });

  it('reach the recipient’s socket and device, with text that names nobody', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    await bhavna.call(api.registerPush, { body: { deviceToken: 'hers' } });
    const socket = await bhavna.openSocket();
    await send(arjun, bhavna);
    await socket.waitFor('changed', ({ topics }) => topics.includes('approaches'));
    socket.close();
    const texts = world.pushes.filter(({ deviceToken }) => deviceToken === 'hers').map(({ text }) => text);
    expect(texts).toEqual([expect.not.stringContaining('Arjun')]);
  });

  it('are neither repeated nor crossed: the pending one is pointed to', async () => {
    const { arjun, bhavna, id } = await sent();
    for (const again of [send(arjun, bhavna), send(bhavna, arjun)]) {
      expect((await again).body).toMatchObject({ code: 'already_pending', interestId: id });
    }
  });

  it('show where things stand, and offer only what can be done', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    const view = (viewer, other) =>
      viewer.call(api.profile, { ...at(other), query: { as: viewer.profileId } });
    expect((await view(arjun, bhavna)).actions).toEqual(['sendInterest', 'askBroker', 'mark']);
    const { id } = (await send(arjun, bhavna)).body;
    expect(await view(arjun, bhavna)).toMatchObject({
      standing: { status: 'sent', refId: id },
      actions: ['withdraw', 'mark'],
    });
    expect(await view(bhavna, arjun)).toMatchObject({
      standing: { status: 'received' },
      actions: ['answer', 'mark'],
    });
    await bhavna.call(api.declineInterest, { params: { id } });
    expect(await view(arjun, bhavna)).toMatchObject({
      standing: { status: 'resting' },
      actions: ['mark'],
      obstacle: expect.stringContaining('90 days'),
    });
  });

  it('need both visibility and contactability', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    const chitra = await world.join('Chitra', 'female');
    await bhavna.sync(chitra);
    await setPrivacy(chitra, { contactableDegree: 1 });
    expect(await refusalOf(send(arjun, chitra))).toBe('403 not_contactable');
    await setPrivacy(chitra, { contactableDegree: 3, visibleDegree: 1 });
    expect(await refusalOf(send(arjun, chitra))).toBe('404 not_found');
  });

  it('can still be opened and accepted after a 3rd-degree sender chooses 1st only', async () => {
    const [arjun, one, two, bhavna] = await Promise.all([
      world.join('Arjun', 'male'),
      world.join('Uma'),
      world.join('Vikram'),
      world.join('Bhavna', 'female'),
    ]);
    await Promise.all([arjun.sync(one), one.sync(two), two.sync(bhavna)]);
    const { id } = (await send(arjun, bhavna)).body;
    await setPrivacy(arjun, { visibleDegree: 1 });
    expect(await bhavna.call(api.profile, at(arjun))).toMatchObject({ displayName: 'Arjun', degree: 3 });
    expect((await bhavna.call(api.acceptInterest, { params: { id } })).state).toBe('accepted');
  });

  it('act once for one idempotency key, and refuse the key for anything else', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    const headers = { 'idempotency-key': 'tap' };
    const replies = await Promise.all(
      [1, 2, 3].map(() => arjun.call(api.sendInterest, { ...interest(arjun, bhavna), headers })),
    );
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect((await arjun.call(api.inboxCounts, at(arjun))).interestsLeft).toBe(19);
    const other = arjun.attempt(api.sendInterest, { ...interest(arjun, bhavna, { note: 'Hello' }), headers });
    expect(await refusalOf(other)).toBe('422 key_reused');
  });

  it('stop at 20 a calendar day in India, withdrawn ones and a remade profile included', async () => {
    const { arjun, bhavna } = await linkedPair(world);
    world.clock.advance({ days: 1 });
    world.clock.set(new Date(midnightInIndia(dateInIndia(world.clock.now())).getTime() + 23 * 3_600_000));
    for (let count = 0; count < 20; count++) {
      await arjun.call(api.withdrawInterest, { params: { id: (await send(arjun, bhavna)).body.id } });
    }
    await arjun.call(api.removeProfile, at(arjun));
    await arjun.publish('male');
    expect((await send(arjun, bhavna)).body.message).toMatch(/daily limit of 20/);
    const { interestsLeft, resetsAt } = await arjun.call(api.inboxCounts, at(arjun));
    expect([interestsLeft, resetsAt.slice(11, 16)]).toEqual([0, '18:30']);
    world.clock.set(resetsAt);
    expect((await send(arjun, bhavna)).ok).toBe(true);
  });

  it('expire after 30 days, without waiting for a sweep', async () => {
    const { arjun, bhavna, it } = await sent();
    world.clock.advance({ days: 30 });
    expect(await bhavna.inbox()).toMatchObject([{ state: 'expired', expiresAt: null, actions: [] }]);
    expect((await bhavna.attempt(api.acceptInterest, it)).body.state).toBe('expired');
    expect((await send(arjun, bhavna)).ok).toBe(true);
  });

  it('rest for 90 days after a decline, which a new profile does not escape', async () => {
    const { arjun, bhavna, it } = await sent();
    await bhavna.call(api.declineInterest, it);
    await arjun.call(api.removeProfile, at(arjun));
    await arjun.publish('male');
    world.clock.advance({ days: 89 });
    expect(await refusalOf(send(arjun, bhavna))).toBe('422 resting');
    world.clock.advance({ days: 1 });
    expect((await send(arjun, bhavna)).ok).toBe(true);
  });

  it('sent by a helper name them, reach only whom both may see, and are answered by the holder alone', async () => {
    const [son, mother, bhavna] = [
      await world.join('Rohan', 'male'),
      await world.join('Sunita'),
      await world.join('Bhavna', 'female'),
    ];
    await mother.represent(son, 'helper');
    await mother.sync(bhavna);
    expect(await refusalOf(mother.attempt(api.sendInterest, interest(son, bhavna)))).toBe('404 not_found');
    await son.sync(mother);
    const { id } = await mother.call(api.sendInterest, interest(son, bhavna));
    expect(await bhavna.inbox()).toMatchObject([{ broker: null, helper: { name: 'Sunita' } }]);
    await son.call(api.withdrawInterest, { params: { id } });

    const back = { params: { id: (await send(bhavna, son)).body.id } };
    expect(await mother.list(api.inbox, at(son))).toMatchObject([{ state: 'pending', actions: [] }]);
    expect(await refusalOf(mother.attempt(api.acceptInterest, back))).toBe('403 not_allowed');
  });
});
