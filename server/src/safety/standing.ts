// A member's standing: active, suspended or deleted. Callers hold the lock of the account they pass.
import { and, eq, notInArray } from 'drizzle-orm';
import { closeCarriedBy, closeDealingsOf } from '../approaches/lifecycle';
import { endSessions } from '../auth/sessions';
import { writtenBy } from '../chat/sides';
import { closeConversations } from '../chat/threads';
import { accountWithNumber, type Account } from '../members/lookup';
import { announceProfiles } from '../members/notify';
import { members } from '../members/tables';
import { refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { profiles } from '../profiles/tables';
import { revokeRepresentations, silenceRequests } from '../representation/ending';
import { representations } from '../representation/tables';
import { resumeRedemptions } from '../rewards/redemptions';

async function profileIdsOf(work: Work, holderId: string): Promise<string[]> {
  const held = await work.db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.holderId, holderId));
  return held.map(({ id }) => id);
}

/** Signs the member out everywhere and ends all that they have under way with others. */
export async function withdrawFromNetwork(work: Work, memberId: string): Promise<void> {
  const heldIds = await profileIdsOf(work, memberId);
  const asDelegate = eq(representations.delegateId, memberId);

  await endSessions(work, memberId);
  await closeDealingsOf(work, heldIds);
  await closeCarriedBy(work, memberId);
  await closeConversations(work, writtenBy(memberId));
  await revokeRepresentations(work, and(asDelegate, notInArray(representations.profileId, heldIds)));
  await silenceRequests(work, asDelegate);
  await announceProfiles(work, heldIds);
  work.touch(memberId);
}

/**
 * Deleting an account escapes no suspension: it falls on whichever account now has the number, or else
 * bars the number.
 */
export async function suspend(work: Work, account: Account): Promise<void> {
  const current = (await accountWithNumber(work, account.numberKey)) ?? account;
  if (current.status === 'suspended') return;
  await work.db.update(members).set({ status: 'suspended' }).where(eq(members.id, current.id));
  await withdrawFromNetwork(work, current.id);
}

/** The member returns to the network with their profiles and points. What was closed stays closed. */
export async function reinstate(work: Work, { id, status, deletedAt }: Account): Promise<void> {
  if (status !== 'suspended') throw refused('not_suspended', 'This member is not suspended.');
  await work.db
    .update(members)
    .set({ status: deletedAt ? 'deleted' : 'active' })
    .where(eq(members.id, id));
  await resumeRedemptions(work, id);
  await announceProfiles(work, await profileIdsOf(work, id));
  work.touch(id);
}
