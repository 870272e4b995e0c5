import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Server } from 'socket.io';
import { createPool } from '../database/postgres';

/** Relays events between nodes through NOTIFY. Returns a function that stops relaying. */
export function joinCluster(io: Server, databaseUrl: string, log: FastifyBaseLogger): () => Promise<void> {
  // One connection, so that events leave in the order in which they were emitted.
  const publisher = createPool({ connectionString: databaseUrl, max: 1 }, log);
  const errorHandler = (err: unknown): void => log.warn({ err }, 'Events could not be passed between nodes');
  let listener: pg.Client | undefined;

  // The adapter never gives back a listening connection that died, so it gets none from a pool.
  async function connect(): Promise<pg.Client & { release(): void }> {
    const client = new pg.Client(publisher.options).on('error', errorHandler);
    await client.connect();
    // What other nodes said meanwhile is lost. Reconnecting makes each app show its token and fetch again.
    if (listener) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    listener = client;
    return Object.assign(client, { release: () => undefined });
  }

  io.adapter(createAdapter({ connect, query: publisher.query.bind(publisher) } as pg.Pool, { errorHandler }));
  return async () => {
    await io.sockets.adapter.close();
    await listener?.removeAllListeners('end').end();
    await publisher.end();
  };
}
