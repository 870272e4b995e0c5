import { bigint, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';

/** One row a member, so that a million of them load in seconds. */
export const addressBooks = pgTable(
  'address_books',
  {
    node: integer()
      .primaryKey()
      .references(() => members.node, { onDelete: 'cascade' }),
    numberKeys: uuid().array().notNull(),
    /** The nodes of those numbers that belong to members. */
    savedNodes: integer().array().notNull(),
  },
  (table) => [index().using('gin', table.numberKeys)],
);

/** A single row. Its lock puts changes in commit order, which a sequence would not. */
export const networkVersion = pgTable('network_version', {
  id: integer().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

export const networkChanges = pgTable('network_changes', {
  version: bigint({ mode: 'number' }).primaryKey(),
  nodes: integer().array().notNull(),
  createdAt: column.instant().notNull(),
});
