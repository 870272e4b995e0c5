import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ProposalQuery } from '../../src/network/graph';
import { Links } from '../../src/network/memory/links';
import { LinksBuilder } from '../../src/network/memory/links-builder';
import { Listings, type Listing } from '../../src/network/memory/listings';
import { MemoryGraph } from '../../src/network/memory/memory-graph';
import { ACTIVE, CONNECTOR, ONLY_SAVED } from '../../src/network/memory/ties';
import { PlainNetwork } from './plain-network';
import { allProposals, expectSamePaths } from './same-as-plain';

const MEMBERS = 22;
const today = '2028-02-29';
const node = fc.integer({ min: 1, max: MEMBERS });
const mostly = fc.integer({ min: 0, max: 5 }).map((roll) => roll < 5);
const gender = fc.constantFrom('female', 'male');
const city = fc.constantFrom('Bengaluru', ' bangalore', 'Pune');
const maritalStatus = fc.constantFrom('never_married', 'widowed');

const member = fc.record({
  active: mostly,
  onlySaved: mostly.map((usual) => !usual),
  connector: mostly,
  saved: fc
    .oneof({ arbitrary: fc.array(node, { maxLength: 3 }), weight: 6 }, fc.array(node, { maxLength: 12 }))
    .map((nodes) => new Set(nodes)),
});
const profile = fc.record({
  slot: fc.integer({ min: 1, max: 40 }),
  holder: node,
  gender,
  visibleDegree: fc.constantFrom(3, 3, 3, 2, 1),
  birthDate: fc.constantFrom('1996-02-29', '1998-02-28', '1998-03-01', '2003-12-31'),
  city,
  maritalStatus,
});
const change = fc.oneof(
  fc.record({ kind: fc.constant('member'), node, member }),
  fc.record({ kind: fc.constant('block'), node, other: node }),
  fc.record({ kind: fc.constant('unblock'), which: fc.nat() }),
  fc.record({ kind: fc.constant('list'), profile }),
  fc.record({ kind: fc.constant('unlist'), which: fc.nat() }),
);
const filter = <Value>(values: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, values);
const query: fc.Arbitrary<ProposalQuery> = fc.record({
  viewer: node,
  alsoSeenBy: filter(node),
  count: fc.integer({ min: 1, max: 5 }),
  wish: fc.record({
    today: fc.constant(today),
    seeking: fc.oneof(gender, fc.constant('anyone')),
    ageMin: filter(fc.integer({ min: 29, max: 32 })),
    ageMax: filter(fc.integer({ min: 29, max: 32 })),
    degree: filter(fc.constantFrom(1, 2, 3)),
    city: filter(city),
    maritalStatus: filter(maritalStatus),
  }),
});
const start = fc.record({
  members: fc.array(member, { minLength: MEMBERS, maxLength: MEMBERS }),
  profiles: fc.array(profile, { minLength: 25, maxLength: 40 }),
  blocks: fc.array(fc.tuple(node, node), { maxLength: 8 }),
});

type Value<Of> = Of extends fc.Arbitrary<infer Made> ? Made : never;

function plainFrom({ members, profiles, blocks }: Value<typeof start>) {
  const plain = new PlainNetwork();
  members.forEach((made, at) => plain.members.set(at + 1, made));
  for (const made of profiles) plain.profiles.set(made.slot, made);
  for (const pair of blocks) plain.blocks.add(pair.join(' '));
  return plain;
}

function stateOf(plain: PlainNetwork, node: number) {
  const { active, onlySaved, connector, saved } = plain.members.get(node)!;
  const settings = (active ? ACTIVE : 0) | (onlySaved ? ONLY_SAVED : 0) | (connector ? CONNECTOR : 0);
  const blocked = [...plain.members.keys()].filter((other) => plain.isBlocked(node, other));
  return { node, settings, saved: [...saved], blocked };
}

function listingsOf(plain: PlainNetwork, holders: number[]) {
  return [...plain.profiles.values()]
    .filter(({ holder }) => holders.includes(holder))
    .map((p): Listing => [
      p.slot,
      p.holder,
      p.gender,
      p.visibleDegree,
      p.birthDate,
      p.city,
      '',
      '',
      '',
      p.maritalStatus,
    ]);
}

function built(plain: PlainNetwork, budget?: number) {
  const everyone = [...plain.members.keys()];
  const builder = new LinksBuilder(0);
  for (const { node, settings, saved, blocked } of everyone.map((one) => stateOf(plain, one))) {
    builder.add(node, settings, saved, blocked);
  }
  const listings = new Listings();
  for (const listing of listingsOf(plain, everyone)) listings.put(listing);
  return new MemoryGraph(builder.build(), listings, budget);
}

/** Returns the members who must be read again. */
function act(plain: PlainNetwork, made: Value<typeof change>) {
  if (made.kind === 'member') {
    plain.members.set(made.node, made.member);
    return [made.node];
  }
  if (made.kind === 'block') {
    plain.blocks.add(`${made.node} ${made.other}`);
    return [made.node, made.other];
  }
  if (made.kind === 'list') {
    plain.profiles.set(made.profile.slot, made.profile);
    return [made.profile.holder];
  }
  if (made.kind === 'unblock') {
    const block = [...plain.blocks][made.which % plain.blocks.size];
    return block && plain.blocks.delete(block) ? block.split(' ').map(Number) : [];
  }
  const listed = [...plain.profiles.values()][made.which % plain.profiles.size];
  return listed && plain.profiles.delete(listed.slot) ? [listed.holder] : [];
}

