import type { Balance, LedgerEntry, Page, PageQuery } from '@matchmaking/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { MemberWork } from '../members/member';
import { tell } from '../members/notify';
import { only, statement } from '../platform/database/statement';
import { mapPage, newestFirst } from '../platform/paging';
import type { Work } from '../platform/work';
import { pointsEntries, type PointsEntry } from './tables';

const sumPoints = statement<
  { memberId: string; now: Date },
  Omit<Balance, 'nextAvailableAt'> & { nextAvailableMs: number | null }
>(
  'sum_points',
  ({ memberId, now }) => sql`
    select
      coalesce(sum(points) filter (where available_at <= ${now}), 0)::int as available,
      coalesce(sum(points) filter (where available_at > ${now}), 0)::int as pending,
      (extract(epoch from min(available_at) filter (where available_at > ${now} and points > 0)) * 1000)::float8
        as "nextAvailableMs",
      exists (
        select from reports where member_id = ${memberId} and state = 'open' and points_entry_id is not null
      ) as "underReview"
    from (
      select available_at, sum(delta) as points from points_entries where member_id = ${memberId} group by 1
    ) by_date`,
);

/** Pending points become available by the clock alone. A reversal can leave `available` below zero. */
export async function balanceOf(work: Work, memberId: string): Promise<Balance> {
  const { nextAvailableMs, ...balance } = only(await sumPoints(work.db, { memberId, now: work.now }));
  return { ...balance, nextAvailableAt: nextAvailableMs ? new Date(nextAvailableMs).toISOString() : null };
}

type Posting = Pick<PointsEntry, 'memberId' | 'delta' | 'kind' | 'ref'> &
  Partial<Pick<PointsEntry, 'conversationId' | 'availableAt'>>;

/** Returns nothing when this `kind` was already posted for this `ref`. */
export async function postPoints(work: Work, posting: Posting): Promise<PointsEntry | undefined> {
  const [entry] = await work.db
    .insert(pointsEntries)
    .values({ availableAt: work.now, ...posting, createdAt: work.now })
    .onConflictDoNothing()
    .returning();
  // A broker's dashboard, one of the approach reads, shows the balance too.
  if (entry) tell(work, [entry.memberId], ['rewards', 'approaches']);
  return entry;
}

/** Undoes an entry, once. Sharing its date takes pending points out of the pending sum, not the available one. */
export function reverseEntry(work: Work, entry: PointsEntry): Promise<PointsEntry | undefined> {
  const { id, memberId, delta, availableAt } = entry;
  return postPoints(work, { memberId, delta: -delta, kind: 'reversal', ref: id, availableAt });
}

export async function listLedger(work: MemberWork, query: PageQuery): Promise<Page<LedgerEntry>> {
  const page = await newestFirst(work, query, pointsEntries.seq, (older, count) =>
    work.db
      .select()
      .from(pointsEntries)
      .where(and(eq(pointsEntries.memberId, work.member.id), older))
      .orderBy(desc(pointsEntries.seq))
      .limit(count),
  );
  return mapPage(page, ({ id, delta, kind, createdAt, availableAt }) => ({
    id,
    delta,
    kind,
    createdAt: createdAt.toISOString(),
    pendingUntil: availableAt > work.now ? availableAt.toISOString() : null,
  }));
}
