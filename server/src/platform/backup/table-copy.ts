import { createReadStream, createWriteStream, openAsBlob } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import type { Database } from '../database/database';

/** One transaction that can move whole tables to and from files, in the text format of COPY. */
export interface CopySession {
  query<Row extends object>(text: string, values?: unknown[]): Promise<{ rows: Row[] }>;
  copyOut(table: string, file: string): Promise<void>;
  copyIn(table: string, file: string): Promise<void>;
}

type Use<Result> = (session: CopySession) => Promise<Result>;

function onEmbedded<Result>(engine: NonNullable<Database['engine']>, use: Use<Result>): Promise<Result> {
  return engine.transaction((tx) =>
    use({
      query: (text, values) => tx.query(text, values),
      async copyOut(table, file) {
        const { blob = new Blob([]) } = await tx.query(`copy ${table} to '/dev/blob'`);
        await pipeline(blob.stream(), createWriteStream(file));
      },
      async copyIn(table, file) {
        await tx.query(`copy ${table} from '/dev/blob'`, [], { blob: await openAsBlob(file) });
      },
    }),
  );
}

async function onPostgres<Result>(pool: NonNullable<Database['pool']>, use: Use<Result>): Promise<Result> {
  // The pool's connections are in pipeline mode, which COPY cannot use. An error reaches the query that it cut off.
  const client = new pg.Client({ ...pool.options, pipeline: false }).on('error', () => undefined);
  await client.connect();
  try {
    await client.query('begin isolation level repeatable read');
    const result = await use({
      query: (text, values) => client.query(text, values),
      copyOut: (table, file) =>
        pipeline(client.query(copyStreams.to(`copy ${table} to stdout`)), createWriteStream(file)),
      copyIn: (table, file) =>
        pipeline(createReadStream(file), client.query(copyStreams.from(`copy ${table} from stdin`))),
    });
    await client.query('commit');
    return result;
  } finally {
    // Ending the connection rolls back whatever was not committed.
    await client.end();
  }
}

/** Everything that `use` reads comes from one snapshot, and everything that it writes commits together. */
export function copySession<Result>({ engine, pool }: Database, use: Use<Result>): Promise<Result> {
  if (engine) return onEmbedded(engine, use);
  if (pool) return onPostgres(pool, use);
  throw new Error('The database has neither an engine nor a pool');
}
