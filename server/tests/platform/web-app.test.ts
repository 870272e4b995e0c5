import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { useWorld } from '../support';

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
