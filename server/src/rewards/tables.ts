import { pointsKind, redemptionState } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { conversations } from '../chat/tables';
import { members } from '../members/tables';
import { column } from '../platform/database/columns';

export const pointsKindType = pgEnum('points_kind', pointsKind.enum);
export const redemptionStateType = pgEnum('redemption_state', redemptionState.enum);

/** Append-only. A row outlives its member, so that nothing is paid twice. */
export const pointsEntries = pgTable(
  'points_entries',
  {
    id: column.id(),
    seq: column.seq(),
    memberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    delta: integer().notNull(),
    kind: pointsKindType().notNull(),
    /** What it is for, once only: an invitee's number key, a couple's hash, a redemption, or the entry reversed. */
    ref: text().notNull(),
    conversationId: uuid().references(() => conversations.id, { onDelete: 'set null' }),
    availableAt: column.instant().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.kind, table.ref),
    index().on(table.memberId, table.seq),
    index().on(table.conversationId),
  ],
);

export type PointsEntry = typeof pointsEntries.$inferSelect;

/** Referred members who have published. Only the first publishing can pay. */
export const settledReferrals = pgTable('settled_referrals', {
  inviteeId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
});

export const invites = pgTable(
  'invites',
  {
    id: column.id(),
    seq: column.seq(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** Null once the invitee has been erased. */
    inviteeKey: column.numberKey(),
    joined: boolean().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.inviteeKey, table.memberId), index().on(table.memberId, table.seq)],
);

/** Only `active` ever changes, so a past redemption still shows what it cost. */
export const giftCards = pgTable(
  'gift_cards',
  {
    id: column.id(),
    brand: text().notNull(),
    valueInr: integer().notNull(),
    pointsCost: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  () => [check('gift_cards_priced', sql`value_inr > 0 and points_cost > 0`)],
);

export const giftCodes = pgTable(
  'gift_codes',
  {
    id: column.id(),
    seq: column.seq(),
    giftCardId: uuid()
      .notNull()
      .references(() => giftCards.id),
    sealedCode: text().notNull(),
    /** Recognises a code that is loaded twice. */
    codeHash: text().notNull().unique(),
    issuedAt: column.instant(),
  },
  (table) => [
    index()
      .on(table.giftCardId, table.seq)
      .where(sql`issued_at is null`),
  ],
);

export const redemptions = pgTable(
  'redemptions',
  {
    id: column.id(),
    seq: column.seq(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    giftCardId: uuid()
      .notNull()
      .references(() => giftCards.id),
    state: redemptionStateType().notNull(),
    codeId: uuid()
      .unique()
      .references(() => giftCodes.id),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.memberId, table.seq),
    check('redemptions_issued', sql`(state = 'issued') = (code_id is not null)`),
  ],
);
