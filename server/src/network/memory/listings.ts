import { gender, LIMITS, seeking, type Gender } from '@matchmaking/contract';
import type { Wish } from '../graph';
import { birthRangeOf, dayNumber, FACETS, facetKey, type Facet } from '../wish';
import { grown } from './grow';
import { clearBit, setBit, wordsFor } from './node-set';
import {
  BIRTH_DAY,
  BIRTH_YEAR,
  FIRST_FACET,
  GENDER,
  HOLDER,
  NEXT_OF_HOLDER,
  Sieve,
  slotsIn,
  VISIBLE_DEGREE,
  WIDTH,
} from './sieve';
import { SlotList } from './slot-list';

/** A profile that feeds may show. Its facets' texts follow in the order of `FACETS`. */
export type Listing = [
  slot: number,
  holderNode: number,
  gender: Gender,
  visibleDegree: number,
  birthDate: string,
  ...facets: string[],
];

/** In place of a gender's number. */
const ANYONE = -1;

/** What feeds filter by, for every profile that they may show. */
export class Listings {
  #fields: Int32Array = new Int32Array(0);
  #firstOfHolder: Int32Array = new Int32Array(0);
  /** `Sieve.holders`, for each gender and then for anyone. */
  #holders: Int32Array[] = seeking.options.map(() => new Int32Array(0));
  /** By term id and then by gender, the slots that have that term. Id 0 stands for none. */
  readonly #slotsWith = [listsByGender()];
  readonly #termIds = new Map<string, number>();
  /** Spares folding each of a million spellings again. */
  readonly #idsBySpelling = FACETS.map(() => new Map<string, number>());
  readonly #idsByYear = new Map<number, number>();
  lastSlot = 0;

  /** Told what to expect, it need not grow step by step. */
  constructor(lastNode = 0, lastSlot = 0) {
    this.#admit(lastNode + 1);
    this.#fields = grown(this.#fields, (lastSlot + 1) * WIDTH);
  }

  holderOf(slot: number): number {
    return this.#fields[slot * WIDTH + HOLDER]!;
  }

  /** A holder's profiles form a chain that ends with slot 0. */
  firstOf(holder: number): number {
    return holder < this.#firstOfHolder.length ? this.#firstOfHolder[holder]! : 0;
  }

  nextAfter(slot: number): number {
    return this.#fields[slot * WIDTH + NEXT_OF_HOLDER]!;
  }

  clearHolder(holder: number): void {
    while (this.firstOf(holder) !== 0) this.#unlist(this.firstOf(holder));
  }

