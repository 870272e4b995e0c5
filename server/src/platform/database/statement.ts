import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

export type Statement<Params, Row> = (db: Db, params: Params) => Promise<Row[]>;

/**
 * Plain SQL that is built once and, on PostgreSQL, planned once per connection under `name`.
 * Rows come back as the driver gives them: alias columns to their field names, and cast counts to `int`.
 */
export function statement<Params extends object, Row>(
  name: string,
  build: (params: Record<keyof Params, Placeholder>) => SQL,
): Statement<Params, Row> {
  const placeholders = new Proxy({} as Record<keyof Params, Placeholder>, {
    get: (_, key: string) => sql.placeholder(key),
  });
  const query = dialect.sqlToQuery(build(placeholders));
  return async (db, params) => {
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    const result = (await prepared.execute(params as Record<string, unknown>)) as { rows: Row[] };
    return result.rows;
  };
}

/** The row of a statement that always returns exactly one. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
