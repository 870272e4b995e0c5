import { brokerRequestState } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';
import { profiles } from '../profiles/tables';

export const brokerRequestStateType = pgEnum('broker_request_state', brokerRequestState.enum);

/** "Ask a broker to introduce". The target never sees one. */
export const brokerRequests = pgTable(
  'broker_requests',
  {
    id: column.id(),
    seq: column.seq(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    targetId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    brokerId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    note: text(),
    state: brokerRequestStateType().notNull(),
    hidden: boolean().notNull().default(false),
    createdAt: column.instant().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.profileId, table.targetId)
      .where(sql`state = 'pending'`),
    index().on(table.profileId, table.seq),
    index().on(table.targetId),
    index().on(table.brokerId, table.state),
  ],
);

export type BrokerRequest = typeof brokerRequests.$inferSelect;

/** Kept by subject number, so that a new profile does not escape a disabling. */
export const disabledBrokers = pgTable(
  'disabled_brokers',
  {
    subjectKey: column.numberKey().notNull(),
    brokerId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    setById: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectKey, table.brokerId, table.setById] }),
    index().on(table.brokerId),
    index().on(table.setById),
  ],
);
