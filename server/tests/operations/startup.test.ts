import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { queryOnce } from '../support/databases';
import { eventually } from '../support/eventually';
import { Person } from '../support/person';
import { freePorts, programs } from '../support/programs';
import { runCommand } from '../support/server-process';
import { embeddedSettings, newSecretKey, ownPostgres, serve } from './rig';

async function expectRefusal(settings, words: RegExp) {
  const { status, output } = await runCommand(['serve'], settings);
  expect(output).toMatch(words);
  expect([status, output.trim().split('\n').length]).toEqual([1, 1]);
}

test('a bad setting stops the server with one line that names it', async () => {
  const [closed] = await freePorts(1);
  await expectRefusal({ PORT: 'eighty' }, /PORT/);
  await expectRefusal({ HOST: '0.0.0.0' }, /SMS_GATEWAY_URL/);
  await expectRefusal({ DATA_DIR: join(import.meta.filename, 'data') }, /DATA_DIR/);
  await expectRefusal(
    { DATABASE_URL: `postgres://127.0.0.1:${closed}/app`, SECRET_KEY: newSecretKey() },
    /DATABASE_URL/,
  );
});

test('with no gateway, the code is printed and the whole number is not', async () => {
  const server = await serve({ ...embeddedSettings(), SMS_GATEWAY_URL: '' });
  const { phone } = new Person(server);
  const caller = new Person(server);
  await caller.call(api.requestCode, { body: { phone } });
  const code = await eventually(() => /ending \d{4}: .*?(\d{6})/.exec(server.output)?.[1]);
  expect(await caller.call(api.verifyCode, { body: { phone, code } })).toMatchObject({ isNew: true });
  expect(server.output).not.toContain(phone.slice(3));
});

test('a second process is turned away, even while the first is frozen, but not once it is killed', async () => {
  const settings = embeddedSettings();
  const first = await serve(settings);
  const asha = await Person.join(first, 'Asha');
  await expectRefusal({ ...embeddedSettings(), PORT: new URL(first.url).port }, /PORT/);
  process.kill(first.pid, 'SIGSTOP');
  await expectRefusal(settings, /Another process is using/);
  await first.stop('SIGKILL');
  expect(await asha.at(await serve(settings)).call(api.me)).toMatchObject({ name: 'Asha' });
});

test('the key is private, and a folder does not open without it or under another PostgreSQL', async () => {
  const settings = embeddedSettings();
  expect(await (await serve(settings)).stop()).toBe(0);
  const keyFile = join(settings.DATA_DIR, 'secret.key');
  expect(statSync(keyFile).mode & 0o077).toBe(0);
  const key = readFileSync(keyFile, 'utf8');

  await expectRefusal({ ...settings, SECRET_KEY: newSecretKey() }, /SECRET_KEY.*another key/);
  rmSync(keyFile);
  await expectRefusal(settings, /secret\.key is missing/);
  writeFileSync(join(settings.DATA_DIR, 'database/PG_VERSION'), '17\n');
  await expectRefusal({ ...settings, SECRET_KEY: key }, /PostgreSQL 17/);
});

test.runIf(programs.initdb)('PostgreSQL is refused under another key, or in a newer format', async () => {
  const { postgres, settings } = await ownPostgres();
  expect(await (await serve(settings)).stop()).toBe(0);
  await expectRefusal({ ...settings, SECRET_KEY: newSecretKey() }, /SECRET_KEY.*another key/);
  await queryOnce(postgres.url, `update installation set value = '9999' where name = 'format'`);
  await expectRefusal(settings, /format 9999, from a newer release/);
});
