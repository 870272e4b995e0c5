import type { FastifyInstance, FastifyRequest } from 'fastify';
import { spend } from '../allowance';
import type { Services } from '../services';
import { transact } from '../work';

const CALLERS_REMEMBERED = 50_000;
const PER_MINUTE = { timeWindow: 60_000, cache: CALLERS_REMEMBERED };
const INSTALMENTS = 10;

/** Counts a request. Returns how many seconds its caller must wait, if they are past their limit. */
type Count = (request: FastifyRequest) => Promise<number | undefined>;

/**
 * A limit for each caller and minute, over all processes. Each counts in memory, and reports to the
 * database only after every tenth of the limit, so that ordinary use writes nothing.
 */
export function limitRequests(
  app: FastifyInstance,
  services: Services,
  limit: number,
  callerOf: (request: FastifyRequest) => string,
): Count {
  const amount = Math.ceil(limit / INSTALMENTS);
  const overdrawn = new Set<string>();
  const countHere = app.createRateLimit({ ...PER_MINUTE, max: limit, keyGenerator: callerOf });

  async function report(caller: string, msLeft: number): Promise<void> {
    const bucket = `requests by ${caller}`;
    const isWithin = await transact(services, (work) =>
      spend(work, { bucket, limit, amount, until: new Date(work.now.getTime() + msLeft) }),
    );
    if (isWithin) return;
    overdrawn.add(caller);
    setTimeout(() => overdrawn.delete(caller), msLeft).unref();
  }

  return async (request) => {
    const count = await countHere(request);
    if (count.isAllowed) return undefined;
    const caller = callerOf(request);
    const mustWait = (): boolean => count.isExceeded || overdrawn.has(caller);
    if (!mustWait() && (limit - count.remaining) % amount === 0) await report(caller, count.ttl);
    return mustWait() ? count.ttlInSeconds : undefined;
  };
}
