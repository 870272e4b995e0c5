import { grown } from './grow';
import type { Rings } from './rings';
import { Rows } from './rows';

/** A hub has already paid for a huge second ring, so it gets only this much of the budget. */
const HUB_PART = 0.25;
const TOP_SHARE = 0xffff;

/**
 * What each member of a second ring passes to their links: their own strength times their weight.
 * When more links than the budget leave those who have a share, the smallest shares count as 0.
 */
export class Shares {
  /** The members who were listed last. */
  readonly rows: Rows;
  byRow: Int32Array = new Int32Array(0);
  /** A share up to this counts as 0. */
  #cut = 0;
  #leaving = 0;
  // The rings' `edition` that was surveyed, and the one for which the rows hold those who have a share.
  #surveyedFor = -1;
  #listedFor = -1;

  constructor(
    readonly rings: Rings,
    readonly budget: number,
  ) {
    this.rows = new Rows(rings.links);
  }

  /** Settles which shares count. Returns how many links leave the second ring. */
  survey(): number {
    const { rings } = this;
    if (this.#surveyedFor === rings.edition) return this.#leaving;
    this.#leaving = rings.linksFromSecond();
    this.#surveyedFor = rings.edition;
    if (this.#leaving > this.budget) this.listScoring();
    else this.#cut = 0;
    return this.#leaving;
  }

  /** For a member of the second ring, after `survey`. */
  of(node: number): number {
    const { rings } = this;
    const share = rings.strength[rings.placeOf(node)]! * rings.links.weight(node);
    return this.#counts(share) ? share : 0;
  }

  /** Lists those who have a share. Returns how many links leave them. */
  listScoring(): number {
    const { rings, rows } = this;
    if (this.#listedFor === rings.edition) return rows.linkCount;
    const end = rings.widen();
    const { links, nodeAt, strength, secondStart } = rings;
    const nodes = rows.roomFor(end);
    const shares = (this.byRow = grown(this.byRow, end));
    // On its own, this loop's trips to memory overlap.
    for (let place = secondStart; place < end; place++)
      shares[place] = strength[place]! & links.shownMask(nodeAt[place]!);
    let count = 0;
    for (let place = secondStart; place < end; place++) {
      nodes[count] = nodeAt[place]!;
      count += (0 - (shares[count] = shares[place]!)) >>> 31;
    }

    const linkCount = rows.locate(count);
    const { lengths } = rows;
    for (let row = 0; row < count; row++) shares[row]! *= links.weight(nodes[row]!, lengths[row]);
    this.#cut = 0;
    this.#listedFor = rings.edition;
    return linkCount > this.budget ? this.#dropSmallest(linkCount) : linkCount;
  }

  /** Lists the whole second ring, with no shares. */
  listAll(): void {
    const { rings, rows } = this;
    const ring = rings.nodeAt.subarray(rings.secondStart, rings.widen());
    rows.roomFor(ring.length).set(ring);
    this.#listedFor = -1;
    rows.locate(ring.length);
  }

  /** Gives each listed member their share, after `survey`. */
  fillIn(): void {
    const { nodes, count } = this.rows;
    for (let row = 0; row < count; row++) this.byRow[row] = this.of(nodes[row]!);
  }

  #counts(share: number): boolean {
    return Math.min(share, TOP_SHARE) > this.#cut;
  }

  /** Cuts at a share rather than at a place, which gives the same result whatever order the rows are in. */
  #dropSmallest(linkCount: number): number {
    const shares = this.byRow;
    const { nodes, lengths, count } = this.rows;
    const linksByShare = new Int32Array(TOP_SHARE + 1);
    for (let row = 0; row < count; row++) linksByShare[Math.min(shares[row]!, TOP_SHARE)]! += lengths[row]!;
    while (linkCount > this.budget * HUB_PART) linkCount -= linksByShare[++this.#cut]!;
    let kept = 0;
    for (let row = 0; row < count; row++) {
      if (!this.#counts(shares[row]!)) continue;
      nodes[kept] = nodes[row]!;
      shares[kept++] = shares[row]!;
    }
    return this.rows.locate(kept);
  }
}
