import { grown } from './grow';
import type { Sieve } from './listings';
import { bitOf } from './node-set';
import type { Podium } from './podium';
import type { Rings } from './rings';
import { TIE_SHIFT } from './ties';

/** How many links may be followed to rank one viewer's third ring. Only hubs reach it. */
export const RANKING_BUDGET = 1_000_000;
/** A hub has already paid for a huge second ring, so it gets only this much of the budget. */
const HUB_SHARE = 0.25;
const TOP_SHARE = 0xffff;
/** What testing a listed profile, and fetching its holder's links, cost beside following one link. */
const SIEVE_COST = 20;
const ROW_COST = 50;

/**
 * Ranks the members three steps from a viewer. Each member of the second ring passes a share to their
 * links: their own strength times their weight. Past the budget, the smallest shares count as 0.
 */
export class ThirdRing {
  // By place in the rings.
  #shares: Int32Array = new Int32Array(0);
  #linkCounts: Int32Array = new Int32Array(0);
  /** By node, and all 0 between calls. Each is doubled, with the low bit for "reached". */
  #scores: Int32Array = new Int32Array(0);
  // By step of a spread: whom it reached, and what it added. Later, that member's whole score, or -1.
  #targets: Int32Array = new Int32Array(0);
  #amounts: Int32Array = new Int32Array(0);

  constructor(
    readonly rings: Rings,
    readonly budget: number,
  ) {}

  rank(podium: Podium, sieve: Sieve): void {
    const { scoring, idle } = this.#shareOut();
    const few = this.#fewCandidates(podium, sieve, scoring + Math.min(idle, this.budget) / 4);
    if (few) {
      for (const slot of few) this.#offerByLinks(podium, slot, false);
      return;
    }

    if (podium.ceiling > 0) this.#offerReached(podium, this.#spread(sieve, false), podium.ceiling);
    if (podium.isFull || idle === 0) return;
    if (idle <= this.budget) return this.#offerReached(podium, this.#spread(sieve, true), 0);
    // A hub reaches so many that the next few are found sooner by trying profiles in order.
    for (let slot = podium.lastUnscoredSlot; slot > 0 && !podium.isFull; slot--) {
      if (sieve.passes(slot, 3)) this.#offerByLinks(podium, slot, true);
    }
  }

  /** Sets the shares. Returns how many links leave the members who have one, and those who have none. */
  #shareOut(): { scoring: number; idle: number } {
    const end = this.rings.widen();
    const { links, nodeAt, strength, secondStart } = this.rings;
    const { linkCount } = links;
    const shares = (this.#shares = grown(this.#shares, end));
    const linkCounts = (this.#linkCounts = grown(this.#linkCounts, end));
    // On its own, this loop's trips to memory overlap.
    for (let place = secondStart; place < end; place++) linkCounts[place] = linkCount[nodeAt[place]!]!;
    let scoring = 0;
    let all = 0;
    for (let place = secondStart; place < end; place++) {
      const share = (shares[place] = strength[place]! * links.weight(nodeAt[place]!, linkCounts[place]));
      scoring += linkCounts[place]! & ((0 - share) >> 31);
      all += linkCounts[place]!;
    }
    if (scoring > this.budget) scoring = this.#dropSmallestShares(secondStart, end, scoring);
    return { scoring, idle: all - scoring };
  }

  /** Cuts at a share rather than at a place, which gives the same result whatever order the rows are in. */
  #dropSmallestShares(from: number, to: number, scoring: number): number {
    const shares = this.#shares;
    const linksByShare = new Int32Array(TOP_SHARE + 1);
    for (let place = from; place < to; place++) {
      linksByShare[Math.min(shares[place]!, TOP_SHARE)]! += this.#linkCounts[place]!;
    }
    let cut = 0;
    while (scoring > this.budget * HUB_SHARE) scoring -= linksByShare[++cut]!;
    for (let place = from; place < to; place++)
      if (Math.min(shares[place]!, TOP_SHARE) <= cut) shares[place] = 0;
    return scoring;
  }

  /** The slots that pass a narrow filter, if trying their links costs less than spreading would. */
  #fewCandidates({ listings }: Podium, sieve: Sieve, spreadCost: number): number[] | undefined {
    const few = sieve.few(spreadCost / SIEVE_COST);
    if (!few || few.length * ROW_COST > spreadCost) return undefined;
    const { linkCount } = this.rings.links;
    const cost = few.reduce((sum, slot) => sum + linkCount[listings.holderOf(slot)]! + ROW_COST, 0);
    return cost > spreadCost ? undefined : few;
  }

  #offerByLinks(podium: Podium, slot: number, onlyUnscored: boolean): void {
    const { near, placeOf, links } = this.rings;
    const { pool, start, linkCount } = links;
    const holder = podium.listings.holderOf(slot);
    if (bitOf(near, holder)) return;
    let score = -1;
    for (let at = start[holder]!, stop = at + linkCount[holder]!; at < stop; at++) {
      const node = pool[at]! >> TIE_SHIFT;
      if (bitOf(near, node)) score = Math.max(score, 0) + this.#shares[placeOf[node]!]!;
    }
    if (onlyUnscored ? score === 0 : score >= 0) podium.offer(slot, score);
  }

  /** Adds each share to the scores of those links who hold what is sought. Returns how many steps it took. */
  #spread({ holders }: Sieve, withIdle: boolean): number {
    const { rings } = this;
    const { nodeAt, links } = rings;
    const { pool, start } = links;
    const [shares, linkCounts] = [this.#shares, this.#linkCounts];
    const scores = (this.#scores = grown(this.#scores, links.size));
    // Each spread follows at most the budget for those with a share, and again for those without.
    const targets = (this.#targets = grown(this.#targets, 2 * this.budget + 1));
    const amounts = (this.#amounts = grown(this.#amounts, targets.length));

    // Neither loop branches on a member: who is sought, and who is new, are too random to predict.
    let steps = 0;
    for (let place = rings.secondStart, end = rings.widen(); place < end; place++) {
      const doubled = shares[place]! << 1;
      if (doubled === 0 && !withIdle) continue;
      for (let at = start[nodeAt[place]!]!, stop = at + linkCounts[place]!; at < stop; at++) {
        const node = pool[at]! >> TIE_SHIFT;
        targets[steps] = node;
        amounts[steps] = doubled;
        steps += bitOf(holders, node);
      }
    }
    // One long loop, so that its trips to memory overlap.
    for (let step = 0; step < steps; step++) {
      const node = targets[step]!;
      scores[node] = (scores[node]! + amounts[step]!) | 1;
    }
    return steps;
  }

  #offerReached(podium: Podium, count: number, ceiling: number): void {
    const { near } = this.rings;
    const [scores, reached, scoreAt] = [this.#scores, this.#targets, this.#amounts];
    let best = 0;
    for (let at = 0; at < count; at++) {
      const node = reached[at]!;
      // Clearing a score as it is read leaves -1 for that member's later steps, as for anyone nearer.
      const score = (scoreAt[at] = ((scores[node]! - 1) >> 1) | (0 - bitOf(near, node)));
      scores[node] = 0;
      if (score > best && score <= ceiling) best = score;
    }
    // Testing a profile costs trips to memory, so the highest scores go first, a halving at a time.
    for (let high = best; high >= 0 && !podium.isFull; high = (high >> 1) - 1) {
      const low = high >> 1;
      for (let at = 0; at < count; at++) {
        const score = scoreAt[at]!;
        if ((score - low) >>> 0 <= high - low && score >= podium.floor)
          podium.offerHolder(reached[at]!, score);
      }
    }
  }
}
