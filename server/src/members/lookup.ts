import { and, eq, ne } from 'drizzle-orm';
import { lockNumbers } from '../access/locks';
import { notFound, signedOut } from '../platform/refusal';
import type { Work } from '../platform/work';
import type { MemberWork } from './member';
import { members } from './tables';

export type Account = typeof members.$inferSelect;

export async function accountOf(work: Work, memberId: string): Promise<Account> {
  const [account] = await work.db.select().from(members).where(eq(members.id, memberId));
  if (!account) throw notFound();
  return account;
}

/** The account that has the number now, suspended or not. */
export async function accountWithNumber(work: Work, numberKey: string): Promise<Account | undefined> {
  const [account] = await work.db
    .select()
    .from(members)
    .where(and(eq(members.numberKey, numberKey), ne(members.status, 'deleted')));
  return account;
}

/** Takes the member's lock, which covers every profile they hold, and reads the account under it. */
export async function lockAccount(work: Work, memberId: string): Promise<Account> {
  await lockNumbers(work, [(await accountOf(work, memberId)).numberKey]);
  return accountOf(work, memberId);
}

/** For a lock, ahead of any refusal: empty when there is no such member. */
export async function numberKeysOf(work: Work, memberId: string): Promise<string[]> {
  const found = await work.db
    .select({ key: members.numberKey })
    .from(members)
    .where(eq(members.id, memberId));
  return found.map(({ key }) => key);
}

/** For a write that starts something new, under the member's lock: they may have left since their token was read. */
export async function requireStillActive(work: MemberWork): Promise<void> {
  if ((await accountOf(work, work.member.id)).status !== 'active') throw signedOut();
}
