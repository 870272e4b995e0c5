import type { NetworkMember } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { examine } from '../access/sight';
import type { MemberWork } from '../members/member';
import { anyOf, statement } from '../platform/database/statement';

export interface ShownContact extends NetworkMember {
  numberKey: string;
  node: number;
}

/** Asking for less is much quicker for someone with thousands of contacts. */
export interface ContactChoice {
  brokersOnly?: boolean;
  numberKey?: string;
  userId?: string;
}

export interface SavedMember extends ShownContact {
  isConnector: boolean;
}

const savedBy = statement<
  { node: number; brokersOnly: boolean; numberKey: string | null; userId: string | null },
  SavedMember
>(
  'saved_members_of',
  ({ node, brokersOnly, numberKey, userId }) => sql`
    select m.id as "userId", m.name, m.broker_mode as "isBroker", m.number_key as "numberKey", m.node,
      m.show_as_connector is true as "isConnector"
    from members m
    where m.node = any((select saved_nodes from saved_members where node = ${node})::int[])
      and (m.broker_mode or not ${brokersOnly})
      and m.number_key = coalesce(${numberKey}, m.number_key) and m.id = coalesce(${userId}, m.id)`,
);

const heldBy = statement<{ memberIds: string[] }, { id: string }>(
  'profiles_held_by',
  ({ memberIds }) =>
    sql`select id from profiles where holder_id = ${anyOf(memberIds)} and state <> 'removed'`,
);

/** The members whom the viewer saved and is linked to. Name none of them before `keepShown`. */
export async function linkedContacts(work: MemberWork, choice: ContactChoice = {}): Promise<SavedMember[]> {
  const { node } = work.member;
  const { brokersOnly = false, numberKey = null, userId = null } = choice;
  const linked = new Set((await work.network()).linksOf(node));
  const saved = await savedBy(work.db, { node, brokersOnly, numberKey, userId });
  return saved.filter((contact) => linked.has(contact.node));
}

/** Those who allow being a connector, or hold a profile that the viewer may see. */
export async function keepShown(work: MemberWork, contacts: SavedMember[]): Promise<ShownContact[]> {
  const memberIds = contacts.filter(({ isConnector }) => !isConnector).map(({ userId }) => userId);
  const held = memberIds.length > 0 ? await heldBy(work.db, { memberIds }) : [];
  const sightings = await examine(
    work,
    held.map(({ id }) => id),
  );
  const seen = new Set(
    [...sightings.values()].filter(({ sight }) => sight === 'full').map(({ holderId }) => holderId),
  );
  return contacts
    .filter(({ isConnector, userId }) => isConnector || seen.has(userId))
    .map(({ userId, name, isBroker, numberKey, node }) => ({ userId, name, isBroker, numberKey, node }));
}

/** The contacts whom the viewer may know to be members. Call it before any `touch`. */
export async function shownContacts(work: MemberWork, choice?: ContactChoice): Promise<ShownContact[]> {
  return keepShown(work, await linkedContacts(work, choice));
}
