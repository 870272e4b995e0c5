import { TOPICS, type Page, type ProfileBroker, type SearchQuery } from '@matchmaking/contract';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { actFor } from '../access/acting';
import { lockProfiles } from '../access/locks';
import { blockBetween, hasDisabled } from '../access/predicates';
import { closeApproaches, involving } from '../approaches/lifecycle';
import { approaches } from '../approaches/tables';
import type { MemberWork } from '../members/member';
import { tell } from '../members/notify';
import { members } from '../members/tables';
import { shownContacts } from '../network/shown-contacts';
import { statement } from '../platform/database/statement';
import { byOffset } from '../platform/paging';
import { notFound, refused } from '../platform/refusal';
import { revokeRepresentations, silenceRequests } from '../representation/ending';
import { representations } from '../representation/tables';
import { closeRequests } from './request-closing';
import { brokerRequests, disabledBrokers } from './tables';

const profilesBound = statement<{ subjectKey: string; brokerId: string }, { id: string }>(
  'profiles_that_disabled',
  ({ subjectKey, brokerId }) => sql`
    select p.id from profiles p
    where p.subject_key = ${subjectKey} and p.state <> 'removed' and ${hasDisabled(brokerId)}`,
);

/** Ends the member's representation and closes and hides what they have pending. Open conversations stay. */
export async function disableBroker(work: MemberWork, profileId: string, brokerId: string): Promise<void> {
  const { db, member } = work;
  const brokers = await db.select({ key: members.numberKey }).from(members).where(eq(members.id, brokerId));
  await lockProfiles(
    work,
    [profileId],
    brokers.map(({ key }) => key),
  );
  const { subjectKey, relation } = await actFor(work, profileId, 'govern');
  if (brokers.length === 0) throw notFound();
  if (brokerId === member.id) throw refused('own_broker', 'You cannot turn yourself off.');

  await db
    .insert(disabledBrokers)
    .values({ subjectKey, brokerId, setById: member.id, createdAt: work.now })
    .onConflictDoNothing();
  const ids = (await profilesBound(db, { subjectKey, brokerId })).map(({ id }) => id);
  const aboutThem = or(inArray(brokerRequests.profileId, ids), inArray(brokerRequests.targetId, ids));
  const theirs = eq(representations.delegateId, brokerId);

  await closeApproaches(work, and(eq(approaches.carrierId, brokerId), involving(ids)), { hide: true });
  await closeRequests(work, and(eq(brokerRequests.brokerId, brokerId), aboutThem), { hide: true });
  await revokeRepresentations(work, and(theirs, inArray(representations.profileId, ids)));
  if (relation === 'self') await silenceRequests(work, and(theirs, eq(representations.askedKey, subjectKey)));
  tell(work, [member.id], TOPICS);
}

export async function enableBroker(work: MemberWork, profileId: string, brokerId: string): Promise<void> {
  await lockProfiles(work, [profileId]);
  const { subjectKey } = await actFor(work, profileId, 'govern');
  await work.db
    .delete(disabledBrokers)
    .where(
      and(
        eq(disabledBrokers.subjectKey, subjectKey),
        eq(disabledBrokers.brokerId, brokerId),
        eq(disabledBrokers.setById, work.member.id),
      ),
    );
  tell(work, [work.member.id], ['representation']);
}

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
