import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { packageFile } from '../../src/package-files';
import { embeddedDatabase } from '../../src/platform/database/embedded';
import { currentFormat, migrateTo } from '../../src/platform/database/migrations';
import { writeDurably } from '../../src/platform/durable-file';

export const testDatabaseUrl = process.env.TEST_DATABASE_URL || undefined;

/** Making and migrating a cluster takes seconds, so it is done once for each state of the migrations. */
async function migratedDump() {
  const folder = packageFile('server/migrations');
  const hash = createHash('sha256').update(await readFile(join(folder, 'meta/_journal.json')));
  for (const name of (await readdir(folder)).filter((file) => file.endsWith('.sql'))) {
    hash.update(await readFile(join(folder, name)));
  }
  const file = packageFile(`node_modules/.cache/migrated-${hash.digest('hex').slice(0, 16)}.tar`);
  if (!existsSync(file)) {
    const engine = await PGlite.create();
    await migrateTo(embeddedDatabase(engine).db, currentFormat());
    await engine.exec('checkpoint');
    const dump = await engine.dumpDataDir('none');
    await engine.close();
    await mkdir(dirname(file), { recursive: true });
    await writeDurably(file, Buffer.from(await dump.arrayBuffer()));
  }
  return new Blob([await readFile(file)], { type: 'application/x-tar' });
}

export async function databaseInMemory() {
  const engine = await PGlite.create({ loadDataDir: await migratedDump() });
  await engine.exec(`set timezone = 'UTC'`);
  return embeddedDatabase(engine);
}

export async function queryOnce(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** An empty database on a running PostgreSQL. */
export async function createPostgresDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => queryOnce(serverUrl, `drop database ${name} with (force)`) };
}
