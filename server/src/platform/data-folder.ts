import { randomBytes } from 'node:crypto';
import { closeSync, existsSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { writeDurably } from './durable-file';
import { OperatorError } from './operator-error';
import { badSetting } from './settings';

export function dataPaths(dataDir: string): Record<'database' | 'photos' | 'key' | 'lock', string> {
  return {
    database: join(dataDir, 'database'),
    photos: join(dataDir, 'photos'),
    key: join(dataDir, 'secret.key'),
    lock: join(dataDir, 'lock'),
  };
}

/**
 * Keeps other processes out until the returned function is called. The kernel holds the lock, so it
 * needs no heartbeat and ends with the process, however that ends.
 */
export function lockDataFolder(dataDir: string): () => void {
  let descriptor: number;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    descriptor = openSync(dataPaths(dataDir).lock, 'a');
  } catch (error) {
    throw badSetting(
      'DATA_DIR',
      `${dataDir} cannot be written to (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new OperatorError(`Another process is using ${dataDir}. Stop it first, or choose another DATA_DIR.`);
}

/** The key of a locked folder, made if the folder has no database yet. */
export async function keyOfDataFolder(dataDir: string): Promise<string> {
  const { key: file, database } = dataPaths(dataDir);
  if (!existsSync(file)) {
    if (existsSync(database)) throw badSetting('SECRET_KEY', `It is needed, because ${file} is missing.`);
    await writeDurably(file, `${randomBytes(32).toString('hex')}\n`);
  }
  const key = readFileSync(file, 'utf8').trim();
  if (!/^[0-9a-f]{64}$/i.test(key)) throw new OperatorError(`${file} must hold 64 hex digits.`);
  return key;
}
