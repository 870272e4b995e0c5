import type { NotificationChoices } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { column } from '../platform/database/columns';

export const memberStatus = pgEnum('member_status', ['active', 'suspended', 'deleted']);

export const members = pgTable(
  'members',
  {
    id: column.id(),
    /** The member's place in the network index. */
    node: integer().notNull().unique().generatedByDefaultAsIdentity(),
    numberKey: column.numberKey().notNull(),
    sealedPhone: text().notNull(),
    name: text().notNull(),
    birthDate: date().notNull(),
    pledgeVersion: integer().notNull(),
    pledgedAt: column.instant().notNull(),
    status: memberStatus().notNull().default('active'),
    brokerMode: boolean().notNull().default(false),
    showAsConnector: boolean(),
    onlySavedContacts: boolean(),
    onboarded: boolean().notNull().default(false),
    notifications: jsonb().$type<Partial<NotificationChoices>>().notNull().default({}),
    referralCode: text().notNull().unique(),
    referredBy: uuid().references((): AnyPgColumn => members.id, { onDelete: 'set null' }),
    lastSyncedAt: column.instant(),
    lastActiveAt: column.instant().notNull(),
    /** Set by a wrong birth date after long idleness; sign-in then waits for a moderator. */
    recheckFailedAt: column.instant(),
    createdAt: column.instant().notNull(),
    deletedAt: column.instant(),
  },
  (table) => [
    uniqueIndex()
      .on(table.numberKey)
      .where(sql`status <> 'deleted'`),
    index()
      .on(table.referredBy)
      .where(sql`referred_by is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);
