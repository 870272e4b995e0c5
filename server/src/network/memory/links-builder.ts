import { grown } from './grow';
import { Links } from './links';
import { BLOCKED, mirrored, SAVED, TIE_BITS, TIE_SHIFT } from './ties';

/** Incoming ties are gathered for this many groups of members in turn, each small enough to stay in cache. */
const GROUPS = 12;

/** Builds `Links` for many members at once, with no row moved and no room wasted. */
export class LinksBuilder {
  readonly #links = new Links();
  /** For each member in the order added: their node, how many ties they declare, then those ties. */
  #declared: Int32Array;
  #used = 0;
  /** By node: where their own ties begin in `#declared`, and how many ties others declare to them. */
  #ownStart: Int32Array = new Int32Array(0);
  #incomingCount: Int32Array = new Int32Array(0);

  constructor(expectedTies: number) {
    this.#declared = new Int32Array(expectedTies);
  }

  add(node: number, settings: number, saved: ArrayLike<number>, blocked: readonly number[]): void {
    const start = this.#used + 2;
    const declared = (this.#declared = grown(this.#declared, start + saved.length + blocked.length));
    let end = start;
    let highest = node;
    for (let at = 0; at < saved.length + blocked.length; at++) {
      const isSaved = at < saved.length;
      const other = isSaved ? saved[at]! : blocked[at - saved.length]!;
      if (other !== node) declared[end++] = (other << TIE_SHIFT) | (isSaved ? SAVED : BLOCKED);
      highest = Math.max(highest, other);
    }
    declared[start - 2] = node;
    declared[start - 1] = end - start;
    this.#used = end;

    this.#links.admit(highest);
    this.#links.settings[node] = settings;
    (this.#ownStart = grown(this.#ownStart, this.#links.size))[node] = start;
    const incomingCount = (this.#incomingCount = grown(this.#incomingCount, this.#links.size));
    for (let at = start; at < end; at++) incomingCount[declared[at]! >> TIE_SHIFT]!++;
  }

  build(): Links {
    const links = this.#links;
    const groupSize = Math.ceil(links.size / GROUPS);
    const bitsOf = new Uint8Array(links.size);
    let incoming: Int32Array = new Int32Array(0);
    let row: Int32Array = new Int32Array(0);
    links.expect(2 * this.#used);

    for (let first = 0; first < links.size; first += groupSize) {
      const counts = this.#incomingCount.subarray(first, Math.min(first + groupSize, links.size));
      const ends = new Int32Array(counts.length);
      for (let place = 1; place < counts.length; place++) ends[place] = ends[place - 1]! + counts[place - 1]!;
      incoming = grown(incoming, (ends.at(-1) ?? 0) + (counts.at(-1) ?? 0));
      this.#gather(first, ends, incoming);

      for (let place = 0; place < counts.length; place++) {
        const ownStart = this.#ownStart[first + place]!;
        const ownEnd = ownStart === 0 ? 0 : ownStart + this.#declared[ownStart - 1]!;
        row = grown(row, ownEnd - ownStart + counts[place]! + 1);
        let size = merge(this.#declared, ownStart, ownEnd, bitsOf, row, 0);
        size = merge(incoming, ends[place]! - counts[place]!, ends[place]!, bitsOf, row, size);
        for (let at = 0; at < size; at++) {
          const other = row[at]!;
          row[at] = (other << TIE_SHIFT) | bitsOf[other]!;
          bitsOf[other] = 0;
        }
        links.setRow(first + place, row, size);
      }
    }
    links.trim();
    return links;
  }

  /** Mirrors each tie that leads into the group, moving each member's place in `ends` from start to end. */
  #gather(first: number, ends: Int32Array, incoming: Int32Array): void {
    const declared = this.#declared;
    const used = this.#used;
    const groupSize = ends.length;
    for (let at = 0; at < used;) {
      const owner = declared[at]! << TIE_SHIFT;
      const end = at + 2 + declared[at + 1]!;
      for (at += 2; at < end; at++) {
        const tie = declared[at]!;
        const place = (tie >> TIE_SHIFT) - first;
        if (place >>> 0 < groupSize) incoming[ends[place]!++] = owner | mirrored(tie);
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
