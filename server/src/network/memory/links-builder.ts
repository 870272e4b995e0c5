import { grown } from './grow';
import { Links } from './links';
import { BLOCKED, mirrored, SAVED, TIE_BITS, TIE_SHIFT } from './ties';

/** Where `other` is in a row that is sorted by node, or -1. */
function find(row: Int32Array, from: number, to: number, other: number): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    const node = (row[middle] ?? 0) >> TIE_SHIFT;
    if (node === other) return middle;
    if (node < other) from = middle + 1;
    else to = middle;
  }
  return -1;
}

/** Builds `Links` for many members at once, with no row moved and no room wasted. */
export class LinksBuilder {
  readonly #links = new Links();
  /** The ties that each member declared, sorted by node. */
  #declared: Int32Array;
  #from: Int32Array = new Int32Array(0);
  #to: Int32Array = new Int32Array(0);
  #used = 0;

  constructor(expectedTies: number) {
    this.#declared = new Int32Array(expectedTies);
  }

  add(node: number, settings: number, saved: ArrayLike<number>, blocked: readonly number[]): void {
    const from = this.#used;
    const declared = (this.#declared = grown(this.#declared, from + saved.length + blocked.length));
    let end = from;
    for (let at = 0; at < saved.length; at++) declared[end++] = ((saved[at] ?? 0) << TIE_SHIFT) | SAVED;
    for (const other of blocked) declared[end++] = (other << TIE_SHIFT) | BLOCKED;
    declared.subarray(from, end).sort();

    let to = from;
    let previous = 0;
    for (let at = from; at < end; at++) {
      const tie = declared[at] ?? 0;
      const other = tie >> TIE_SHIFT;
      if (other === node) continue;
      if (other === previous) declared[to - 1] = (declared[to - 1] ?? 0) | tie;
      else declared[to++] = tie;
      previous = other;
    }

    this.#links.admit(Math.max(node, previous));
    this.#links.settings[node] = settings;
    (this.#from = grown(this.#from, this.#links.size))[node] = from;
    (this.#to = grown(this.#to, this.#links.size))[node] = this.#used = to;
  }

  build(): Links {
    const links = this.#links;
    const declared = this.#declared;
    const [from, to] = [this.#from, this.#to];
    const tieCounts = new Int32Array(links.size);
    // The ties that both members declared, as one bit for each place in `declared`.
    const twinned = new Uint8Array((this.#used >> 3) + 1);
    const isTwinned = (at: number): boolean => ((twinned[at >> 3] ?? 0) & (1 << (at & 7))) !== 0;
    const twin = (at: number, bits: number): void => {
      twinned[at >> 3] = (twinned[at >> 3] ?? 0) | (1 << (at & 7));
      declared[at] = (declared[at] ?? 0) | mirrored(bits);
    };

    for (let node = 0; node < links.size; node++) {
      for (let at = from[node] ?? 0, end = to[node] ?? 0; at < end; at++) {
        const tie = declared[at] ?? 0;
        const other = tie >> TIE_SHIFT;
        tieCounts[node] = (tieCounts[node] ?? 0) + 1;
        const back = other > node ? find(declared, from[other] ?? 0, to[other] ?? 0, node) : -1;
        if (back >= 0) {
          twin(at, declared[back] ?? 0);
          twin(back, tie);
        } else if (!isTwinned(at)) tieCounts[other] = (tieCounts[other] ?? 0) + 1;
      }
    }

    links.layOut(tieCounts);
    for (let node = 0; node < links.size; node++) {
      for (let at = from[node] ?? 0, end = to[node] ?? 0; at < end; at++) {
        const tie = declared[at] ?? 0;
        links.addTie(node, tie >> TIE_SHIFT, tie & TIE_BITS);
        if (!isTwinned(at)) links.addTie(tie >> TIE_SHIFT, node, mirrored(tie));
      }
    }
    return links;
  }
}
