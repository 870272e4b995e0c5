import { firstNameOf, type Conversation, type Page, type PageQuery } from '@matchmaking/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { actFor } from '../access/acting';
import { counterpartOf } from '../access/cards';
import { examine } from '../access/sight';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { prepared, type Placeholders } from '../platform/database/statement';
import { pageFrom, readCursor } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { profiles } from '../profiles/tables';
import { messageOf } from './messages';
import { withSides, writtenBy } from './sides';
import { conversations, messages } from './tables';

const LATEST_FIRST = [desc(conversations.lastActivityAt), desc(conversations.id)];

const placeInList = z.tuple([z.iso.datetime(), z.guid()]);

interface Choice {
  memberId: string;
  /** Each of these narrows the list when it is not null. */
  id: string | null;
  profileId: string | null;
  beforeAt: string | null;
  beforeId: string | null;
  count: number;
}

const threadsOf = prepared('threads_of_member', (db, choice: Placeholders<Choice>) => {
  const { memberId, id, profileId, beforeAt, beforeId, count } = choice;
  const { memberA, profileA, profileB, lastActivityAt } = conversations;
  const myProfileId = sql`case when ${memberA} = ${memberId} then ${profileA} else ${profileB} end`;
  const narrowed = sql`
    coalesce(${conversations.id} = ${id}, true)
    and (${profileId}::uuid is null or ${myProfileId} = ${profileId})
    and coalesce((${lastActivityAt}, ${conversations.id}) < (${beforeAt}::timestamptz, ${beforeId}::uuid), true)`;
  // Cut to the page first, so that the joins cost the same however many chats there are.
  const onPage = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(writtenBy(memberId), narrowed))
    .orderBy(...LATEST_FIRST)
    .limit(count);
  const lastSeq = sql`(select max(seq) from messages m where m.conversation_id = ${conversations.id})`;
  return db
    .select({
      thread: conversations,
      last: messages,
      broker: { userId: members.id, name: members.name },
      held: { name: profiles.displayName, relation: profiles.relation },
      // Outlives the profile, so that the app can still tell whose messages are whose.
      writtenAs: sql<string | null>`coalesce(${myProfileId}, (
        select m.sender_profile_id from messages m
        where m.sender_id = ${memberId} and m.conversation_id = ${conversations.id} limit 1))`,
    })
    .from(conversations)
    .leftJoin(messages, and(eq(messages.conversationId, conversations.id), eq(messages.seq, lastSeq)))
    .leftJoin(members, eq(members.id, conversations.brokerId))
    .leftJoin(profiles, and(eq(profiles.id, myProfileId), eq(profiles.holderId, memberId)))
    .where(sql`${conversations.id} = any(array${onPage})`)
    .orderBy(...LATEST_FIRST);
});

async function findConversations(
  work: MemberWork,
  choice: Partial<Choice> & { count: number },
): Promise<Conversation[]> {
  const { db, member } = work;
  const everything = { id: null, profileId: null, beforeAt: null, beforeId: null };
  const rows = await threadsOf(db, { ...everything, ...choice, memberId: member.id });
  const threads = rows.map((row) => ({ ...row, ...withSides(row.thread, member.id) }));
  const notHeld = threads.flatMap(({ mine, theirs, held }) => [
    theirs.profileId,
    held ? null : mine.profileId,
  ]);
  const sightings = await examine(
    work,
    notHeld.filter((id) => id !== null),
  );
  const cardOf = (id: string | null): Conversation['other'] => counterpartOf(work, sightings.get(id ?? ''));

  return threads.map(({ mine, theirs, held, last, ...thread }) => {
    const handedOver = cardOf(mine.profileId);
    const formerName = handedOver?.veiled === false ? handedOver.firstName : '';
    return {
      id: thread.id,
      state: thread.state === 'active' ? 'active' : 'closed',
      mine: {
        profileId: thread.writtenAs ?? '',
        firstName: held ? firstNameOf(held.name) : formerName,
        isSelf: held?.relation === 'self',
      },
      other: cardOf(theirs.profileId),
      otherProfileId: theirs.profileId,
      broker: thread.broker,
      continuesEarlier: thread.continuesEarlier,
      match: {
        mine: mine.confirmed,
        theirs: theirs.confirmed,
        matchedAt: thread.matchedAt?.toISOString() ?? null,
      },
      lastMessage: last && messageOf(last),
      unread: mine.unread,
      lastActivityAt: thread.lastActivityAt.toISOString(),
    };
  });
}

export async function listConversations(
  work: MemberWork,
  query: PageQuery,
  profileId: string | null = null,
): Promise<Page<Conversation>> {
  const [beforeAt, beforeId] = readCursor(work, query, placeInList) ?? [null, null];
  const found = await findConversations(work, { profileId, beforeAt, beforeId, count: query.limit + 1 });
  return pageFrom(work, query, found, ({ lastActivityAt, id }) => [lastActivityAt, id]);
}

export async function listProfileConversations(
  work: MemberWork,
  profileId: string,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const page = await listConversations(work, query, profileId);
  // A former holder keeps the threads that they wrote in; anyone else needs the right to answer.
  if (page.items.length === 0 && !query.cursor) await actFor(work, profileId, 'answer');
  return page;
}

export async function showConversation(work: MemberWork, id: string): Promise<Conversation> {
  const [conversation] = await findConversations(work, { id, count: 1 });
  if (!conversation) throw notFound();
  return conversation;
}
