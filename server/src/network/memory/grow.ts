const HEADROOM = 1.25;

/** The same array if it has `length` places, or else a longer copy. */
export function grown(array: Int32Array, length: number): Int32Array {
  if (length <= array.length) return array;
  const longer = new Int32Array(Math.ceil(length * HEADROOM));
  longer.set(array);
  return longer;
}
