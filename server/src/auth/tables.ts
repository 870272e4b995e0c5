import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';

export const tokenScope = pgEnum('token_scope', ['member', 'signup', 'recheck']);

export const sessions = pgTable(
  'sessions',
  {
    id: column.id(),
    tokenHash: text().notNull().unique(),
    scope: tokenScope().notNull(),
    memberId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    /** The verified number, until it has an account. */
    sealedPhone: text(),
    pushToken: text(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.memberId),
    index().on(table.expiresAt),
    index()
      .on(table.pushToken)
      .where(sql`push_token is not null`),
    check('sessions_owner', sql`(scope = 'signup') = (member_id is null)`),
  ],
);

/** The latest unused code of each number. */
export const signInCodes = pgTable('sign_in_codes', {
  numberKey: column.numberKey().primaryKey(),
  codeHash: text().notNull(),
  wrongTries: integer().notNull().default(0),
  createdAt: column.instant().notNull(),
});

/** Numbers that gave an under-18 birth date. */
export const underageLocks = pgTable('underage_locks', {
  numberKey: column.numberKey().primaryKey(),
  expiresAt: column.instant().notNull(),
});
