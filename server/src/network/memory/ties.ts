/** A member's settings. */
export const ACTIVE = 1;
export const ONLY_SAVED = 2;
export const CONNECTOR = 4;

/** A tie is one integer: the other member's node, shifted, and these bits as its owner sees them. */
export const SAVED = 1;
export const SAVED_BY = 2;
export const BLOCKED = 4;
export const TIE_BITS = 7;
export const TIE_SHIFT = 3;

/** The same bits as the other member sees them. */
export function mirrored(bits: number): number {
  return (bits & BLOCKED) | ((bits & SAVED) << 1) | ((bits & SAVED_BY) >> 1);
}

function makesLink(bits: number, ownSettings: number, otherSettings: number): boolean {
  if (bits & BLOCKED || !(bits & (SAVED | SAVED_BY)) || !(ownSettings & otherSettings & ACTIVE)) return false;
  if (ownSettings & ONLY_SAVED && !(bits & SAVED)) return false;
  return !(otherSettings & ONLY_SAVED) || (bits & SAVED_BY) !== 0;
}

// Looked up rather than worked out, since loading asks fifty million times.
const LINKS = Uint8Array.from({ length: 512 }, (_, key) =>
  Number(makesLink(key & 7, (key >> 3) & 7, key >> 6)),
);

/** Whether a tie is a link: one saved the other, and no block, status or setting stands in the way. */
export function isLink(tie: number, ownSettings: number, otherSettings: number): boolean {
  return LINKS[(tie & TIE_BITS) | (ownSettings << 3) | (otherSettings << 6)] === 1;
}
