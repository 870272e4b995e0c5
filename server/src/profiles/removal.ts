import { TOPICS } from '@matchmaking/contract';
import { inArray, or } from 'drizzle-orm';
import { closeDealingsOf } from '../approaches/lifecycle';
import { closeConversations, conversationsOf } from '../chat/threads';
import { marks } from '../feed/tables';
import { tellTeams } from '../members/notify';
import type { Work } from '../platform/work';
import { revokeRepresentations } from '../representation/ending';
import { claims, representations } from '../representation/tables';
import { discardPhotos } from './photo-files';
import { profiles } from './tables';

/**
 * Removes profiles for good, with their photos and about text, and ends all that they were part of.
 * The rows stay, since conversations and daily limits refer to them. The caller holds their locks.
 */
export async function retireProfiles(work: Work, profileIds: readonly string[]): Promise<void> {
  if (profileIds.length === 0) return;
  const ids = [...profileIds];
  const these = inArray(profiles.id, ids);
  const before = await work.db
    .select({ holderId: profiles.holderId, photoIds: profiles.photoIds })
    .from(profiles)
    .where(these);

  await tellTeams(work, ids, TOPICS);
  await work.db
    .update(profiles)
    .set({ state: 'removed', photoIds: [], about: '', updatedAt: work.now })
    .where(these);
  await closeDealingsOf(work, ids);
  await closeConversations(work, conversationsOf(ids));
  await revokeRepresentations(work, inArray(representations.profileId, ids));
  await work.db.delete(claims).where(inArray(claims.profileId, ids));
  await work.db.delete(marks).where(or(inArray(marks.profileId, ids), inArray(marks.targetId, ids)));

  work.touch(...before.map(({ holderId }) => holderId));
  const photoIds = before.flatMap((profile) => profile.photoIds);
  work.afterCommit(() => discardPhotos(work.services.photos, photoIds));
}
