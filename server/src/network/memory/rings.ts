import type { Degree } from '@matchmaking/contract';
import { grown } from './grow';
import type { Links } from './links';
import { TIE_SHIFT } from './ties';

const VIEWER_PLACE = 1;

/**
 * The members within two steps of one viewer. Each has a place: the viewer's is 1, the first ring
 * follows, then the second. The third ring is never stored: a member is in it if they link to the second.
 */
export class Rings {
  /** By node; 0 for anyone further away. */
  placeOf: Int32Array = new Int32Array(0);
  nodeAt: Int32Array = new Int32Array(0);
  /** By place: the summed weight of the viewer's links who link to that member too. */
  strength: Int32Array = new Int32Array(0);
  readonly firstStart = VIEWER_PLACE + 1;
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
    if (viewer === this.#viewer) return this;
    const { links } = this;
    links.admit(viewer);
    for (let place = VIEWER_PLACE; place < this.#end; place++) this.placeOf[this.nodeAt[place] ?? 0] = 0;
    const placeOf = (this.placeOf = grown(this.placeOf, links.size));
    const nodeAt = (this.nodeAt = grown(this.nodeAt, links.size + 1));

    let end = VIEWER_PLACE;
    placeOf[viewer] = end;
    nodeAt[end++] = viewer;
    for (let at = links.start[viewer] ?? 0, stop = at + (links.linkCount[viewer] ?? 0); at < stop; at++) {
      const node = (links.pool[at] ?? 0) >> TIE_SHIFT;
      placeOf[node] = end;
      nodeAt[end++] = node;
    }
    this.#viewer = viewer;
    this.#hasSecond = false;
    this.#end = this.secondStart = end;
    return this;
  }

  /** Finds the second ring, and the strengths of both. Returns the place after its last. */
  widen(): number {
    if (this.#hasSecond) return this.#end;
    const { links, placeOf, nodeAt, firstStart, secondStart } = this;
    const { pool, start, linkCount } = links;
    let stepCount = 0;
    for (let place = firstStart; place < secondStart; place++)
      stepCount += linkCount[nodeAt[place] ?? 0] ?? 0;
    const steps = (this.#steps = grown(this.#steps, 2 * stepCount + 2));
    const strength = (this.strength = grown(this.strength, nodeAt.length)).fill(0, 0, secondStart);
    const lastStep = (this.#lastStep = grown(this.#lastStep, nodeAt.length)).fill(0, 0, secondStart);

    let end = secondStart;
    let step = 2;
    for (let via = firstStart; via < secondStart; via++) {
      const connector = nodeAt[via] ?? 0;
      const weight = links.weight(connector);
      for (let at = start[connector] ?? 0, stop = at + (linkCount[connector] ?? 0); at < stop; at++) {
        const node = (pool[at] ?? 0) >> TIE_SHIFT;
        let place = placeOf[node] ?? 0;
        if (place === 0) {
          placeOf[node] = place = end++;
          nodeAt[place] = node;
          strength[place] = lastStep[place] = 0;
        }
        if (weight === 0) continue;
        strength[place] = (strength[place] ?? 0) + weight;
        steps[step] = connector;
        steps[step + 1] = lastStep[place] ?? 0;
        lastStep[place] = step;
        step += 2;
      }
    }
    this.#hasSecond = true;
    return (this.#end = end);
  }

  degreeOf(node: number): Degree | null {
    if (node >= this.links.size || node === this.#viewer) return null;
    const place = this.placeOf[node] ?? 0;
    if (place > 0) return place < this.secondStart ? 1 : 2;
    if (!this.#hasSecond && this.touches(node)) return 2;
    this.widen();
    return this.touches(node) ? 3 : null;
  }

  /** Whether a member links to anyone who has a place. */
  touches(node: number): boolean {
    const { placeOf, links } = this;
    const { pool } = links;
    for (let at = links.start[node] ?? 0, stop = at + (links.linkCount[node] ?? 0); at < stop; at++) {
      if (placeOf[(pool[at] ?? 0) >> TIE_SHIFT] !== 0) return true;
    }
    return false;
  }

  connectorsTo(target: number): number[] {
    const degree = this.degreeOf(target);
    if (degree === null || degree === 1) return [];
    this.widen();
    const { links, placeOf } = this;
    const found = new Set<number>();
    const gather = (node: number): void => {
      const place = placeOf[node] ?? 0;
      if (place === 0) return;
      for (let step = this.#lastStep[place] ?? 0; step > 0; step = this.#steps[step + 1] ?? 0) {
        found.add(this.#steps[step] ?? 0);
      }
    };
    if (degree === 2) gather(target);
    else {
      for (let at = links.start[target] ?? 0, stop = at + (links.linkCount[target] ?? 0); at < stop; at++) {
        gather((links.pool[at] ?? 0) >> TIE_SHIFT);
      }
    }
    return [...found].sort((a, b) => (links.linkCount[a] ?? 0) - (links.linkCount[b] ?? 0) || a - b);
  }
}
