import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startWorld, useWorld } from '../support';

const script = `index-${'0a'.repeat(16)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'matchmaking-web-'));
mkdirSync(join(folder, 'web'));
writeFileSync(join(folder, 'beside.txt'), 'private');
writeFileSync(join(folder, 'web/index.html'), '<title>App</title>');
writeFileSync(join(folder, 'web', script), 'start()');
writeFileSync(join(folder, 'web', `${script}.gz`), gzipSync('start()'));
afterAll(() => rmSync(folder, { recursive: true }));

const world = useWorld({ WEB_APP_DIR: join(folder, 'web') });

test('the page is checked for a new release at each visit', async () => {
  const response = await fetch(`${world.url}/?ref=ABC`);
  expect([await response.text(), response.headers.get('cache-control')]).toEqual([
    '<title>App</title>',
    'no-cache',
  ]);
});

test('a file named after its content is sent compressed, to be kept for good', async () => {
  const response = await fetch(`${world.url}/${script}`);
  expect(await response.text()).toBe('start()');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test("nothing outside the app's folder is served", async () => {
  const response = await fetch(`${world.url}/..%2fbeside.txt`);
  expect([response.ok, await response.text()]).toEqual([false, expect.not.stringContaining('private')]);
});

test('the page may connect to no other host than that of the Sentry DSN', async () => {
  const reporting = await startWorld({ SENTRY_DSN: 'https://key@errors.example:9000/sentry/7' });
  onTestFinished(() => reporting.stop());
  const allowedBy = async ({ url }: { url: string }) =>
    (await fetch(url)).headers.get('content-security-policy')?.match(/connect-src ([^;]*)/)?.[1];
  expect(await allowedBy(world)).toBe("'self' blob: data:");
  expect(await allowedBy(reporting)).toBe("'self' blob: data: https://errors.example:9000");
});
