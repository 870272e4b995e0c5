import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { programs } from '../support/programs';
import { runCommand } from '../support/server-process';
import { expectCoupleIntact, seedCouple } from './couple';
import { embeddedSettings, ownPostgres, scratchFolder, serve } from './rig';

const succeeded = { status: 0, output: expect.any(String) };
const refusedWith = (words: string) => ({ status: 1, output: expect.stringContaining(words) });

test('an embedded server is backed up, and restored elsewhere with its photos and key', async () => {
  const [original, copy] = [embeddedSettings(), embeddedSettings()];
  const file = join(scratchFolder(), 'backup.tar.gz');
  expect(await runCommand(['backup', file], original)).toEqual(refusedWith('holds no database'));
  expect(existsSync(original.DATA_DIR)).toBe(false);

  const server = await serve(original);
  const seeded = await seedCouple(server);
  await server.stop();
  expect(await runCommand(['backup', file], original)).toEqual(succeeded);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await runCommand(['backup', file], original)).toEqual(refusedWith('already exists'));
  expect(await runCommand(['restore', file], original)).toEqual(refusedWith('already in use'));

  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -200));
  expect(await runCommand(['restore', `${file}.cut`], copy)).toEqual(refusedWith('whole backup'));
  expect(await runCommand(['restore', file], copy)).toEqual(succeeded);
  await expectCoupleIntact(await serve(copy), seeded);
});

test.runIf(programs.initdb)('an embedded server moves to PostgreSQL', async () => {
  const embedded = embeddedSettings();
  const server = await serve(embedded);
  const seeded = await seedCouple(server);
  await server.stop();

  const { settings: underNewKey } = await ownPostgres();
  expect(await runCommand(['move-to-postgres'], { ...underNewKey, ...embedded })).toEqual(
    refusedWith('SECRET_KEY'),
  );
  const moved = {
    ...underNewKey,
    ...embedded,
    SECRET_KEY: readFileSync(join(embedded.DATA_DIR, 'secret.key'), 'utf8'),
  };
  expect(await runCommand(['move-to-postgres'], moved)).toEqual(succeeded);
  await expectCoupleIntact(await serve(moved), seeded);
});

test.runIf(programs.initdb)(
  'PostgreSQL is backed up while it serves, and restored to either kind',
  async () => {
    const { settings } = await ownPostgres();
    const seeded = await seedCouple(await serve(settings));
    const file = join(scratchFolder(), 'backup.tar.gz');
    expect(await runCommand(['backup', file], settings)).toEqual(succeeded);

    const { settings: underNewKey } = await ownPostgres();
    expect(await runCommand(['restore', file], underNewKey)).toEqual(refusedWith('SECRET_KEY'));
    for (const target of [{ ...underNewKey, SECRET_KEY: settings.SECRET_KEY }, embeddedSettings()]) {
      expect(await runCommand(['restore', file], target)).toEqual(succeeded);
      await expectCoupleIntact(await serve(target), seeded);
    }
  },
);
