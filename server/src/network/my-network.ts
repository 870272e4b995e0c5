import type { api, NetworkMember, Page, RouteReply, SearchQuery } from '@matchmaking/contract';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberWork } from '../members/member';
import { mapPage, pageFrom, readCursor } from '../platform/paging';
import { whileQuerying } from '../platform/work';
import { keepShown, linkedContacts, shownContacts, type ShownContact } from './shown-contacts';
import { addressBooks } from './tables';

/** `keys` are the numbers of one sync, in the order sent. */
export async function membersFound(
  work: MemberWork,
  keys: readonly string[],
): Promise<RouteReply<typeof api.syncContacts>> {
  const shown = await shownContacts(work);
  const userIds = new Map(shown.map(({ numberKey, userId }) => [numberKey, userId]));
  const found = keys.flatMap((key, position) => {
    const userId = userIds.get(key);
    return userId ? [{ position, userId }] : [];
  });
  return { memberCount: shown.length, found };
}

export async function networkSummary(work: MemberWork): Promise<RouteReply<typeof api.networkSummary>> {
  const { node } = work.member;
  const [book] = await work.db
    .select({ size: sql<number>`cardinality(${addressBooks.numberKeys})` })
    .from(addressBooks)
    .where(eq(addressBooks.node, node));
  const graph = await work.network();
  const [shown, reach] = await Promise.all([shownContacts(work), whileQuerying(() => graph.reachOf(node))]);
  return { contactCount: book?.size ?? 0, memberCount: shown.length, reach };
}

const placeByName = z.object({ name: z.string(), node: z.int() });
type PlaceByName = z.output<typeof placeByName>;

const collator = new Intl.Collator('en-IN');
const byName = (a: PlaceByName, b: PlaceByName): number =>
  collator.compare(a.name, b.name) || a.node - b.node;

export async function networkMembers(work: MemberWork, query: SearchQuery): Promise<Page<NetworkMember>> {
  const after = readCursor(work, query, placeByName);
  const search = query.search?.toLowerCase() ?? '';
  const waiting = (await linkedContacts(work))
    .filter(
      (contact) => contact.name.toLowerCase().includes(search) && (!after || byName(contact, after) > 0),
    )
    .sort(byName);

  const shown: ShownContact[] = [];
  for (let batch = 2 * (query.limit + 1); shown.length <= query.limit && waiting.length > 0; batch *= 2) {
    shown.push(...(await keepShown(work, waiting.splice(0, batch))));
  }
  const page = pageFrom(work, query, shown, ({ name, node }) => ({ name, node }));
  return mapPage(page, ({ userId, name, isBroker }) => ({ userId, name, isBroker }));
}
