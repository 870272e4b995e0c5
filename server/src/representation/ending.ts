import { TOPICS } from '@matchmaking/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { closeCarriedBy } from '../approaches/lifecycle';
import { tell, tellTeams } from '../members/notify';
import type { Work } from '../platform/work';
import { representations } from './tables';

/** Revokes the active representations that match, with whatever their brokers had pending under them. */
export async function revokeRepresentations(work: Work, which: SQL | undefined): Promise<void> {
  const revoked = await work.db
    .update(representations)
    .set({ state: 'revoked' })
    .where(and(eq(representations.state, 'active'), which))
    .returning();
  for (const { delegateId, profileId, role } of revoked) {
    if (role === 'broker' && profileId) await closeCarriedBy(work, delegateId, profileId);
    tell(work, [delegateId], TOPICS);
  }
  const profileIds = revoked.flatMap(({ profileId }) => profileId ?? []);
  await tellTeams(work, profileIds, ['representation'], []);
}

/** Keeps the waiting requests that match from their recipients, without a sign to those who asked. */
export async function silenceRequests(work: Work, which: SQL | undefined): Promise<void> {
  await work.db
    .update(representations)
    .set({ silenced: true })
    .where(and(eq(representations.state, 'requested'), which));
}
