import type { Degree } from '@matchmaking/contract';
import type { Proposal, Rank } from '../graph';
import type { Listings } from './listings';

const NO_CEILING = 2 ** 31 - 1;

/** Keeps the best few profiles of one degree that come after a cursor. */
export class Podium {
  /** No score outside these two can get in, which a hot loop tests before it offers anything. */
  floor = 0;
  readonly ceiling: number;
  readonly #ceilingSlot: number;
  #floorSlot = 0;
  readonly #kept: Proposal[] = [];

  constructor(
    readonly degree: Degree,
    readonly size: number,
    after: Rank | undefined,
    readonly listings: Listings,
    readonly wanted: (slot: number, degree: Degree) => boolean,
  ) {
    const resumes = after?.degree === degree;
    this.ceiling = resumes ? after.score : NO_CEILING;
    this.#ceilingSlot = resumes ? after.slot : 0;
  }

  get isFull(): boolean {
    return this.#kept.length >= this.size;
  }

  /** Whether nobody with this score, or a lower one, can get in any more. */
  isClosedTo(score: number): boolean {
    return this.isFull && (this.winners().at(-1)?.score ?? 0) > score;
  }

  /** The highest slot that can still get in with a score of 0. */
  get lastUnscoredSlot(): number {
    return this.ceiling === 0 ? this.#ceilingSlot - 1 : this.listings.lastSlot;
  }

  offerHolder(holder: number, score: number): void {
    const { listings } = this;
    for (let slot = listings.firstOf(holder); slot !== 0; slot = listings.nextAfter(slot))
      this.offer(slot, score);
  }

  offer(slot: number, score: number): void {
    if (score < this.floor || (score === this.floor && slot < this.#floorSlot)) return;
    if (score > this.ceiling || (score === this.ceiling && slot >= this.#ceilingSlot)) return;
    if (!this.wanted(slot, this.degree)) return;
    this.#kept.push({ degree: this.degree, score, slot, holderNode: this.listings.holderOf(slot) });
    if (this.#kept.length < 2 * this.size) return;
    const last = this.winners().at(-1);
    this.floor = last?.score ?? 0;
    this.#floorSlot = last?.slot ?? 0;
  }

  winners(): Proposal[] {
    this.#kept.sort((a, b) => b.score - a.score || b.slot - a.slot).splice(this.size);
    return this.#kept;
  }
}
