import { reportReason } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';
import { profiles } from '../profiles/tables';
import { pointsEntries } from '../rewards/tables';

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

export const reportReasonType = pgEnum('report_reason', reportReason.enum);
export const reportState = pgEnum('report_state', ['open', 'actioned', 'dismissed']);
export const reportCause = pgEnum('report_cause', [
  'underage_subject',
  'birth_date_mismatch',
  'broker_holds_side',
  'repeated_match',
]);

/** Erasing a member clears their references and the text, and leaves the reason and the outcome. */
export const reports = pgTable(
  'reports',
  {
    id: column.id(),
    seq: column.seq(),
    reporterId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** The member reported, or the holder of the profile reported. */
    memberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    reason: reportReasonType().notNull(),
    /** Why the server filed it; null when a member did. */
    cause: reportCause(),
    /** Match points under review. Their broker's redemptions wait while the report is open. */
    pointsEntryId: uuid().references(() => pointsEntries.id),
    text: text(),
    state: reportState().notNull().default('open'),
    createdAt: column.instant().notNull(),
    settledAt: column.instant(),
  },
  (table) => [
    index().on(table.reporterId),
    index().on(table.memberId),
    index().on(table.profileId),
    index()
      .on(table.seq)
      .where(sql`state = 'open'`),
  ],
);

export type Report = typeof reports.$inferSelect;

/** Copies of the messages attached to a report: the only ones that a moderator can read. */
export const reportEvidence = pgTable(
  'report_evidence',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    sentAt: column.instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.seq] }), index().on(table.senderId)],
);
