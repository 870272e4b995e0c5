import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { badSetting } from '../settings';
import type { Database, Db } from './database';

const CONNECT_TIMEOUT_MS = 10_000;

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

const handles = new WeakMap<pg.PoolClient, Db>();

function handleOn(client: pg.PoolClient): Db {
  const handle = handles.get(client) ?? drizzle(client, { casing: 'snake_case' });
  handles.set(client, handle);
  return handle;
}

export async function openPostgres(
  url: string,
  connections: number,
  log: FastifyBaseLogger,
): Promise<Database> {
  const pool = createPool({ connectionString: url, max: connections, idleTimeoutMillis: 300_000 }, log);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw badSetting('DATABASE_URL', `PostgreSQL did not let the server in: ${message || code}.`);
  }

  const db: Db = drizzle(pool, { casing: 'snake_case' });
  // Drizzle never returns a connection on which BEGIN failed, so a restart would drain the pool for good.
  db.transaction = async (run, config) => {
    const client = await pool.connect();
    return handleOn(client)
      .transaction(run, config)
      .finally(() => client.release());
  };
  return { db, pool, close: () => pool.end() };
}
