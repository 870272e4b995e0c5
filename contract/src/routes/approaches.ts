import { z } from 'zod';
import type { Route } from '../route';
import { byId, counterpart, id, instant, note, pageOf, pageQuery, person } from '../shapes';

export const interestState = z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'expired']);
export type InterestState = z.output<typeof interestState>;

const introductionState = z.enum(['open', 'connected', 'closed']);
export const approachState = z.enum([...interestState.options, ...introductionState.options]);
export type ApproachState = z.output<typeof approachState>;

export const approachKind = z.enum(['interest', 'introduction']);
export type ApproachKind = z.output<typeof approachKind>;

export const answer = z.enum(['pending', 'accepted', 'declined']);
export type Answer = z.output<typeof answer>;

const newInterest = z.object({
  fromProfileId: id,
  toProfileId: id,
  note: note.optional(),
  vouched: z.boolean().optional(),
});
export type NewInterest = z.output<typeof newInterest>;

const newIntroduction = z.object({
  profileAId: id,
  profileBId: id,
  note: note.optional(),
  vouched: z.boolean().optional(),
});
export type NewIntroduction = z.output<typeof newIntroduction>;

const inboxTab = z.enum(['received', 'sent', 'introductions'], 'Choose received, sent or introductions.');
export type InboxTab = z.output<typeof inboxTab>;

const inboxRow = z.object({
  id: z.string(),
  kind: approachKind,
  state: approachState,
  other: counterpart,
  /** For reporting or blocking someone who can no longer be seen. */
  otherProfileId: z.string(),
  note: z.string().nullable(),
  /** The broker who vouches for it. */
  broker: person.nullable(),
  /** The helper who sent it for the profile. */
  helper: person.nullable(),
  myAnswer: answer,
  /** The other side has accepted an introduction that is still open. Their decline is never told. */
  otherAccepted: z.boolean(),
  createdAt: instant,
  /** Null once it is finished. */
  expiresAt: instant.nullable(),
  conversationId: z.string().nullable(),
  actions: z.array(z.enum(['accept', 'decline', 'withdraw'])),
});
export type InboxRow = z.output<typeof inboxRow>;

export const outcome = z.object({
  id: z.string(),
  state: approachState,
  conversationId: z.string().nullable(),
});
export type Outcome = z.output<typeof outcome>;

const moves = { method: 'POST', reply: outcome, changes: ['approaches', 'feed', 'chats', 'me'] } as const;
const side = z.object({ profileId: id });

export const approachRoutes = {
  sendInterest: { ...moves, path: '/interests', summary: 'Send an interest', body: newInterest },
  acceptInterest: { ...moves, path: '/interests/:id/accept', summary: 'Accept an interest', params: byId },
  declineInterest: { ...moves, path: '/interests/:id/decline', summary: 'Decline an interest', params: byId },
  withdrawInterest: {
    ...moves,
    path: '/interests/:id/withdraw',
    summary: 'Withdraw an interest',
    params: byId,
  },
  introduce: {
    ...moves,
    path: '/introductions',
    summary: 'Introduce a client (A) to another profile (B), vouching for it',
    body: newIntroduction,
  },
  acceptIntroduction: {
    ...moves,
    path: '/introductions/:id/accept',
    summary: 'Accept an introduction for one side',
    params: byId,
    body: side,
  },
  declineIntroduction: {
    ...moves,
    path: '/introductions/:id/decline',
    summary: 'Decline an introduction for one side',
    params: byId,
    body: side,
  },
  withdrawIntroduction: {
    ...moves,
    path: '/introductions/:id/withdraw',
    summary: 'Withdraw an introduction, as its broker',
    params: byId,
  },
  inbox: {
    method: 'GET',
    path: '/profiles/:id/inbox',
    summary: "One tab of a profile's inbox, newest first",
    params: byId,
    query: pageQuery.extend({ tab: inboxTab.default('received') }),
    reply: pageOf(inboxRow),
    topic: 'approaches',
  },
  inboxCounts: {
    method: 'GET',
    path: '/profiles/:id/inbox/counts',
    summary: 'What is pending in each tab, and what may still be sent today',
    params: byId,
    reply: z.object({
      received: z.int(),
      sent: z.int(),
      /** Those that still wait for this profile's answer. */
      introductions: z.int(),
      interestsLeft: z.int(),
      introductionsLeft: z.int(),
      resetsAt: instant,
    }),
    topic: 'approaches',
  },
} as const satisfies Record<string, Route>;
