import type { Degree } from '@matchmaking/contract';
import { grown } from './grow';
import type { Links } from './links';
import { bitOf, setBit, wordsFor } from './node-set';
import { TIE_SHIFT } from './ties';

/** With this many links to follow for each member there is, asking every member is quicker. */
const DENSE = 3;

/**
 * The members within two steps of one viewer. Each has a place: the viewer's is 0, the first ring
 * follows, then the second. The third ring is never stored: a member is in it if they link to the second.
 */
export class Rings {
  /** Those who have a place. */
  near: Int32Array = new Int32Array(0);
  /** By node, and meaningful only for those in `near`. */
  placeOf: Int32Array = new Int32Array(0);
  nodeAt: Int32Array = new Int32Array(0);
  /** By place: the summed weight of the viewer's links who link to that member too. */
  strength: Int32Array = new Int32Array(0);
  readonly firstStart = 1;
  secondStart = 0;
  #end = 0;
  #hasSecond = false;
  #viewer: number | undefined;
  // By place, a linked list of the viewer's links who lead there and allow being shown.
  #lastStep: Int32Array = new Int32Array(0);
  #steps: Int32Array = new Int32Array(0);

  constructor(readonly links: Links) {}

  /** Call after any change to the links. */
  forget(): void {
    this.#viewer = undefined;
  }

  around(viewer: number): this {
    const { links } = this;
    links.admit(viewer);
    if (viewer === this.#viewer && this.placeOf.length >= links.size) return this;
    const near = (this.near = grown(this.near, wordsFor(links.size)).fill(0));
    const placeOf = (this.placeOf = grown(this.placeOf, links.size));
    const nodeAt = (this.nodeAt = grown(this.nodeAt, links.size));

    let end = 0;
    const place = (node: number): void => {
      setBit(near, node);
      placeOf[node] = end;
      nodeAt[end++] = node;
    };
    place(viewer);
    for (const tie of links.of(viewer)) place(tie >> TIE_SHIFT);
    this.#viewer = viewer;
    this.#hasSecond = false;
    this.#end = this.secondStart = end;
    return this;
  }

  /** Finds the second ring, and the strengths of both. Returns the place after its last. */
  widen(): number {
    if (this.#hasSecond) return this.#end;
    const { links, near, placeOf, nodeAt, firstStart, secondStart } = this;
    const { pool, start, linkCount } = links;
    const steps = (this.#steps = grown(this.#steps, 2 * this.#linksFrom(firstStart, secondStart) + 2));
    const strength = (this.strength = grown(this.strength, nodeAt.length)).fill(0, 0, secondStart);
    const lastStep = (this.#lastStep = grown(this.#lastStep, nodeAt.length)).fill(0, 0, secondStart);

    let end = secondStart;
    let step = 2;
    for (let via = firstStart; via < secondStart; via++) {
      const connector = nodeAt[via]!;
      const weight = links.weight(connector);
      for (let at = start[connector]!, stop = at + linkCount[connector]!; at < stop; at++) {
        const node = pool[at]! >> TIE_SHIFT;
        let place = end;
        if (bitOf(near, node)) place = placeOf[node]!;
        else {
          setBit(near, node);
          placeOf[node] = end++;
          nodeAt[place] = node;
          strength[place] = lastStep[place] = 0;
        }
        if (weight === 0) continue;
        strength[place]! += weight;
        steps[step] = connector;
        steps[step + 1] = lastStep[place]!;
        lastStep[place] = step;
        step += 2;
      }
    }
    this.#hasSecond = true;
    return (this.#end = end);
  }

  degreeOf(node: number): Degree | null {
    if (node >= this.links.size || node === this.#viewer) return null;
    if (bitOf(this.near, node)) return this.placeOf[node]! < this.secondStart ? 1 : 2;
    if (!this.#hasSecond && this.#linksToNear(node)) return 2;
    this.widen();
    return this.#linksToNear(node) ? 3 : null;
  }

  connectorsTo(target: number): number[] {
    const degree = this.degreeOf(target);
    if (degree === null || degree === 1) return [];
    const { links } = this;
    const found = new Set<number>();
    for (const tie of links.of(target)) {
      const via = tie >> TIE_SHIFT;
      if (!bitOf(this.near, via)) continue;
      const place = this.placeOf[via]!;
      if (degree === 3) {
        for (let step = this.#lastStep[place]!; step > 0; step = this.#steps[step + 1]!)
          found.add(this.#steps[step]!);
      } else if (place < this.secondStart && links.weight(via) > 0) found.add(via);
    }
    return [...found].sort((a, b) => links.linkCount[a]! - links.linkCount[b]! || a - b);
  }

  countThird(): number {
    const end = this.widen();
    const { near, nodeAt, secondStart } = this;
    const { pool, start, linkCount, size } = this.links;
    let count = 0;
    if (this.#linksFrom(secondStart, end) > DENSE * size) {
      for (let node = 0; node < size; node++) if (!bitOf(near, node) && this.#linksToNear(node)) count++;
      return count;
    }
    const seen = near.slice();
    for (let place = secondStart; place < end; place++) {
      const via = nodeAt[place]!;
      for (let at = start[via]!, stop = at + linkCount[via]!; at < stop; at++) {
        const node = pool[at]! >> TIE_SHIFT;
        count += 1 - bitOf(seen, node);
        setBit(seen, node);
      }
    }
    return count;
  }

  #linksFrom(firstPlace: number, endPlace: number): number {
    let count = 0;
    for (let place = firstPlace; place < endPlace; place++)
      count += this.links.linkCount[this.nodeAt[place]!]!;
    return count;
  }

  #linksToNear(node: number): boolean {
    const { pool, start, linkCount } = this.links;
    for (let at = start[node]!, stop = at + linkCount[node]!; at < stop; at++) {
      if (bitOf(this.near, pool[at]! >> TIE_SHIFT)) return true;
    }
    return false;
  }
}
