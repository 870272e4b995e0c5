import { api } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from '../../src/platform/log';
import { useWorld } from '../support';

const world = useWorld();

test('the log of a whole journey names routes, and no number, code, token, name, id or query', async () => {
  const asha = await world.join('Asha', 'female');
  await asha.feed({ city: 'Kolhapur' });
  await fetch(`${world.url}/join/SECRETCODE?to=Kolhapur`);
  const log = world.logs.join('');
  expect(log).toContain('/profiles/:id/feed');
  for (const secret of [asha.phone.slice(3), asha.token, 'Asha', asha.profileId, 'Kolhapur', 'SECRETCODE']) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`[^\\d.]${world.codeFor(asha.phone)}\\D`));
});

test('a failed query is logged with its SQL and code, without its parameters', async () => {
  let written = '';
  const log = createLog('error', { write: (line) => (written += line) });
  const err = await world.services.database.db
    .execute(sql`select ${'Dear "Meera",\nhello'}::uuid`)
    .catch((e) => e);
  log.error({ err }, 'Own words');
  log.error({ err }, err.message);
  log.error(err);
  log.error({ err: new Error('Cannot reach http://gateway/send?password=hunter2 for +919876543210') });
  expect(written).toContain('select $1::uuid');
  expect(written).toContain('22P02');
  expect(written).not.toMatch(/Meera|hello|hunter2|9876543210/);
});

test('an unforeseen failure tells the member nothing of its cause', async () => {
  const asha = await world.join('Asha');
  const { db } = world.services.database;
  await db.execute(sql`alter table sessions rename to elsewhere`);
  const { status, body } = await asha.attempt(api.me);
  await db.execute(sql`alter table elsewhere rename to sessions`);
  expect([status, body]).toEqual([
    500,
    { code: 'server_fault', message: expect.stringContaining('try again') },
  ]);
});
