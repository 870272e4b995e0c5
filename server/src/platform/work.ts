import { setImmediate } from 'node:timers/promises';
import { dateInIndia } from '@matchmaking/contract';
import { recordNetworkChange } from '../network/change-log';
import type { Graph } from '../network/graph';
import type { Db } from './database/database';
import type { Services } from './services';

/** One request's or job's view of the world: one database handle, one moment in time. */
export interface Work {
  readonly services: Services;
  readonly db: Db;
  readonly now: Date;
  /** The date in India. */
  readonly today: string;
  /**
   * The network, caught up with every commit. It never reflects this transaction's own changes, and
   * does not catch up once `touch` was called, so that uncommitted rows cannot enter the index.
   * `versionSeen` is `NETWORK_VERSION`, if this work's last query gave it.
   */
  network(versionSeen?: number): Promise<Graph>;
  /** Marks members whose links, settings or held profiles this transaction changes. */
  touch(...memberIds: string[]): void;
  /** Runs once the transaction has committed. Its failure is logged, and fails nothing. */
  afterCommit(effect: () => unknown): void;
}

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

function beginWork(services: Services, db: Db, touched: Set<string>, effects: (() => unknown)[]): Work {
  const now = services.clock();
  let graph: Promise<Graph> | undefined;
  return {
    services,
    db,
    now,
    today: dateInIndia(now),
    network: (versionSeen) => {
      if (!graph && touched.size > 0) throw new Error('Read the network before changing it');
      return (graph ??= services.network.current(db, versionSeen));
    },
    touch: (...memberIds) => memberIds.forEach((id) => touched.add(id)),
    afterCommit: (effect) => effects.push(effect),
  };
}

/** Runs `compute` once the queries just asked for have left, so that the database works meanwhile. */
export async function whileQuerying<Result>(compute: () => Result): Promise<Result> {
  await setImmediate();
  return compute();
}

/** Work that changes nothing, outside any transaction. */
export function reading(services: Services): Work {
  return beginWork(services, services.database.db, new Set(), []);
}

/** Runs `change` in one transaction. It may run again after a deadlock, so it must have no outside effects. */
export async function transact<Result>(
  services: Services,
  change: (work: Work) => Promise<Result>,
  attempt = 1,
): Promise<Result> {
  const touched = new Set<string>();
  const effects: (() => unknown)[] = [];
  let result: Result;
  try {
    result = await services.database.db.transaction(async (tx) => {
      const work = beginWork(services, tx, touched, effects);
      const changed = await change(work);
      if (touched.size > 0) await recordNetworkChange(work, [...touched]);
      return changed;
    });
  } catch (error) {
    const code = (error as { cause?: { code?: string } }).cause?.code;
    if (code === DEADLOCK && attempt < ATTEMPTS) return transact(services, change, attempt + 1);
    throw error;
  }
  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      services.log.error({ err }, 'An effect of a committed change failed');
    }
  }
  return result;
}
