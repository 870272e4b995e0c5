import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { packageFile } from '../../src/package-files';
import { runCommand, ServerProcess } from '../support/server-process';
import { expectCoupleIntact, seedCouple } from './couple';
import { scratchFolder, serve } from './rig';

// Vitest's NODE_ENV would change how the web app is built.
const env = { ...process.env, NODE_ENV: undefined };
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env, maxBuffer: 1e8 });

async function tarball() {
  const folder = scratchFolder();
  await npm(packageFile(''), 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

async function fetchText(url: string) {
  const response = await fetch(url);
  expect([url, response.status]).toEqual([url, 200]);
  return response.text();
}

async function expectWebAppAndConsole(url: string) {
  const [, script] = /<script src="([^"]+)"/.exec(await fetchText(url));
  const [font] = /\/assets\/[^"]+\.ttf/.exec(await fetchText(url + script));
  await fetchText(url + font);
  expect(await fetchText(`${url}/moderation`)).toContain('password');
}

test.each([
  ['a tarball', tarball],
  ['a git URL', async () => `git+${pathToFileURL(packageFile(''))}`],
])('installed from %s, the command runs outside the checkout', async (_, source) => {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'package.json'), '{}');
  await npm(cwd, 'install', '--no-audit', '--no-fund', await source());
  const installed = { cwd, program: join(cwd, 'node_modules/.bin/matchmaking-network') };

  expect(await runCommand(['serve'], { PORT: 'x' }, installed)).toEqual({
    status: 1,
    output: expect.stringContaining('PORT'),
  });
  expect(await runCommand(['staff', 'add', 'Meera'], {}, installed)).toEqual({
    status: 0,
    output: expect.stringContaining('Password'),
  });

  const server = await serve({}, installed);
  await expectWebAppAndConsole(server.url);
  await expectCoupleIntact(server, await seedCouple(server));

  const demo = new ServerProcess({}, installed);
  onTestFinished(async () => void (await demo.stop()));
  await demo.start('demo');
  await expectWebAppAndConsole(demo.url);
  expect(demo.output).toMatch(/\d{5} ?\d{5}/);
  expect(demo.contactSalt).not.toBe(server.contactSalt);
});
