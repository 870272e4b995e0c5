import { answer, approachKind, interestState } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';
import { profiles } from '../profiles/tables';

export const approachKindType = pgEnum('approach_kind', approachKind.enum);
export const approachStateType = pgEnum('approach_state', interestState.enum);
export const answerType = pgEnum('answer', answer.enum);

/** Interests and introductions. An interest is an introduction that side A has already accepted. */
export const approaches = pgTable(
  'approaches',
  {
    id: column.id(),
    seq: column.seq(),
    kind: approachKindType().notNull(),
    profileA: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    profileB: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** Whoever sent it for someone else: a broker when `vouched`, otherwise a helper. */
    carrierId: uuid().references(() => members.id, { onDelete: 'set null' }),
    vouched: boolean().notNull(),
    note: text(),
    /** A pending row past `expiresAt` is expired, whether or not a sweep has said so. */
    state: approachStateType().notNull(),
    answerA: answerType().notNull(),
    answerB: answerType().notNull(),
    hiddenFromA: boolean().notNull().default(false),
    hiddenFromB: boolean().notNull().default(false),
    createdAt: column.instant().notNull(),
    expiresAt: column.instant().notNull(),
    settledAt: column.instant(),
  },
  (table) => [
    uniqueIndex('approaches_one_pending')
      .on(sql`least(profile_a, profile_b)`, sql`greatest(profile_a, profile_b)`)
      .where(sql`state = 'pending'`),
    index().on(table.profileA, table.seq),
    index().on(table.profileB, table.seq),
    index().on(table.profileA, table.profileB),
    index().on(table.carrierId, table.seq),
    index()
      .on(table.expiresAt)
      .where(sql`state = 'pending'`),
    check('approaches_two_profiles', sql`profile_a <> profile_b`),
    check('approaches_vouched', sql`kind = 'interest' or vouched`),
    check(
      'approaches_consent',
      sql`(state = 'accepted') = (answer_a = 'accepted' and answer_b = 'accepted')`,
    ),
  ],
);

export type Approach = typeof approaches.$inferSelect;

/** Kept by subject number, so that a new profile does not escape a decline. */
export const declines = pgTable(
  'declines',
  {
    declinedKey: column.numberKey().notNull(),
    declinerKey: column.numberKey().notNull(),
    restUntil: column.instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.declinedKey, table.declinerKey] }), index().on(table.declinerKey)],
);
