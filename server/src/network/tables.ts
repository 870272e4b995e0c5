import { bigint, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';

export const addressBooks = pgTable(
  'address_books',
  {
    node: integer()
      .primaryKey()
      .references(() => members.node, { onDelete: 'cascade' }),
    numberKeys: uuid().array().notNull(),
  },
  // With a pending list, every sign-up would scan it and one unlucky sync would pay for flushing it.
  (table) => [index().using('gin', table.numberKeys).with({ fastupdate: false })],
);

/**
 * The members in each address book. It has its own table so that a million rows load in seconds, and
 * so that a sign-up does not make PostgreSQL index every number of every book that holds theirs again.
 */
export const savedMembers = pgTable('saved_members', {
  node: integer()
    .primaryKey()
    .references(() => addressBooks.node, { onDelete: 'cascade' }),
  savedNodes: integer().array().notNull(),
});

/** A single row. Its lock puts changes in commit order, which a sequence would not. Only writers read it. */
export const networkVersion = pgTable('network_version', {
  id: integer().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

/** Versions have no gaps, so a reader can tell when rows that it needs were pruned. */
export const networkChanges = pgTable('network_changes', {
  version: bigint({ mode: 'number' }).primaryKey(),
  nodes: integer().array().notNull(),
  createdAt: column.instant().notNull(),
});
