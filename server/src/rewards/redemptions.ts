import type { Page, PageQuery, Redemption } from '@matchmaking/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { lockNumbers } from '../access/locks';
import type { MemberWork } from '../members/member';
import { alert, tell } from '../members/notify';
import { members } from '../members/tables';
import { only } from '../platform/database/statement';
import { newestFirst } from '../platform/paging';
import { notFound, refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { GIFT_CARD_FIELDS, takeCode } from './catalogue';
import { balanceOf, postPoints, reverseEntry } from './ledger';
import { giftCards, giftCodes, pointsEntries, redemptions } from './tables';

async function findRedemptions(
  work: Work,
  which: SQL | undefined,
  count: number,
): Promise<(Redemption & { seq: number })[]> {
  const rows = await work.db
    .select({ redemption: redemptions, giftCard: GIFT_CARD_FIELDS, sealedCode: giftCodes.sealedCode })
    .from(redemptions)
    .innerJoin(giftCards, eq(giftCards.id, redemptions.giftCardId))
    .leftJoin(giftCodes, eq(giftCodes.id, redemptions.codeId))
    .where(which)
    .orderBy(desc(redemptions.seq))
    .limit(count);
  return rows.map(({ redemption: { id, seq, state, createdAt }, giftCard, sealedCode }) => ({
    id,
    seq,
    state,
    giftCard,
    createdAt: createdAt.toISOString(),
    ...(sealedCode && { code: work.services.secrets.open(sealedCode) }),
  }));
}

export function listRedemptions(work: MemberWork, query: PageQuery): Promise<Page<Redemption>> {
  return newestFirst(work, query, redemptions.seq, (older, count) =>
    findRedemptions(work, and(eq(redemptions.memberId, work.member.id), older), count),
  );
}

/**
 * Issues or fails a member's pending redemptions, unless they must still wait. Where a reversal has left
 * too few points, the newest fail until the rest are paid for. The caller holds the member's lock.
 */
async function settlePending(work: Work, memberId: string): Promise<number> {
  const pending = await work.db
    .select({ id: redemptions.id, giftCardId: redemptions.giftCardId, hold: pointsEntries })
    .from(redemptions)
    .innerJoin(members, and(eq(members.id, redemptions.memberId), eq(members.status, 'active')))
    .innerJoin(
      pointsEntries,
      and(eq(pointsEntries.kind, 'redemption'), eq(pointsEntries.ref, sql`${redemptions.id}::text`)),
    )
    .where(and(eq(redemptions.memberId, memberId), eq(redemptions.state, 'pending')))
    .orderBy(desc(redemptions.seq));
  const balance = await balanceOf(work, memberId);
  if (balance.underReview) return 0;

  let { available } = balance;
  for (const { id, giftCardId, hold } of pending) {
    const codeId = available >= 0 ? await takeCode(work, giftCardId) : undefined;
    await work.db
      .update(redemptions)
      .set({ state: codeId ? 'issued' : 'failed', codeId })
      .where(eq(redemptions.id, id));
    if (codeId) continue;
    await reverseEntry(work, hold);
    available -= hold.delta;
  }
  return pending.length;
}

/** For when a review or a suspension ends. The caller holds the member's lock. */
export async function resumeRedemptions(work: Work, memberId: string): Promise<void> {
  tell(work, [memberId], ['rewards']);
  if ((await settlePending(work, memberId)) > 0) {
    alert(work, [memberId], { kind: 'rewards', text: 'There is news about your gift card.' });
  }
}

export async function redeem(work: MemberWork, giftCardId: string): Promise<Redemption> {
  const memberId = work.member.id;
  await lockNumbers(work, [work.member.numberKey]);
  const [card] = await work.db.select().from(giftCards).where(eq(giftCards.id, giftCardId));
  if (!card) throw notFound();
  if (!card.active) throw refused('withdrawn', 'This gift card is no longer offered.');

  const { available } = await balanceOf(work, memberId);
  if (available < card.pointsCost) {
    throw refused(
      'too_few_points',
      `This gift card takes ${card.pointsCost} points, and you have ${available} available.`,
    );
  }
  const { id } = only(
    await work.db
      .insert(redemptions)
      .values({ memberId, giftCardId, state: 'pending', createdAt: work.now })
      .returning({ id: redemptions.id }),
  );
  await postPoints(work, { memberId, delta: -card.pointsCost, kind: 'redemption', ref: id });
  await settlePending(work, memberId);
  return only(await findRedemptions(work, eq(redemptions.id, id), 1));
}
