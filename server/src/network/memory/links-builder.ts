import { grown } from './grow';
import { Links } from './links';
import { BLOCKED, mirrored, SAVED, TIE_BITS, TIE_SHIFT } from './ties';

/** Incoming ties are gathered for this many groups of members in turn, to bound the memory that they take. */
const GROUPS = 6;
/** Memory that is never written costs nothing, so a generous guess only spares copying. */
const EXPECTED_TIES_PER_NODE = 100;

/**
 * Builds `Links` for many members at once. Each row first holds the ties that its owner declares,
 * and is then written again with those that others declare to them.
 */
export class LinksBuilder {
  readonly #links: Links;
  /** By node: at most how many other rows will hold a tie that leads to them. */
  #incomingLimit: Int32Array = new Int32Array(0);
  #row: Int32Array = new Int32Array(0);

  constructor(lastNode: number) {
    this.#links = new Links(lastNode * EXPECTED_TIES_PER_NODE);
    this.#links.admit(lastNode);
  }

  add(node: number, settings: number, saved: ArrayLike<number>, blocked: readonly number[]): void {
    const links = this.#links;
    const row = (this.#row = grown(this.#row, saved.length + blocked.length));
    let size = 0;
    let highest = node;
    for (let at = 0; at < saved.length + blocked.length; at++) {
      const isSaved = at < saved.length;
      const other = isSaved ? saved[at]! : blocked[at - saved.length]!;
      if (other !== node) row[size++] = (other << TIE_SHIFT) | (isSaved ? SAVED : BLOCKED);
      highest = Math.max(highest, other);
    }

    links.admit(highest);
    links.settings[node] = settings;
    links.setRow(node, row, size);
    const incomingLimit = (this.#incomingLimit = grown(this.#incomingLimit, links.size));
    for (let at = 0; at < size; at++) incomingLimit[row[at]! >> TIE_SHIFT]!++;
    // A block looks the same from both ends, so the other's finished row will declare it back.
    incomingLimit[node]! += blocked.length;
  }

  build(): Links {
    const links = this.#links;
    const groupSize = Math.ceil(links.size / GROUPS);
    const bitsOf = new Uint8Array(links.size);
    let incoming: Int32Array = new Int32Array(0);

    for (let first = 0; first < links.size; first += groupSize) {
      const limits = this.#incomingLimit.subarray(first, Math.min(first + groupSize, links.size));
      const starts = new Int32Array(limits.length + 1);
      for (let place = 0; place < limits.length; place++) starts[place + 1] = starts[place]! + limits[place]!;
      const ends = starts.slice(0, -1);
      incoming = grown(incoming, starts.at(-1)!);
      this.#gather(first, ends, incoming);

      for (let place = 0; place < ends.length; place++) {
        const node = first + place;
        const row = (this.#row = grown(this.#row, links.tieCount[node]! + limits[place]! + 1));
        const own = links.start[node]!;
        let size = merge(links.pool, own, own + links.tieCount[node]!, bitsOf, row, 0);
        size = merge(incoming, starts[place]!, ends[place]!, bitsOf, row, size);
        for (let at = 0; at < size; at++) {
          const other = row[at]!;
          row[at] = (other << TIE_SHIFT) | bitsOf[other]!;
          bitsOf[other] = 0;
        }
        links.setRow(node, row, size);
      }
    }
    return links;
  }

  /** Mirrors each declared tie that leads into the group, moving that member's place in `ends` along. */
  #gather(first: number, ends: Int32Array, incoming: Int32Array): void {
    const { pool, start, tieCount, size } = this.#links;
    const groupSize = ends.length;
    for (let node = 0; node < size; node++) {
      for (let at = start[node]!, stop = at + tieCount[node]!; at < stop; at++) {
        const tie = pool[at]!;
        const place = (tie >> TIE_SHIFT) - first;
        if (place >>> 0 >= groupSize || !(tie & (SAVED | BLOCKED))) continue;
        incoming[ends[place]!++] = (node << TIE_SHIFT) | mirrored(tie);
      }
    }
  }
}

/** Adds ties' bits to `bitsOf`, and each member met for the first time to `row`. Returns the row's size. */
function merge(
  ties: Int32Array,
  from: number,
  to: number,
  bitsOf: Uint8Array,
  row: Int32Array,
  size: number,
): number {
  for (let at = from; at < to; at++) {
    const tie = ties[at]!;
    const other = tie >> TIE_SHIFT;
    const known = bitsOf[other]!;
    row[size] = other;
    size += (known - 1) >>> 31;
    bitsOf[other] = known | (tie & TIE_BITS);
  }
  return size;
}
