import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../platform/database/columns';

/**
 * Kept by number, so that a block can precede joining and outlive deleting. Blocking a profile names
 * its holder and its subject: two rows under one `entryId`.
 */
export const blocks = pgTable(
  'blocks',
  {
    entryId: uuid().notNull(),
    seq: column.seq(),
    blockerKey: column.numberKey().notNull(),
    blockedKey: column.numberKey().notNull(),
    /** What the blocker saw and named. All three are null for a number, which only their device can name. */
    name: text(),
    profileId: uuid(),
    memberId: uuid(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.blockedKey] }),
    index().on(table.blockerKey, table.blockedKey),
    index().on(table.blockedKey, table.blockerKey),
  ],
);
