import { z } from 'zod';
import type { Route } from '../route';
import { byId, counterpart, instant, pageOf, pageQuery, person } from '../shapes';

const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** The server's order within the conversation. */
  seq: z.int(),
  senderProfileId: z.string(),
  clientId: z.string(),
  body: z.string(),
  sentAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.output<typeof message>;

const conversation = z.object({
  id: z.string(),
  state: z.enum(['active', 'closed']),
  /** The member's own side. */
  mine: z.object({ profileId: z.string(), firstName: z.string(), isSelf: z.boolean() }),
  other: counterpart,
  /** For reporting or blocking someone who can no longer be seen. Null once they are erased. */
  otherProfileId: z.string().nullable(),
  broker: person.nullable(),
  /** A subject took over their profile, and this thread carries on an earlier one. */
  continuesEarlier: z.boolean(),
  match: z.object({ mine: z.boolean(), theirs: z.boolean(), matchedAt: instant.nullable() }),
  lastMessage: message.nullable(),
  unread: z.int(),
  lastActivityAt: instant,
});
export type Conversation = z.output<typeof conversation>;

const matchMove = {
  path: '/conversations/:id/confirm-match',
  params: byId,
  reply: z.object({ matched: z.boolean() }),
  changes: ['chats', 'profiles', 'feed', 'approaches'],
} as const;

export const chatRoutes = {
  conversations: {
    method: 'GET',
    path: '/conversations',
    summary: "All of the member's conversations, latest activity first",
    query: pageQuery,
    reply: pageOf(conversation),
    topic: 'chats',
  },
  profileConversations: {
    method: 'GET',
    path: '/profiles/:id/conversations',
    summary: "One profile's conversations, closed ones too",
    params: byId,
    query: pageQuery,
    reply: pageOf(conversation),
    topic: 'chats',
  },
  conversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    params: byId,
    reply: conversation,
    topic: 'chats',
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first',
    params: byId,
    query: pageQuery,
    reply: pageOf(message),
    topic: 'chats',
  },
  confirmMatch: { ...matchMove, method: 'POST', summary: 'Say "We\'re getting married"' },
  retractMatch: {
    ...matchMove,
    method: 'DELETE',
    summary: 'Take that back, until the other side says it too',
  },
} as const satisfies Record<string, Route>;
