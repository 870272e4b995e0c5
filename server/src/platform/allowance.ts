import { sql } from 'drizzle-orm';
import { statement } from './database/statement';
import type { Work } from './work';

export interface Allowance {
  /** What is counted, and for whom. It is stored hashed. */
  bucket: string;
  limit: number;
  /** When this use stops counting. */
  until: Date;
  amount?: number;
}

const lockBucket = statement<{ bucket: string }, never>(
  'lock_bucket',
  ({ bucket }) => sql`select pg_advisory_xact_lock(1, hashtext(${bucket}))`,
);

const spendWithin = statement<
  { bucket: string; amount: number; limit: number; now: Date; until: Date },
  { id: string }
>(
  'spend_allowance',
  ({ bucket, amount, limit, now, until }) => sql`
    insert into allowance_uses (bucket, amount, expires_at)
    select ${bucket}, ${amount}::int, ${until}::timestamptz
    where ${amount}::int + (
      select coalesce(sum(amount), 0) from allowance_uses where bucket = ${bucket} and expires_at > ${now}
    ) <= ${limit}::int
    returning id`,
);

/** Records a use and returns its id, or returns nothing when it would pass the limit. */
export async function spend(
  work: Work,
  { amount = 1, ...allowance }: Allowance,
): Promise<string | undefined> {
  const bucket = work.services.secrets.sign(allowance.bucket);
  await lockBucket(work.db, { bucket });
  const [use] = await spendWithin(work.db, { ...allowance, bucket, amount, now: work.now });
  return use?.id;
}
