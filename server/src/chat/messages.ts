import { LIMITS, type Message, type MessageSend, type Page, type PageQuery } from '@matchmaking/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { MemberWork } from '../members/member';
import { alert, tell } from '../members/notify';
import { prepared, statement, type Placeholders } from '../platform/database/statement';
import { mapPage, newestBefore } from '../platform/paging';
import { tryLater, type Refusal } from '../platform/refusal';
import { ownThread, threadClosed } from './sides';
import { messages } from './tables';

const MINUTE_MS = 60_000;

export function messageOf(row: Omit<typeof messages.$inferSelect, 'senderId'>): Message {
  const { id, conversationId, seq, senderProfileId, clientId, body, sentAt, readAt } = row;
  const times = { sentAt: sentAt.toISOString(), readAt: readAt?.toISOString() ?? null };
  return { id, conversationId, seq, senderProfileId, clientId, body, ...times };
}

const messagesBefore = prepared(
  'messages_before',
  (db, { id, before, count }: Placeholders<{ id: string; before: number; count: number }>) =>
    db
      .select()
      .from(messages)
      .where(and(eq(messages.conversationId, id), sql`${messages.seq} < ${before}::bigint`))
      .orderBy(desc(messages.seq))
      .limit(count),
);

export async function listMessages(work: MemberWork, id: string, query: PageQuery): Promise<Page<Message>> {
  await ownThread(work, id);
  const page = await newestBefore(work, query, (window) => messagesBefore(work.db, { id, ...window }));
  return mapPage(page, messageOf);
}

export function flooding(): Refusal {
  return tryLater('flood', 'You are sending messages very fast. Wait a moment.');
}

// The conversation's row lock orders its messages, and settles a race with whatever closes it.
const lockIfActive = statement<
  { conversationId: string; senderId: string },
  { senderProfileId: string; recipientId: string }
>(
  'lock_active_thread',
  ({ conversationId, senderId }) => sql`
    select case when member_a = ${senderId} then profile_a else profile_b end as "senderProfileId",
      case when member_a = ${senderId} then member_b else member_a end as "recipientId"
    from conversations
    where id = ${conversationId} and state = 'active' and ${senderId} in (member_a, member_b)
    for no key update`,
);

const appendUnlessRepeatOrFlood = statement<
  MessageSend & { senderId: string; senderProfileId: string; now: Date; minuteAgo: Date },
  { id: string; seq: number }
>(
  'append_message',
  ({ conversationId, senderId, senderProfileId, clientId, body, now, minuteAgo }) => sql`
    with added as (
      insert into messages (conversation_id, seq, sender_id, sender_profile_id, client_id, body, sent_at)
      select id, last_seq + 1, ${senderId}, ${senderProfileId}, ${clientId}, ${body}, ${now}
      from conversations
      where id = ${conversationId} and ${sql.raw(String(LIMITS.messagesPerMinute))} > (
        select count(*) from messages where sender_id = ${senderId} and sent_at > ${minuteAgo}
      )
      on conflict (sender_id, conversation_id, client_id) do nothing
      returning id, seq, sent_at
    )
    update conversations set last_seq = added.seq, last_activity_at = added.sent_at,
      unread_a = unread_a + (member_b = ${senderId})::int, unread_b = unread_b + (member_a = ${senderId})::int
    from added where conversations.id = ${conversationId}
    returning added.id, added.seq`,
);

/** A repeat returns the first message, even once the thread has closed. */
async function repeatOrRefusal(
  work: MemberWork,
  { conversationId, clientId }: MessageSend,
): Promise<Message> {
  const { state } = await ownThread(work, conversationId);
  const [first] = await work.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.senderId, work.member.id),
        eq(messages.conversationId, conversationId),
        eq(messages.clientId, clientId),
      ),
    );
  if (first) return messageOf(first);
  throw state === 'active' ? flooding() : threadClosed();
}

export async function sendMessage(work: MemberWork, send: MessageSend): Promise<Message> {
  const { db, now } = work;
  const senderId = work.member.id;
  const [thread] = await lockIfActive(db, { conversationId: send.conversationId, senderId });
  if (!thread) return repeatOrRefusal(work, send);

  const { senderProfileId, recipientId } = thread;
  const minuteAgo = new Date(now.getTime() - MINUTE_MS);
  const [added] = await appendUnlessRepeatOrFlood(db, { ...send, senderId, senderProfileId, now, minuteAgo });
  if (!added) return repeatOrRefusal(work, send);

  const message = messageOf({ ...send, ...added, senderProfileId, sentAt: now, readAt: null });
  work.afterCommit(() => work.services.realtime.emit([senderId, recipientId], 'message:new', message));
  tell(work, [recipientId], ['chats', 'me']);
  alert(work, [recipientId], { kind: 'messages', text: 'You have a new message.' });
  return message;
}
