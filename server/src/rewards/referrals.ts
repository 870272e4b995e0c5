import { daysAfter, LIMITS } from '@matchmaking/contract';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { alert, tell } from '../members/notify';
import { members } from '../members/tables';
import { spend } from '../platform/allowance';
import { invalid } from '../platform/refusal';
import type { Work } from '../platform/work';
import { postPoints } from './ledger';
import { invites, pointsEntries, settledReferrals } from './tables';

const LONGEST_MONTH_DAYS = 31;

export async function findReferrer(work: Work, code: string): Promise<string | undefined> {
  const [referrer] = await work.db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.referralCode, code), eq(members.status, 'active')));
  return referrer?.id;
}

export async function referrerByCode(work: Work, code: string): Promise<string> {
  const referrerId = await findReferrer(work, code);
  if (referrerId) return referrerId;
  throw invalid('referralCode', 'We do not know that referral code. Check it, or leave it empty.');
}

export async function noteReferredSignUp(work: Work, referrerId: string, inviteeKey: string): Promise<void> {
  await work.db
    .update(invites)
    .set({ joined: true })
    .where(and(eq(invites.memberId, referrerId), eq(invites.inviteeKey, inviteeKey)));
  tell(work, [referrerId], ['rewards']);
}

/** Pays whoever referred the member, if this is their first publishing and their number never paid before. */
export async function payReferral(work: Work, memberId: string): Promise<void> {
  const referrers = alias(members, 'referrers');
  const [referral] = await work.db
    .select({ referrerId: referrers.id, inviteeKey: members.numberKey })
    .from(members)
    .innerJoin(referrers, and(eq(referrers.id, members.referredBy), eq(referrers.status, 'active')))
    .where(eq(members.id, memberId));
  if (!referral) return;
  const { referrerId, inviteeKey } = referral;

  const [isFirst] = await work.db
    .insert(settledReferrals)
    .values({ inviteeId: memberId })
    .onConflictDoNothing()
    .returning();
  const paidBefore = and(eq(pointsEntries.kind, 'referral'), eq(pointsEntries.ref, inviteeKey));
  if (!isFirst || (await work.db.$count(pointsEntries, paidBefore)) > 0) return;

  const withinMonthlyLimit = await spend(work, {
    bucket: `referrals ${referrerId} ${work.today.slice(0, 7)}`,
    limit: LIMITS.referralsPerMonth,
    until: daysAfter(work.now, LONGEST_MONTH_DAYS),
  });
  if (!withinMonthlyLimit) return;
  await postPoints(work, {
    memberId: referrerId,
    delta: LIMITS.referralPoints,
    kind: 'referral',
    ref: inviteeKey,
  });
  alert(work, [referrerId], { kind: 'rewards', text: 'You earned points for an invite.' });
}
