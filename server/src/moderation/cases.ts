// What a moderator may read.
import { and, arrayContains, desc, eq, inArray, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { conversations } from '../chat/tables';
import { writtenBy } from '../chat/sides';
import type { Account } from '../members/lookup';
import { members } from '../members/tables';
import { notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { profiles, type ProfileRow } from '../profiles/tables';
import { pointsEntries, type PointsEntry } from '../rewards/tables';
import { reportEvidence, reports, type Report } from '../safety/tables';

export interface ReportLine extends Report {
  memberName: string | null;
  profileName: string | null;
  reporterName: string | null;
  evidenceCount: number;
}

const reporters = alias(members, 'reporters');

export const UNDERAGE_THEN_OLDEST = [sql`${reports.reason} <> 'underage'`, sql`${reports.seq}`];
export const NEWEST_FIRST = [desc(reports.seq)];

export async function reportLines(
  work: Work,
  { which, order, offset = 0, count }: { which: SQL; order: SQL[]; offset?: number; count: number },
): Promise<ReportLine[]> {
  const rows = await work.db
    .select({
      report: reports,
      memberName: members.name,
      profileName: profiles.displayName,
      reporterName: reporters.name,
      evidenceCount: work.db.$count(reportEvidence, eq(reportEvidence.reportId, reports.id)),
    })
    .from(reports)
    .leftJoin(members, eq(members.id, reports.memberId))
    .leftJoin(profiles, eq(profiles.id, reports.profileId))
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .where(which)
    .orderBy(...order)
    .offset(offset)
    .limit(count);
  return rows.map(({ report, ...names }) => ({ ...report, ...names }));
}

export async function reportById(work: Work, id: string): Promise<ReportLine> {
  const [report] = await reportLines(work, { which: eq(reports.id, id), order: NEWEST_FIRST, count: 1 });
  if (!report) throw notFound();
  return report;
}

export async function reportedProfile(work: Work, { profileId }: Report): Promise<ProfileRow | undefined> {
  return profileId ? (await work.db.select().from(profiles).where(eq(profiles.id, profileId)))[0] : undefined;
}

export function evidenceOf(
  work: Work,
  reportId: string,
): Promise<{ senderId: string; senderName: string; body: string; sentAt: Date }[]> {
  const { senderId, body, sentAt, seq } = reportEvidence;
  return work.db
    .select({ senderId, senderName: members.name, body, sentAt })
    .from(reportEvidence)
    .innerJoin(members, eq(members.id, senderId))
    .where(eq(reportEvidence.reportId, reportId))
    .orderBy(seq);
}

export interface MatchAward {
  entry: PointsEntry;
  broker: Pick<Account, 'id' | 'name' | 'numberKey'>;
  couple: string | null;
}

/** The match points that a report bears on and that still stand: the member's own, or paid for their match. */
export function reversibleAwards(work: Work, { memberId, pointsEntryId }: Report): Promise<MatchAward[]> {
  if (!memberId) return Promise.resolve([]);
  const { db } = work;
  const reversals = alias(pointsEntries, 'reversals');
  const theirThreads = db.select({ id: conversations.id }).from(conversations).where(writtenBy(memberId));
  const reversal = db
    .select({ id: reversals.id })
    .from(reversals)
    .where(and(eq(reversals.kind, 'reversal'), eq(reversals.ref, sql`${pointsEntries.id}::text`)));
  return db
    .select({
      entry: pointsEntries,
      broker: { id: members.id, name: members.name, numberKey: members.numberKey },
      couple: sql<string | null>`(
        select string_agg(p.display_name, ' and ' order by p.slot)
        from conversations c join profiles p on p.id in (c.profile_a, c.profile_b)
        where c.id = ${pointsEntries.conversationId})`,
    })
    .from(pointsEntries)
    .innerJoin(members, eq(members.id, pointsEntries.memberId))
    .where(
      and(
        eq(pointsEntries.kind, 'match_success'),
        pointsEntryId
          ? eq(pointsEntries.id, pointsEntryId)
          : or(eq(pointsEntries.memberId, memberId), inArray(pointsEntries.conversationId, theirThreads)),
        notExists(reversal),
      ),
    )
    .orderBy(desc(pointsEntries.seq));
}

/** Moderators see the photos of reported profiles only. */
export async function isReportedPhoto(work: Work, photoId: string): Promise<boolean> {
  const [reported] = await work.db
    .select({ id: reports.id })
    .from(profiles)
    .innerJoin(reports, eq(reports.profileId, profiles.id))
    .where(arrayContains(profiles.photoIds, [photoId]))
    .limit(1);
  return !!reported;
}

export function suspendedAccounts(work: Work, offset: number, count: number): Promise<Account[]> {
  return work.db
    .select()
    .from(members)
    .where(eq(members.status, 'suspended'))
    .orderBy(desc(members.node))
    .offset(offset)
    .limit(count);
}
