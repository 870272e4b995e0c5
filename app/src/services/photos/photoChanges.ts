export interface UnsentPhoto {
  /** Also the upload's idempotency key, so that a retry adds it once. */
  id: string;
  file: string;
}

/** Kept as changes, not as a list, so that they still apply after a helper has changed the photos too. */
export interface PhotoChanges {
  added: UnsentPhoto[];
  removed: string[];
  /** Saved and unsent ids together; any that it leaves out go last. */
  order: string[];
  /** Why the last attempt to save them failed. */
  fault?: string;
}

export const NO_PHOTO_CHANGES: PhotoChanges = { added: [], removed: [], order: [] };

export function arrangedIds(savedIds: readonly string[], { added, removed, order }: PhotoChanges): string[] {
  const ids = [...savedIds, ...added.map(({ id }) => id)].filter((id) => !removed.includes(id));
  return [...order.filter((id) => ids.includes(id)), ...ids.filter((id) => !order.includes(id))];
}
