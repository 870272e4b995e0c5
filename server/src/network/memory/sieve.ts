import { FACETS } from '../wish';

// A profile's fields lie side by side, so that testing one costs a single trip to memory.
export const HOLDER = 0;
export const NEXT_OF_HOLDER = 1;
export const GENDER = 2;
export const VISIBLE_DEGREE = 3;
export const BIRTH_DAY = 4;
export const BIRTH_YEAR = 5;
export const FIRST_FACET = 6;
export const WIDTH = FIRST_FACET + FACETS.length;

/** As many as the processor's nearest cache holds with room to spare. */
const SLOTS_PER_FETCH = 256;

interface Conditions {
  /** Fields that must hold exactly this. */
  equal: { field: number; value: number }[];
  earliest: number;
  latest: number;
  /** Lists that between them hold every slot that passes, if the wish has a filter. */
  shortlists: readonly Int32Array[] | undefined;
}

export function slotsIn(lists: readonly Int32Array[]): number {
  return lists.reduce((total, list) => total + list.length, 0);
}

/** A wish, made ready to test many profiles. */
export class Sieve {
  readonly #fields: Int32Array;
  readonly #conditions: Conditions;

  constructor(
    fields: Int32Array,
    conditions: Conditions,
    /** The set of members who hold a profile of the gender sought that is visible at the 3rd degree. */
    readonly holders: Int32Array,
  ) {
    this.#fields = fields;
    this.#conditions = conditions;
  }

  get hasShortlist(): boolean {
    return this.#conditions.shortlists !== undefined;
  }

  passes(slot: number, degree: number): boolean {
    const fields = this.#fields;
    const { equal, earliest, latest } = this.#conditions;
    const at = slot * WIDTH;
    if (fields[at + VISIBLE_DEGREE]! < degree) return false;
    for (let next = 0; next < equal.length; next++)
      if (fields[at + equal[next]!.field] !== equal[next]!.value) return false;
    return fields[at + BIRTH_DAY]! >= earliest && fields[at + BIRTH_DAY]! <= latest;
  }

  /** Every slot that passes at a degree, if they can be found by testing no more than `effort` profiles. */
  few(degree: number, effort: number): Int32Array | undefined {
    const { shortlists } = this.#conditions;
    if (!shortlists || slotsIn(shortlists) > effort) return undefined;
    const slots = new Int32Array(slotsIn(shortlists));
    shortlists.reduce((at, list) => (slots.set(list, at), at + list.length), 0);
    const fields = this.#fields;
    let count = 0;
    for (let from = 0; from < slots.length; from += SLOTS_PER_FETCH) {
      const to = Math.min(from + SLOTS_PER_FETCH, slots.length);
      // On its own, this loop's trips to memory overlap. It leaves 0 in place of an unlisted slot.
      for (let at = from; at < to; at++)
        slots[at]! &= (0 - fields[slots[at]! * WIDTH + VISIBLE_DEGREE]!) >> 31;
      for (let at = from; at < to; at++) if (this.passes(slots[at]!, degree)) slots[count++] = slots[at]!;
    }
    const passing = slots.subarray(0, count);
    // Degrees are asked for in rising order, and whoever fails one fails the next.
    this.#conditions.shortlists = [passing];
    return passing;
  }
}
