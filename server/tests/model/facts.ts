import { dateInIndia } from '@matchmaking/contract';
import type { Tables } from './tables';

function lookUpIn<Row extends { id: string }>(rows: Row[]) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id: string | null | undefined) => byId.get(id ?? '') as Row;
}

/** The stored rows, with their references followed and their deadlines applied. */
export function factsAt(now: Date, tables: Tables) {
  const books = new Map(tables.addressBooks.map((book) => [book.node, book.numberKeys]));
  const memberRows = tables.members.map((row) => ({
    ...row,
    isActive: row.status === 'active',
    saved: new Set(books.get(row.node)),
  }));
  const member = lookUpIn(memberRows);

  const profileRows = tables.profiles.map((row) => ({
    ...row,
    holder: member(row.holderId),
    isOwn: row.relation === 'self',
    numbers: [member(row.holderId).numberKey, row.subjectKey],
    /** Those whose blocks bind what it sees and sends. A member's do so only once they have claimed it. */
    actingNumbers: [member(row.holderId).numberKey, ...(row.awaitsSubject ? [] : [row.subjectKey])],
  }));
  const profile = lookUpIn(profileRows);

  const withDeadline = <Row extends { state: string; expiresAt: Date }>(row: Row) => ({
    ...row,
    state: row.state === 'pending' && row.expiresAt <= now ? 'expired' : row.state,
  });
  const approachRows = tables.approaches.map((row) => ({
    ...withDeadline(row),
    a: profile(row.profileA),
    b: profile(row.profileB),
  }));
  const approach = lookUpIn(approachRows);
  const conversationRows = tables.conversations.map((row) => ({
    ...row,
    a: profile(row.profileA),
    b: profile(row.profileB),
    origin: approach(row.approachId),
  }));

  return {
    ...tables,
    now,
    today: dateInIndia(now),
    member,
    profile,
    approach,
    conversation: lookUpIn(conversationRows),
    members: memberRows,
    activeMembers: memberRows.filter(({ isActive }) => isActive),
    profiles: profileRows,
    liveProfiles: profileRows.filter(({ state }) => state !== 'removed'),
    approaches: approachRows,
    conversations: conversationRows,
    blockedPairs: new Set(tables.blocks.map((row) => row.blockerKey + row.blockedKey)),
    requests: tables.requests.map(withDeadline),
  };
}

export type Facts = ReturnType<typeof factsAt>;
export type Member = Facts['members'][number];
export type Profile = Facts['profiles'][number];
export type Approach = Facts['approaches'][number];
export type Conversation = Facts['conversations'][number];
