import type { Database } from './database';

// The first half of an advisory lock's key. Allowances use 1.
const NODE_LOCKS = 9000;
const JOBS = { migrations: 1, sweeps: 2 };

/**
 * Runs `job` on one node at a time. With `whenBusy: 'skip'`, does nothing while another node is at it.
 * The embedded database has only one node.
 */
export async function onOneNode(
  { pool }: Database,
  { name, whenBusy }: { name: keyof typeof JOBS; whenBusy: 'wait' | 'skip' },
  job: () => Promise<void>,
): Promise<void> {
  if (!pool) return job();
  const take = whenBusy === 'wait' ? 'pg_advisory_lock($1, $2), true' : 'pg_try_advisory_lock($1, $2)';
  const client = await pool.connect();
  try {
    const { rows } = await client.query<{ held: boolean }>(`select ${take} as held`, [
      NODE_LOCKS,
      JOBS[name],
    ]);
    if (rows[0]?.held) await job();
  } finally {
    const unlocked = await client.query('select pg_advisory_unlock_all()').catch(() => undefined);
    client.release(!unlocked);
  }
}
