// Every suite that this machine can run. With --no-skips, a missing program is a failure.
import { spawnSync } from 'node:child_process';
import { LocalPostgres } from '../server/tests/support/local-postgres';
import { programs } from '../server/tests/support/programs';

const NEEDED_FOR: Record<keyof typeof programs, string> = {
  chromium: 'the browser tests (Chromium is not on PATH, and CHROMIUM is not set)',
  initdb: 'the server tests on PostgreSQL, and the tests of several nodes (PostgreSQL is not installed)',
  weed: 'the S3 tests (SeaweedFS is not installed)',
  bearerbox: 'the SMS gateway test (Kannel is not installed)',
  fakesmsc: "the SMS gateway test (Kannel's fake SMS centre is not installed)",
};

const skipped = Object.entries(NEEDED_FOR)
  .filter(([name]) => !programs[name as keyof typeof programs])
  .map(([, tests]) => `Skipped: ${tests}`);
if (skipped.length > 0 && process.argv.includes('--no-skips')) throw new Error(skipped.join('\n'));

const results: string[] = [];

function suite(name: string, command: string, environment: Record<string, string> = {}): void {
  console.log(`\n▶ ${name}`);
  const env = { ...process.env, TEST_DATABASE_URL: '', ...environment };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  results.push(`${status === 0 ? 'Passed' : 'FAILED'}: ${name}`);
  if (status !== 0) process.exitCode = 1;
}

suite(
  'the contract, and the server on the embedded database',
  'vitest run --project contract --project server',
);

const postgres = !process.env.TEST_DATABASE_URL && programs.initdb ? await LocalPostgres.create() : undefined;
const databaseUrl = process.env.TEST_DATABASE_URL || postgres?.url;
if (databaseUrl)
  suite('the server on PostgreSQL', 'vitest run --project server', { TEST_DATABASE_URL: databaseUrl });
await postgres?.dispose();

suite('real processes: nodes, crashes and backups', 'vitest run --project operations');
suite('the app', 'npm test --workspace=app');
if (programs.chromium) suite('the app in Chromium', 'node scripts/build.mjs web && vitest run --project e2e');

console.log(['', ...results, ...skipped].join('\n'));
