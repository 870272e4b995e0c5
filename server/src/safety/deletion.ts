import { eq, inArray, or } from 'drizzle-orm';
import { involving } from '../approaches/lifecycle';
import { approaches } from '../approaches/tables';
import { brokerRequests } from '../brokers/tables';
import { writtenBy } from '../chat/sides';
import { conversations, messages } from '../chat/tables';
import type { Account } from '../members/lookup';
import { tell } from '../members/notify';
import { members } from '../members/tables';
import { eraseContacts } from '../network/contacts';
import type { Work } from '../platform/work';
import { retireProfiles } from '../profiles/removal';
import { profiles } from '../profiles/tables';
import { claims, representations } from '../representation/tables';
import { withdrawFromNetwork } from './standing';
import { blocks } from './tables';

/** Takes the member's words and name out of every list that someone else reads. */
async function hideTraces(work: Work, { id, numberKey }: Account, profileIds: string[]): Promise<void> {
  const { db } = work;
  await db.delete(messages).where(eq(messages.senderId, id));
  const threads = await db
    .update(conversations)
    .set({ unreadA: 0, unreadB: 0 })
    .where(writtenBy(id))
    .returning();
  const brokered = await db
    .update(conversations)
    .set({ brokerId: null })
    .where(eq(conversations.brokerId, id))
    .returning();
  const readers = [...threads, ...brokered].flatMap(({ memberA, memberB }) => [memberA, memberB]);
  tell(work, readers, ['chats', 'approaches', 'me']);

  await db.update(approaches).set({ note: null, carrierId: null }).where(eq(approaches.carrierId, id));
  await db.update(approaches).set({ note: null }).where(involving(profileIds));
  await db
    .delete(brokerRequests)
    .where(or(eq(brokerRequests.brokerId, id), inArray(brokerRequests.profileId, profileIds)));
  await db.delete(representations).where(eq(representations.delegateId, id));
  await db.delete(claims).where(eq(claims.claimantId, id));

  // Blocks stay, as bare numbers. Whoever is next given this number must not learn whom it blocked.
  await db
    .update(blocks)
    .set({ name: null, profileId: null, memberId: null })
    .where(
      or(eq(blocks.blockerKey, numberKey), eq(blocks.memberId, id), inArray(blocks.profileId, profileIds)),
    );
}

/**
 * Hides everything of a member at once, profiles that others made for their number included, and frees the
 * number unless it is suspended. `sweepErasures` later removes what is left.
 */
export async function deleteAccount(work: Work, account: Account): Promise<void> {
  if (account.deletedAt) return;
  const { id, numberKey } = account;
  const theirs = await work.db
    .select({ id: profiles.id, state: profiles.state, photoIds: profiles.photoIds })
    .from(profiles)
    .where(or(eq(profiles.holderId, id), eq(profiles.subjectKey, numberKey)));
  const idsOf = (rows: typeof theirs): string[] => rows.map((profile) => profile.id);

  await withdrawFromNetwork(work, id);
  await retireProfiles(work, idsOf(theirs.filter(({ state }) => state !== 'removed')));
  // Nobody sees a removed profile. The ids let erasure finish the job, should the photo store be away just now.
  for (const { id: profileId, photoIds } of theirs) {
    await work.db.update(profiles).set({ photoIds }).where(eq(profiles.id, profileId));
  }
  await hideTraces(work, account, idsOf(theirs));
  await eraseContacts(work, account);
  await work.db
    .update(members)
    .set({
      status: account.status === 'suspended' ? 'suspended' : 'deleted',
      deletedAt: work.now,
      sealedPhone: '',
    })
    .where(eq(members.id, id));
}
