// Keeps a small backup made by this release, which releases.test.ts opens under every later one.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import manifest from '../package.json';
import { seedCouple } from '../server/tests/operations/couple';
import { runCommand, ServerProcess } from '../server/tests/support/server-process';

const folder = join('server/tests/operations/releases', manifest.version);
const settings = { DATA_DIR: mkdtempSync(join(tmpdir(), 'matchmaking-release-')) };

const server = await new ServerProcess(settings).start();
const seeded = await seedCouple(server).finally(() => server.stop());

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
writeFileSync(
  join(folder, 'contents.json'),
  `${JSON.stringify({ frozenAt: new Date(), seeded }, null, 2)}\n`,
);
const { status, output } = await runCommand(['backup', join(folder, 'backup.tar.gz')], settings);
rmSync(settings.DATA_DIR, { recursive: true });
console.log(output);
process.exitCode = status;
