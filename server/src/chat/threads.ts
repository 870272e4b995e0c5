import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Approach } from '../approaches/tables';
import { tell } from '../members/notify';
import { only } from '../platform/database/statement';
import type { Work } from '../platform/work';
import { conversations } from './tables';

type Thread = typeof conversations.$inferSelect;

/** Only for an approach that both sides have just accepted. */
export async function openConversation(
  work: Work,
  approach: Approach,
  holders: { memberA: string; memberB: string },
): Promise<string> {
  const { id } = only(
    await work.db
      .insert(conversations)
      .values({
        ...holders,
        approachId: approach.id,
        profileA: approach.profileA,
        profileB: approach.profileB,
        brokerId: approach.vouched ? approach.carrierId : null,
        state: 'active',
        lastActivityAt: work.now,
        createdAt: work.now,
      })
      .returning({ id: conversations.id }),
  );
  tell(work, [holders.memberA, holders.memberB], ['chats']);
  return id;
}

export function conversationsOf(profileIds: readonly string[]): SQL | undefined {
  return or(
    inArray(conversations.profileA, [...profileIds]),
    inArray(conversations.profileB, [...profileIds]),
  );
}

/** Ends the active conversations that match, and tells both sides. */
export async function closeConversations(
  work: Work,
  which: SQL | undefined,
  state: 'closed' | 'blocked' = 'closed',
): Promise<Thread[]> {
  const closed = await work.db
    .update(conversations)
    .set({ state })
    .where(and(eq(conversations.state, 'active'), which))
    .returning();
  for (const { id, memberA, memberB } of closed) {
    const sides = [memberA, memberB].filter((side) => side !== null);
    work.afterCommit(() => work.services.realtime.emit(sides, 'conversation:closed', { conversationId: id }));
    tell(work, sides, ['chats', 'feed', 'me']);
  }
  return closed;
}

/** A profile's new holder carries on in fresh threads; earlier messages stay with those who wrote them. */
export async function handOverConversations(work: Work, profileId: string, holderId: string): Promise<void> {
  const earlier = await closeConversations(work, conversationsOf([profileId]));
  const fresh = earlier
    .map((thread) => ({
      approachId: thread.approachId,
      profileA: thread.profileA,
      profileB: thread.profileB,
      memberA: thread.profileA === profileId ? holderId : thread.memberA,
      memberB: thread.profileB === profileId ? holderId : thread.memberB,
      brokerId: thread.brokerId,
      // A wedding that both confirmed stands; half a confirmation must be given again.
      ...(thread.matchedAt && {
        confirmedAAt: thread.confirmedAAt,
        confirmedBAt: thread.confirmedBAt,
        matchedAt: thread.matchedAt,
      }),
      state: 'active' as const,
      continuesEarlier: true,
      lastActivityAt: work.now,
      createdAt: work.now,
    }))
    .filter(({ memberA, memberB }) => memberA !== memberB);
  if (fresh.length > 0) await work.db.insert(conversations).values(fresh);
  tell(work, [holderId], ['chats']);
}
