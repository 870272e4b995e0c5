import { randomUUID } from 'node:crypto';
import { LIMITS, type NewReport } from '@matchmaking/contract';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { actingFor } from '../access/acting';
import { approaches } from '../approaches/tables';
import { ownThread, type OwnThread } from '../chat/sides';
import { messages } from '../chat/tables';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { spend } from '../platform/allowance';
import { only } from '../platform/database/statement';
import { dayInIndia } from '../platform/india-day';
import { refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { profiles } from '../profiles/tables';
import { reportEvidence, reports } from './tables';

const EVIDENCE_MESSAGES = 50;
const BEFORE_ANY_MESSAGE = 0;

async function holderOf(work: Work, profileId: string): Promise<string | undefined> {
  const [profile] = await work.db
    .select({ holderId: profiles.holderId })
    .from(profiles)
    .where(eq(profiles.id, profileId));
  return profile?.holderId;
}

/** Who answers for what is reported. In a chat that is whoever wrote, even if the profile has changed hands. */
async function reportedMember(
  work: MemberWork,
  { profileId, userId = '' }: NewReport,
  thread: OwnThread | undefined,
): Promise<string | undefined> {
  if (!profileId) return (await work.db.$count(members, eq(members.id, userId))) > 0 ? userId : undefined;
  if (thread?.theirs.profileId === profileId && thread.theirs.memberId) return thread.theirs.memberId;
  return holderOf(work, profileId);
}

async function attachMessages(work: Work, reportId: string, conversationId: string): Promise<void> {
  const latest = await work.db
    .select({ seq: messages.seq, senderId: messages.senderId, body: messages.body, sentAt: messages.sentAt })
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .orderBy(desc(messages.seq))
    .limit(EVIDENCE_MESSAGES);
  if (latest.length === 0) return;
  await work.db.insert(reportEvidence).values(latest.map((message) => ({ ...message, reportId })));
}

/** Passes over an approach that is not the reporter's, so that the reply says nothing of it. */
async function attachNote(work: MemberWork, reportId: string, approachId: string): Promise<void> {
  const [approach] = await work.db.select().from(approaches).where(eq(approaches.id, approachId));
  if (!approach?.note) return;
  const { profileA, profileB, carrierId, note, createdAt } = approach;
  const senderId = carrierId ?? (await holderOf(work, profileA));
  if (!senderId || (await actingFor(work, [profileA, profileB])).size === 0) return;
  await work.db
    .insert(reportEvidence)
    .values({ reportId, seq: BEFORE_ANY_MESSAGE, senderId, body: note, sentAt: createdAt });
}

/**
 * A report only asks for a moderator: by itself it changes nothing for the member reported. Ids cannot be
 * guessed, so having one is proof enough of having seen it. Every id gets the same reply, which therefore
 * says nothing of a block, a pause or an erasure.
 */
export async function fileReport(work: MemberWork, report: NewReport): Promise<{ id: string }> {
  const reporterId = work.member.id;
  const thread = report.conversationId ? await ownThread(work, report.conversationId) : undefined;
  const memberId = await reportedMember(work, report, thread);
  if (memberId === reporterId)
    throw refused('own_account', 'You cannot report yourself or a profile you hold.');

  const until = dayInIndia(work).end;
  if (!(await spend(work, { bucket: `reports ${reporterId}`, limit: LIMITS.reportsPerDay, until }))) {
    throw refused('daily_limit', `You can send ${LIMITS.reportsPerDay} reports a day. Try again tomorrow.`);
  }
  if (!memberId) return { id: randomUUID() };
  const { profileId, reason, text } = report;
  const filed = only(
    await work.db
      .insert(reports)
      .values({ reporterId, memberId, profileId, reason, text: text || null, createdAt: work.now })
      .returning({ id: reports.id }),
  );
  if (report.approachId) await attachNote(work, filed.id, report.approachId);
  if (thread) await attachMessages(work, filed.id, thread.id);
  return filed;
}

type AutomaticReport =
  | { cause: 'underage_subject'; profileId: string }
  | { cause: 'birth_date_mismatch'; memberId: string }
  | { cause: 'broker_holds_side' | 'repeated_match'; memberId: string; pointsEntryId: string };

function sameMatter(report: AutomaticReport): SQL {
  if ('profileId' in report) return eq(reports.profileId, report.profileId);
  if ('pointsEntryId' in report) return eq(reports.pointsEntryId, report.pointsEntryId);
  return eq(reports.memberId, report.memberId);
}

/** Files nothing while a report on the same matter is open. */
export async function fileAutomaticReport(work: Work, report: AutomaticReport): Promise<void> {
  const alreadyOpen = and(eq(reports.state, 'open'), eq(reports.cause, report.cause), sameMatter(report));
  if ((await work.db.$count(reports, alreadyOpen)) > 0) return;
  const aboutProfile = 'profileId' in report;
  await work.db.insert(reports).values({
    ...report,
    memberId: aboutProfile ? await holderOf(work, report.profileId) : report.memberId,
    reason: aboutProfile ? 'underage' : 'other',
    createdAt: work.now,
  });
}
