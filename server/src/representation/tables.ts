import { delegateRole, representationState } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';
import { profiles } from '../profiles/tables';

export const delegateRoleType = pgEnum('delegate_role', delegateRole.enum);
export const representationStateType = pgEnum('representation_state', representationState.enum);

export const representations = pgTable(
  'representations',
  {
    id: column.id(),
    seq: column.seq(),
    delegateId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** The number that was asked, until it is approved for a profile. */
    askedKey: column.numberKey(),
    profileId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    role: delegateRoleType().notNull(),
    state: representationStateType().notNull(),
    /** A request that a block or disabling keeps from its recipient. To its sender it just waits. */
    silenced: boolean().notNull().default(false),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.profileId, table.delegateId)
      .where(sql`state = 'active'`),
    index().on(table.delegateId, table.state),
    index().on(table.profileId),
    index().on(table.askedKey),
    check('representations_active', sql`state <> 'active' or profile_id is not null`),
  ],
);

/** A claim whose birth date differs from the profile's, waiting for the profile's creator. */
export const claims = pgTable('claims', {
  profileId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  claimantId: uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' }),
  keepCreator: boolean().notNull(),
});
