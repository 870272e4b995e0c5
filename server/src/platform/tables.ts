import { bigserial, customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from './database/columns';

/** Facts about the database itself, such as the fingerprint of the key that wrote it. */
export const installation = pgTable('installation', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    requestHash: text().notNull(),
    sealedReply: text(),
    createdAt: column.instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.key] }), index().on(table.createdAt)],
);

/** Spent allowances, kept in the database so that every node counts the same. */
export const allowanceUses = pgTable(
  'allowance_uses',
  {
    id: column.id(),
    bucket: text().notNull(),
    amount: integer().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.bucket, table.expiresAt), index().on(table.expiresAt)],
);

/** Where the Socket.IO adapter parks, for seconds, an event that is too long for NOTIFY. It names the columns. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: column.instant().defaultNow(),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })(),
});
