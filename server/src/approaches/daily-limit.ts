import { LIMITS, type ApproachKind } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import type { ProfileFacts } from '../access/facts';
import { only, statement } from '../platform/database/statement';
import { dayInIndia } from '../platform/india-day';
import type { Work } from '../platform/work';

export const DAILY_LIMIT: Record<ApproachKind, number> = {
  interest: LIMITS.interestsPerDay,
  introduction: LIMITS.introductionsPerDay,
};

// The holder's removed profiles of the same person count too, so that starting afresh gains nothing.
const sentSince = statement<
  { holderId: string; subjectKey: string; since: Date },
  Record<ApproachKind, number>
>(
  'approaches_sent_since',
  ({ holderId, subjectKey, since }) => sql`
    select count(*) filter (where a.kind = 'interest')::int as interest,
      count(*) filter (where a.kind = 'introduction')::int as introduction
    from profiles p join approaches a on a.profile_a = p.id
    where p.holder_id = ${holderId} and p.subject_key = ${subjectKey} and a.created_at >= ${since}`,
);

/** How many more a profile may send today, whoever sends them. */
export async function leftToday(
  work: Work,
  { holderId, subjectKey }: ProfileFacts,
): Promise<Record<ApproachKind, number>> {
  const sent = only(await sentSince(work.db, { holderId, subjectKey, since: dayInIndia(work).start }));
  const left = (kind: ApproachKind): number => Math.max(0, DAILY_LIMIT[kind] - sent[kind]);
  return { interest: left('interest'), introduction: left('introduction') };
}
