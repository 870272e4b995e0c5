import { sql } from 'drizzle-orm';
import type { MemberWork } from '../members/member';
import { only, statement } from '../platform/database/statement';
import { blockBetween } from './predicates';

const blockedPair = statement<{ one: string; other: string }, { blocked: boolean }>(
  'blocked_pair',
  ({ one, other }) =>
    sql`select ${blockBetween(sql`array[${one}::uuid]`, sql`array[${other}::uuid]`)} as blocked`,
);

export async function isBlockedWith(work: MemberWork, numberKey: string): Promise<boolean> {
  return only(await blockedPair(work.db, { one: work.member.numberKey, other: numberKey })).blocked;
}
