import type { api, InboxRow, InboxTab, Page, PageQuery, RouteReply } from '@matchmaking/contract';
import { and, desc, eq, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { actFor, seesWholeInbox, type Acting } from '../access/acting';
import { counterpartOf } from '../access/cards';
import { examine, type Sighting } from '../access/sight';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { only, prepared, statement, type Placeholders, type Statement } from '../platform/database/statement';
import { dayInIndia } from '../platform/india-day';
import { newestBefore } from '../platform/paging';
import { leftToday } from './daily-limit';
import { deadlineOf, isPending, shownState } from './lifecycle';
import { movesOn, sideOf } from './moves';
import { approaches, type Approach } from './tables';

interface Listed {
  seq: number;
  approach: Approach;
  carrierName: string | null;
  conversationId: string | null;
}

interface Reader {
  profileId: string;
  memberId: string;
  wholeInbox: boolean;
}

function readerOf({ member }: MemberWork, acting: Acting): Reader {
  return { profileId: acting.id, memberId: member.id, wholeInbox: seesWholeInbox(acting) };
}

function tabsOf({
  profileId,
  memberId,
  wholeInbox,
}: Placeholders<Reader>): Record<InboxTab, SQL | undefined> {
  const mayRead = or(sql`${wholeInbox}::boolean`, eq(approaches.carrierId, memberId));
  const asA = and(eq(approaches.profileA, profileId), not(approaches.hiddenFromA), mayRead);
  const asB = and(eq(approaches.profileB, profileId), not(approaches.hiddenFromB), mayRead);
  const interest = sql`${approaches.kind} = 'interest'`;
  return {
    received: and(interest, asB),
    sent: and(interest, asA),
    introductions: and(not(interest), or(asA, asB)),
  };
}

type TabPage = Reader & { before: number; count: number };

function rowsOf(tab: InboxTab): Statement<TabPage, Listed> {
  return prepared<TabPage, Listed>(`inbox_${tab}`, (db, page) =>
    db
      .select({
        seq: approaches.seq,
        approach: approaches,
        carrierName: members.name,
        conversationId: sql<string | null>`(
          select c.id from conversations c
          where c.approach_id = ${approaches.id} and ${page.memberId} in (c.member_a, c.member_b)
          order by c.state = 'active' desc, c.created_at desc limit 1)`,
      })
      .from(approaches)
      .leftJoin(members, eq(members.id, approaches.carrierId))
      .where(and(tabsOf(page)[tab], lt(approaches.seq, page.before)))
      .orderBy(desc(approaches.seq))
      .limit(page.count),
  );
}

const ROWS = { received: rowsOf('received'), sent: rowsOf('sent'), introductions: rowsOf('introductions') };

const pendingCounts = statement<Reader & { now: Date }, Record<InboxTab, number>>(
  'inbox_counts',
  (reader) => {
    const { profileId, now } = reader;
    const tabs = tabsOf(reader);
    const unanswered = sql`case when profile_a = ${profileId} then answer_a else answer_b end = 'pending'`;
    return sql`
    select count(*) filter (where ${tabs.received})::int as received,
      count(*) filter (where ${tabs.sent})::int as sent,
      count(*) filter (where ${tabs.introductions} and ${unanswered})::int as introductions
    from approaches where ${isPending(now)} and (profile_a = ${profileId} or profile_b = ${profileId})`;
  },
);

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
    otherProfileId: side === 'A' ? approach.profileB : approach.profileA,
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
  const page = await newestBefore(work, query, (window) =>
    ROWS[query.tab](work.db, { ...readerOf(work, acting), ...window }),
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
  const counts = await pendingCounts(work.db, { ...readerOf(work, acting), now: work.now });
  const left = await leftToday(work, acting);
  return {
    ...only(counts),
    interestsLeft: left.interest,
    introductionsLeft: left.introduction,
    resetsAt: dayInIndia(work).end.toISOString(),
  };
}
