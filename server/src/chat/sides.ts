import { and, eq, or, type Placeholder, type SQL } from 'drizzle-orm';
import type { MemberWork } from '../members/member';
import { prepared, type Statement } from '../platform/database/statement';
import { notFound, refused, type Refusal } from '../platform/refusal';
import { conversations, type ConversationRow } from './tables';

interface Side {
  letter: 'A' | 'B';
  memberId: string | null;
  profileId: string | null;
  confirmed: boolean;
  unread: number;
}

/** A conversation, seen from one of its two writers. */
export interface OwnThread extends ConversationRow {
  mine: Side;
  theirs: Side;
}

/** The conversations that a member writes in. Nobody else ever reads them, delegates included. */
export function writtenBy(memberId: string | Placeholder): SQL | undefined {
  return or(eq(conversations.memberA, memberId), eq(conversations.memberB, memberId));
}

export function withSides(thread: ConversationRow, memberId: string): OwnThread {
  const side = (letter: Side['letter']): Side => ({
    letter,
    memberId: thread[`member${letter}`],
    profileId: thread[`profile${letter}`],
    confirmed: thread[`confirmed${letter}At`] !== null,
    unread: thread[`unread${letter}`],
  });
  const isA = thread.memberA === memberId;
  return { ...thread, mine: side(isA ? 'A' : 'B'), theirs: side(isA ? 'B' : 'A') };
}

function threadQuery(lock: boolean): Statement<{ id: string; memberId: string }, ConversationRow> {
  return prepared(lock ? 'lock_own_thread' : 'own_thread', (db, { id, memberId }) => {
    const query = db
      .select()
      .from(conversations)
      .where(and(eq(conversations.id, id), writtenBy(memberId)));
    return lock ? query.for('no key update') : query;
  });
}

const readThread = threadQuery(false);
const lockThread = threadQuery(true);

/** With `lock`, sends and closings wait for this transaction. */
export async function ownThread(work: MemberWork, id: string, { lock = false } = {}): Promise<OwnThread> {
  const [thread] = await (lock ? lockThread : readThread)(work.db, { id, memberId: work.member.id });
  if (!thread) throw notFound();
  return withSides(thread, work.member.id);
}

/** The same words whatever closed it, so that a block is not revealed. */
export function threadClosed(): Refusal {
  return refused('conversation_closed', 'This conversation is closed.', { state: 'closed' });
}
