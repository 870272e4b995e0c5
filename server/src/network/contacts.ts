import { daysAfter, LIMITS, type ContactSync } from '@matchmaking/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Member, MemberWork } from '../members/member';
import { members } from '../members/tables';
import { spend } from '../platform/allowance';
import { statement } from '../platform/database/statement';
import { refused, signedOut } from '../platform/refusal';
import type { Work } from '../platform/work';
import { addressBooks } from './tables';

// A sync looks for members and a sign-up looks for address books. Neither sees the other's uncommitted
// row, so they take turns: syncs share this lock, and a sign-up holds it alone.
const JOINING_LOCK = sql.raw('2, 0');
const lockForSync = statement<object, never>(
  'lock_for_sync',
  () => sql`select pg_advisory_xact_lock_shared(${JOINING_LOCK})`,
);
const lockForJoining = statement<object, never>(
  'lock_for_joining',
  () => sql`select pg_advisory_xact_lock(${JOINING_LOCK})`,
);

const heldKeys = statement<{ node: number }, { keys: string }>(
  'held_number_keys',
  ({ node }) => sql`select array_to_string(number_keys, ',') as keys from address_books where node = ${node}`,
);

const storeBook = statement<{ node: number; keys: string }, never>(
  'store_address_book',
  ({ node, keys }) => sql`
    with book as (
      insert into address_books (node, number_keys) values (${node}, ${keys}::text::uuid[])
      on conflict (node) do update set number_keys = excluded.number_keys
      returning node, number_keys
    )
    insert into saved_members (node, saved_nodes)
    select node, array(
      select m.node from members m where m.number_key = any(book.number_keys) and m.status <> 'deleted' order by 1
    ) from book
    on conflict (node) do update set saved_nodes = excluded.saved_nodes`,
);

const count = (amount: number): string => amount.toLocaleString('en-IN');

/** Also queues the member's own syncs behind one another, and behind their deletion. */
async function setLastSynced(work: MemberWork, lastSyncedAt: Date | null): Promise<void> {
  const updated = await work.db
    .update(members)
    .set({ lastSyncedAt })
    .where(and(eq(members.id, work.member.id), eq(members.status, 'active')))
    .returning({ id: members.id });
  if (updated.length === 0) throw signedOut();
}

async function spendOnNewNumbers(work: MemberWork, amount: number): Promise<void> {
  const { newContactsPerWindow: limit, newContactsWindowDays: days } = LIMITS;
  const bucket = `new contacts:${work.member.numberKey}`;
  if (await spend(work, { bucket, limit, amount, until: daysAfter(work.now, days) })) return;
  throw refused(
    'too_many_new_contacts',
    `At most ${count(limit)} new numbers can be synced in ${days} days. Your earlier contacts are unchanged.`,
  );
}

export async function saveContacts(
  work: MemberWork,
  keys: readonly string[],
  mode: ContactSync['mode'],
): Promise<void> {
  const { id, node, numberKey } = work.member;
  await lockForSync(work.db, {});
  await setLastSynced(work, work.now);

  const [book] = await heldKeys(work.db, { node });
  const held = new Set(book?.keys ? book.keys.split(',') : []);
  const kept = new Set(mode === 'add' ? [...held, ...keys] : keys);
  kept.delete(numberKey);
  if (kept.size > LIMITS.contacts) {
    throw refused(
      'too_many_contacts',
      `That would make more than ${count(LIMITS.contacts)} contacts, the most that can be kept. Your earlier contacts are unchanged.`,
    );
  }

  const added = [...kept].filter((key) => !held.has(key)).length;
  if (added === 0 && kept.size === held.size) return;
  if (added > 0) await spendOnNewNumbers(work, added);
  work.touch(id);
  await storeBook(work.db, { node, keys: `{${[...kept].join()}}` });
}

export async function eraseContacts(work: Work, { id, node }: Pick<Member, 'id' | 'node'>): Promise<void> {
  work.touch(id);
  await lockForSync(work.db, {});
  await work.db.delete(addressBooks).where(eq(addressBooks.node, node));
}

/** Leaves the member as they were before their first sync. */
export async function removeContacts(work: MemberWork): Promise<void> {
  await lockForSync(work.db, {});
  await setLastSynced(work, null);
  await eraseContacts(work, work.member);
}

const addToSavers = statement<{ node: number; numberKey: string }, { id: string }>(
  'add_to_savers',
  ({ node, numberKey }) => sql`
    update saved_members s set saved_nodes = s.saved_nodes || ${node}::int
    from address_books book join members m on m.node = book.node
    where book.number_keys @> array[${numberKey}::uuid] and s.node = book.node
    returning m.id`,
);

/** Links a member who was just inserted to all who saved their number earlier. */
export async function linkNewMember(
  work: Work,
  { id, node, numberKey }: Pick<Member, 'id' | 'node' | 'numberKey'>,
): Promise<void> {
  work.touch(id);
  await lockForJoining(work.db, {});
  for (const saver of await addToSavers(work.db, { node, numberKey })) work.touch(saver.id);
}
