import { getTableName, sql } from 'drizzle-orm';
import { approaches, declines } from '../../src/approaches/tables';
import { underageLocks } from '../../src/auth/tables';
import { brokerRequests, disabledBrokers } from '../../src/brokers/tables';
import { conversations, messages } from '../../src/chat/tables';
import { marks } from '../../src/feed/tables';
import { members } from '../../src/members/tables';
import { addressBooks } from '../../src/network/tables';
import type { Db } from '../../src/platform/database/database';
import { profiles } from '../../src/profiles/tables';
import { claims, representations } from '../../src/representation/tables';
import { giftCards, giftCodes, pointsEntries, redemptions } from '../../src/rewards/tables';
import { blocks, reports } from '../../src/safety/tables';

/** Each table, and an order that is the same in every run of a seed. */
const TABLES = {
  members: [members, 'node'],
  addressBooks: [addressBooks, 'node'],
  underageLocks: [underageLocks, 'expires_at'],
  profiles: [profiles, 'slot'],
  marks: [marks, 'seq'],
  representations: [representations, 'seq'],
  claims: [claims, 'profile_id'],
  approaches: [approaches, 'seq'],
  declines: [declines, 'rest_until'],
  requests: [brokerRequests, 'seq'],
  disablings: [disabledBrokers, 'created_at'],
  conversations: [conversations, 'created_at, (select seq from approaches where id = approach_id)'],
  messages: [messages, 'sent_at, seq'],
  blocks: [blocks, 'seq'],
  reports: [reports, 'seq'],
  ledger: [pointsEntries, 'seq'],
  redemptions: [redemptions, 'seq'],
  giftCards: [giftCards, 'brand'],
  giftCodes: [giftCodes, 'seq'],
} as const;

export type Tables = { [Name in keyof typeof TABLES]: (typeof TABLES)[Name][0]['$inferSelect'][] };

async function rowsOf<Row>(db: Db, query: string) {
  return ((await db.execute(sql.raw(query))) as { rows: Row[] }).rows;
}

function fromJson(row: object) {
  const fields = Object.entries(row).map(([column, value]) => [
    column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    value && /_(at|until)$/.test(column) ? new Date(value) : value,
  ]);
  return Object.fromEntries(fields);
}

/** One statement, so that the tables agree with each other even while a server is writing. */
export async function readTables(db: Db) {
  const lists = Object.entries(TABLES).map(
    ([name, [table, order]]) =>
      `(select coalesce(json_agg(t order by ${order}), '[]') from ${getTableName(table)} t) as "${name}"`,
  );
  const [read] = await rowsOf<Record<string, object[]>>(db, `select ${lists.join()}`);
  return Object.fromEntries(Object.entries(read).map(([name, rows]) => [name, rows.map(fromJson)])) as Tables;
}

/** A digest of every table, less the marks of activity that even a read may leave. */
export async function fingerprintOf(db: Db) {
  const tables = await rowsOf<{ name: string }>(
    db,
    `select tablename as name from pg_tables
     where schemaname = 'public' and tablename not in ('sessions', 'staff_sessions', 'socket_io_attachments')`,
  );
  const digests = tables.map(({ name }) => {
    const row = name === 'members' ? `(to_jsonb(t) - 'last_active_at')` : 't';
    return `(select sum(hashtextextended(${row}::text, 0))::text from ${name} t) as ${name}`;
  });
  return (await rowsOf<Record<string, string>>(db, `select ${digests.join()}`))[0];
}
