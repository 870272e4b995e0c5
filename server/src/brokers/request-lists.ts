import type { BrokerRequestRow, Page, PageQuery } from '@matchmaking/contract';
import { and, desc, eq, gt, ne, not, type SQL } from 'drizzle-orm';
import { actFor, seesWholeInbox, type Acting } from '../access/acting';
import { counterpartOf } from '../access/cards';
import { keptFromDelegate } from '../access/predicates';
import { examine } from '../access/sight';
import { deadlineOf, stateAt } from '../approaches/lifecycle';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { mapPage, newestFirst } from '../platform/paging';
import { brokerRequests } from './tables';

async function listRequests(
  work: MemberWork,
  query: PageQuery,
  which: SQL | undefined,
  acting?: Acting,
): Promise<Page<BrokerRequestRow>> {
  const page = await newestFirst(work, query, brokerRequests.seq, (older, count) =>
    work.db
      .select({
        seq: brokerRequests.seq,
        request: brokerRequests,
        broker: { userId: members.id, name: members.name },
      })
      .from(brokerRequests)
      .innerJoin(members, and(eq(members.id, brokerRequests.brokerId), ne(members.status, 'deleted')))
      .where(and(which, eq(brokerRequests.hidden, false), older))
      .orderBy(desc(brokerRequests.seq))
      .limit(count),
  );
  const ids = page.items.flatMap(({ request }) => [request.profileId, request.targetId]);
  const profiles = await examine(work, ids, acting);
  return mapPage(page, ({ request, broker }) => {
    const target = counterpartOf(work, profiles.get(request.targetId));
    return {
      id: request.id,
      state: stateAt(work.now, request),
      broker,
      client: counterpartOf(work, profiles.get(request.profileId)),
      target,
      // The note may name a target whom this reader may not see.
      note: target ? request.note : null,
      createdAt: request.createdAt.toISOString(),
      expiresAt: deadlineOf(work.now, request),
    };
  });
}

function waitingFor({ member, now }: MemberWork): SQL | undefined {
  return and(
    eq(brokerRequests.brokerId, member.id),
    eq(brokerRequests.state, 'pending'),
    gt(brokerRequests.expiresAt, now),
    not(keptFromDelegate(brokerRequests.profileId, member.id)),
  );
}

export function listWaitingRequests(work: MemberWork, query: PageQuery): Promise<Page<BrokerRequestRow>> {
  return listRequests(work, query, waitingFor(work));
}

export async function waitingRequestCount(work: MemberWork): Promise<number> {
  return work.db.$count(brokerRequests, waitingFor(work));
}

export async function listSentRequests(
  work: MemberWork,
  id: string,
  query: PageQuery,
): Promise<Page<BrokerRequestRow>> {
  const acting = await actFor(work, id, 'browse');
  const which = and(
    eq(brokerRequests.profileId, id),
    ne(brokerRequests.state, 'vouched'),
    seesWholeInbox(acting) ? undefined : eq(brokerRequests.brokerId, work.member.id),
  );
  return listRequests(work, query, which, acting);
}
