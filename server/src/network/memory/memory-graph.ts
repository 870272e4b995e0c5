import type { Degree } from '@matchmaking/contract';
import type { Graph, Proposal, ProposalQuery, Reach } from '../graph';
import type { Links } from './links';
import type { Listing, Listings, Sieve } from './listings';
import { bitOf } from './node-set';
import { Podium } from './podium';
import { Rings } from './rings';
import { RANKING_BUDGET, ThirdRing } from './third-ring';

const DEGREES = [1, 2, 3] as const;

/** What the database says of one member. `blocked` holds blocks in either direction. */
export interface MemberState {
  node: number;
  settings: number;
  saved: ArrayLike<number> & Iterable<number>;
  blocked: readonly number[];
}

/** The network in this process. Every method runs to its end, so all can share the same scratch arrays. */
export class MemoryGraph implements Graph {
  readonly #links: Links;
  readonly #listings: Listings;
  readonly #rings: Rings;
  /** For the holder whom a delegate acts for. */
  readonly #otherRings: Rings;
  readonly #thirdRing: ThirdRing;

  constructor(links: Links, listings: Listings, rankingBudget = RANKING_BUDGET) {
    this.#links = links;
    this.#listings = listings;
    this.#rings = new Rings(links);
    this.#otherRings = new Rings(links);
    this.#thirdRing = new ThirdRing(this.#rings, rankingBudget);
  }

  /** `listings` are all the listed profiles that these members hold. */
  apply(members: readonly MemberState[], listings: readonly Listing[]): void {
    for (const { node, settings, saved, blocked } of members) {
      this.#links.update(node, settings, saved, blocked);
      this.#listings.clearHolder(node);
    }
    for (const listing of listings) this.#listings.put(listing);
    this.#rings.forget();
    this.#otherRings.forget();
  }

  degreesFrom(viewer: number, targets: readonly number[]): (Degree | null)[] {
    const rings = this.#rings.around(viewer);
    return targets.map((target) => rings.degreeOf(target));
  }

  connectorsBetween(viewer: number, target: number): number[] {
    return this.#rings.around(viewer).connectorsTo(target);
  }

  linksOf(viewer: number): number[] {
    const { nodeAt, firstStart, secondStart } = this.#rings.around(viewer);
    return Array.from(nodeAt.subarray(firstStart, secondStart));
  }

  reachOf(viewer: number): Reach {
    const rings = this.#rings.around(viewer);
    return {
      first: rings.secondStart - rings.firstStart,
      second: rings.widen() - rings.secondStart,
      third: rings.countThird(),
    };
  }

  propose({ viewer, wish, alsoSeenBy, except, after, count }: ProposalQuery): Proposal[] {
    const listings = this.#listings;
    this.#links.admit(Math.max(viewer, alsoSeenBy ?? 0));
    const rings = this.#rings.around(viewer);
    const other = alsoSeenBy === undefined ? undefined : this.#otherRings.around(alsoSeenBy);
    const sieve = listings.sieve(wish, this.#links.size);
    const wanted = (slot: number, degree: Degree): boolean =>
      sieve.passes(slot, degree) &&
      !except?.has(slot) &&
      (!other || sieve.passes(slot, other.degreeOf(listings.holderOf(slot)) ?? Infinity));

    const proposals: Proposal[] = [];
    for (const degree of DEGREES) {
      if (proposals.length >= count) break;
      if (degree < (after?.degree ?? 1) || degree !== (wish.degree ?? degree)) continue;
      const podium = new Podium(degree, count - proposals.length, after, listings, wanted);
      if (degree === 3) this.#thirdRing.rank(podium, sieve);
      else offerRing(rings, podium, sieve);
      proposals.push(...podium.winners());
    }
    return proposals;
  }
}

function offerRing(rings: Rings, podium: Podium, sieve: Sieve): void {
  const end = rings.widen();
  const { near, placeOf, nodeAt, strength, firstStart, secondStart } = rings;
  const [from, to] = podium.degree === 1 ? [firstStart, secondStart] : [secondStart, end];
  const few = sieve.few(to - from);
  if (few) {
    for (const slot of few) {
      const holder = podium.listings.holderOf(slot);
      const place = bitOf(near, holder) ? placeOf[holder]! : 0;
      if (place >= from && place < to) podium.offer(slot, strength[place]!);
    }
    return;
  }
  for (let place = from; place < to; place++) {
    const score = strength[place]!;
    if (score >= podium.floor && score <= podium.ceiling) podium.offerHolder(nodeAt[place]!, score);
  }
}
