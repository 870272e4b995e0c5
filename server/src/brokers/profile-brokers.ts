import type { Page, ProfileBroker, SearchQuery } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { actFor } from '../access/acting';
import { blockBetween } from '../access/predicates';
import type { MemberWork } from '../members/member';
import { shownContacts } from '../network/shown-contacts';
import { statement } from '../platform/database/statement';
import { byOffset } from '../platform/paging';

interface BrokerListing {
  profileId: string;
  subjectKey: string;
  holderId: string;
  viewerId: string;
  ownKeys: string[];
  inNetwork: string[];
  mayEngage: boolean;
  search: string;
  now: Date;
  offset: number;
  count: number;
}

// Only the holder's own choices are listed: another creator's for the same number are theirs to keep.
const brokersOf = statement<BrokerListing, ProfileBroker>(
  'brokers_of_profile',
  ({
    profileId,
    subjectKey,
    holderId,
    viewerId,
    ownKeys,
    inNetwork,
    mayEngage,
    search,
    now,
    offset,
    count,
  }) => sql`
    with carried as (
      select carrier_id as id, count(*) filter (where state = 'pending' and expires_at > ${now})::int as pending
      from approaches
      where (profile_a = ${profileId} and not hidden_from_a) or (profile_b = ${profileId} and not hidden_from_b)
      group by carrier_id
    ), representing as (
      select delegate_id as id, role from representations where profile_id = ${profileId} and state = 'active'
    ), disabled as (
      select broker_id as id from disabled_brokers where subject_key = ${subjectKey} and set_by_id = ${holderId}
    )
    select m.id as "userId", m.name, r.role as represents, d.id is not null as disabled,
      m.id = any(${inNetwork}) as "inNetwork", c.id is not null as "hasApproached",
      m.broker_mode and d.id is null
        and (r.role is not distinct from 'broker' or (${mayEngage} and m.id = any(${inNetwork}))) as "canAsk",
      coalesce(c.pending, 0) as "pendingApproaches",
      (select count(*)::int from broker_requests
        where profile_id = ${profileId} and broker_id = m.id and state = 'pending' and expires_at > ${now}
      ) as "pendingRequests"
    from members m
    left join carried c using (id) left join representing r using (id) left join disabled d using (id)
    where m.id = any(array(
        select id from carried union select id from representing union select id from disabled
        union select unnest(${inNetwork}::uuid[])
      ))
      and m.id not in (${holderId}, ${viewerId}) and m.status = 'active'
      and strpos(lower(m.name), lower(${search})) > 0
      and not ${blockBetween(sql`${ownKeys}::uuid[]`, sql`array[m.number_key]`)}
    order by lower(m.name), m.id offset ${offset} limit ${count}`,
);

export async function listProfileBrokers(
  work: MemberWork,
  profileId: string,
  query: SearchQuery,
): Promise<Page<ProfileBroker>> {
  const { subjectKey, holderId, holderKey, role } = await actFor(work, profileId, 'edit');
  const inNetwork = (await shownContacts(work, { brokersOnly: true })).map(({ userId }) => userId);
  return byOffset(work, query, (offset, count) =>
    brokersOf(work.db, {
      profileId,
      subjectKey,
      holderId,
      viewerId: work.member.id,
      ownKeys: [work.member.numberKey, holderKey],
      inNetwork,
      mayEngage: role === 'holder',
      search: query.search ?? '',
      now: work.now,
      offset,
      count,
    }),
  );
}
