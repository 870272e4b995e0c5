import type { api, InboxRow, InboxTab, Page, PageQuery, RouteReply } from '@matchmaking/contract';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { actFor, seesWholeInbox, type Acting } from '../access/acting';
import { counterpartOf } from '../access/cards';
import { examine, type Sighting } from '../access/sight';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { only } from '../platform/database/statement';
import { dayInIndia } from '../platform/india-day';
import { newestFirst } from '../platform/paging';
import { leftToday } from './daily-limit';
import { isPending, shownState, stateAt } from './lifecycle';
import { movesOn, sideOf } from './moves';
import { approaches, type Approach } from './tables';

interface Listed {
  seq: number;
  approach: Approach;
  carrierName: string | null;
  conversationId: string | null;
}

function tabsOf(work: MemberWork, acting: Acting): Record<InboxTab, SQL | undefined> {
  const carried = seesWholeInbox(acting) ? undefined : eq(approaches.carrierId, work.member.id);
  const asA = and(eq(approaches.profileA, acting.id), eq(approaches.hiddenFromA, false), carried);
  const asB = and(eq(approaches.profileB, acting.id), eq(approaches.hiddenFromB, false), carried);
  const interest = eq(approaches.kind, 'interest');
  return {
    received: and(interest, asB),
    sent: and(interest, asA),
    introductions: and(eq(approaches.kind, 'introduction'), or(asA, asB)),
  };
}

/** When it is pending, the instant at which it expires. */
export function deadlineOf(now: Date, row: { state: string; expiresAt: Date }): string | null {
  return stateAt(now, row) === 'pending' ? row.expiresAt.toISOString() : null;
}

function present(work: MemberWork, acting: Acting, listed: Listed, other: Sighting | undefined): InboxRow {
  const { approach, carrierName, conversationId } = listed;
  const side = sideOf(approach, acting.id);
  const state = shownState(work.now, approach);
  const carrier =
    approach.carrierId && carrierName ? { userId: approach.carrierId, name: carrierName } : null;
  const isOwnNote = approach.carrierId === work.member.id || (side === 'A' && !approach.vouched);
  return {
    id: approach.id,
    kind: approach.kind,
    state,
    other: counterpartOf(work, other),
    // A note can name the person whom a veil hides.
    note: isOwnNote || other?.sight === 'full' ? approach.note : null,
    broker: approach.vouched ? carrier : null,
    helper: approach.vouched ? null : carrier,
    myAnswer: approach[`answer${side}`],
    otherAccepted: state === 'open' && approach[side === 'A' ? 'answerB' : 'answerA'] === 'accepted',
    createdAt: approach.createdAt.toISOString(),
    expiresAt: deadlineOf(work.now, approach),
    conversationId: acting.role === 'holder' ? conversationId : null,
    actions: movesOn(work, acting, approach),
  };
}

export async function readInbox(
  work: MemberWork,
  id: string,
  query: PageQuery & { tab: InboxTab },
): Promise<Page<InboxRow>> {
  const acting = await actFor(work, id, 'browse');
  const page = await newestFirst<Listed>(work, query, approaches.seq, (older, count) =>
    work.db
      .select({
        seq: approaches.seq,
        approach: approaches,
        carrierName: members.name,
        conversationId: sql<string | null>`(
          select c.id from conversations c
          where c.approach_id = ${approaches.id} and ${work.member.id} in (c.member_a, c.member_b)
          order by c.state = 'active' desc, c.created_at desc limit 1)`,
      })
      .from(approaches)
      .leftJoin(members, and(eq(members.id, approaches.carrierId), sql`${members.status} <> 'deleted'`))
      .where(and(tabsOf(work, acting)[query.tab], older))
      .orderBy(desc(approaches.seq))
      .limit(count),
  );
  const otherId = ({ approach }: Listed): string =>
    approach.profileA === id ? approach.profileB : approach.profileA;
  const others = await examine(work, page.items.map(otherId), acting);
  const items = page.items
    .map((listed) => ({ listed, other: others.get(otherId(listed)) }))
    .filter(({ other }) => !other?.blocksViewer)
    .map(({ listed, other }) => present(work, acting, listed, other));
  return { items, nextCursor: page.nextCursor };
}

export async function countInbox(work: MemberWork, id: string): Promise<RouteReply<typeof api.inboxCounts>> {
  const acting = await actFor(work, id, 'browse');
  const tabs = tabsOf(work, acting);
  const countOf = (which: SQL | undefined): SQL<number> => sql`count(*) filter (where ${which})::int`;
  const unanswered = sql`case when profile_a = ${id} then answer_a else answer_b end = 'pending'`;
  const counts = await work.db
    .select({
      received: countOf(tabs.received),
      sent: countOf(tabs.sent),
      introductions: countOf(and(tabs.introductions, unanswered)),
    })
    .from(approaches)
    .where(and(isPending(work.now), or(eq(approaches.profileA, id), eq(approaches.profileB, id))));
  const left = await leftToday(work, acting);
  return {
    ...only(counts),
    interestsLeft: left.interest,
    introductionsLeft: left.introduction,
    resetsAt: dayInIndia(work).end.toISOString(),
  };
}
