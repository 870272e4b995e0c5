import { grown } from './grow';
import type { Links } from './links';
import { bitOf, setBit } from './node-set';
import type { Podium } from './podium';
import { Rows } from './rows';
import type { Shares } from './shares';
import type { Sieve } from './sieve';
import { Tally } from './tally';
import { TIE_SHIFT } from './ties';

/** What testing a listed profile, and fetching a member's links, cost beside following one link. */
const SIEVE_COST = 10;
const ROW_COST = 20;

/** Ranks the members three steps from a viewer, by the sum of the shares that reach them from the second ring. */
export class ThirdRing {
  readonly #candidates: Rows;
  readonly #tally = new Tally();
  #sought: Int32Array = new Int32Array(0);

  constructor(links: Links) {
    this.#candidates = new Rows(links);
  }

  rank(shares: Shares, podium: Podium, sieve: Sieve): void {
    const { rings } = shares;
    const scoring = shares.listScoring();
    const spreadCost = scoring + (rings.widen() - rings.secondStart) * ROW_COST;
    const few = sieve.few(spreadCost / SIEVE_COST);
    if (few && few.length * ROW_COST <= spreadCost && this.#listHolders(podium, few) <= spreadCost)
      return this.#offerByLinks(shares, podium, few, false);

    const sought = this.#soughtBeyond(rings.near, podium, sieve, few);
    if (podium.ceiling > 0) {
      this.#tally.spread(shares, scoring, sought);
      this.#tally.offer(podium, podium.ceiling);
    }
    if (podium.isFull) return;

    const all = shares.listAll();
    if (all - scoring > shares.budget) return this.#offerUnscoredInOrder(shares, podium, sieve);
    shares.fillIn();
    this.#tally.spread(shares, all, sought);
    this.#tally.offer(podium, 0);
  }

  /** The set of those outside the rings who may hold a profile that passes. */
  #soughtBeyond(near: Int32Array, { listings }: Podium, sieve: Sieve, few?: Int32Array): Int32Array {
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

  /** Makes the candidates these profiles' holders. Returns what trying their links would cost. */
  #listHolders({ listings }: Podium, slots: Int32Array): number {
    const holders = this.#candidates.roomFor(slots.length);
    for (let row = 0; row < slots.length; row++) holders[row] = listings.holderOf(slots[row]!);
    return this.#candidates.locate(slots.length) + slots.length * ROW_COST;
  }

  /** Scores each candidate by their own links back to the second ring. */
  #offerByLinks(shares: Shares, podium: Podium, slots: Int32Array, onlyUnscored: boolean): void {
    const { near, links } = shares.rings;
    const { pool } = links;
    const candidates = this.#candidates;
    const { nodes, starts, lengths, count } = candidates;
    for (let row = 0, fetched = 0; row < count; row++) {
      if (row === fetched) fetched = candidates.fetch(row);
      if (bitOf(near, nodes[row]!)) continue;
      let score = -1;
      for (let at = starts[row]!, stop = at + lengths[row]!; at < stop; at++) {
        const node = pool[at]! >> TIE_SHIFT;
        if (bitOf(near, node)) score = Math.max(score, 0) + shares.of(node);
      }
      if (onlyUnscored ? score === 0 : score >= 0) podium.offer(slots[row]!, score);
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
