import { grown } from './grow';
import type { Links } from './links';
import { bitOf } from './node-set';
import { TIE_SHIFT } from './ties';

/** As many rows as the processor's nearest cache holds with room to spare. */
const ROWS_PER_FETCH = 64;

/** The links that were followed, row after row. */
export class Steps {
  /** By step: whom it reached. */
  targets: Int32Array = new Int32Array(0);
  /** By row: the step after its last. */
  ends: Int32Array = new Int32Array(0);
  count = 0;
}

/**
 * Members whose links are about to be read. Rows lie far apart in memory, and a loop that works through
 * them waits for each in turn. The loops here do nothing else, so the processor waits for many at once.
 */
export class Rows {
  count = 0;
  /** How many links they hold in all. */
  linkCount = 0;
  nodes: Int32Array = new Int32Array(0);
  starts: Int32Array = new Int32Array(0);
  lengths: Int32Array = new Int32Array(0);
  /** Only so that the compiler keeps the reads of `fetch`. */
  checksum = 0;

  constructor(readonly links: Links) {}

  /** Where to write up to `most` members before calling `locate`. */
  roomFor(most: number): Int32Array {
    return (this.nodes = grown(this.nodes, most));
  }

  /** Finds the rows of the first `count` members. Returns `linkCount`. */
  locate(count: number): number {
    const { nodes } = this;
    const { start, linkCount } = this.links;
    const starts = (this.starts = grown(this.starts, count));
    const lengths = (this.lengths = grown(this.lengths, count));
    let total = 0;
    for (let row = 0; row < count; row++) {
      starts[row] = start[nodes[row]!]!;
      total += lengths[row] = linkCount[nodes[row]!]!;
    }
    this.count = count;
    return (this.linkCount = total);
  }

  /** Follows those of the rows' links that lead into a set. */
  follow(into: Int32Array, steps: Steps): void {
    const { starts, lengths, count } = this;
    const { pool } = this.links;
    const targets = (steps.targets = grown(steps.targets, this.linkCount + 1));
    const ends = (steps.ends = grown(steps.ends, count));
    let step = 0;
    for (let row = 0, fetched = 0; row < count; row++) {
      if (row === fetched) fetched = this.fetch(row);
      for (let at = starts[row]!, stop = at + lengths[row]!; at < stop; at++) {
        const node = pool[at]! >> TIE_SHIFT;
        targets[step] = node;
        // Not a branch: who is in the set is too random to predict.
        step = (step + bitOf(into, node)) | 0;
      }
      ends[row] = step;
    }
    steps.count = step;
  }

  /** Brings the next few rows into the cache, from `first` on. Returns the row after the last. */
  fetch(first: number): number {
    const { starts, lengths } = this;
    const { pool } = this.links;
    const end = Math.min(first + ROWS_PER_FETCH, this.count);
    let checksum = 0;
    for (let row = first; row < end; row++) {
      const start = starts[row]!;
      // Just under a third: four reads span an ordinary row, and a longer one streams in by itself.
      const stride = (lengths[row]! * 21) >> 6;
      checksum ^=
        pool[start]! ^ pool[start + stride]! ^ pool[start + 2 * stride]! ^ pool[start + 3 * stride]!;
    }
    this.checksum = checksum;
    return end;
  }
}
