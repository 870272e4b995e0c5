import { api } from '@matchmaking/contract';
import { expect, test } from 'vitest';
import { runSweeps } from '../../src/platform/sweeps';
import { allowanceUses, idempotencyKeys } from '../../src/platform/tables';
import { testDatabaseUrl } from '../support/databases';
import { useWorld } from '../support';

const world = useWorld();

test('spent allowances go when they expire, and idempotency keys after 30 days', async () => {
  const { db } = world.services.database;
  const left = async () => [(await db.$count(allowanceUses)) > 0, await db.$count(idempotencyKeys)];
  const asha = await world.join('Asha');
  await asha.call(api.updateMe, { body: { brokerMode: true }, headers: { 'idempotency-key': 'one' } });

  await world.sweep();
  expect(await left()).toEqual([true, 1]);
  world.clock.advance({ days: 29 });
  await world.sweep();
  expect(await left()).toEqual([false, 1]);
  world.clock.advance({ days: 1 });
  await world.sweep();
  expect(await left()).toEqual([false, 0]);
});

test('a sweep that fails does not stop the next', async () => {
  const ran = [];
  await runSweeps(world.services, [
    () => Promise.reject(new Error('On purpose')),
    async () => ran.push('next'),
  ]);
  expect(ran).toEqual(['next']);
});

test('on PostgreSQL a round is skipped while another connection is in one', async () => {
  const ran = [];
  const meanwhile = () => runSweeps(world.services, [async () => ran.push('meanwhile')]);
  await runSweeps(world.services, [meanwhile]);
  await runSweeps(world.services, [async () => ran.push('afterwards')]);
  expect(ran).toEqual(testDatabaseUrl ? ['afterwards'] : ['meanwhile', 'afterwards']);
});
