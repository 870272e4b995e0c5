import { grown } from './grow';
import type { Podium } from './podium';
import { Steps } from './rows';
import type { Shares } from './shares';

/** Few enough to stay in the processor's cache, where a score for every member would not. */
const BUCKETS = 1 << 15;
const NO_LIMIT = 2 ** 31 - 1;

/**
 * Adds up the shares that rows pass along their links, and finds the members with the highest sums.
 * Members are first summed in shared buckets, which bound their scores. Only the fullest are then
 * worked out member by member.
 */
export class Tally {
  readonly #steps = new Steps();
  /** By step: the share that it carried. */
  #amounts: Int32Array = new Int32Array(0);
  readonly #bounds = new Int32Array(BUCKETS);
  #picked: Int32Array = new Int32Array(0);
  /** By node, and all 0 between calls. Each is doubled, with the low bit for "reached". */
  #scores: Int32Array = new Int32Array(0);

  /**
   * Offers those who are `sought`, are linked to the listed rows and score at most `ceiling`. They come in
   * bands of falling bounds, until nobody left could get in.
   */
  offer(shares: Shares, sought: Int32Array, podium: Podium, ceiling: number): void {
    this.#scores = grown(this.#scores, shares.rows.links.size);
    shares.rows.follow(sought, this.#steps);
    const highest = this.#fillBuckets(shares);
    let low = Math.min(highest >> 2, ceiling >> 1);
    for (let high = NO_LIMIT; high >= 0 && !podium.isClosedTo(high); high = low - 1, low >>= 1)
      this.#offerPicked(podium, this.#pick(low, high), ceiling);
  }

  /** Returns the highest bound. */
  #fillBuckets({ rows, byRow }: Shares): number {
    const { targets, ends, count } = this.#steps;
    const amounts = (this.#amounts = grown(this.#amounts, count));
    const bounds = this.#bounds.fill(0);
    let highest = 0;
    for (let row = 0, step = 0; row < rows.count; row++) {
      for (const share = byRow[row]!, end = ends[row]!; step < end; step++) {
        const bucket = targets[step]! & (BUCKETS - 1);
        const bound = (bounds[bucket] = Math.min(bounds[bucket]! + share, NO_LIMIT));
        if (bound > highest) highest = bound;
        amounts[step] = share;
      }
    }
    return highest;
  }

  /** Lists the steps into buckets within these bounds, which are all the steps to some members. */
  #pick(low: number, high: number): number {
    const { targets, count: steps } = this.#steps;
    const bounds = this.#bounds;
    const picked = (this.#picked = grown(this.#picked, steps + 1));
    let count = 0;
    for (let step = 0; step < steps; step++) {
      const bound = bounds[targets[step]! & (BUCKETS - 1)]!;
      if (bound >= low && bound <= high) picked[count++] = step;
    }
    return count;
  }

  #offerPicked(podium: Podium, count: number, ceiling: number): void {
    const [targets, amounts, picked, scores] = [
      this.#steps.targets,
      this.#amounts,
      this.#picked,
      this.#scores,
    ];
    for (let at = 0; at < count; at++) {
      const node = targets[picked[at]!]!;
      scores[node] = (scores[node]! + (amounts[picked[at]!]! << 1)) | 1;
    }
    for (let at = 0; at < count; at++) {
      const node = targets[picked[at]!]!;
      // Clearing a score as it is read leaves -1 for that member's later steps.
      const score = (scores[node]! - 1) >> 1;
      scores[node] = 0;
      if (score >= podium.floor && score <= ceiling) podium.offerHolder(node, score);
    }
  }
}
