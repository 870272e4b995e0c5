import { markKind } from '@matchmaking/contract';
import { index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { column } from '../platform/database/columns';
import { profiles } from '../profiles/tables';

export const markKindType = pgEnum('mark_kind', markKind.enum);

export const marks = pgTable(
  'marks',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    targetId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    kind: markKindType().notNull(),
    seq: column.seq(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.targetId] }),
    index().on(table.targetId, table.profileId, table.kind),
  ],
);
