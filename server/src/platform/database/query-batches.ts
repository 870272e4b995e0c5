import type pg from 'pg';

/** A slow query delays those behind it, so a batch stays short. */
const LARGEST_BATCH = 8;

export type Query = (config: pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;

interface Waiting {
  args: Parameters<Query>;
  resolve(result: pg.QueryResult): void;
  reject(error: unknown): void;
}

/** Whether several requests are waiting for the database at once. */
export function isBusy(pool: pg.Pool): boolean {
  return pool.totalCount - pool.idleCount > 1;
}

function send(client: pg.PoolClient, batch: Waiting[]): void {
  let unanswered = batch.length;
  let failed = false;
  const answered = (): void => void (--unanswered === 0 && client.release(failed));
  const { stream } = client.connection;
  stream.cork();
  for (const { args, resolve, reject } of batch) {
    const fail = (error: unknown): void => {
      failed = true;
      reject(error);
    };
    void client
      .query(...args)
      .then(resolve, fail)
      .then(answered);
  }
  stream.uncork();
}

/**
 * `pool.query`, except that queries which are waiting for a connection leave together on the next free one.
 * Each still commits or fails alone. A write to the socket costs a busy server more than the rest of a query.
 * The pool must be in pipeline mode.
 */
export function queryInBatches(pool: pg.Pool): Query {
  const waiting: Waiting[] = [];
  const awaitConnection = (): void =>
    pool.connect((error, client) => {
      const batch = waiting.splice(0, client ? LARGEST_BATCH : Infinity);
      if (waiting.length > 0) awaitConnection();
      if (client) send(client, batch);
      else for (const { reject } of batch) reject(error);
    });

  return (...args) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ args, resolve, reject }) > 1) return;
      // On a busy server, the rest of this turn of the event loop brings more.
      if (isBusy(pool)) setImmediate(awaitConnection);
      else awaitConnection();
    });
}
