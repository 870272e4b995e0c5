import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

// Drizzle's builders take their column's name when first used, so each table needs fresh ones.
export const column = {
  id: () => uuid().primaryKey().defaultRandom(),
  /** Insertion order, for "newest first" lists. Never shown. */
  seq: () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  /** Always set from the server's clock, never by SQL. */
  instant: () => timestamp({ withTimezone: true }),
  /** A phone number's keyed hash: see `Secrets.numberKey`. */
  numberKey: () => uuid(),
};
