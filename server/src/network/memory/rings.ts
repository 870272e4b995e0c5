import type { Degree } from '@matchmaking/contract';
import { grown } from './grow';
import type { Links } from './links';
import { bitOf, setBit, wordsFor } from './node-set';
import { TIE_SHIFT } from './ties';

/** Spreads nodes evenly over a table, however they were handed out. */
const GOLDEN_RATIO = 0x9e3779b1;

/**
 * The members within two steps of one viewer. Each has a place: the viewer's is 0, the first ring
 * follows, then the second. The third ring is never stored: a member is in it if they link to the second.
 */
export class Rings {
  /** Those who have a place. */
  near: Int32Array = new Int32Array(0);
  nodeAt: Int32Array = new Int32Array(0);
  /** By place: the summed weight of the viewer's links who link to that member too. */
  strength: Int32Array = new Int32Array(0);
  readonly firstStart = 1;
  secondStart = 0;
  /** Changes whenever the rings are drawn anew. */
  edition = 0;
  #end = 0;
  /** The last ring whose members and strengths are known. */
  #weighed = 0;
  #viewer: number | undefined;
  /** A hash table of places, with 0 in its free cells. Unlike an array by node, it stays in the cache. */
  #places: Int32Array = new Int32Array(0);
  #hashShift = 0;
  // By place, a linked list of the viewer's links who lead there and allow being shown.
  #lastStep: Int32Array = new Int32Array(0);
  #steps: Int32Array = new Int32Array(0);

  constructor(readonly links: Links) {}

  /** Call after any change to the links. */
  forget(): void {
    this.#viewer = undefined;
  }

  isAround(viewer: number): boolean {
    return viewer === this.#viewer && this.near.length >= wordsFor(this.links.size);
  }

  drawAround(viewer: number): void {
    const { links } = this;
    links.admit(viewer);
    const ties = links.of(viewer);
    let steps = 0;
    for (let at = 0; at < ties.length; at++) steps += links.linkCount[ties[at]! >> TIE_SHIFT]!;
    const most = Math.min(1 + ties.length + steps, links.size);

    this.near = grown(this.near, wordsFor(links.size)).fill(0);
    this.nodeAt = grown(this.nodeAt, most);
    this.strength = grown(this.strength, most);
    this.#lastStep = grown(this.#lastStep, most);
    this.#steps = grown(this.#steps, 2 * steps + 2);
    this.#hashShift = Math.clz32(2 * most);
    const cells = 2 ** (32 - this.#hashShift);
    this.#places = grown(this.#places, cells).fill(0, 0, cells);

    this.#end = 0;
    this.#add(viewer);
    for (let at = 0; at < ties.length; at++) this.#add(ties[at]! >> TIE_SHIFT);
    this.secondStart = this.#end;
    this.#viewer = viewer;
    this.#weighed = 0;
    this.edition++;
  }

  /** Finds the members and strengths up to a ring. Returns the place after the last that is known. */
  widen(ring = 2): number {
    if (this.#weighed >= ring) return this.#end;
    const { links, near, nodeAt, strength, firstStart, secondStart } = this;
    const { pool, start, linkCount } = links;
    const [steps, lastStep] = [this.#steps, this.#lastStep];
    strength.fill(0, 0, secondStart);
    lastStep.fill(0, 0, secondStart);

    let step = 2;
    for (let via = firstStart; via < secondStart; via++) {
      const connector = nodeAt[via]!;
      const weight = links.weight(connector);
      for (let at = start[connector]!, stop = at + linkCount[connector]!; at < stop; at++) {
        const node = pool[at]! >> TIE_SHIFT;
        const isNear = bitOf(near, node);
        if (ring === 1 && !isNear) continue;
        const place = isNear ? this.placeOf(node) : this.#add(node);
        if (weight === 0) continue;
        strength[place]! += weight;
        steps[step] = connector;
        steps[step + 1] = lastStep[place]!;
        lastStep[place] = step;
        step += 2;
      }
    }
    this.#weighed = ring;
    return this.#end;
  }

  linksFromSecond(): number {
    const end = this.widen();
    const { nodeAt } = this;
    const { linkCount } = this.links;
    let count = 0;
    for (let place = this.secondStart; place < end; place++) count += linkCount[nodeAt[place]!]!;
    return count;
  }

  /** For a member of `near`. */
  placeOf(node: number): number {
    const places = this.#places;
    const lastCell = -1 >>> this.#hashShift;
    let cell = Math.imul(node, GOLDEN_RATIO) >>> this.#hashShift;
    while (this.nodeAt[places[cell]!] !== node) cell = (cell + 1) & lastCell;
    return places[cell]!;
  }

  degreeOf(node: number): Degree | null {
    if (node >= this.links.size || node === this.#viewer) return null;
    if (bitOf(this.near, node)) return this.placeOf(node) < this.secondStart ? 1 : 2;
    if (this.#weighed < 2 && this.linksToNear(node)) return 2;
    this.widen();
    return this.linksToNear(node) ? 3 : null;
  }

  connectorsTo(target: number): number[] {
    const degree = this.degreeOf(target);
    if (degree === null || degree === 1) return [];
    const { links, near } = this;
    const { pool, start, linkCount } = links;
    const found = new Set<number>();
    for (let at = start[target]!, stop = at + linkCount[target]!; at < stop; at++) {
      const via = pool[at]! >> TIE_SHIFT;
      if (!bitOf(near, via)) continue;
      const place = this.placeOf(via);
      if (degree === 3) {
        for (let step = this.#lastStep[place]!; step > 0; step = this.#steps[step + 1]!)
          found.add(this.#steps[step]!);
      } else if (place < this.secondStart && links.shownMask(via)) found.add(via);
    }
    return [...found].sort((a, b) => linkCount[a]! - linkCount[b]! || a - b);
  }

  linksToNear(node: number): boolean {
    const { pool, start, linkCount } = this.links;
    for (let at = start[node]!, stop = at + linkCount[node]!; at < stop; at++) {
      if (bitOf(this.near, pool[at]! >> TIE_SHIFT)) return true;
    }
    return false;
  }

  /** Gives a member the next place. */
  #add(node: number): number {
    const places = this.#places;
    const lastCell = -1 >>> this.#hashShift;
    const place = this.#end++;
    let cell = Math.imul(node, GOLDEN_RATIO) >>> this.#hashShift;
    while (places[cell] !== 0) cell = (cell + 1) & lastCell;
    places[cell] = place;
    setBit(this.near, node);
    this.nodeAt[place] = node;
    this.strength[place] = this.#lastStep[place] = 0;
    return place;
  }
}
