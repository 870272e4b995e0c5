import type { Consent, ManagedProfile, MyProfile, Page, SearchQuery } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { actFor, actingFor, type Acting } from '../access/acting';
import { shownFieldsOf } from '../access/cards';
import type { MemberWork } from '../members/member';
import { statement } from '../platform/database/statement';
import { byOffset } from '../platform/paging';
import { consentsOf } from './consent';
import { particularsOf } from './particulars';

function summaryOf(profile: Acting, consent: Consent): MyProfile {
  const { id, displayName, relation, state, role, actsAsBroker, powers } = profile;
  return {
    id,
    displayName,
    relation,
    state,
    role,
    actsAsBroker,
    powers,
    consent,
    photoId: profile.photoId,
  };
}

/** Joins each listed row to its profile, keeping those that the member may act for. */
export async function summarise<Row extends { id: string }>(
  work: MemberWork,
  rows: Row[],
): Promise<{ row: Row; profile: Acting; summary: MyProfile }[]> {
  const acting = await actingFor(
    work,
    rows.map(({ id }) => id),
  );
  const consentOf = await consentsOf(work, [...acting.values()]);
  return rows.flatMap((row) => {
    const profile = acting.get(row.id);
    return profile ? [{ row, profile, summary: summaryOf(profile, consentOf(row.id)) }] : [];
  });
}

const idsOfMine = statement<
  { memberId: string; search: string; offset: number; count: number },
  { id: string }
>(
  'my_profile_ids',
  ({ memberId, search, offset, count }) => sql`
    select p.id from profiles p
    left join representations r on r.profile_id = p.id and r.delegate_id = ${memberId} and r.state = 'active'
    where p.id in (
        select id from profiles where holder_id = ${memberId}
        union all
        select profile_id from representations where delegate_id = ${memberId} and state = 'active'
      )
      and p.state <> 'removed' and strpos(lower(p.display_name), lower(${search})) > 0
    order by r.role nulls first, p.relation = 'self' and p.holder_id = ${memberId} desc, lower(p.display_name), p.id
    offset ${offset} limit ${count}`,
);

export async function listMyProfiles(work: MemberWork, query: SearchQuery): Promise<Page<MyProfile>> {
  const page = await byOffset(work, query, (offset, count) =>
    idsOfMine(work.db, { memberId: work.member.id, search: query.search ?? '', offset, count }),
  );
  return { ...page, items: (await summarise(work, page.items)).map(({ summary }) => summary) };
}

export async function readManagedProfile(work: MemberWork, id: string): Promise<ManagedProfile> {
  const profile = await actFor(work, id, 'browse');
  const { seeking, visibleDegree, contactableDegree, everPublished } = profile;
  return {
    ...summaryOf(profile, (await consentsOf(work, [profile]))(id)),
    ...shownFieldsOf(work, profile, await particularsOf(work, profile)),
    birthDate: profile.role === 'holder' ? profile.birthDate : null,
    seeking,
    visibleDegree,
    contactableDegree,
    everPublished,
  };
}
