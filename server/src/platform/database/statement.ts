import { sql, type Placeholder, type Query, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

export type Statement<Params, Row> = (db: Db, params: Params) => Promise<Row[]>;

/** A placeholder for each of a query's parameters. */
export type Placeholders<Params> = { [Name in keyof Params]: Placeholder<string, Params[Name]> };

function placeholders<Params>(): Placeholders<Params> {
  const made: Record<string, Placeholder> = {};
  return new Proxy({} as Placeholders<Params>, {
    get: (_, name: string) => (made[name] ??= sql.placeholder(name)),
  });
}

/** Drizzle numbers a placeholder anew wherever it stands, and would send its value that many times. */
function withSharedParams({ sql: text, params }: Query): Query {
  const distinct = [...new Set(params)];
  const renumber = (_: string, number: string): string =>
    `$${distinct.indexOf(params[Number(number) - 1]) + 1}`;
  return { sql: text.replace(/\$(\d+)/g, renumber), params: distinct };
}

interface Executable<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** Makes a query ready once for the pool, and once for each connection that transactions run on. */
function perConnection<Result>(
  prepare: (db: Db) => Executable<Result>,
): (db: Db, params: object) => Promise<Result> {
  const ready = new WeakMap<object, Executable<Result>>();
  return (db, params) => {
    let query = ready.get(db._.session);
    if (!query) ready.set(db._.session, (query = prepare(db)));
    return query.execute(params as Record<string, unknown>);
  };
}

/**
 * Plain SQL that is built once and, on PostgreSQL, planned once per connection under `name`.
 * Rows come back as the driver gives them: alias columns to their field names, and cast counts to `int`.
 */
export function statement<Params extends object, Row>(
  name: string,
  build: (params: Placeholders<Params>) => SQL,
): Statement<Params, Row> {
  const query = withSharedParams(dialect.sqlToQuery(build(placeholders<Params>())));
  const run = perConnection(
    (db) => db._.session.prepareQuery(query, undefined, name, false) as Executable<{ rows: Row[] }>,
  );
  return async (db, params) => (await run(db, params)).rows;
}

/** `statement` for few rows of many columns, which cost the driver less as one JSON value each. */
export function wideStatement<Params extends object, Row>(
  name: string,
  build: (params: Placeholders<Params>) => SQL,
): Statement<Params, Row> {
  const run = statement<Params, { whole: Row }>(
    name,
    (params) => sql`select to_json(wide) as whole from (${build(params)}) wide`,
  );
  return async (db, params) => (await run(db, params)).map(({ whole }) => whole);
}

/** `statement` for Drizzle's query builder, which otherwise costs more than a simple query takes to run. */
export function prepared<Params extends object, Row>(
  name: string,
  build: (db: Db, params: Placeholders<Params>) => { prepare(name: string): Executable<Row[]> },
): Statement<Params, Row> {
  return perConnection((db) => build(db, placeholders<Params>()).prepare(name));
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
