import { sql } from 'drizzle-orm';
import { members } from '../../src/members/tables';
import { transact } from '../../src/platform/work';
import type { World } from '../support';

/** Returns a function that puts the rows and photos back as they are now, far faster than building them again. */
export async function checkpoint({ services }: World) {
  const { database, photos } = services;
  const { rows } = (await database.db.execute(sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not in ('network_version', 'network_changes')`)) as {
    rows: { name: string }[];
  };
  const forEveryTable = (clause: (name: string) => string) => rows.map(({ name }) => clause(name)).join();
  // Foreign keys are checked when a statement ends, so one statement needs no order among the tables.
  const atOnce = (change: (name: string) => string) =>
    sql.raw(`with ${forEveryTable((name) => `changed_${name} as (${change(name)})`)} select`);

  await database.db.execute(sql`create schema saved`);
  for (const { name } of rows)
    await database.db.execute(sql.raw(`create table saved.${name} as table ${name}`));
  const files = new Map<string, Buffer>();
  for await (const name of photos.names()) files.set(name, (await photos.get(name)) as Buffer);

  return async () => {
    await transact(services, async ({ db, touch }) => {
      await db.execute(atOnce((name) => `delete from ${name}`));
      await db.execute(atOnce((name) => `insert into ${name} overriding system value table saved.${name}`));
      touch(...(await db.select().from(members)).map(({ id }) => id));
    });
    for (const [name, bytes] of files) if (!(await photos.get(name))) await photos.put(name, bytes);
  };
}
