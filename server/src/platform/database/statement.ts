import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

export type Statement<Params, Row> = (db: Db, params: Params) => Promise<Row[]>;

/** A placeholder for each of a query's parameters. */
export type Placeholders<Params> = { [Name in keyof Params]: Placeholder<string, Params[Name]> };

function placeholders<Params>(): Placeholders<Params> {
  return new Proxy({} as Placeholders<Params>, { get: (_, name: string) => sql.placeholder(name) });
}

/**
 * Plain SQL that is built once and, on PostgreSQL, planned once per connection under `name`.
 * Rows come back as the driver gives them: alias columns to their field names, and cast counts to `int`.
 */
export function statement<Params extends object, Row>(
  name: string,
  build: (params: Placeholders<Params>) => SQL,
): Statement<Params, Row> {
  const query = dialect.sqlToQuery(build(placeholders<Params>()));
  return async (db, params) => {
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    const result = (await prepared.execute(params as Record<string, unknown>)) as { rows: Row[] };
    return result.rows;
  };
}

interface Executable<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

/** `statement` for Drizzle's query builder, which otherwise costs more than a simple query takes to run. */
export function prepared<Params extends object, Row>(
  name: string,
  build: (db: Db, params: Placeholders<Params>) => { prepare(name: string): Executable<Row> },
): Statement<Params, Row> {
  const byHandle = new WeakMap<Db, Executable<Row>>();
  return (db, params) => {
    const query = byHandle.get(db) ?? build(db, placeholders<Params>()).prepare(name);
    byHandle.set(db, query);
    return query.execute(params as Record<string, unknown>);
  };
}

/** Hides the list's length from the planner, which would otherwise plan anew for each short one. */
export function anyOf(list: SQLWrapper, type: 'uuid' | 'int' = 'uuid'): SQL {
  return sql`any((select ${list}::${sql.raw(type)}[])::${sql.raw(type)}[])`;
}

/** The row of a statement that always returns exactly one. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
