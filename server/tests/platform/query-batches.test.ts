import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../src/platform/database/postgres';
import { createLog } from '../../src/platform/log';
import { isOutage } from '../../src/platform/outage';
import { createPostgresDatabase, testDatabaseUrl } from '../support/databases';

async function oneConnection() {
  const { url, drop } = await createPostgresDatabase(testDatabaseUrl!);
  const { db, close } = await openPostgres(url, 1, createLog('error'));
  onTestFinished(async () => void (await close().then(drop)));
  return db;
}

describe.runIf(testDatabaseUrl)('queries that leave for PostgreSQL together', () => {
  test('each get their own rows, and commit or fail alone', async () => {
    const db = await oneConnection();
    await db.execute(sql`create table numbers (n int check (n % 7 <> 0))`);
    const sent = Array.from({ length: 30 }, (_, n) => n);
    const allowed = sent.filter((n) => n % 7 !== 0);

    const results = await Promise.allSettled(
      sent.map((n) => db.execute(sql`insert into numbers values (${n}) returning n`)),
    );
    expect(results.map((result) => result.value?.rows[0].n)).toEqual(
      sent.map((n) => (n % 7 ? n : undefined)),
    );
    const { rows } = await db.execute(sql`select n from numbers order by n`);
    expect(rows.map(({ n }) => n)).toEqual(allowed);
  });

  test('all hear of a lost connection, and the next query gets a new one', async () => {
    const db = await oneConnection();
    const results = await Promise.allSettled([
      db.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
      db.execute(sql`select ${1}::int as n`),
    ]);
    expect(results.map(({ reason }) => isOutage(reason))).toEqual([true, true]);
    expect((await db.execute(sql`select ${1}::int as n`)).rows).toEqual([{ n: 1 }]);
  });
});
