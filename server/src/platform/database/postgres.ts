import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { badSetting } from '../settings';
import type { Database, Db } from './database';
import { queryInBatches, type Query } from './query-batches';

const CONNECT_TIMEOUT_MS = 10_000;
// Each length of a list makes another query, and every connection would hold a plan for each.
const MOST_NAMED_VALUES = 24;
const MOST_NAMES = 400;

export function createPool(config: pg.PoolConfig, log: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off -c timezone=UTC',
    ...config,
  });
  // An error event that nobody hears ends the process. The query that was cut off still rejects.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
  return pool;
}

const names = new Map<string, string>();

/** PostgreSQL keeps the plan of a named query, and planning is most of what a small one costs. */
function nameFor({ name, text }: pg.QueryConfig, values: unknown[]): string | undefined {
  if (name || values.length === 0 || values.length > MOST_NAMED_VALUES) return name;
  if (!names.has(text) && names.size < MOST_NAMES) names.set(text, `built_${names.size}`);
  return names.get(text);
}

function handleOver(send: Query): Db {
  const query: Query = (config, values = []) => send({ ...config, name: nameFor(config, values) }, values);
  return drizzle({ client: { query } as pg.Pool, casing: 'snake_case' });
}

const handles = new WeakMap<pg.PoolClient, Db>();

function handleOn(client: pg.PoolClient): Db {
  const handle = handles.get(client) ?? handleOver((config, values) => client.query(config, values));
  handles.set(client, handle);
  return handle;
}

export async function openPostgres(
  url: string,
  connections: number,
  log: FastifyBaseLogger,
): Promise<Database> {
  const pool = createPool(
    { connectionString: url, max: connections, idleTimeoutMillis: 300_000, pipeline: true },
    log,
  );
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw badSetting('DATABASE_URL', `PostgreSQL did not let the server in: ${message || code}.`);
  }

  const db = handleOver(queryInBatches(pool));
  // Drizzle never returns a connection on which BEGIN failed, so a restart would drain the pool for good.
  db.transaction = async (run, config) => {
    const client = await pool.connect();
    return handleOn(client)
      .transaction(run, config)
      .finally(() => client.release());
  };
  return { db, pool, close: () => pool.end() };
}
