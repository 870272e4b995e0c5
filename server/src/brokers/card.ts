import type { BrokerCard } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { blockBetween } from '../access/predicates';
import { examine } from '../access/sight';
import { connectionTo } from '../members/connection';
import type { MemberWork } from '../members/member';
import { only, statement } from '../platform/database/statement';
import { notFound } from '../platform/refusal';
import type { Work } from '../platform/work';

// A claim carries a matched pair into a fresh thread, which is still one match.
const matchesMade = statement<{ brokerId: string }, { matches: number }>(
  'matches_made',
  ({ brokerId }) => sql`
    select count(distinct coalesce(approach_id, id))::int as matches
    from conversations where broker_id = ${brokerId} and matched_at is not null`,
);

export async function matchCountOf(work: Work, brokerId: string): Promise<number> {
  return only(await matchesMade(work.db, { brokerId })).matches;
}

const findBroker = statement<
  { brokerId: string; viewerId: string; viewerKey: string; via: string | null },
  {
    name: string;
    node: number;
    brokerMode: boolean;
    createdAt: string;
    hasDealt: boolean;
    representsVia: boolean;
  }
>(
  'find_broker',
  ({ brokerId, viewerId, viewerKey, via }) => sql`
    with mine as (
      select id from profiles where holder_id = ${viewerId}
      union
      select profile_id from representations where delegate_id = ${viewerId} and state = 'active' and role = 'helper'
    )
    select m.name, m.node, m.broker_mode as "brokerMode", to_json(m.created_at) as "createdAt",
      exists (
        select from representations r
        where r.delegate_id = m.id and (r.profile_id in (select id from mine) or r.asked_key = ${viewerKey})
      ) or exists (
        select from approaches a join mine on mine.id in (a.profile_a, a.profile_b) where a.carrier_id = m.id
      ) or exists (
        select from profiles where holder_id = m.id and subject_key = ${viewerKey} and state <> 'removed'
      ) as "hasDealt",
      exists (
        select from representations where delegate_id = m.id and profile_id = ${via} and state = 'active'
      ) as "representsVia"
    from members m
    where m.id = ${brokerId} and m.status = 'active'
      and not ${blockBetween(sql`array[${viewerKey}::uuid]`, sql`array[m.number_key]`)}`,
);

/** For someone who has dealt with the member, brokers in their network, or represents a profile that they see. */
export async function readBrokerCard(work: MemberWork, brokerId: string, via?: string): Promise<BrokerCard> {
  const { id: viewerId, numberKey: viewerKey, node } = work.member;
  const [broker] = await findBroker(work.db, { brokerId, viewerId, viewerKey, via: via ?? null });
  if (!broker) throw notFound();
  const [degree = null] = (await work.network()).degreesFrom(node, [broker.node]);
  const isKnown =
    brokerId === viewerId ||
    broker.hasDealt ||
    (broker.brokerMode && degree !== null) ||
    (!!via && broker.representsVia && (await examine(work, [via])).get(via)?.sight === 'full');
  if (!isKnown) throw notFound();
  return {
    userId: brokerId,
    name: broker.name,
    ...(await connectionTo(work, broker.node, degree)),
    matches: await matchCountOf(work, brokerId),
    memberSince: new Date(broker.createdAt).toISOString(),
  };
}
