import { DAY_MS } from '@matchmaking/contract';
import { expect } from 'vitest';
import { fingerprintOf } from '../tables';
import { action } from './action';

const DONE = { ok: true, text: '' };

function waiting(weight: number, spans: number[]) {
  return action({
    weight,
    options: () => spans.map((hours) => ({ hours })),
    async act({ hours }, stage) {
      stage.pass(hours * 60);
      await stage.keepSignedIn();
      return DONE;
    },
  });
}

const sweep = action({
  weight: 2,
  options: () => [{}],
  act: (_, { world }) => world.sweep().then(() => DONE),
  ensures(_, after) {
    const overdue = after.members.filter(
      ({ status, deletedAt }) => status === 'deleted' && +after.now - Number(deletedAt) >= 30 * DAY_MS,
    );
    expect(overdue, 'a deleted account is erased within 30 days').toEqual([]);
  },
});

const replay = action({
  weight: 6,
  options: ({ facts, writes }) =>
    writes
      .slice(-25)
      .filter(({ memberId, madeAt }) => facts.member(memberId)?.isActive && +facts.now - +madeAt < 7 * DAY_MS)
      .map((write) => ({ write })),
  async act({ write }, { db }) {
    const before = await fingerprintOf(db);
    expect(await write.repeat(), 'a replay gets the first reply').toMatchObject({
      ok: true,
      text: write.text,
    });
    expect(await fingerprintOf(db), 'a replay changes nothing').toEqual(before);
    return DONE;
  },
});

export const timeActions = {
  waitHours: waiting(3, [3, 14, 24, 72]),
  waitWeeks: waiting(1, [14 * 24, 30 * 24, 62 * 24]),
  sweep,
  replay,
};
