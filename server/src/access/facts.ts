import { LIMITS, type ApproachKind, type DelegateRole, type MarkKind } from '@matchmaking/contract';
import { sql, type SQL } from 'drizzle-orm';
import { NETWORK_VERSION } from '../network/change-log';
import { anyOf, statement, wideStatement } from '../platform/database/statement';
import type { ProfileRow } from '../profiles/tables';
import { hasDisabled } from './predicates';

type Field =
  | 'id'
  | 'slot'
  | 'holderId'
  | 'subjectKey'
  | 'relation'
  | 'state'
  | 'awaitsSubject'
  | 'onHold'
  | 'displayName'
  | 'gender'
  | 'birthDate'
  | 'city'
  | 'occupation'
  | 'visibleDegree'
  | 'contactableDegree';

/** A profile, its holder, and how the viewer stands with it. It decides nothing: `sight.ts` does. */
export interface ProfileFacts extends Pick<ProfileRow, Field> {
  photoId: string | null;
  holderNode: number;
  holderKey: string;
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

/** Read beside a profile's facts, so that the network index need not ask for it. */
export interface Versioned {
  networkVersion?: number;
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

const VERSION_COLUMN = sql`${NETWORK_VERSION} as "networkVersion"`;

type Values<Params> = Record<keyof Params, SQL | ReturnType<typeof sql.placeholder>>;

// Most members have no row at all in most of the tables below. So each is asked once about the viewer's
// side, where the answer is at hand, before or instead of once for every profile, where it is not.

/** `answer`, or null without working it out if `rows` has none. */
function ifAny(rows: SQL, answer: SQL): SQL {
  return sql`case when exists (select from ${rows}) then ${answer} end`;
}

/** `answer`, or null without working it out if `ids` are fewer than a page and the profile is not one of them. */
function ifAmong(ids: SQL, answer: SQL): SQL {
  const many = sql.raw(String(LIMITS.pageSize));
  const ifFew = sql`
    select case when count(*) < ${many} then coalesce(array_agg(id), '{}') end from (${ids} limit ${many}) ids (id)`;
  return sql`case when (p.id = any((${ifFew})::uuid[])) is not false then ${answer} end`;
}

/** A block stands between one of the numbers and the profile's holder or subject, whoever made it. */
function blocksAny(keys: SQL): SQL {
  return sql`array[h.number_key, p.subject_key] && array(
    select blocked_key from blocks where blocker_key in (${keys})
    union all select blocker_key from blocks where blocked_key in (${keys})
  )`;
}

function profileColumns({ viewerId, viewerKey }: Values<Viewpoint>): SQL {
  const delegations = sql`representations where delegate_id = ${viewerId} and state = 'active'`;
  return sql`
    p.id, p.slot, p.holder_id as "holderId", p.subject_key as "subjectKey", p.relation, p.state,
    p.awaits_subject as "awaitsSubject", p.on_hold as "onHold", p.display_name as "displayName", p.gender,
    p.birth_date::text as "birthDate", p.city, p.occupation, p.photo_ids[1] as "photoId",
    p.visible_degree as "visibleDegree", p.contactable_degree as "contactableDegree",
    h.node as "holderNode", h.number_key as "holderKey", h.status = 'active' as "holderActive",
    ${ifAny(delegations, sql`(select role from ${delegations} and profile_id = p.id)`)} as "delegateRole",
    ${blocksAny(sql`${viewerKey}::uuid`)} as "blocksViewer",
    ${ifAny(sql`disabled_brokers where broker_id = ${viewerId}`, hasDisabled(viewerId))} is true as "disabledViewer"`;
}

function pairColumns(
  { actingId, actingSubjectKey, actingHolderKey, now }: Values<PairViewpoint>,
  { mostAreNew }: { mostAreNew: boolean },
): SQL {
  const thisPair = sql`
    least(profile_a, profile_b) = least(p.id, ${actingId}::uuid)
    and greatest(profile_a, profile_b) = greatest(p.id, ${actingId}::uuid)`;
  const pending = sql`(
    select json_build_object(
      'id', id, 'kind', kind, 'fromMe', profile_b = p.id, 'carrierId', carrier_id,
      'hidden', case when profile_b = p.id then hidden_from_a else hidden_from_b end)
    from approaches where ${actingId}::uuid is not null and state = 'pending' and expires_at > ${now} and ${thisPair})`;
  const conversationId = sql`(
    select id from conversations where ${actingId}::uuid is not null and state = 'active' and ${thisPair}
      and profile_a is not null and profile_b is not null)`;
  // Every conversation began with an approach.
  const approached = sql`
    select profile_b from approaches where profile_a = ${actingId}
    union all select profile_a from approaches where profile_b = ${actingId}`;
  const ifApproached = (answer: SQL): SQL => (mostAreNew ? ifAmong(approached, answer) : answer);
  const mySubject = sql`${actingSubjectKey}::uuid`;
  const myMarks = sql`marks where profile_id = ${actingId}`;
  const myRequests = sql`broker_requests where profile_id = ${actingId} and state = 'pending'`;
  const resting = (mine: SQL, theirs: SQL): SQL => sql`p.subject_key = any(array(
    select ${theirs} from declines where ${mine} = ${mySubject} and rest_until > ${now}
  ))`;
  return sql`
    ${blocksAny(sql`${mySubject}, ${actingHolderKey}::uuid`)} as "blocksActing",
    ${ifAmong(sql`select target_id from ${myMarks}`, sql`(select kind from ${myMarks} and target_id = p.id)`)} as "myMark",
    p.id = any(array(
      select profile_id from marks where target_id = ${actingId} and kind = 'family'
    )) as "markedMeFamily",
    ${ifApproached(pending)} as pending,
    ${ifApproached(conversationId)} as "conversationId",
    ${ifAny(
      myRequests,
      sql`(select json_build_object('id', id, 'brokerId', broker_id) from ${myRequests} and target_id = p.id and expires_at > ${now})`,
    )} as request,
    ${resting(sql`declined_key`, sql`decliner_key`)} as "declinedMe",
    ${resting(sql`decliner_key`, sql`declined_key`)} as "iDeclined"`;
}

function factsWhere(chosen: SQL, columns: SQL[]): SQL {
  return sql`
    select ${sql.join(columns, sql`,`)} from profiles p join members h on h.id = p.holder_id
    where ${chosen} and p.state <> 'removed'`;
}

type ByIds = PairViewpoint & { ids: readonly string[] };
type BySlots = PairViewpoint & { slots: readonly number[] };

export const factsByIds = wideStatement<ByIds, ProfileFacts & PairFacts & Versioned>(
  'facts_by_id',
  (params) =>
    factsWhere(sql`p.id = ${anyOf(params.ids)}`, [
      profileColumns(params),
      pairColumns(params, { mostAreNew: false }),
      VERSION_COLUMN,
    ]),
);

/** Slots come from the index, which has caught up already. */
export const factsBySlots = statement<BySlots, ProfileFacts & PairFacts>('facts_by_slot', (params) =>
  factsWhere(sql`p.slot = ${anyOf(params.slots, 'int')}`, [
    profileColumns(params),
    pairColumns(params, { mostAreNew: true }),
  ]),
);

export interface ActingFacts extends ProfileFacts, Versioned, Pick<ProfileRow, 'seeking'> {
  everPublished: boolean;
  viewerBrokerMode: boolean;
}

/** The viewer's own row is read again here, after the caller's locks. */
export const factsForActing = wideStatement<Viewpoint & { ids: readonly string[] }, ActingFacts>(
  'facts_for_acting',
  (params) => sql`
    select ${profileColumns(params)}, p.seeking, p.first_published_at is not null as "everPublished",
      viewer.broker_mode as "viewerBrokerMode", ${VERSION_COLUMN}
    from profiles p
    join members h on h.id = p.holder_id
    join members viewer on viewer.id = ${params.viewerId} and viewer.status = 'active'
    where p.id = ${anyOf(params.ids)} and p.state <> 'removed'`,
);
