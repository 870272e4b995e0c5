import { randomUUID } from 'node:crypto';
import { LIMITS } from '@matchmaking/contract';
import { arrayContains, eq } from 'drizzle-orm';
import { actFor } from '../access/acting';
import { lockProfiles } from '../access/locks';
import { see } from '../access/sight';
import type { MemberWork } from '../members/member';
import { announceProfiles } from '../members/notify';
import { invalid, notFound, refused } from '../platform/refusal';
import type { PhotoStore } from '../platform/services';
import { particularsOf } from './particulars';
import { discardPhotos, encodePhoto, storePhoto } from './photo-files';
import { profiles } from './tables';

interface PhotoList {
  photoIds: string[];
}

async function changePhotos(
  work: MemberWork,
  profileId: string,
  change: (present: PhotoList) => string[],
): Promise<PhotoList> {
  await lockProfiles(work, [profileId]);
  const photoIds = change(await particularsOf(work, await actFor(work, profileId, 'edit')));
  await work.db.update(profiles).set({ photoIds, updatedAt: work.now }).where(eq(profiles.id, profileId));
  await announceProfiles(work, [profileId]);
  return { photoIds };
}

/** Encodes and stores an upload around `attach`, so that no transaction waits on image work. */
export async function withStoredPhoto(
  store: PhotoStore,
  upload: Buffer,
  attach: (photoId: string) => Promise<PhotoList>,
): Promise<PhotoList> {
  const photoId = randomUUID();
  await storePhoto(store, photoId, await encodePhoto(upload));
  let list: PhotoList | undefined;
  try {
    list = await attach(photoId);
    return list;
  } finally {
    // Refused, or a replay that attached its own copy the first time.
    if (!list?.photoIds.includes(photoId)) await discardPhotos(store, [photoId]);
  }
}

export function attachPhoto(work: MemberWork, profileId: string, photoId: string): Promise<PhotoList> {
  return changePhotos(work, profileId, ({ photoIds }) => {
    if (photoIds.length < LIMITS.photos) return [...photoIds, photoId];
    throw refused(
      'too_many_photos',
      `A profile can have ${LIMITS.photos} photos. Remove one to add another.`,
    );
  });
}

export function orderPhotos(work: MemberWork, profileId: string, order: string[]): Promise<PhotoList> {
  return changePhotos(work, profileId, ({ photoIds }) => {
    if (order.toSorted().join() === photoIds.toSorted().join()) return order;
    throw invalid('photoIds', 'The photos have changed meanwhile. Refresh, and order them again.');
  });
}

export function removePhoto(work: MemberWork, profileId: string, photoId: string): Promise<PhotoList> {
  return changePhotos(work, profileId, ({ photoIds }) => {
    if (!photoIds.includes(photoId)) throw notFound();
    work.afterCommit(() => discardPhotos(work.services.photos, [photoId]));
    return photoIds.filter((id) => id !== photoId);
  });
}

/** A photo is seen by exactly those who see its profile. */
export async function requireSightOfPhoto(work: MemberWork, photoId: string): Promise<void> {
  const [owner] = await work.db
    .select({ id: profiles.id })
    .from(profiles)
    .where(arrayContains(profiles.photoIds, [photoId]));
  if (!owner) throw notFound();
  await see(work, owner.id);
}
