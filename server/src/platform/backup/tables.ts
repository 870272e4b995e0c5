import { join } from 'node:path';
import type { Database } from '../database/database';
import { copySession, type CopySession } from './table-copy';

/** Where each sequence stands. They are not read off the rows, since an erased member's number is never reused. */
export type Sequences = Record<string, string>;

/** `target` names the columns, because a generated one cannot be copied. */
async function listTables(session: CopySession): Promise<{ name: string; target: string }[]> {
  const { rows } = await session.query<{ name: string; target: string }>(`
    select c.relname as name, format('%I (%s)', c.relname, string_agg(quote_ident(attname), ', ' order by attname)) as target
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by c.relname order by c.relname`);
  return rows;
}

export function dumpTables(database: Database, folder: string): Promise<Sequences> {
  return copySession(database, async (session) => {
    for (const { name, target } of await listTables(session))
      await session.copyOut(target, join(folder, name));
    const { rows } = await session.query<{ name: string; last: string }>(`
      select sequencename as name, last_value::text as last from pg_sequences
      where schemaname = 'public' and last_value is not null`);
    return Object.fromEntries(rows.map(({ name, last }) => [name, last]));
  });
}

/** All or nothing. Foreign keys are lifted meanwhile, and checked as they are put back. */
export function loadTables(database: Database, folder: string, sequences: Sequences): Promise<void> {
  return copySession(database, async (session) => {
    const { rows: foreignKeys } = await session.query<{ lift: string; restore: string }>(`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
    for (const { lift } of foreignKeys) await session.query(lift);
    for (const { name, target } of await listTables(session))
      await session.copyIn(target, join(folder, name));
    for (const { restore } of foreignKeys) await session.query(restore);
    for (const [name, last] of Object.entries(sequences)) {
      await session.query('select setval(quote_ident($1)::regclass, $2::text::bigint)', [name, last]);
    }
    await session.query('analyze');
  });
}
