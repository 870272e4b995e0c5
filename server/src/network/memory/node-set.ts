// A set of nodes, as one bit each. A million fit in the processor's nearest caches, where an array by node would not.

export function wordsFor(size: number): number {
  return (size >> 5) + 1;
}

/** 1 or 0, so that a hot loop can add it instead of branching on it. */
export function bitOf(set: Int32Array, node: number): number {
  return (set[node >> 5]! >>> node) & 1;
}

export function setBit(set: Int32Array, node: number): void {
  set[node >> 5]! |= 1 << node;
}

export function clearBit(set: Int32Array, node: number): void {
  set[node >> 5]! &= ~(1 << node);
}
