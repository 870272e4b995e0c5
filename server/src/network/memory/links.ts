import { grown, grownBytes } from './grow';
import { BLOCKED, CONNECTOR, isLink, mirrored, SAVED, SAVED_BY, TIE_BITS, TIE_SHIFT } from './ties';

/** Each row follows its owner's node and its capacity, which let compaction walk the pool. */
const HEADER = 2;
const SPARE_TIES = 4;
const TOLERATED_WASTE = 1 / 10;
const FULL_WEIGHT = 256;
/** By number of links, up to where it reaches 1. */
const WEIGHTS = Uint16Array.from({ length: FULL_WEIGHT ** 2 + 1 }, (_, links) =>
  Math.ceil(FULL_WEIGHT / Math.sqrt(links)),
);

/**
 * Every member's ties, as rows in one array. A row holds its links first, then the ties that a block,
 * status or setting keeps dormant, so a traversal reads links without testing anything. A row that
 * outgrows its place moves to the end of the pool, which is compacted once enough of it lies abandoned.
 */
export class Links {
  pool: Int32Array;
  start: Int32Array = new Int32Array(0);
  linkCount: Int32Array = new Int32Array(0);
  settings: Uint8Array = new Uint8Array(0);
  tieCount: Int32Array = new Int32Array(0);
  #used = 0;
  #abandoned = 0;

  constructor(expectedTies = 0) {
    this.pool = new Int32Array(expectedTies);
  }

  /** One more than the highest node that the arrays can hold. */
  get size(): number {
    return this.start.length;
  }

  admit(node: number): void {
    if (node < this.size) return;
    this.start = grown(this.start, node + 1);
    this.linkCount = grown(this.linkCount, node + 1);
    this.settings = grownBytes(this.settings, this.size);
    this.tieCount = grown(this.tieCount, node + 1);
  }

  /** What a path through this member counts for. Whole numbers add up alike in any order, on any server. */
  weight(node: number, linkCount = this.linkCount[node]!): number {
    return WEIGHTS[Math.min(linkCount, WEIGHTS.length - 1)]! & this.shownMask(node);
  }

  /** All ones for a member who allows being shown as a connector, or else 0. Multiplying by 0 would branch. */
  shownMask(node: number): number {
    return (0 - (this.settings[node]! & CONNECTOR)) >> 31;
  }

  /** A member's links, as ties. */
  of(node: number): Int32Array {
    return this.pool.subarray(this.start[node], this.start[node]! + this.linkCount[node]!);
  }

  /** Makes a member's row the first `count` of `ties`, and leaves the other ends of those ties alone. */
  setRow(node: number, ties: Int32Array, count: number): void {
    this.tieCount[node] = 0;
    this.#reserve(node, count, 0);
    const { pool, settings } = this;
    const start = this.start[node]!;
    const own = settings[node]!;
    let linksEnd = start;
    let dormantStart = start + count;
    for (let at = 0; at < count; at++) {
      const tie = ties[at]!;
      if (isLink(tie, own, settings[tie >> TIE_SHIFT]!)) pool[linksEnd++] = tie;
      else pool[--dormantStart] = tie;
    }
    this.linkCount[node] = linksEnd - start;
    this.tieCount[node] = count;
  }

  /** Adds a tie that the row does not hold yet and has room for. */
  #addTie(node: number, other: number, bits: number): void {
    const { pool, linkCount, settings } = this;
    const start = this.start[node]!;
    const ties = this.tieCount[node]!;
    let at = start + ties;
    this.tieCount[node] = ties + 1;
    if (isLink(bits, settings[node]!, settings[other]!)) {
      const links = linkCount[node]!;
      pool[at] = pool[start + links]!;
      at = start + links;
      linkCount[node] = links + 1;
    }
    pool[at] = (other << TIE_SHIFT) | bits;
  }

  /** Replaces what one member decides: their settings, whom they saved, and the blocks they are part of. */
  update(node: number, settings: number, saved: Iterable<number>, blocked: Iterable<number>): void {
    this.admit(node);
    const before = new Map<number, number>();
    const after = new Map<number, number>();
    const start = this.start[node]!;
    for (const tie of this.pool.subarray(start, start + this.tieCount[node]!)) {
      before.set(tie >> TIE_SHIFT, tie & TIE_BITS);
      after.set(tie >> TIE_SHIFT, tie & SAVED_BY);
    }
    for (const other of saved) after.set(other, (after.get(other) ?? 0) | SAVED);
    for (const other of blocked) after.set(other, (after.get(other) ?? 0) | BLOCKED);
    after.delete(node);

    const oldSettings = this.settings[node]!;
    this.settings[node] = settings;
    for (const [other, bits] of after) {
      this.admit(other);
      const theirs = this.settings[other]!;
      const same = bits === before.get(other);
      if (same && isLink(bits, settings, theirs) === isLink(bits, oldSettings, theirs)) continue;
      if (before.has(other)) this.#removeTie(other, node);
      if (bits === 0) continue;
      this.#reserve(other, this.tieCount[other]! + 1, SPARE_TIES + (this.tieCount[other]! >> 3));
      this.#addTie(other, node, mirrored(bits));
    }

    const ties = [...after].flatMap(([other, bits]) => (bits === 0 ? [] : (other << TIE_SHIFT) | bits));
    this.setRow(node, Int32Array.from(ties), ties.length);
  }

  #removeTie(node: number, other: number): void {
    const { pool } = this;
    const start = this.start[node]!;
    const links = this.linkCount[node]!;
    const ties = this.tieCount[node]!;
    let at = start + pool.subarray(start, start + ties).findIndex((tie) => tie >> TIE_SHIFT === other);
    if (at < start + links) {
      pool[at] = pool[start + links - 1]!;
      at = start + links - 1;
      this.linkCount[node] = links - 1;
    }
    pool[at] = pool[start + ties - 1]!;
    this.tieCount[node] = ties - 1;
  }

  #reserve(node: number, ties: number, spare: number): void {
    const start = this.start[node]!;
    const capacity = start > 0 ? this.pool[start - 1]! : 0;
    if (ties <= capacity) return;
    if (this.#abandoned > this.#used * TOLERATED_WASTE) this.#compact();
    if (start > 0) this.#abandoned += HEADER + capacity;
    this.pool = grown(this.pool, this.#used + HEADER + ties + spare);
    this.#place(node, ties + spare);
  }

  /** Moves a row to the end of the used part of the pool. */
  #place(node: number, capacity: number): void {
    const from = this.start[node]!;
    const to = this.#used + HEADER;
    const ties = this.tieCount[node]!;
    if (ties > 0 && from !== to) this.pool.copyWithin(to, from, from + ties);
    this.pool[to - 2] = node;
    this.pool[to - 1] = capacity;
    this.start[node] = to;
    this.#used = to + capacity;
  }

  /** Slides the live rows over the abandoned ones, in place, so that memory does not double. */
  #compact(): void {
    const end = this.#used;
    this.#used = this.#abandoned = 0;
    for (let at = HEADER; at <= end;) {
      const node = this.pool[at - 2]!;
      const next = at + this.pool[at - 1]! + HEADER;
      if (this.start[node] === at) this.#place(node, this.tieCount[node]!);
      at = next;
    }
  }
}
