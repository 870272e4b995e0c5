import type { MessageRead } from '@matchmaking/contract';
import { and, eq, isNull, lte, ne, sql } from 'drizzle-orm';
import type { MemberWork } from '../members/member';
import { tell } from '../members/notify';
import { only, statement } from '../platform/database/statement';
import { ownThread } from './sides';
import { conversations, messages } from './tables';

const sumUnread = statement<{ memberId: string }, { unread: number }>(
  'sum_unread',
  ({ memberId }) => sql`
    select coalesce(sum(case when member_a = ${memberId} then unread_a else unread_b end), 0)::int as unread
    from conversations where member_a = ${memberId} or member_b = ${memberId}`,
);

export async function unreadMessageCount(work: MemberWork): Promise<number> {
  return only(await sumUnread(work.db, { memberId: work.member.id })).unread;
}

async function stampRead(work: MemberWork, { conversationId, messageId }: MessageRead): Promise<number> {
  const inThread = eq(messages.conversationId, conversationId);
  const [last] = await work.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.id, messageId), inThread));
  if (!last) return 0;
  const stamped = await work.db
    .update(messages)
    .set({ readAt: work.now })
    .where(
      and(
        inThread,
        isNull(messages.readAt),
        lte(messages.seq, last.seq),
        ne(messages.senderId, work.member.id),
      ),
    )
    .returning({ seq: messages.seq });
  return stamped.length;
}

/** In a closed thread it only clears the reader's count: the other side hears nothing more of them. */
export async function markRead(work: MemberWork, receipt: MessageRead): Promise<void> {
  const { id, state, mine, theirs } = await ownThread(work, receipt.conversationId, { lock: true });
  const newlyRead = state === 'active' ? await stampRead(work, receipt) : mine.unread;
  if (newlyRead === 0) return;
  await work.db
    .update(conversations)
    .set({ [`unread${mine.letter}`]: mine.unread - newlyRead })
    .where(eq(conversations.id, id));

  const writer = theirs.memberId;
  if (state === 'active' && writer) {
    work.afterCommit(() => work.services.realtime.emit([writer], 'message:read', receipt));
  }
  tell(work, [work.member.id], ['chats', 'me']);
}
