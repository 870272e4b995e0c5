import type { Page, Suggestion, SuggestionQuery } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { actFor, type Acting } from '../access/acting';
import { cardOf } from '../access/cards';
import { introductionRefusal } from '../access/contact';
import { examine, type Sighting } from '../access/sight';
import type { MemberWork } from '../members/member';
import { fitsFilters } from '../network/wish';
import { statement } from '../platform/database/statement';
import { mapPage, pageFrom, readCursor, wholeNumber } from '../platform/paging';
import { discover, wishOf } from './discovery';

/** Two profiles under one holder stay in, so that the composer can offer the way out. */
function suits(work: MemberWork, client: Acting, other: Sighting): boolean {
  if (other.myMark === 'not_interested' || other.awaitsSubject) return false;
  const refusal = introductionRefusal(work, client, other);
  return !refusal || refusal.code === 'same_holder';
}

const otherClients = statement<
  { brokerId: string; beforeSlot: number; seeking: string },
  Parameters<typeof fitsFilters>[1] & { id: string }
>(
  'other_clients',
  ({ brokerId, beforeSlot, seeking }) => sql`
    select p.id, p.birth_date::text as "birthDate", p.city, p.religion, p.mother_tongue as "motherTongue",
      p.community, p.marital_status as "maritalStatus"
    from representations r join profiles p on p.id = r.profile_id
    where r.delegate_id = ${brokerId} and r.state = 'active' and p.state = 'published'
      and p.slot < ${beforeSlot}::bigint and ${seeking} in ('anyone', p.gender::text)
    order by p.slot desc`,
);

async function amongClients(
  work: MemberWork,
  client: Acting,
  query: SuggestionQuery,
): Promise<Page<Sighting>> {
  const wish = wishOf(work, client, query);
  const beforeSlot = readCursor(work, query, wholeNumber) ?? Number.MAX_SAFE_INTEGER;
  const rows = await otherClients(work.db, { brokerId: work.member.id, beforeSlot, seeking: client.seeking });
  const waiting = rows.filter((row) => fitsFilters(wish, row)).map(({ id }) => id);

  const found: Sighting[] = [];
  for (let batch = query.limit + 1; found.length <= query.limit && waiting.length > 0; batch *= 2) {
    const ids = waiting.splice(0, batch);
    const profiles = await examine(work, ids, client);
    for (const other of ids.flatMap((id) => profiles.get(id) ?? [])) {
      const isAtDegree = query.degree === undefined || other.degree === query.degree;
      if (other.sight === 'full' && isAtDegree && suits(work, client, other)) found.push(other);
    }
  }
  return pageFrom(work, query, found, ({ slot }) => slot);
}

export async function suggestionsFor(
  work: MemberWork,
  clientId: string,
  query: SuggestionQuery,
): Promise<Page<Suggestion>> {
  const client = await actFor(work, clientId, 'introduce');
  // The policy would refuse each profile in turn, to the end of the network.
  if (client.state !== 'published' || client.disabledViewer) return { items: [], nextCursor: null };

  const belongs = (other: Sighting): boolean =>
    other.admitsViewer && other.subjectKey !== work.member.numberKey && suits(work, client, other);
  const page = await (query.source === 'clients'
    ? amongClients(work, client, query)
    : discover(work, { acting: client, wish: wishOf(work, client, query), query, belongs }));
  return mapPage(page, (other) => ({
    ...cardOf(work, other),
    sameHolder: other.holderId === client.holderId,
  }));
}
