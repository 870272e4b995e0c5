import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { only, statement } from '../platform/database/statement';
import { NETWORK_VERSION } from './change-log';
import type { Listing } from './memory/listings';
import type { MemberState } from './memory/memory-graph';
import { ACTIVE, CONNECTOR, ONLY_SAVED } from './memory/ties';

/** Some members, and the listed profiles that they hold, as one statement saw them. */
export interface Snapshot {
  members: MemberState[];
  listings: Listing[];
}

interface SnapshotRow {
  /** Base 64: for each member, their node, their settings, and PostgreSQL's binary form of `saved_nodes`. */
  members: string | null;
  blocks: [node: number, other: number][] | null;
  listings: Listing[] | null;
}

const flag = (condition: SQL, bit: number): SQL =>
  sql`case when ${condition} then ${sql.raw(String(bit))} else 0 end`;

/** The columns of a `SnapshotRow`, for the nodes that `chosen` picks. */
function snapshotColumns(chosen: (node: SQL) => SQL): SQL {
  const settings = sql`
    ${flag(sql`m.status = 'active'`, ACTIVE)} + ${flag(sql`m.only_saved_contacts`, ONLY_SAVED)}
    + ${flag(sql`m.show_as_connector`, CONNECTOR)}`;
  const blocksAs = (own: string, other: string): SQL => sql`
    select m.node, other.node as other from members m
    join blocks b on b.${sql.raw(own)} = m.number_key
    join members other on other.number_key = b.${sql.raw(other)} and other.status <> 'deleted'
    where ${chosen(sql`m.node`)}`;
  return sql`
    (select encode(string_agg(
        int4send(m.node) || int4send(${settings}) || array_send(coalesce(s.saved_nodes, '{}')), ''), 'base64')
      from members m left join saved_members s on s.node = m.node and ${chosen(sql`s.node`)}
      where ${chosen(sql`m.node`)}) as members,
    (select json_agg(array[node, other]) from (
      ${blocksAs('blocker_key', 'blocked_key')} union all ${blocksAs('blocked_key', 'blocker_key')}
    ) pairs) as blocks,
    (select json_agg(json_build_array(p.slot, m.node, p.gender::text, p.visible_degree, p.birth_date,
        p.city, p.religion, p.mother_tongue, p.community, p.marital_status::text))
      from members m join profiles p on p.holder_id = m.id
      where ${chosen(sql`m.node`)} and p.state = 'published' and not p.awaits_subject and p.visible_degree > 0
    ) as listings`;
}

function snapshotOf(row: SnapshotRow): Snapshot {
  const blockedBy = new Map<number, number[]>();
  for (const [node, other] of row.blocks ?? []) {
    if (!blockedBy.get(node)?.push(other)) blockedBy.set(node, [other]);
  }

  // The saved nodes are unpacked over the bytes already read, so a snapshot allocates once.
  const bytes = Buffer.from(row.members ?? '', 'base64');
  const words = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const nodes = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
  const members: MemberState[] = [];
  for (let at = 0, used = 0; at < bytes.length;) {
    const node = words.getInt32(at);
    const settings = words.getInt32(at + 4);
    // An array is three words of header, two more unless it is empty, then a size and a value for each element.
    const isEmpty = words.getInt32(at + 8) === 0;
    const from = used;
    const to = from + (isEmpty ? 0 : words.getInt32(at + 20));
    for (at += isEmpty ? 20 : 28; used < to; at += 8) nodes[used++] = words.getInt32(at + 4);
    members.push({ node, settings, saved: nodes.subarray(from, to), blocked: blockedBy.get(node) ?? [] });
  }
  return { members, listings: row.listings ?? [] };
}

const latestVersion = statement<object, { version: number }>(
  'network_version',
  () => sql`select ${NETWORK_VERSION} as version`,
);

export async function readVersion(db: Db): Promise<number> {
  return only(await latestVersion(db, {})).version;
}

interface Extent {
  version: number;
  lastNode: number;
  lastSlot: number;
}

const extent = statement<object, Extent>(
  'network_extent',
  () => sql`
    select ${NETWORK_VERSION} as version, (select coalesce(max(node), 0) from members) as "lastNode",
      (select coalesce(max(slot), 0) from profiles) as "lastSlot"`,
);

export async function readExtent(db: Db): Promise<Extent> {
  return only(await extent(db, {}));
}

const nodeRange = statement<{ from: number; to: number }, SnapshotRow>(
  'network_range',
  ({ from, to }) => sql`select ${snapshotColumns((node) => sql`${node} between ${from} and ${to}`)}`,
);

export async function readRange(db: Db, from: number, to: number): Promise<Snapshot> {
  return snapshotOf(only(await nodeRange(db, { from, to })));
}

const changedSince = statement<{ since: number }, SnapshotRow & { version: number; logged: number }>(
  'network_changes_since',
  // With both ends of the range hidden from it, the planner picks the index and keeps its plan.
  ({ since }) => sql`
    with logged as materialized (
      select nodes from network_changes
      where version between (select ${since}::bigint + 1) and (select max(version) from network_changes)
    ), changed as materialized (
      select array(select distinct unnest(nodes) from logged) as nodes
    )
    select ${NETWORK_VERSION} as version, (select count(*)::int from logged) as logged,
      ${snapshotColumns((node) => sql`${node} = any((select nodes from changed)::int[])`)}`,
);

/** Everyone who changed after a version. Nothing if the log no longer holds all of those changes. */
export async function readChanges(
  db: Db,
  since: number,
): Promise<(Snapshot & { version: number }) | undefined> {
  const row = only(await changedSince(db, { since }));
  return row.logged === row.version - since ? { ...snapshotOf(row), version: row.version } : undefined;
}
