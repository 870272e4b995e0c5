// On PostgreSQL these requests truly overlap; the embedded database takes them in turn.
import { api } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support';
import { answering, brokeredPair, interest, introduction, linkedPair, switchFor } from '../support/scenes';

const ROUNDS = [0, 1, 2, 3, 4, 5];

/** Starts two calls together, leading with each in turn. */
async function race(round, first, second) {
  return round % 2 ? (await Promise.all([second(), first()])).reverse() : Promise.all([first(), second()]);
}

describe('races', () => {
  const world = useWorld();
  const activeChats = async (person) =>
    (await person.list(api.conversations)).filter(({ state }) => state === 'active');
  const storedState = async (id) =>
    (await world.services.database.db.execute(sql`select state from approaches where id = ${id}`)).rows[0]
      .state;

  async function pendingInterest() {
    const pair = await linkedPair(world);
    const { id } = await pair.arjun.call(api.sendInterest, interest(pair.arjun, pair.bhavna));
    return { ...pair, id, accept: () => pair.bhavna.attempt(api.acceptInterest, { params: { id } }) };
  }

  it.each(ROUNDS)('accept against withdraw: one wins, and the other is told (%i)', async (round) => {
    const { arjun, id, accept } = await pendingInterest();
    const [accepted, withdrawn] = await race(round, accept, () =>
      arjun.attempt(api.withdrawInterest, { params: { id } }),
    );
    expect([accepted.status, withdrawn.status].sort()).toEqual([200, 422]);
    expect(accepted.body.state).toBe(withdrawn.body.state);
    expect(await activeChats(arjun)).toHaveLength(accepted.ok ? 1 : 0);
  });

  it.each(ROUNDS)('accept against a block: no chat stays open (%i)', async (round) => {
    const { arjun, bhavna, accept } = await pendingInterest();
    const [accepted, blocked] = await race(round, accept, () =>
      arjun.attempt(api.block, { body: { phoneHash: bhavna.hash } }),
    );
    expect([blocked.status, [200, 404].includes(accepted.status)]).toEqual([200, true]);
    expect(await activeChats(bhavna)).toEqual([]);
  });

  it.each(ROUNDS)('send against a block: nothing stays pending (%i)', async (round) => {
    const { arjun, bhavna } = await linkedPair(world);
    const [sent] = await race(
      round,
      () => arjun.attempt(api.sendInterest, interest(arjun, bhavna)),
      () => bhavna.call(api.block, { body: { userId: arjun.userId } }),
    );
    expect(sent.ok ? await storedState(sent.body.id) : sent.body.code).toMatch(/^(expired|not_found)$/);
  });

  it.each(ROUNDS)(
    'the second acceptance against disabling: a chat, or a closed introduction (%i)',
    async (round) => {
      const { arjun, bhavna, devika } = await brokeredPair(world);
      const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
      await bhavna.call(api.acceptIntroduction, answering(id, bhavna));
      const [accepted] = await race(
        round,
        () => arjun.attempt(api.acceptIntroduction, answering(id, arjun)),
        () => bhavna.call(api.disableBroker, switchFor(bhavna, devika)),
      );
      expect(await storedState(id)).toBe(accepted.ok ? 'accepted' : 'expired');
      expect(await activeChats(arjun)).toHaveLength(accepted.ok ? 1 : 0);
    },
  );

  it.each(ROUNDS)('introducing against disabling: nothing stays pending (%i)', async (round) => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const [sent] = await race(
      round,
      () => devika.attempt(api.introduce, introduction(arjun, bhavna)),
      () => bhavna.call(api.disableBroker, switchFor(bhavna, devika)),
    );
    expect(sent.ok ? await storedState(sent.body.id) : sent.body.code).toMatch(/^(expired|broker_disabled)$/);
  });

  it.each(ROUNDS)('both sides accepting together open one chat (%i)', async (round) => {
    const { arjun, bhavna, devika } = await brokeredPair(world);
    const { id } = await devika.call(api.introduce, introduction(arjun, bhavna));
    const accept = (side) => () => side.call(api.acceptIntroduction, answering(id, side));
    const replies = await race(round, accept(arjun), accept(bhavna));
    expect(replies.map(({ state }) => state).sort()).toEqual(['connected', 'open']);
    expect(await activeChats(arjun)).toHaveLength(1);
  });

  it.each(ROUNDS)('crossing interests leave one pending, and accept nothing (%i)', async (round) => {
    const { arjun, bhavna } = await linkedPair(world);
    const send = (from, to) => () => from.attempt(api.sendInterest, interest(from, to));
    const replies = await race(round, send(arjun, bhavna), send(bhavna, arjun));
    const [won, lost] = replies.sort((one, other) => one.status - other.status);
    expect([won.body.state, lost.status, lost.body.interestId]).toEqual(['pending', 422, won.body.id]);
  });

  it('30 interests sent at once: exactly 20 go', async () => {
    const arjun = await world.join('Arjun', 'male');
    const others = await Promise.all(Array.from({ length: 30 }, () => world.join('Bhavna', 'female')));
    await arjun.sync(...others);
    const replies = await Promise.all(
      others.map((other) => arjun.attempt(api.sendInterest, interest(arjun, other))),
    );
    expect(replies.filter(({ ok }) => ok)).toHaveLength(20);
    expect(replies.filter(({ body }) => body.code === 'daily_limit')).toHaveLength(10);
  });

  it.each(ROUNDS)(
    'accept against expiry and its sweep: a chat only if it was in time (%i)',
    async (round) => {
      const { arjun, id, accept } = await pendingInterest();
      world.clock.advance({ days: 30, minutes: -1 });
      const accepting = accept();
      await new Promise((resume) => setTimeout(resume, round * 3));
      world.clock.advance({ minutes: 1 });
      const [accepted] = await Promise.all([accepting, world.sweep()]);
      expect([accepted.body.state, await storedState(id)]).toEqual(
        Array(2).fill(accepted.ok ? 'accepted' : 'expired'),
      );
      expect(await activeChats(arjun)).toHaveLength(accepted.ok ? 1 : 0);
    },
  );
});
