import { grown } from './grow';

const NONE = new Int32Array(0);

/** Slots in no particular order, at half the size of a plain array and out of the garbage collector's way. */
export class SlotList {
  #slots: Int32Array = NONE;
  #count = 0;

  get slots(): Int32Array {
    return this.#slots.subarray(0, this.#count);
  }

  add(slot: number): void {
    this.#slots = grown(this.#slots, this.#count + 1);
    this.#slots[this.#count++] = slot;
  }

  remove(slot: number): void {
    this.#slots[this.#slots.indexOf(slot)] = this.#slots[--this.#count]!;
  }
}