  put(listing: Listing): void {
    const [slot, holder, profileGender, visibleDegree, birthDate] = listing;
    const fields = (this.#fields = grown(this.#fields, (slot + 1) * WIDTH));
    this.#admit(holder + 1);
    this.lastSlot = Math.max(this.lastSlot, slot);
    if (this.holderOf(slot) !== 0) this.#unlist(slot);

    const at = slot * WIDTH;
    const birthDay = dayNumber(birthDate);
    const oldGender = fields[at + GENDER]!;
    fields[at + HOLDER] = holder;
    fields[at + NEXT_OF_HOLDER] = this.firstOf(holder);
    this.#firstOfHolder[holder] = slot;
    fields[at + GENDER] = gender.options.indexOf(profileGender);
    fields[at + VISIBLE_DEGREE] = visibleDegree;
    fields[at + BIRTH_DAY] = birthDay;
    this.#noteHolder(holder);
    this.#setTerm(slot, BIRTH_YEAR, this.#idIn(this.#idsByYear, yearOf(birthDay)), oldGender);
    FACETS.forEach((facet, place) => {
      const id = this.#idOfSpelling(facet, place, listing[5 + place] as string);
      this.#setTerm(slot, FIRST_FACET + place, id, oldGender);
    });
  }

  sieve(wish: Wish, nodeCount: number): Sieve {
    this.#admit(nodeCount);
    const sought = wish.seeking === 'anyone' ? ANYONE : gender.options.indexOf(wish.seeking);
    const { earliest, latest } = birthRangeOf(wish);
    const terms = FACETS.flatMap((facet, place) => {
      const key = wish[facet] && facetKey(facet, wish[facet]);
      return key ? [{ field: FIRST_FACET + place, value: this.#termIds.get(`${facet}:${key}`) ?? 0 }] : [];
    });

    const choices = terms.map(({ value }) => [value]);
    if (wish.ageMin !== undefined || wish.ageMax !== undefined) {
      const years = [...this.#idsByYear].filter(
        ([year]) => year >= yearOf(earliest) && year <= yearOf(latest),
      );
      choices.push(years.map(([, id]) => id));
    }
    const listsOf = (id: number): Int32Array[] =>
      this.#slotsWith[id]!.flatMap(({ slots }, at) => (sought === ANYONE || sought === at ? [slots] : []));
    const [shortlists] = choices.map((ids) => ids.flatMap(listsOf)).sort((a, b) => slotsIn(a) - slotsIn(b));

    const equal = sought === ANYONE ? terms : [{ field: GENDER, value: sought }, ...terms];
    return new Sieve(this.#fields, { equal, earliest, latest, shortlists }, this.#holders.at(sought)!);
  }

  /** An unlisted slot stays in the lists of its terms, where its visibility of 0 fails every sieve. */
  #unlist(slot: number): void {
    const holder = this.holderOf(slot);
    let before = this.firstOf(holder);
    if (before === slot) this.#firstOfHolder[holder] = this.nextAfter(slot);
    else {
      while (this.nextAfter(before) !== slot) before = this.nextAfter(before);
      this.#fields[before * WIDTH + NEXT_OF_HOLDER] = this.nextAfter(slot);
    }
    this.#fields[slot * WIDTH + HOLDER] = this.#fields[slot * WIDTH + VISIBLE_DEGREE] = 0;
    this.#noteHolder(holder);
  }

  #admit(nodeCount: number): void {
    if (nodeCount <= this.#firstOfHolder.length) return;
    this.#firstOfHolder = grown(this.#firstOfHolder, nodeCount);
    this.#holders = this.#holders.map((set) => grown(set, wordsFor(this.#firstOfHolder.length)));
  }

  #noteHolder(holder: number): void {
    for (const set of this.#holders) clearBit(set, holder);
    for (let slot = this.firstOf(holder); slot !== 0; slot = this.nextAfter(slot)) {
      if (this.#fields[slot * WIDTH + VISIBLE_DEGREE] !== LIMITS.maxDegree) continue;
      setBit(this.#holders[this.#fields[slot * WIDTH + GENDER]!]!, holder);
      setBit(this.#holders.at(ANYONE)!, holder);
    }
  }

  #setTerm(slot: number, field: number, id: number, oldGender: number): void {
    const oldId = this.#fields[slot * WIDTH + field]!;
    const newGender = this.#fields[slot * WIDTH + GENDER]!;
    if (oldId === id && oldGender === newGender) return;
    if (oldId !== 0) this.#slotsWith[oldId]![oldGender]!.remove(slot);
    this.#slotsWith[id]![newGender]!.add(slot);
    this.#fields[slot * WIDTH + field] = id;
  }

  #idOfSpelling(facet: Facet, place: number, text: string): number {
    const spellings = this.#idsBySpelling[place];
    let id = spellings?.get(text);
    if (id === undefined)
      spellings?.set(text, (id = this.#idIn(this.#termIds, `${facet}:${facetKey(facet, text)}`)));
    return id ?? 0;
  }

  #idIn<Key>(ids: Map<Key, number>, key: Key): number {
    let id = ids.get(key);
    if (id === undefined) ids.set(key, (id = this.#slotsWith.push(listsByGender()) - 1));
    return id;
  }
}

function listsByGender(): SlotList[] {
  return gender.options.map(() => new SlotList());
}

function yearOf(day: number): number {
  return Math.floor(day / 10_000);
}
