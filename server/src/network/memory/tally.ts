import { grown } from './grow';
import { bitOf } from './node-set';
import type { Podium } from './podium';
import type { Shares } from './shares';
import { TIE_SHIFT } from './ties';

/** Few enough to stay in the processor's cache, where a score for every member would not. */
const BUCKETS = 1 << 15;
const NO_LIMIT = 2 ** 31 - 1;

/**
 * Adds up the shares that rows pass along their links, and finds the members with the highest sums.
 * Members are first summed in shared buckets, which bound their scores. Only the fullest are then
 * worked out member by member.
 */
export class Tally {
  // By step: whom it reached, and with what share.
  #targets: Int32Array = new Int32Array(0);
  #amounts: Int32Array = new Int32Array(0);
  #steps = 0;
  readonly #bounds = new Int32Array(BUCKETS);
  #picked: Int32Array = new Int32Array(0);
  /** By node, and all 0 between calls. Each is doubled, with the low bit for "reached". */
  #scores: Int32Array = new Int32Array(0);

  /** Follows the `linkCount` links of the listed rows to those who are `sought`. */
  spread({ rows, byRow }: Shares, linkCount: number, sought: Int32Array): void {
    const { starts, lengths, count } = rows;
    const { pool, size } = rows.links;
    const targets = (this.#targets = grown(this.#targets, linkCount + 1));
    const amounts = (this.#amounts = grown(this.#amounts, linkCount + 1));
    this.#scores = grown(this.#scores, size);
    let steps = 0;
    for (let row = 0, fetched = 0; row < count; row++) {
      if (row === fetched) fetched = rows.fetch(row);
      const share = byRow[row]!;
      for (let at = starts[row]!, stop = at + lengths[row]!; at < stop; at++) {
        const node = pool[at]! >> TIE_SHIFT;
        targets[steps] = node;
        amounts[steps] = share;
        // Not a branch: who is sought is too random to predict.
        steps += bitOf(sought, node);
      }
    }
    this.#steps = steps;
  }

  /** Offers those who score at most `ceiling`, in bands of falling bounds, until nobody left could get in. */
  offer(podium: Podium, ceiling: number): void {
    const highest = this.#fillBuckets();
    let low = Math.min(highest >> 2, ceiling >> 1);
    for (let high = NO_LIMIT; high >= 0 && !podium.isClosedTo(high); high = low - 1, low >>= 1)
      this.#offerPicked(podium, this.#pick(low, high), ceiling);
  }

  /** Returns the highest bound. */
  #fillBuckets(): number {
    const [targets, amounts] = [this.#targets, this.#amounts];
    const bounds = this.#bounds.fill(0);
    let highest = 0;
    for (let step = 0, steps = this.#steps; step < steps; step++) {
      const bucket = targets[step]! & (BUCKETS - 1);
      const bound = (bounds[bucket] = Math.min(bounds[bucket]! + amounts[step]!, NO_LIMIT));
      if (bound > highest) highest = bound;
    }
    return highest;
  }

  /** Lists the steps into buckets within these bounds, which are all the steps to some members. */
  #pick(low: number, high: number): number {
    const [targets, bounds, steps] = [this.#targets, this.#bounds, this.#steps];
    const picked = (this.#picked = grown(this.#picked, steps + 1));
    let count = 0;
    for (let step = 0; step < steps; step++) {
      const bound = bounds[targets[step]! & (BUCKETS - 1)]!;
      if (bound >= low && bound <= high) picked[count++] = step;
    }
    return count;
  }

  #offerPicked(podium: Podium, count: number, ceiling: number): void {
    const [targets, amounts, picked, scores] = [this.#targets, this.#amounts, this.#picked, this.#scores];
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
