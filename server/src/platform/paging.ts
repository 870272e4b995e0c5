import type { Page, PageQuery } from '@matchmaking/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from './refusal';
import type { Work } from './work';

export const wholeNumber = z.int().nonnegative();

/** Cursors are sealed: positions and scores would tell a client about rows that it may not see. */
function writeCursor(work: Work, position: unknown): string {
  return work.services.secrets.seal(JSON.stringify({ position }));
}

export function readCursor<Position>(
  work: Work,
  { cursor }: PageQuery,
  shape: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse((JSON.parse(work.services.secrets.open(cursor)) as { position: unknown }).position);
  } catch {
    throw invalid('cursor', 'This list has moved on. Refresh it to start again.');
  }
}

/** A page from rows that were fetched with `limit + 1`. */
export function pageFrom<Row>(
  work: Work,
  { limit }: PageQuery,
  rows: Row[],
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? writeCursor(work, positionOf(last)) : null };
}

/** Pages a newest-first list. `fetch` applies the condition, orders by `seq` descending, and takes `count`. */
export function newestFirst<Row extends { seq: number }>(
  work: Work,
  query: PageQuery,
  seq: Column,
  fetch: (olderThanCursor: SQL, count: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  return newestBefore(work, query, ({ before, count }) => fetch(sql`${seq} < ${before}::bigint`, count));
}

/** `newestFirst` for a prepared query, which takes the rows whose `seq` is below `before`. */
export async function newestBefore<Row extends { seq: number }>(
  work: Work,
  query: PageQuery,
  fetch: (window: { before: number; count: number }) => Promise<Row[]>,
): Promise<Page<Row>> {
  const before = readCursor(work, query, wholeNumber) ?? Number.MAX_SAFE_INTEGER;
  return pageFrom(work, query, await fetch({ before, count: query.limit + 1 }), (row) => row.seq);
}

/** Pages a list whose order changes as it is used, so that no key marks a place in it. */
export async function byOffset<Row>(
  work: Work,
  query: PageQuery,
  fetch: (offset: number, count: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const offset = readCursor(work, query, wholeNumber) ?? 0;
  return pageFrom(work, query, await fetch(offset, query.limit + 1), () => offset + query.limit);
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}
