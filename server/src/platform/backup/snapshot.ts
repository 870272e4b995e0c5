import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { assertKnownFormat, formatOf, isClaimed, migrateTo } from '../database/migrations';
import { OperatorError } from '../operator-error';
import { Secrets } from '../secrets';
import type { PhotoStore } from '../services';
import type { Storage } from '../storage';
import { dumpTables, loadTables } from './tables';

const manifestShape = z.object({ format: z.int().positive(), sequences: z.record(z.string(), z.string()) });

/** A folder that holds a database's rows in a form that either kind of database can load. */
export interface Snapshot extends z.output<typeof manifestShape> {
  folder: string;
  secretKey: string;
}

export async function writeSnapshot({ database, secretKey }: Storage, folder: string): Promise<Snapshot> {
  const format = await formatOf(database.db, new Secrets(secretKey));
  if (format === 0)
    throw new OperatorError('This database has never been used. Check DATA_DIR and DATABASE_URL.');
  await mkdir(join(folder, 'tables'));
  const manifest = { format, sequences: await dumpTables(database, join(folder, 'tables')) };
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest));
  await writeFile(join(folder, 'secret.key'), `${secretKey}\n`, { mode: 0o600 });
  return { ...manifest, folder, secretKey };
}

export async function readSnapshot(folder: string): Promise<Snapshot> {
  const read = (name: string): Promise<string> => readFile(join(folder, name), 'utf8');
  const manifest = manifestShape.parse(JSON.parse(await read('manifest.json')));
  return { ...manifest, folder, secretKey: (await read('secret.key')).trim() };
}

export async function copyPhotos(from: PhotoStore, to: PhotoStore): Promise<void> {
  for await (const name of from.names()) {
    const bytes = await from.get(name);
    // A running server may have removed it since it was listed.
    if (bytes) await to.put(name, bytes);
  }
}

/**
 * Loads the rows in their own format; the next start migrates them. They go last, so that a load that
 * was cut short leaves a database that is still unused, and can simply be run again.
 */
export async function loadSnapshot(
  snapshot: Snapshot,
  target: Storage,
  loadFiles: () => Promise<void>,
): Promise<void> {
  const { db } = target.database;
  assertKnownFormat(snapshot.format, 'This backup');
  if (await isClaimed(db)) {
    throw new OperatorError('That database is already in use. Choose a new DATA_DIR, or an empty database.');
  }
  await loadFiles();
  await migrateTo(db, snapshot.format);
  await loadTables(target.database, join(snapshot.folder, 'tables'), snapshot.sequences);
}
