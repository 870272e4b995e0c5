import { randomUUID } from 'node:crypto';
import { api, type Route } from '@matchmaking/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { factsAt } from '../model/facts';
import { leakFinder } from '../model/invariants/leaks';
import { breachesIn } from '../model/invariants/stored';
import { fingerprintOf, readTables } from '../model/tables';
import { useWorld } from '../support';
import { checkpoint } from './checkpoint';
import { buildScene, MEMBERS, VISITORS, type Ids, type Role, type Scene } from './scene';
import { TABLE, type Row } from './table';

const ROLES = [...MEMBERS, ...VISITORS];
const world = useWorld();
let scene: Scene;
let restore: () => Promise<void>;
let untouched: Awaited<ReturnType<typeof readState>>;

async function readState() {
  const { db } = world.services.database;
  return { facts: factsAt(world.clock.now(), await readTables(db)), fingerprint: await fingerprintOf(db) };
}

beforeAll(async () => {
  scene = await buildScene(world);
  restore = await checkpoint(world);
  untouched = await readState();
});

function unknownIds() {
  return Object.fromEntries(Object.keys(scene.ids).map((name) => [name, randomUUID()])) as Ids;
}

/** Tries one cell of the table on the untouched scene, and returns its answer. */
async function answerTo([name, , input]: Row, role: Role) {
  const route: Route = api[name];
  const caller = scene.cast[role];
  const reply = await caller.send(route, await input?.(scene.ids, caller));

  if (reply.status === 404) {
    const absent = await caller.send(route, await input?.(unknownIds(), caller));
    expect
      .soft([reply.status, reply.text], `${role} cannot tell it from nothing`)
      .toEqual([absent.status, absent.text]);
  }
  if (reply.ok && route.reply) {
    expect
      .soft(reply.body, `${role} gets only the fields of the contract`)
      .toEqual(route.reply.parse(reply.body));
  }

  const hasWritten = reply.ok && route.method !== 'GET';
  const facts = hasWritten
    ? factsAt(world.clock.now(), await readTables(world.services.database.db))
    : untouched.facts;
  const leaksIn = leakFinder(
    facts,
    caller.token && role !== 'idleToken' ? facts.member(caller.userId) : undefined,
    scene.people,
  );
  if (reply.body) expect.soft(leaksIn(reply.text), `${role} is shown ${reply.text}`).toEqual([]);

  if (hasWritten) {
    expect.soft(breachesIn(facts)).toEqual([]);
    await restore();
  } else if (route.method !== 'GET') {
    const fingerprint = await fingerprintOf(world.services.database.db);
    const { network_changes: _log, network_version: _version, ...tables } = fingerprint;
    expect.soft(untouched.fingerprint, `refusing ${role} changes nothing`).toMatchObject(tables);
  }
  return reply.ok ? 'yes' : String(reply.status);
}

it('has a row for every route', () => {
  const tried = new Set<string>(Object.values(TABLE).flatMap((rows) => rows.map(([name]) => name)));
  expect(Object.keys(api).filter((name) => !tried.has(name))).toEqual([]);
});

describe.each(Object.entries(TABLE))('%s', (_, rows) => {
  it.each(rows.map((row) => [row[0], row] as const))(
    '%s answers each role as the rules say',
    async (_, row) => {
      const answers: string[] = [];
      for (const role of ROLES) answers.push(await answerTo(row, role));
      const byRole = (cells: string[]) =>
        Object.fromEntries(cells.map((cell, place) => [ROLES[place], cell]));
      expect(byRole(answers)).toEqual(byRole(row[1].split(' ')));
    },
  );
});

it('tells a disabled broker why, in the promised words', async () => {
  const body = { profileAId: scene.ids.profile, profileBId: scene.ids.target, vouched: true };
  const reply = await scene.cast.disabledBroker.attempt(api.introduce, { body });
  expect(reply.body.message).toBe('This member has turned off introductions from you.');
});
