import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { LocalPostgres } from '../support/local-postgres';
import { ServerProcess } from '../support/server-process';

// What these make is cleared away when the test ends.

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'matchmaking-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function embeddedSettings() {
  return { DATA_DIR: join(scratchFolder(), 'data') };
}

export function newSecretKey() {
  return randomBytes(32).toString('hex');
}

export async function ownPostgres() {
  const postgres = await LocalPostgres.create();
  onTestFinished(() => postgres.dispose());
  return {
    postgres,
    settings: { ...embeddedSettings(), DATABASE_URL: postgres.url, SECRET_KEY: newSecretKey() },
  };
}

export function serve(...made: ConstructorParameters<typeof ServerProcess>) {
  const server = new ServerProcess(...made);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server.start();
}
