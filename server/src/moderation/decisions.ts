// What a moderator may do. Each decision is one transaction, with its line in the audit log.
import { birthDate, birthDateFault, id, isAdult, LIMITS } from '@matchmaking/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { lockProfiles } from '../access/locks';
import { accountOf, lockAccount, type Account } from '../members/lookup';
import { announceProfiles, tell } from '../members/notify';
import { members } from '../members/tables';
import { invalid, refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { retireProfiles } from '../profiles/removal';
import { profiles } from '../profiles/tables';
import { reverseEntry } from '../rewards/ledger';
import { resumeRedemptions } from '../rewards/redemptions';
import { deleteAccount } from '../safety/deletion';
import { reports, type Report } from '../safety/tables';
import { reinstate, suspend } from '../safety/standing';
import { audit, type StaffWork } from './audit';
import { reportById, reportedProfile, reversibleAwards } from './cases';

export const memberDecision = z.discriminatedUnion(
  'action',
  [
    z.object({ action: z.literal(['suspend', 'reinstate', 'allow_retry', 'delete_account']) }),
    z.object({ action: z.literal('correct_birth_date'), birthDate }),
  ],
  'Choose what to do.',
);
type MemberDecision = z.output<typeof memberDecision>;

export const reportDecision = z.discriminatedUnion(
  'action',
  [
    ...memberDecision.options,
    z.object({ action: z.literal('dismiss') }),
    z.object({ action: z.literal('remove_profile') }),
    z.object({ action: z.literal('reverse_points'), entryId: id }),
  ],
  'Choose what to do.',
);
type ReportDecision = z.output<typeof reportDecision>;

async function allowRetry(work: Work, memberId: string): Promise<void> {
  await work.db.update(members).set({ recheckFailedAt: null }).where(eq(members.id, memberId));
}

async function correctBirthDate(
  work: Work,
  { id: memberId, deletedAt }: Account,
  date: string,
): Promise<void> {
  if (deletedAt) throw refused('deleted', 'This account has been deleted.');
  const fault = birthDateFault(date, work.today);
  if (fault) throw invalid('birthDate', fault);
  if (!isAdult(date, work.today)) {
    const advice = 'Suspend the member, which bars their number, and then delete the account.';
    throw invalid('birthDate', `Nobody under ${LIMITS.adultAge} can be a member. ${advice}`);
  }
  await work.db.update(members).set({ birthDate: date }).where(eq(members.id, memberId));
  await work.db
    .update(profiles)
    .set({ birthDate: date, updatedAt: work.now })
    .where(and(eq(profiles.holderId, memberId), eq(profiles.relation, 'self')));
  await allowRetry(work, memberId);
  tell(work, [memberId], ['me', 'profiles']);
  work.touch(memberId);
}

function applyToAccount(work: Work, account: Account, decision: MemberDecision): Promise<void> {
  switch (decision.action) {
    case 'suspend':
      return suspend(work, account);
    case 'reinstate':
      return reinstate(work, account);
    case 'allow_retry':
      return allowRetry(work, account.id);
    case 'delete_account':
      return deleteAccount(work, account);
    case 'correct_birth_date':
      return correctBirthDate(work, account, decision.birthDate);
  }
}

export async function decideOnMember(
  work: StaffWork,
  memberId: string,
  decision: MemberDecision,
): Promise<void> {
  await applyToAccount(work, await lockAccount(work, memberId), decision);
  await audit(work, { action: decision.action, memberId });
}

/** Dismissing a report that the server filed also lifts what the server did when filing it. */
async function dismiss(work: Work, { state, cause, profileId, memberId }: Report): Promise<void> {
  if (state !== 'open')
    throw refused('finished', 'Another moderator has already acted on this report.', { state });
  if (cause === 'birth_date_mismatch' && memberId) await allowRetry(work, memberId);
  if (cause === 'underage_subject' && profileId) {
    await work.db.update(profiles).set({ onHold: false }).where(eq(profiles.id, profileId));
    await announceProfiles(work, [profileId]);
  }
}

async function removeProfile(work: Work, report: Report): Promise<void> {
  const profile = await reportedProfile(work, report);
  if (!profile) throw refused('no_profile', 'This report names no profile.');
  if (profile.state !== 'removed') await retireProfiles(work, [profile.id]);
}

async function reversePoints(work: Work, report: Report, entryId: string): Promise<string> {
  const award = (await reversibleAwards(work, report)).find(({ entry }) => entry.id === entryId);
  if (!award) throw refused('finished', 'These points have already been reversed.');
  await reverseEntry(work, award.entry);
  return award.broker.id;
}

async function lockReport(work: Work, reportId: string): Promise<Report> {
  const report = await reportById(work, reportId);
  const people = [
    ...(report.memberId ? [await accountOf(work, report.memberId)] : []),
    ...(await reversibleAwards(work, report)).map(({ broker }) => broker),
  ];
  const numberKeys = people.map(({ numberKey }) => numberKey);
  await lockProfiles(work, report.profileId ? [report.profileId] : [], numberKeys);
  return reportById(work, reportId);
}

/** The first decision settles a report. One that was acted on can take further action; a dismissed one cannot. */
export async function decideOnReport(
  work: StaffWork,
  reportId: string,
  decision: ReportDecision,
): Promise<void> {
  const report = await lockReport(work, reportId);
  const { state, pointsEntryId } = report;
  if (state === 'dismissed') throw refused('finished', 'This report has already been dismissed.', { state });

  let { memberId } = report;
  if (decision.action === 'dismiss') await dismiss(work, report);
  else if (decision.action === 'remove_profile') await removeProfile(work, report);
  else if (decision.action === 'reverse_points')
    memberId = await reversePoints(work, report, decision.entryId);
  else if (memberId) await applyToAccount(work, await accountOf(work, memberId), decision);
  else throw refused('erased', 'The member has been erased, so this report can only be dismissed.');

  await work.db
    .update(reports)
    .set({ state: decision.action === 'dismiss' ? 'dismissed' : 'actioned', settledAt: work.now })
    .where(and(eq(reports.id, reportId), eq(reports.state, 'open')));
  if (pointsEntryId && memberId) await resumeRedemptions(work, memberId);
  await audit(work, { action: decision.action, reportId, memberId });
}
