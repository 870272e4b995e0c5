import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, LIMITS, SOCKET_SIGNED_OUT } from '@matchmaking/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { lockAccount } from '../../src/members/lookup';
import { readSettings } from '../../src/platform/settings';
import { runSweeps } from '../../src/platform/sweeps';
import { allowanceUses } from '../../src/platform/tables';
import { transact } from '../../src/platform/work';
import { suspend } from '../../src/safety/standing';
import { openServer } from '../../src/server';
import { eventually } from '../support/eventually';
import { LocalPostgres } from '../support/local-postgres';
import { Person } from '../support/person';
import { programs } from '../support/programs';
import { ServerProcess } from '../support/server-process';
import { neighbours } from './couple';
import { newSecretKey, ownPostgres, serve } from './rig';
import { Traffic } from './traffic';

/** A node inside the test's own process, for what has no route. */
async function nodeHere(settings) {
  const server = await openServer(readSettings(settings));
  onTestFinished(server.close);
  return server.services;
}

describe.runIf(programs.initdb)('two server processes on one PostgreSQL', () => {
  let postgres: LocalPostgres;
  let settings: Record<string, string>;
  let one: ServerProcess;
  let two: ServerProcess;

  beforeAll(async () => {
    postgres = await LocalPostgres.create();
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'matchmaking-test-'));
    settings = { DATA_DIR, DATABASE_URL: postgres.url, SECRET_KEY: newSecretKey() };
    [one, two] = [new ServerProcess(settings), new ServerProcess(settings)];
    // Both find an empty database, and only one may migrate it.
    await Promise.all([one.start(), two.start()]);
  });
  afterAll(async () => {
    await Promise.all([one.stop('SIGKILL'), two.stop('SIGKILL')]);
    await postgres.dispose();
    rmSync(settings.DATA_DIR, { recursive: true });
  });

  async function expectMessagesToCross() {
    const { asha, bala } = await neighbours(one);
    const conversationId = await asha.connectWith(bala);
    const [sender, receiver] = [await asha.openSocket(), await bala.at(two).openSocket()];
    for (const body of ['Hello', 'न'.repeat(LIMITS.messageLength), '🙏'.repeat(LIMITS.messageLength / 2)]) {
      expect(await sender.send(conversationId, body)).toMatchObject({ ok: true });
      await receiver.waitFor('message:new', (message) => message.body === body);
    }
  }

  test('a message sent on one arrives on the other', expectMessagesToCross);

  test('an event too long for NOTIFY arrives as well', async () => {
    const asha = await Person.join(two, 'Asha');
    const socket = await asha.openSocket();
    const topics = Array(3000).fill('feed');
    (await nodeHere(settings)).realtime.emit([asha.userId], 'changed', { topics });
    expect(await socket.waitFor('changed')).toEqual({ topics });
  });

  test("a new link, a removed link and a block hold on the other's very next request", async () => {
    const { asha, bala } = await neighbours(one);
    const seenOnTwo = async () => (await asha.at(two).feed()).length;
    await bala.sync();
    for (let turn = 0; turn < 10; turn++) {
      await asha.sync();
      expect(await seenOnTwo()).toBe(0);
      await asha.sync(bala);
      expect(await seenOnTwo()).toBe(1);
    }
    await bala.call(api.block, { body: { userId: asha.userId } });
    expect(await seenOnTwo()).toBe(0);
  });

  test('a broker who is disabled on one is refused on the other', async () => {
    const { asha, bala } = await neighbours(one);
    const broker = await Person.join(one, 'Devi');
    await broker.sync(asha, bala);
    await broker.represent(asha);
    await bala.call(api.disableBroker, { params: { id: bala.profileId, userId: broker.userId } });
    const body = {
      profileAId: asha.profileId,
      profileBId: bala.profileId,
      vouched: true,
      note: 'A good family.',
    };
    expect((await broker.at(two).attempt(api.introduce, { body })).ok).toBe(false);
    await bala.call(api.enableBroker, { params: { id: bala.profileId, userId: broker.userId } });
    expect((await broker.at(two).attempt(api.introduce, { body })).ok).toBe(true);
  });

  test('a suspension ends tokens, sockets and links everywhere', async () => {
    const { asha, bala } = await neighbours(one);
    const sockets = [await bala.openSocket(), await bala.at(two).openSocket()];
    await transact(await nodeHere(settings), async (work) =>
      suspend(work, await lockAccount(work, bala.userId)),
    );
    expect((await bala.at(two).attempt(api.me)).status).toBe(401);
    expect(await asha.at(two).feed()).toEqual([]);
    for (const socket of sockets) await socket.closed();
    await expect(bala.openSocket()).rejects.toThrow(SOCKET_SIGNED_OUT);
  });

  test('both count against the same limits and the same idempotency keys', async () => {
    const newcomer = new Person(one);
    await newcomer.requestCode();
    expect(
      (await newcomer.at(two).attempt(api.requestCode, { body: { phone: newcomer.phone } })).status,
    ).toBe(429);

    const { asha, bala } = await neighbours(one);
    const input = {
      body: { fromProfileId: asha.profileId, toProfileId: bala.profileId },
      headers: { 'idempotency-key': 'k' },
    };
    const [first, second] = await Promise.all(
      [one, two].map((node) => asha.at(node).call(api.sendInterest, input)),
    );
    expect(second).toEqual(first);
  });

  test('killing one under load loses nothing, and the other carries on', async () => {
    const [doomed, spared] = [new Traffic(one, 4), new Traffic(two, 4)];
    await eventually(() => doomed.acknowledged > 80, 'load', 60_000);
    await one.stop('SIGKILL');
    await Promise.all([doomed.stop(), spared.stop()]);
    expect(spared.failures).toEqual([]);
    for (const traffic of [doomed, spared]) await traffic.check(two);
    await one.start();
  });

  test('after PostgreSQL restarts, apps are made to reconnect, and messages cross again', async () => {
    const asha = await Person.join(one, 'Asha');
    const sockets = [await asha.openSocket(), await asha.at(two).openSocket()];
    await postgres.stop();
    await postgres.start();
    for (const socket of sockets) await socket.closed();
    await expectMessagesToCross();
  });
});

test.runIf(programs.initdb)('a flood that is spread over two processes meets one limit', async () => {
  const settings = { ...(await ownPostgres()).settings, REQUESTS_PER_MEMBER_MINUTE: '50' };
  const [one, two] = await Promise.all([serve(settings), serve(settings)]);
  const [asha, bala] = [await Person.join(one, 'Asha'), await Person.join(one, 'Bala')];
  const statuses = [];
  for (let sent = 0; sent < 90; sent++)
    statuses.push((await asha.at(sent % 2 ? one : two).attempt(api.me)).status);

  // Each process may let through less than a tenth of the limit before it next reports.
  expect(new Set(statuses.slice(0, 50))).toEqual(new Set([200]));
  expect(new Set(statuses.slice(58))).toEqual(new Set([429]));
  expect((await bala.attempt(api.me)).status).toBe(200);
});

test.runIf(programs.initdb)('a process leaves the sweeps alone while another is at them', async () => {
  const { settings } = await ownPostgres();
  const services = await nodeHere(settings);
  const { db } = services.database;
  await db.insert(allowanceUses).values({ bucket: 'long expired', amount: 1, expiresAt: new Date(0) });
  // A process sweeps as it starts, and ends that round before it stops.
  const startAndStop = async () => (await serve(settings)).stop();

  await runSweeps(services, [startAndStop]);
  expect(await db.$count(allowanceUses)).toBe(1);
  await startAndStop();
  expect(await db.$count(allowanceUses)).toBe(0);
});
