import { daysAfter } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { statement } from '../platform/database/statement';
import type { Work } from '../platform/work';

const KEPT_DAYS = 1;

/** The number of the latest committed change. */
export const NETWORK_VERSION = sql`(select coalesce(max(version), 0)::float8 from network_changes)`;

const append = statement<{ memberIds: readonly string[]; now: Date }, never>(
  'record_network_change',
  ({ memberIds, now }) => sql`
    with raised as (
      insert into network_version (id, version) values (1, 1)
      on conflict (id) do update set version = network_version.version + 1
      returning version
    )
    insert into network_changes (version, nodes, created_at)
    select version, array(select node from members where id = any(${memberIds})), ${now} from raised`,
);

/** Must be its transaction's last statement: other writers wait from here until the commit. */
export async function recordNetworkChange(work: Work, memberIds: readonly string[]): Promise<void> {
  await append(work.db, { memberIds, now: work.now });
}

// The newest row stays, since it is what tells readers the present version.
const prune = statement<{ before: Date }, never>(
  'prune_network_changes',
  ({ before }) => sql`
    delete from network_changes
    where created_at < ${before} and version < (select max(version) from network_changes)`,
);

export async function sweepNetworkChanges(work: Work): Promise<void> {
  await prune(work.db, { before: daysAfter(work.now, -KEPT_DAYS) });
}
