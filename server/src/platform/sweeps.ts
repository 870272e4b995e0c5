import { daysAfter } from '@matchmaking/contract';
import { lte } from 'drizzle-orm';
import { onOneNode } from './database/node-lock';
import type { Services } from './services';
import { allowanceUses, idempotencyKeys } from './tables';
import { transact, type Work } from './work';

const ROUND_MS = 60_000;
const ROUNDS_PER_VACUUM = 60;
const IDEMPOTENCY_DAYS = 30;

/** Tidies up after deadlines that reads already honour. Running it twice does no more than once. */
export type Sweep = (services: Services) => Promise<unknown>;

export function inTransaction(sweep: (work: Work) => Promise<unknown>): Sweep {
  return (services) => transact(services, sweep);
}

export async function sweepAllowancesAndKeys({ db, now }: Work): Promise<void> {
  await db.delete(allowanceUses).where(lte(allowanceUses.expiresAt, now));
  await db.delete(idempotencyKeys).where(lte(idempotencyKeys.createdAt, daysAfter(now, -IDEMPOTENCY_DAYS)));
}

/** One round, unless another node is in the middle of one. A sweep that fails does not stop the others. */
export function runSweeps(services: Services, sweeps: Sweep[]): Promise<void> {
  return onOneNode(services.database, { name: 'sweeps', whenBusy: 'skip' }, async () => {
    for (const sweep of sweeps) {
      await sweep(services).catch((err: unknown) => services.log.error({ err }, 'A sweep failed'));
    }
  });
}

/** Runs a round now and then every minute. The returned function stops that, once the round has ended. */
export function scheduleSweeps(services: Services, sweeps: Sweep[]): () => Promise<void> {
  let rounds = 0;
  let running: Promise<void> | undefined;

  async function round(): Promise<void> {
    await runSweeps(services, sweeps);
    // The embedded database has no autovacuum.
    if (++rounds % ROUNDS_PER_VACUUM === 2) await services.database.engine?.exec('vacuum analyze');
  }
  function begin(): void {
    running ??= round()
      .catch((err: unknown) => services.log.error({ err }, 'A round of sweeps failed'))
      .finally(() => (running = undefined));
  }

  const timer = setInterval(begin, ROUND_MS);
  begin();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
