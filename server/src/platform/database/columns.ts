import type { HasDefault, IsIdentity, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  bigint,
  timestamp,
  uuid,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

// Drizzle's builders take their column's name when first used, so each table needs fresh ones.
export const column = {
  id: (): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> => uuid().primaryKey().defaultRandom(),
  /** Insertion order, for "newest first" lists. Never shown. */
  seq: (): IsIdentity<NotNull<PgBigInt53BuilderInitial<''>>, 'byDefault'> =>
    bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  /** Always set from the server's clock, never by SQL. */
  instant: (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true }),
  /** A phone number's keyed hash: see `Secrets.numberKey`. */
  numberKey: (): PgUUIDBuilderInitial<''> => uuid(),
};
