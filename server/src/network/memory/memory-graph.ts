import type { Degree, FeedFilters } from '@matchmaking/contract';
import type { Graph, Proposal, ProposalQuery, Reach } from '../graph';
import { FACETS } from '../wish';
import type { Links } from './links';
import type { Listing, Listings } from './listings';
import { bitOf } from './node-set';
import { Podium } from './podium';
import { reachWithin } from './reach';
import { Rings } from './rings';
import { Shares } from './shares';
import type { Sieve } from './sieve';
import { ThirdRing } from './third-ring';

const DEGREES = [1, 2, 3] as const;
/** How many links may be followed to rank one viewer's third ring. Only hubs reach it. */
const RANKING_BUDGET = 1_000_000;
/** With this many, the second ring is costly and seldom needed. */
const LINKS_TO_FILL_A_PAGE = 500;
/** A request comes back to its viewer's rings after each query, and a delegate's to a second member's too. */
export const VIEWERS_KEPT = 4;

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
  /** The least recently used first. */
  readonly #kept: Shares[];
  readonly #thirdRing: ThirdRing;

  constructor(links: Links, listings: Listings, rankingBudget = RANKING_BUDGET) {
    this.#links = links;
    this.#listings = listings;
    this.#kept = Array.from({ length: VIEWERS_KEPT }, () => new Shares(new Rings(links), rankingBudget));
    this.#thirdRing = new ThirdRing(links);
  }

  /** `listings` are all the listed profiles that these members hold. */
  apply(members: readonly MemberState[], listings: readonly Listing[]): void {
    for (const { node, settings, saved, blocked } of members) {
      this.#links.update(node, settings, saved, blocked);
      this.#listings.clearHolder(node);
    }
    for (const listing of listings) this.#listings.put(listing);
    for (const { rings } of this.#kept) rings.forget();
  }

  /** Does the part of a search that does not depend on whom the acting profile seeks. */
  prepare(viewer: number, filters: FeedFilters): void {
    const shares = this.#around(viewer);
    const { rings } = shares;
    if (filters.degree ? filters.degree === 1 : rings.secondStart > LINKS_TO_FILL_A_PAGE) rings.widen(1);
    else if (FACETS.some((facet) => filters[facet])) shares.survey();
    else if (filters.degree === 3) shares.listScoring();
    else rings.widen();
  }

  degreesFrom(viewer: number, targets: readonly number[]): (Degree | null)[] {
    const { rings } = this.#around(viewer);
    return targets.map((target) => rings.degreeOf(target));
  }

  connectorsBetween(viewer: number, target: number): number[] {
    return this.#around(viewer).rings.connectorsTo(target);
  }

  linksOf(viewer: number): number[] {
    const { nodeAt, firstStart, secondStart } = this.#around(viewer).rings;
    return Array.from(nodeAt.subarray(firstStart, secondStart));
  }

  reachOf(viewer: number): Reach {
    return reachWithin(this.#around(viewer));
  }

  propose({ viewer, wish, alsoSeenBy, except, after, count }: ProposalQuery): Proposal[] {
    const listings = this.#listings;
    this.#links.admit(Math.max(viewer, alsoSeenBy ?? 0));
    const shares = this.#around(viewer);
    const other = alsoSeenBy === undefined ? undefined : this.#around(alsoSeenBy).rings;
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
      if (degree === 3) this.#thirdRing.rank(shares, podium, sieve);
      else offerRing(shares.rings, podium, sieve);
      proposals.push(...podium.winners());
    }
    return proposals;
  }

  #around(viewer: number): Shares {
    const kept = this.#kept;
    const found = kept.findIndex(({ rings }) => rings.isAround(viewer));
    const shares = kept.splice(Math.max(found, 0), 1)[0]!;
    if (found < 0) shares.rings.drawAround(viewer);
    kept.push(shares);
    return shares;
  }
}

function offerRing(rings: Rings, podium: Podium, sieve: Sieve): void {
  const end = rings.widen(podium.degree);
  const { near, nodeAt, strength, firstStart, secondStart } = rings;
  const [from, to] = podium.degree === 1 ? [firstStart, secondStart] : [secondStart, end];
  const few = sieve.few(podium.degree, to - from);
  if (few) {
    for (let at = 0; at < few.length; at++) {
      const slot = few[at]!;
      const holder = podium.listings.holderOf(slot);
      const place = bitOf(near, holder) ? rings.placeOf(holder) : 0;
      if (place >= from && place < to) podium.offer(slot, strength[place]!);
    }
    return;
  }
  for (let place = from; place < to; place++) {
    const score = strength[place]!;
    if (score >= podium.floor && score <= podium.ceiling) podium.offerHolder(nodeAt[place]!, score);
  }
}
