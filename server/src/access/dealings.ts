import { sql, type SQL } from 'drizzle-orm';
import type { MemberWork } from '../members/member';
import { anyOf, only, statement } from '../platform/database/statement';

/** A pending or accepted approach between a profile and one whose inbox the viewer may see it in. */
export interface Dealing {
  profileId: string;
  isSideA: boolean;
  isOpenIntroduction: boolean;
  hasAccepted: boolean;
  viewerCarries: boolean;
}

export const dealingsWith = statement<{ viewerId: string; ids: readonly string[]; now: Date }, Dealing>(
  'dealings_with',
  ({ viewerId, ids, now }) => {
    const asSide = (theirs: 'a' | 'b', mine: 'a' | 'b'): SQL => sql`
      select a.profile_${sql.raw(theirs)} as "profileId", ${sql.raw(String(theirs === 'a'))} as "isSideA",
        a.kind = 'introduction' and a.state = 'pending' as "isOpenIntroduction",
        a.answer_${sql.raw(theirs)} = 'accepted' as "hasAccepted",
        a.carrier_id is not distinct from ${viewerId} as "viewerCarries"
      from approaches a join mine on mine.id = a.profile_${sql.raw(mine)}
      where a.profile_${sql.raw(theirs)} = ${anyOf(ids)} and not a.hidden_from_${sql.raw(mine)}
        and (a.state = 'accepted' or (a.state = 'pending' and a.expires_at > ${now}))
        and (mine.whole_inbox or a.carrier_id = ${viewerId})`;
    return sql`
      with mine as (
        select id, true as whole_inbox from profiles where holder_id = ${viewerId} and state <> 'removed'
        union all
        select r.profile_id, r.role = 'helper' from representations r
        join profiles p on p.id = r.profile_id join members h on h.id = p.holder_id
        where r.delegate_id = ${viewerId} and r.state = 'active' and h.status = 'active'
      )
      ${asSide('a', 'b')} union all ${asSide('b', 'a')}`;
  },
);

const pastTies = statement<{ viewerId: string; profileId: string }, { tied: boolean }>(
  'past_ties',
  ({ viewerId, profileId }) => sql`
    select exists (
      select from representations where profile_id = ${profileId} and delegate_id = ${viewerId}
    ) or exists (
      select from approaches a
      join profiles mine on mine.id = case when a.profile_a = ${profileId} then a.profile_b else a.profile_a end
      where ${profileId} in (a.profile_a, a.profile_b) and ${viewerId} in (mine.holder_id, a.carrier_id)
    ) or exists (
      select from conversations where ${profileId} in (profile_a, profile_b) and ${viewerId} in (member_a, member_b)
    ) as tied`,
);

/** The member once represented the profile, had an approach with it in their inbox, or chatted with it. */
export async function hasPastTies(work: MemberWork, profileId: string): Promise<boolean> {
  return only(await pastTies(work.db, { viewerId: work.member.id, profileId })).tied;
}

/** Those of the profiles that declined an interest from this holder's profiles of this subject. */
export const openDeclines = statement<
  { holderId: string; subjectKey: string; ids: readonly string[]; since: Date },
  { id: string }
>(
  'open_declines',
  ({ holderId, subjectKey, ids, since }) => sql`
    select a.profile_b as id from profiles p join approaches a on a.profile_a = p.id
    where p.holder_id = ${holderId} and p.subject_key = ${subjectKey} and a.profile_b = any(${ids})
      and a.kind = 'interest' and a.state = 'declined' and a.settled_at > ${since}`,
);
