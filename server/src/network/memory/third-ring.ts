import { grown } from './grow';
import { slotsIn, type Sieve } from './listings';
import type { Podium } from './podium';
import type { Rings } from './rings';
import { TIE_SHIFT } from './ties';

/** How many links may be followed to rank one viewer's third ring. Only hubs reach it. */
export const RANKING_BUDGET = 1_500_000;
const TOP_SHARE = 0xffff;
/** What testing a listed profile, and following a link backwards, cost beside following one forwards. */
const SIEVE_COST = 3;
const BACKWARD_COST = 2;

/**
 * Ranks the members three steps from a viewer. Each member of the second ring passes a share to their
 * links: their own strength times their weight. Past the budget, the smallest shares count as 0.
 */
export class ThirdRing {
  /** By place in the rings. */
  #shares: Int32Array = new Int32Array(0);
  /** By node, and all 0 between calls. */
  #scores: Int32Array = new Int32Array(0);
  #reached: Int32Array = new Int32Array(0);

  constructor(
    readonly rings: Rings,
    readonly budget: number,
  ) {}

  rank(podium: Podium, sieve: Sieve): void {
    const { scoring, idle } = this.#shareOut();
    const few = this.#fewCandidates(podium, sieve, scoring + Math.min(idle, this.budget));
    if (few) {
      for (const slot of few) this.#offerByLinks(podium, slot, false);
      return;
    }

    if (podium.ceiling > 0) this.#offerReached(podium, this.#spread(false), false);
    if (podium.isFull || idle === 0) return;
    if (idle <= this.budget) return this.#offerReached(podium, this.#spread(true), true);
    // A hub reaches so many that the next few are found sooner by trying profiles in order.
    for (let slot = podium.lastUnscoredSlot; slot > 0 && !podium.isFull; slot--) {
      if (sieve.passes(slot, 3)) this.#offerByLinks(podium, slot, true);
    }
  }

  count(): number {
    const { rings } = this;
    const { scoring, idle } = this.#shareOut();
    let count = 0;
    if (scoring + idle > rings.links.size * 4) {
      for (let node = 0; node < rings.links.size; node++) {
        if (rings.placeOf[node] === 0 && rings.touches(node)) count++;
      }
      return count;
    }
    const reachedCount = this.#spread(true);
    for (const node of this.#reached.subarray(0, reachedCount)) {
      this.#scores[node] = 0;
      if (rings.placeOf[node] === 0) count++;
    }
    return count;
  }

  /** Sets the shares. Returns how many links leave the members who have one, and those who have none. */
  #shareOut(): { scoring: number; idle: number } {
    const { rings } = this;
    const end = rings.widen();
    const { links, nodeAt, strength, secondStart } = rings;
    const { linkCount } = links;
    const shares = (this.#shares = grown(this.#shares, end));
    let scoring = 0;
    let idle = 0;
    for (let place = secondStart; place < end; place++) {
      const node = nodeAt[place] ?? 0;
      const share = (shares[place] = (strength[place] ?? 0) * links.weight(node));
      if (share > 0) scoring += linkCount[node] ?? 0;
      else idle += linkCount[node] ?? 0;
    }
    if (scoring <= this.budget) return { scoring, idle };

    // Cutting at a share, rather than at a place, gives the same result whatever order the rows are in.
    const linksByShare = new Int32Array(TOP_SHARE + 1);
    for (let place = secondStart; place < end; place++) {
      const share = Math.min(shares[place] ?? 0, TOP_SHARE);
      linksByShare[share] = (linksByShare[share] ?? 0) + (linkCount[nodeAt[place] ?? 0] ?? 0);
    }
    let cut = 0;
    while (scoring > this.budget) {
      const dropped = linksByShare[++cut] ?? 0;
      scoring -= dropped;
      idle += dropped;
    }
    for (let place = secondStart; place < end; place++) {
      if (Math.min(shares[place] ?? 0, TOP_SHARE) <= cut) shares[place] = 0;
    }
    return { scoring, idle };
  }

  /** The slots that pass a narrow filter, if trying their links costs less than spreading would. */
  #fewCandidates(
    { listings }: Podium,
    { shortlists, passes }: Sieve,
    spreadCost: number,
  ): number[] | undefined {
    if (!shortlists || slotsIn(shortlists) * SIEVE_COST > spreadCost) return undefined;
    const { linkCount } = this.rings.links;
    const few: number[] = [];
    let cost = 0;
    for (const list of shortlists) {
      for (const slot of list) {
        if (!passes(slot, 3)) continue;
        cost += (linkCount[listings.holderOf(slot)] ?? 0) * BACKWARD_COST;
        if (cost > spreadCost) return undefined;
        few.push(slot);
      }
    }
    return few;
  }

  #offerByLinks(podium: Podium, slot: number, onlyUnscored: boolean): void {
    const { placeOf, links } = this.rings;
    const { pool } = links;
    const shares = this.#shares;
    const holder = podium.listings.holderOf(slot);
    if (placeOf[holder] !== 0) return;
    let score = 0;
    let reached = false;
    for (let at = links.start[holder] ?? 0, stop = at + (links.linkCount[holder] ?? 0); at < stop; at++) {
      const place = placeOf[(pool[at] ?? 0) >> TIE_SHIFT] ?? 0;
      if (place === 0) continue;
      reached = true;
      score += shares[place] ?? 0;
    }
    if (reached && !(onlyUnscored && score > 0)) podium.offer(slot, score);
  }

  /** Adds each share to the links' scores, which are kept doubled, with the low bit for "reached". */
  #spread(withIdle: boolean): number {
    const { rings } = this;
    const { nodeAt, links } = rings;
    const { pool, start, linkCount } = links;
    const shares = this.#shares;
    const scores = (this.#scores = grown(this.#scores, links.size));
    const reached = (this.#reached = grown(this.#reached, links.size + 1));
    let count = 0;
    for (let place = rings.secondStart, end = rings.widen(); place < end; place++) {
      const doubled = (shares[place] ?? 0) << 1;
      if (doubled === 0 && !withIdle) continue;
      const via = nodeAt[place] ?? 0;
      for (let at = start[via] ?? 0, stop = at + (linkCount[via] ?? 0); at < stop; at++) {
        // No branch here: whether a member is new is too random to predict.
        const node = (pool[at] ?? 0) >> TIE_SHIFT;
        const score = scores[node] ?? 0;
        reached[count] = node;
        count += ~score & 1;
        scores[node] = (score + doubled) | 1;
      }
    }
    return count;
  }

  #offerReached(podium: Podium, count: number, onlyUnscored: boolean): void {
    const { placeOf } = this.rings;
    const scores = this.#scores;
    const reached = this.#reached;
    const ceiling = onlyUnscored ? 0 : podium.ceiling;
    for (let at = 0; at < count; at++) {
      const node = reached[at] ?? 0;
      const score = (scores[node] ?? 0) >>> 1;
      scores[node] = 0;
      if (score >= podium.floor && score <= ceiling && placeOf[node] === 0) podium.offerHolder(node, score);
    }
  }
}
