import { sql } from 'drizzle-orm';
import { anyOf, statement } from '../platform/database/statement';
import type { Work } from '../platform/work';

const lock = statement<{ keys: readonly string[]; profileIds: readonly string[] }, never>(
  'lock_parties',
  ({ keys, profileIds }) => sql`
    select pg_advisory_xact_lock(lock_id) from (
      select distinct hashtextextended(key::text, 0) as lock_id from (
        select unnest((select ${keys}::uuid[])) as key
        union all
        select unnest(array[h.number_key, p.subject_key])
        from profiles p join members h on h.id = p.holder_id where p.id = ${anyOf(profileIds)}
      ) parties
      order by lock_id
    ) ordered`,
);

/**
 * Queues this transaction behind others that involve the same people, so that the rules it then reads
 * stay true until it commits. Call it once, first: the fixed order is what prevents deadlocks.
 */
export async function lockNumbers(work: Work, keys: readonly string[]): Promise<void> {
  await lock(work.db, { keys, profileIds: [] });
}

/**
 * `lockNumbers` for the holders and subjects of profiles, and any other numbers. A profile passes only
 * to its subject, so the set is still right after a concurrent claim.
 */
export async function lockProfiles(
  work: Work,
  profileIds: readonly string[],
  otherKeys: readonly string[] = [],
): Promise<void> {
  await lock(work.db, { keys: otherKeys, profileIds });
}
