import { api, type Gender } from '@matchmaking/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { members } from '../../src/members/tables';
import { loadNetworkIndex } from '../../src/network/network-index';
import { networkChanges } from '../../src/network/tables';
import { transact } from '../../src/platform/work';
import { profiles } from '../../src/profiles/tables';
import { useWorld, type Person } from '../support';
import { PlainNetwork } from './plain-network';
import { allProposals, expectSamePaths } from './same-as-plain';

const PEOPLE = 14;
const someone = fc.nat(PEOPLE - 1);
const step = fc.record({
  action: fc.constantFrom(
    ...([
      'sync',
      'sync',
      'sync',
      'sync',
      'add',
      'erase',
      'block',
      'unblock',
      'settings',
      'privacy',
      'status',
      'prune',
    ] as const),
  ),
  who: someone,
  others: fc.array(someone, { minLength: 1, maxLength: 3 }),
  first: fc.boolean(),
  second: fc.boolean(),
  visibleDegree: fc.nat(3),
  laggardLooks: fc.nat(7).map((roll) => roll === 0),
});
type Step = typeof step extends fc.Arbitrary<infer Made> ? Made : never;

describe('the network index', () => {
  const world = useWorld();
  const db = () => world.services.database.db;

  /** Acts through the API, and keeps what each person did by their place in `people`. */
  class History {
    readonly people = Array.from({ length: PEOPLE }, () => ({
      person: world.person(),
      node: 0,
      slot: 0,
      visibleDegree: 3,
      settings: { active: true, onlySaved: false, connector: false },
      saved: new Set<number>(),
      blocks: new Map<number, string>(),
    }));

    async join(one: (typeof this.people)[number], gender: Gender) {
      await (await one.person.signUp()).publish(gender);
      const [row] = await db()
        .select({ node: members.node, slot: profiles.slot })
        .from(members)
        .innerJoin(profiles, eq(profiles.holderId, members.id))
        .where(eq(members.id, one.person.userId));
      Object.assign(one, row);
    }

    async take({ action, who, others, first, second, visibleDegree }: Step) {
      const one = this.people[who]!;
      const { person, settings } = one;
      const hashes = others.map((other) => this.people[other]!.person.hash);
      if (!one.node) await this.join(one, 'female');
      if (!settings.active || (action === 'status' && first))
        return setStatus(person, (settings.active = !settings.active));

      if (action === 'sync' || action === 'add') {
        await person.call(api.syncContacts, { body: { hashes, mode: action === 'add' ? 'add' : 'replace' } });
        one.saved = new Set([...(action === 'add' ? one.saved : []), ...others]);
      } else if (action === 'erase') {
        await person.call(api.removeContacts);
        one.saved.clear();
      } else if (action === 'block' && others[0] !== who && !one.blocks.has(others[0]!)) {
        one.blocks.set(others[0]!, (await person.call(api.block, { body: { phoneHash: hashes[0] } })).id);
      } else if (action === 'unblock') {
        for (const id of one.blocks.values()) await person.call(api.unblock, { params: { id } });
        one.blocks.clear();
      } else if (action === 'settings') {
        Object.assign(settings, { onlySaved: first && second, connector: first || second });
        await person.call(api.updateMe, {
          body: { onlySavedContacts: settings.onlySaved, showAsConnector: settings.connector },
        });
      } else if (action === 'privacy') {
        one.visibleDegree = visibleDegree;
        await person.call(api.updatePrivacy, { params: { id: person.profileId }, body: { visibleDegree } });
      } else if (action === 'prune') {
        world.clock.advance({ hours: 25 });
        await world.sweep();
      }
    }

    plain() {
      const plain = new PlainNetwork();
      const nodesOf = (places: Iterable<number>) => [...places].map((place) => this.people[place]!.node);
      for (const { node, slot, person, settings, saved, blocks, visibleDegree } of this.people) {
        if (!node) continue;
        plain.members.set(node, { ...settings, saved: new Set(nodesOf(saved)) });
        for (const other of nodesOf(blocks.keys())) plain.blocks.add(`${node} ${other}`);
        const { birthDate } = person;
        plain.profiles.set(slot, {
          slot,
          holder: node,
          visibleDegree,
          birthDate,
          gender: 'female',
          city: 'Pune',
          maritalStatus: 'never_married',
        });
      }
      return plain;
    }
  }

  function setStatus(person: Person, active: boolean) {
    return transact(world.services, async (work) => {
      work.touch(person.userId);
      await work.db
        .update(members)
        .set({ status: active ? 'active' : 'suspended' })
        .where(eq(members.id, person.userId));
    });
  }

  it('equals a breadth-first search under random syncs, joins, blocks, privacy changes and pruning', async () => {
    const wish = { seeking: 'anyone', today: '2030-01-01' } as const;
    const property = fc.asyncProperty(fc.array(step, { minLength: 90, maxLength: 90 }), async (steps) => {
      const history = new History();
      // A second server, which looks so seldom that the log is sometimes pruned past it.
      const laggard = await loadNetworkIndex(world.services.database);
      for (const made of steps) {
        await history.take(made);
        const plain = history.plain();
        for (const index of made.laggardLooks
          ? [world.services.network, laggard]
          : [world.services.network]) {
          const graph = await index.current(db());
          for (const viewer of [made.who, ...made.others]
            .map((place) => history.people[place]!.node)
            .filter(Boolean)) {
            expectSamePaths(graph, plain, viewer);
            expect(allProposals(graph, { viewer, wish, count: 4 })).toEqual(plain.feed(viewer, wish));
          }
        }
      }
    });
    await fc.assert(property, { seed: 3, numRuns: 4, endOnFailure: true });
  });

  it('reloads once the log is pruned past it, for callers inside and outside transactions at once', async () => {
    const behind = await loadNetworkIndex(world.services.database);
    const [asha, ravi] = [await world.join('Asha'), await world.join('Ravi')];
    await asha.sync(ravi);
    await world.join('Meera');
    world.clock.advance({ hours: 25 });
    await world.sweep();
    expect(await db().$count(networkChanges)).toBe(1);

    const callers = Array.from({ length: 24 }, (_, at) =>
      at % 2 ? db().transaction((tx) => behind.current(tx)) : behind.current(db()),
    );
    const graphs = new Set(await Promise.all(callers));
    const [row] = await db().select().from(members).where(eq(members.id, asha.userId));
    expect([...graphs].map((graph) => graph.linksOf(row!.node))).toEqual([[row!.node + 1]]);
  });

  it('never shows a change that was rolled back', async () => {
    const [asha, ravi] = [await world.join('Asha', 'female'), await world.join('Ravi', 'male')];
    await asha.sync(ravi);
    const failing = transact(world.services, async (work) => {
      work.touch(ravi.userId);
      await work.db.update(members).set({ status: 'suspended' }).where(eq(members.id, ravi.userId));
      await work.network();
    });
    await expect(failing).rejects.toThrow('Read the network before changing it');
    expect(await asha.feed()).toHaveLength(1);
  });

  it('misses nothing when syncs, sign-ups and reads race', async () => {
    const savers = await Promise.all(Array.from({ length: 4 }, () => world.join('Saver')));
    for (let round = 0; round < 12; round++) {
      const newcomers = savers.map(() => world.person('Newcomer'));
      await Promise.all(newcomers.map((newcomer) => newcomer.signIn()));
      // Many numbers make a sync's transaction long enough for a sign-up to fall inside it.
      const strangers = Array.from({ length: 300 }, () => world.person());
      await Promise.all([
        ...savers.flatMap((saver) => [
          saver.sync(...newcomers, ...strangers),
          saver.call(api.networkSummary),
        ]),
        ...newcomers.map(async (newcomer, at) => {
          await new Promise((resolve) => setTimeout(resolve, round + 6 * at));
          await newcomer.call(api.signUp, { body: newcomer.signUpForm() });
        }),
      ]);
      for (const saver of savers)
        expect((await saver.call(api.networkSummary)).reach.first).toBe(newcomers.length);
    }
  });
});
