import {
  ageOn,
  type api,
  type CarriedRow,
  type CarriedTab,
  type ClientRow,
  type Page,
  type PageQuery,
  type RouteReply,
  type SearchQuery,
} from '@matchmaking/contract';
import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { counterpartOf } from '../access/cards';
import { examine } from '../access/sight';
import { deadlineOf, isPending, shownState } from '../approaches/lifecycle';
import { approaches } from '../approaches/tables';
import { conversations } from '../chat/tables';
import type { MemberWork } from '../members/member';
import { statement } from '../platform/database/statement';
import { byOffset, mapPage, newestFirst } from '../platform/paging';
import { summarise } from '../profiles/mine';
import { outgoing } from '../representation/lists';
import { representations } from '../representation/tables';
import { balanceOf } from '../rewards/ledger';
import { matchCountOf } from './card';
import { waitingRequestCount } from './request-lists';

function carriedBy({ member }: MemberWork): SQL | undefined {
  return and(eq(approaches.carrierId, member.id), eq(approaches.vouched, true));
}

export async function summariseBrokering(work: MemberWork): Promise<RouteReply<typeof api.brokerSummary>> {
  const { db, member } = work;
  const asBroker = and(outgoing(work), eq(representations.role, 'broker'));
  const { available, pending } = await balanceOf(work, member.id);
  return {
    clients: await db.$count(representations, and(asBroker, eq(representations.state, 'active'))),
    invitesWaiting: await db.$count(representations, and(asBroker, eq(representations.state, 'requested'))),
    requestsWaiting: await waitingRequestCount(work),
    openApproaches: await db.$count(approaches, and(carriedBy(work), isPending(work.now))),
    matches: await matchCountOf(work, member.id),
    points: { available, pending },
  };
}

const clientsOf = statement<
  { brokerId: string; search: string; now: Date; offset: number; count: number },
  Pick<ClientRow, 'id' | 'representationId' | 'waitingRequests' | 'openApproaches'>
>(
  'clients_of_broker',
  ({ brokerId, search, now, offset, count }) => sql`
    with asked as (
      select profile_id, count(*)::int as waiting from broker_requests
      where broker_id = ${brokerId} and state = 'pending' and expires_at > ${now} group by 1
    ), carried as (
      select unnest(array[profile_a, profile_b]) as profile_id from approaches
      where carrier_id = ${brokerId} and state = 'pending' and expires_at > ${now}
    ), under_way as (
      select profile_id, count(*)::int as open from carried group by 1
    )
    select p.id, r.id as "representationId",
      coalesce(asked.waiting, 0) as "waitingRequests", coalesce(under_way.open, 0) as "openApproaches"
    from representations r
    join profiles p on p.id = r.profile_id
    left join asked using (profile_id) left join under_way using (profile_id) left join claims c using (profile_id)
    where r.delegate_id = ${brokerId} and r.state = 'active' and r.role = 'broker'
      and strpos(lower(p.display_name || ' ' || p.city), lower(${search})) > 0
    order by c.claimant_id is not null and p.holder_id = ${brokerId} desc, coalesce(asked.waiting, 0) desc,
      p.state = 'matched', lower(p.display_name), p.id
    offset ${offset} limit ${count}`,
);

export async function listClients(work: MemberWork, query: SearchQuery): Promise<Page<ClientRow>> {
  const page = await byOffset(work, query, (offset, count) =>
    clientsOf(work.db, {
      brokerId: work.member.id,
      search: query.search ?? '',
      now: work.now,
      offset,
      count,
    }),
  );
  const items = (await summarise(work, page.items)).map(({ row, profile, summary }) => ({
    ...row,
    ...summary,
    age: ageOn(profile.birthDate, work.today),
    city: profile.city,
  }));
  return { ...page, items };
}

export async function listCarried(
  work: MemberWork,
  query: PageQuery & { tab: CarriedTab },
): Promise<Page<CarriedRow>> {
  const matchedAt = sql`(select max(c.matched_at) from conversations c where c.approach_id = approaches.id)`;
  const tabs: Record<CarriedTab, SQL | undefined> = {
    open: isPending(work.now),
    matched: and(eq(approaches.state, 'accepted'), sql`${matchedAt} is not null`),
    finished: and(not(isPending(work.now)), sql`${matchedAt} is null`),
  };
  const page = await newestFirst(work, query, approaches.seq, (older, count) =>
    work.db
      .select({
        seq: approaches.seq,
        approach: approaches,
        matchedAt: sql`${matchedAt}`.mapWith(conversations.matchedAt),
      })
      .from(approaches)
      .where(and(carriedBy(work), tabs[query.tab], older))
      .orderBy(desc(approaches.seq))
      .limit(count),
  );
  const profiles = await examine(
    work,
    page.items.flatMap(({ approach }) => [approach.profileA, approach.profileB]),
  );
  return mapPage(page, ({ approach, matchedAt }) => ({
    id: approach.id,
    kind: approach.kind,
    state: shownState(work.now, approach),
    a: counterpartOf(work, profiles.get(approach.profileA)),
    b: counterpartOf(work, profiles.get(approach.profileB)),
    answerA: approach.answerA,
    answerB: approach.answerB,
    note: approach.note,
    createdAt: approach.createdAt.toISOString(),
    expiresAt: deadlineOf(work.now, approach),
    matchedAt: (matchedAt as Date | null)?.toISOString() ?? null,
  }));
}
