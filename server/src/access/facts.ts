import type { ApproachKind, DelegateRole, MarkKind } from '@matchmaking/contract';
import { sql, type SQL } from 'drizzle-orm';
import { statement, type Statement } from '../platform/database/statement';
import type { ProfileRow } from '../profiles/tables';
import { blockBetween, hasDisabled } from './predicates';

/** A profile, its holder, and how the viewer stands with it. It decides nothing: `sight.ts` does. */
export interface ProfileFacts extends Omit<ProfileRow, 'firstPublishedAt' | 'createdAt' | 'updatedAt'> {
  everPublished: boolean;
  holderNode: number;
  holderKey: string;
  holderName: string;
  holderActive: boolean;
  /** The viewer's active representation of it. */
  delegateRole: DelegateRole | null;
  blocksViewer: boolean;
  disabledViewer: boolean;
}

/** How the acting profile stands with it. All empty when the viewer acts for none. */
export interface PairFacts {
  blocksActing: boolean;
  myMark: MarkKind | null;
  markedMeFamily: boolean;
  pending: {
    id: string;
    kind: ApproachKind;
    fromMe: boolean;
    hidden: boolean;
    carrierId: string | null;
  } | null;
  conversationId: string | null;
  request: { id: string; brokerId: string } | null;
  declinedMe: boolean;
  iDeclined: boolean;
}

export interface Viewpoint {
  viewerId: string;
  viewerKey: string;
}

export interface PairViewpoint extends Viewpoint {
  actingId: string | null;
  actingSubjectKey: string | null;
  actingHolderKey: string | null;
  now: Date;
}

type Values<Params> = Record<keyof Params, SQL | ReturnType<typeof sql.placeholder>>;

const PARTIES = sql`array[h.number_key, p.subject_key]`;

function profileColumns({ viewerId, viewerKey }: Values<Viewpoint>): SQL {
  return sql`
    p.id, p.slot, p.holder_id as "holderId", p.subject_key as "subjectKey", p.relation, p.state,
    p.awaits_subject as "awaitsSubject", p.on_hold as "onHold", p.display_name as "displayName", p.gender,
    p.seeking, p.birth_date::text as "birthDate", p.marital_status as "maritalStatus", p.city, p.religion,
    p.community, p.mother_tongue as "motherTongue", p.education, p.occupation, p.height_cm as "heightCm",
    p.about, p.photo_ids as "photoIds", p.visible_degree as "visibleDegree",
    p.contactable_degree as "contactableDegree", p.first_published_at is not null as "everPublished",
    h.node as "holderNode", h.number_key as "holderKey", h.name as "holderName",
    h.status = 'active' as "holderActive",
    (select r.role from representations r
      where r.profile_id = p.id and r.delegate_id = ${viewerId} and r.state = 'active') as "delegateRole",
    ${blockBetween(sql`array[${viewerKey}::uuid]`, PARTIES)} as "blocksViewer",
    ${hasDisabled(viewerId)} as "disabledViewer"`;
}

function pairColumns({ actingId, actingSubjectKey, actingHolderKey, now }: Values<PairViewpoint>): SQL {
  const thisPair = sql`
    least(profile_a, profile_b) = least(p.id, ${actingId}::uuid)
    and greatest(profile_a, profile_b) = greatest(p.id, ${actingId}::uuid)`;
  const resting = (declined: SQL, decliner: SQL): SQL => sql`exists (
    select from declines where declined_key = ${declined} and decliner_key = ${decliner} and rest_until > ${now}
  )`;
  const mySubject = sql`${actingSubjectKey}::uuid`;
  return sql`
    ${blockBetween(sql`array[${mySubject}, ${actingHolderKey}::uuid]`, PARTIES)} as "blocksActing",
    (select kind from marks where profile_id = ${actingId} and target_id = p.id) as "myMark",
    exists (
      select from marks where profile_id = p.id and target_id = ${actingId} and kind = 'family'
    ) as "markedMeFamily",
    (select json_build_object(
        'id', id, 'kind', kind, 'fromMe', profile_b = p.id, 'carrierId', carrier_id,
        'hidden', case when profile_b = p.id then hidden_from_a else hidden_from_b end)
      from approaches where state = 'pending' and expires_at > ${now} and ${thisPair}) as pending,
    (select id from conversations where state = 'active' and ${thisPair}
      and profile_a is not null and profile_b is not null) as "conversationId",
    (select json_build_object('id', id, 'brokerId', broker_id) from broker_requests
      where profile_id = ${actingId} and target_id = p.id and state = 'pending' and expires_at > ${now}) as request,
    ${resting(mySubject, sql`p.subject_key`)} as "declinedMe",
    ${resting(sql`p.subject_key`, mySubject)} as "iDeclined"`;
}

function factsBy<Key>(
  column: 'id' | 'slot',
): Statement<PairViewpoint & { keys: readonly Key[] }, ProfileFacts & PairFacts> {
  return statement(
    `facts_by_${column}`,
    (params) => sql`
      select ${profileColumns(params)}, ${pairColumns(params)}
      from profiles p join members h on h.id = p.holder_id
      where p.${sql.raw(column)} = any(${params.keys}) and p.state <> 'removed'`,
  );
}

export const factsByIds = factsBy<string>('id');
export const factsBySlots = factsBy<number>('slot');

/** The viewer's own row is read again here, after the caller's locks. */
export const factsForActing = statement<
  Viewpoint & { ids: readonly string[] },
  ProfileFacts & { viewerBrokerMode: boolean }
>(
  'facts_for_acting',
  (params) => sql`
    select ${profileColumns(params)}, viewer.broker_mode as "viewerBrokerMode"
    from profiles p
    join members h on h.id = p.holder_id
    join members viewer on viewer.id = ${params.viewerId} and viewer.status = 'active'
    where p.id = any(${params.ids}) and p.state <> 'removed'`,
);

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
      where a.profile_${sql.raw(theirs)} = any(${ids}) and not a.hidden_from_${sql.raw(mine)}
        and (a.state = 'accepted' or (a.state = 'pending' and a.expires_at > ${now}))
        and (mine.whole_inbox or a.carrier_id = ${viewerId})`;
    return sql`
      with mine as (
        select id, true as whole_inbox from profiles where holder_id = ${viewerId} and state <> 'removed'
        union all
        select profile_id, role = 'helper' from representations where delegate_id = ${viewerId} and state = 'active'
      )
      ${asSide('a', 'b')} union all ${asSide('b', 'a')}`;
  },
);

/** The viewer once held a representation of the profile, or had an approach with it in their inbox. */
export const pastTies = statement<
  { viewerId: string; profileId: string },
  { represented: boolean; met: boolean }
>(
  'past_ties',
  ({ viewerId, profileId }) => sql`
    select
      exists (
        select from representations where profile_id = ${profileId} and delegate_id = ${viewerId}
      ) as represented,
      exists (
        select from approaches a
        join profiles mine on mine.id = case when a.profile_a = ${profileId} then a.profile_b else a.profile_a end
        where ${profileId} in (a.profile_a, a.profile_b) and ${viewerId} in (mine.holder_id, a.carrier_id)
      ) as met`,
);