describe('the network in memory', () => {
  it('equals a breadth-first search after every change, with feeds in the same order', () => {
    const steps = fc.array(fc.tuple(change, query, fc.boolean()), { minLength: 10, maxLength: 40 });
    const property = fc.property(start, steps, (first, history) => {
      const plain = plainFrom(first);
      const graph = built(plain);
      for (const [made, asked, isExpected] of history) {
        const touched = act(plain, made);
        graph.apply(
          touched.map((one) => stateOf(plain, one)),
          listingsOf(plain, touched),
        );
        if (isExpected) graph.prepare(asked.viewer, asked.wish);
        expect(allProposals(graph, asked)).toEqual(plain.feed(asked.viewer, asked.wish, asked.alsoSeenBy));
        expectSamePaths(graph, plain, asked.viewer);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('past its budget still pages through every card once, in an order that no history of changes alters', () => {
    const property = fc.property(start, node, fc.nat(30), query, (first, viewer, budget, { wish, count }) => {
      const plain = plainFrom(first);
      const backwards = [...plain.members.keys()].reverse();
      const grownSlowly = new MemoryGraph(new Links(), new Listings(), budget);
      grownSlowly.apply(
        backwards.map((one) => stateOf(plain, one)),
        listingsOf(plain, backwards),
      );

      const paged = allProposals(built(plain, budget), { viewer, wish, count });
      const cardsOf = (cards: { degree: number; slot: number }[]) =>
        cards.map(({ degree, slot }) => `${degree} ${slot}`).sort();
      expect(cardsOf(paged)).toEqual(cardsOf(plain.feed(viewer, wish)));
      expect(allProposals(grownSlowly, { viewer, wish, count: 100 })).toEqual(paged);
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  it('ranks the 3rd degree alike when members far apart share a bucket of the tally', () => {
    const apart = (one: number) => (one % 3) + (Math.ceil(one / 3) << 15);
    const property = fc.property(start, node, query, (first, viewer, { wish, count }) => {
      const plain = new PlainNetwork();
      first.members.forEach((made, at) =>
        plain.members.set(apart(at + 1), { ...made, saved: new Set([...made.saved].map(apart)) }),
      );
      for (const made of first.profiles)
        plain.profiles.set(made.slot, { ...made, holder: apart(made.holder) });
      const asked = { viewer: apart(viewer), wish: { today, seeking: wish.seeking, degree: 3 }, count };
      expect(allProposals(built(plain), asked)).toEqual(plain.feed(asked.viewer, asked.wish));
    });
    fc.assert(property, { seed: 3, numRuns: 100 });
  });

  it("estimates a hub's 3rd degree closely, and still counts the nearer two exactly", () => {
    const size = 20_000;
    const saved = fc.sample(
      fc.array(fc.noBias(fc.integer({ min: 1, max: size })), { minLength: 4, maxLength: 4 }),
      { seed: 4, numRuns: size },
    );
    const reachWith = (budget?: number) => {
      const builder = new LinksBuilder(size);
      saved.forEach((nodes, at) =>
        builder.add(at + 1, ACTIVE, at === 0 ? saved.slice(0, 50).flat() : nodes, []),
      );
      return new MemoryGraph(builder.build(), new Listings(), budget).reachOf(1);
    };
    const [exact, estimated] = [reachWith(), reachWith(5_000)];
    expect(estimated).toMatchObject({ first: exact.first, second: exact.second });
    expect(estimated.third).not.toBe(exact.third);
    expect(Math.abs(estimated.third / exact.third - 1)).toBeLessThan(0.03);
  });

  it('cuts a link whose block came between the reading of its two ends', () => {
    const builder = new LinksBuilder(0);
    builder.add(1, ACTIVE, [], []);
    builder.add(9, ACTIVE, [1, 10], [1]);
    builder.add(10, ACTIVE, [11], []);
    builder.add(11, ACTIVE, [], []);
    const graph = new MemoryGraph(builder.build(), new Listings());
    expect([1, 9, 11].map((one) => graph.linksOf(one))).toEqual([[], [10], [10]]);
  });

  it('reuses the room of abandoned rows, and keeps every link while compacting', () => {
    const links = new Links();
    const graph = new MemoryGraph(links, new Listings());
    const everyone = Array.from({ length: 200 }, (_, at) => at + 1);
    const save = (node: number, saved: number[]) =>
      graph.apply([{ node, settings: ACTIVE, saved, blocked: [] }], []);
    for (const one of everyone) save(one, [(one % 200) + 1]);
    for (const hub of everyone) {
      for (const contacts of [20, 60, 200]) save(hub, everyone.slice(0, contacts));
      save(hub, [(hub % 200) + 1]);
    }

    expect(links.pool.length).toBeLessThan(200 * 40);
    for (const one of everyone) {
      expect(new Set(graph.linksOf(one))).toEqual(new Set([(one % 200) + 1, ((one + 198) % 200) + 1]));
    }
  });
});
