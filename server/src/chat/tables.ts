import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { approaches } from '../approaches/tables';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';
import { profiles } from '../profiles/tables';

export const conversationState = pgEnum('conversation_state', ['active', 'blocked', 'closed']);

/** Its references become null as members are erased; the other side keeps its own messages. */
export const conversations = pgTable(
  'conversations',
  {
    id: column.id(),
    approachId: uuid().references(() => approaches.id, { onDelete: 'set null' }),
    profileA: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    profileB: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** The two who write in this thread: the holders when it opened. */
    memberA: uuid().references(() => members.id, { onDelete: 'set null' }),
    memberB: uuid().references(() => members.id, { onDelete: 'set null' }),
    brokerId: uuid().references(() => members.id, { onDelete: 'set null' }),
    state: conversationState().notNull(),
    continuesEarlier: boolean().notNull().default(false),
    confirmedAAt: column.instant(),
    confirmedBAt: column.instant(),
    matchedAt: column.instant(),
    lastSeq: integer().notNull().default(0),
    /** How many of the other side's messages each side has not read. */
    unreadA: integer().notNull().default(0),
    unreadB: integer().notNull().default(0),
    lastActivityAt: column.instant().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    uniqueIndex('conversations_one_active')
      .on(sql`least(profile_a, profile_b)`, sql`greatest(profile_a, profile_b)`)
      .where(sql`state = 'active'`),
    index().on(table.approachId),
    index().on(table.profileA),
    index().on(table.profileB),
    index().on(table.memberA),
    index().on(table.memberB),
    index().on(table.brokerId),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: column.id(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    senderProfileId: uuid().notNull(),
    clientId: text().notNull(),
    body: text().notNull(),
    sentAt: column.instant().notNull(),
    readAt: column.instant(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    uniqueIndex().on(table.senderId, table.conversationId, table.clientId),
    index().on(table.senderId, table.sentAt),
    index('messages_unread')
      .on(table.conversationId, table.seq)
      .where(sql`read_at is null`),
  ],
);
