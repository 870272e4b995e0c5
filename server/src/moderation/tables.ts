import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';
import { reports } from '../safety/tables';

export const staff = pgTable('staff', {
  /** Lower case. */
  name: text().primaryKey(),
  passwordHash: text().notNull(),
  createdAt: column.instant().notNull(),
});

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  staffName: text()
    .notNull()
    .references(() => staff.name, { onDelete: 'cascade' }),
  expiresAt: column.instant().notNull(),
});

export const auditAction = pgEnum('audit_action', [
  'dismiss',
  'remove_profile',
  'suspend',
  'reinstate',
  'reverse_points',
  'correct_birth_date',
  'allow_retry',
  'delete_account',
  'add_gift_card',
  'offer_gift_card',
  'withdraw_gift_card',
  'load_codes',
]);

export const auditEntries = pgTable(
  'audit_entries',
  {
    seq: column.seq().primaryKey(),
    staffName: text().notNull(),
    action: auditAction().notNull(),
    reportId: uuid().references(() => reports.id),
    memberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** Never anything about a member, since the entry outlives them. */
    detail: text(),
    createdAt: column.instant().notNull(),
  },
  (table) => [index().on(table.memberId), index().on(table.reportId)],
);

export type AuditEntry = typeof auditEntries.$inferSelect;
