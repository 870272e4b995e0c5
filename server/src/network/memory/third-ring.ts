import { grown } from './grow';
import type { Links } from './links';
import { bitOf, setBit } from './node-set';
import type { Podium } from './podium';
import type { Rings } from './rings';
import { Rows, Steps } from './rows';
import type { Shares } from './shares';
import type { Sieve } from './sieve';
import { Tally } from './tally';

/** What testing a listed profile, and fetching a member's links, cost beside following one link. */
const SIEVE_COST = 10;
const ROW_COST = 20;

function spreadCostOf(shares: Shares): number {
  const { rings, budget } = shares;
  return Math.min(shares.survey(), budget) + (rings.widen() - rings.secondStart) * ROW_COST;
}

/** Ranks the members three steps from a viewer, by the sum of the shares that reach them from the second ring. */
export class ThirdRing {
  readonly #candidates: Rows;
  readonly #stepsBack = new Steps();
  readonly #tally = new Tally();
  #sought: Int32Array = new Int32Array(0);

  constructor(links: Links) {
    this.#candidates = new Rows(links);
  }

  rank(shares: Shares, podium: Podium, sieve: Sieve): void {
    const few = sieve.hasShortlist ? sieve.few(3, spreadCostOf(shares) / SIEVE_COST) : undefined;
    if (few && this.#isCheaperByLinks(podium, few, spreadCostOf(shares)))
      return this.#offerByLinks(shares, podium, few, false);

    const sought = this.#soughtBeyond(shares.rings, podium, sieve, few);
    const scoring = shares.listScoring();
    if (podium.ceiling > 0) this.#tally.offer(shares, sought, podium, podium.ceiling);
    if (podium.isFull) return;

    if (shares.survey() - scoring > shares.budget) return this.#offerUnscoredInOrder(shares, podium, sieve);
    shares.listAll();
    shares.fillIn();
    this.#tally.offer(shares, sought, podium, 0);
  }

  /** The set of those outside the rings who may hold a profile that passes. */
  #soughtBeyond(rings: Rings, { listings }: Podium, sieve: Sieve, few?: Int32Array): Int32Array {
    rings.widen();
    const { near } = rings;
    const sought = (this.#sought = grown(this.#sought, near.length));
    if (few) {
      sought.fill(0);
      for (let at = 0; at < few.length; at++) setBit(sought, listings.holderOf(few[at]!));
    }
    const holders = few ? sought : sieve.holders;
    const words = Math.min(holders.length, near.length);
    for (let word = 0; word < words; word++) sought[word] = holders[word]! & ~near[word]!;
    return sought;
  }

  #isCheaperByLinks(podium: Podium, few: Int32Array, spreadCost: number): boolean {
    return few.length * ROW_COST <= spreadCost && this.#listHolders(podium, few) <= spreadCost;
  }

  /** Makes the candidates these profiles' holders. Returns what trying their links would cost. */
  #listHolders({ listings }: Podium, slots: Int32Array): number {
    const holders = this.#candidates.roomFor(slots.length);
    for (let row = 0; row < slots.length; row++) holders[row] = listings.holderOf(slots[row]!);
    return this.#candidates.locate(slots.length) + slots.length * ROW_COST;
  }

  /** Scores each candidate by their own links back to the second ring. */
  #offerByLinks(shares: Shares, podium: Podium, slots: Int32Array, onlyUnscored: boolean): void {
    const { near } = shares.rings;
    const { nodes, count } = this.#candidates;
    this.#candidates.follow(near, this.#stepsBack);
    const { targets, ends } = this.#stepsBack;
    for (let row = 0, step = 0; row < count; step = ends[row++]!) {
      if (step === ends[row] || bitOf(near, nodes[row]!)) continue;
      let score = 0;
      while (step < ends[row]!) score += shares.of(targets[step++]!);
      if (score === 0 || !onlyUnscored) podium.offer(slots[row]!, score);
    }
  }

  /** A hub reaches so many that the next few are found sooner by trying profiles in order. */
  #offerUnscoredInOrder(shares: Shares, podium: Podium, sieve: Sieve): void {
    const batch = new Int32Array(podium.size);
    for (let slot = podium.lastUnscoredSlot; slot > 0 && !podium.isFull;) {
      let count = 0;
      for (; slot > 0 && count < batch.length; slot--) if (sieve.passes(slot, 3)) batch[count++] = slot;
      const slots = batch.subarray(0, count);
      this.#listHolders(podium, slots);
      this.#offerByLinks(shares, podium, slots, true);
    }
  }
}
