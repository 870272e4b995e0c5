const HEADROOM = 1.25;

/** The same array if it has `length` places, or else a longer copy. */
export function grown(array: Int32Array, length: number): Int32Array {
  if (length <= array.length) return array;
  const longer = new Int32Array(Math.ceil(length * HEADROOM));
  longer.set(array);
  return longer;
}

/** `grown` for bytes, which suit what is looked up by node at random: a million of them stay in cache. */
export function grownBytes(array: Uint8Array, length: number): Uint8Array {
  if (length <= array.length) return array;
  const longer = new Uint8Array(length);
  longer.set(array);
  return longer;
}
