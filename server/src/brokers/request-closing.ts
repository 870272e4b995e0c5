import { and, eq, type SQL } from 'drizzle-orm';
import { tell, tellTeams } from '../members/notify';
import type { Work } from '../platform/work';
import { brokerRequests, type BrokerRequest } from './tables';

export async function announceRequests(work: Work, requests: BrokerRequest[]): Promise<void> {
  const brokerIds = requests.map(({ brokerId }) => brokerId);
  const profileIds = requests.map(({ profileId }) => profileId);
  await tellTeams(work, profileIds, ['approaches', 'feed'], brokerIds);
  tell(work, brokerIds, ['me']);
}

/** Closes the pending requests to brokers that match. */
export async function closeRequests(
  work: Work,
  which: SQL | undefined,
  { hide = false } = {},
): Promise<void> {
  const closed = await work.db
    .update(brokerRequests)
    .set({ state: 'expired', hidden: hide })
    .where(and(eq(brokerRequests.state, 'pending'), which))
    .returning();
  await announceRequests(work, closed);
}
