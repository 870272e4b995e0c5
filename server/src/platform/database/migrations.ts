import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { packageFile } from '../../package-files';
import { OperatorError } from '../operator-error';
import type { Secrets } from '../secrets';
import { badSetting } from '../settings';
import { installation } from '../tables';
import type { Database, Db } from './database';
import { onOneNode } from './node-lock';
import { only, statement } from './statement';

const config = { migrationsFolder: packageFile('server/migrations') };

const isInstalled = statement<object, { installed: boolean }>(
  'is_installed',
  () => sql`select to_regclass('installation') is not null as installed`,
);

/** A database's format is the number of migrations that it has had. */
export function currentFormat(): number {
  return readMigrationFiles(config).length;
}

export function assertKnownFormat(format: number, what: string): void {
  if (format <= currentFormat()) return;
  throw new OperatorError(
    `${what} has format ${format}, from a newer release. This one reads up to format ${currentFormat()}.`,
  );
}

export async function migrateTo(db: Db, format: number): Promise<void> {
  await new PgDialect().migrate(
    readMigrationFiles(config).slice(0, format),
    db._.session as PgSession,
    config,
  );
}

async function recordedFacts(db: Db): Promise<Record<string, string | undefined>> {
  if (!only(await isInstalled(db, {})).installed) return {};
  return Object.fromEntries((await db.select().from(installation)).map(({ name, value }) => [name, value]));
}

/** Whether a server has ever started on this database. */
export async function isClaimed(db: Db): Promise<boolean> {
  return 'key_fingerprint' in (await recordedFacts(db));
}

/** 0 for an unused database. Refuses one that another key or a newer release wrote. */
export async function formatOf(db: Db, { fingerprint }: Secrets): Promise<number> {
  const facts = await recordedFacts(db);
  if (facts.key_fingerprint && facts.key_fingerprint !== fingerprint) {
    throw badSetting('SECRET_KEY', 'This database was written under another key.');
  }
  const format = Number(facts.format ?? 0);
  assertKnownFormat(format, 'This database');
  return format;
}

export function prepareDatabase(database: Database, secrets: Secrets): Promise<void> {
  const { db } = database;
  return onOneNode(database, { name: 'migrations', whenBusy: 'wait' }, async () => {
    if ((await formatOf(db, secrets)) === currentFormat()) return;
    await migrateTo(db, currentFormat());
    await db
      .insert(installation)
      .values([
        { name: 'key_fingerprint', value: secrets.fingerprint },
        { name: 'format', value: String(currentFormat()) },
      ])
      .onConflictDoUpdate({ target: installation.name, set: { value: sql`excluded.value` } });
  });
}
