import { z } from 'zod';
import { TOPICS, type Route } from '../route';
import {
  byId,
  connection,
  counterpart,
  delegateRole,
  id,
  instant,
  note,
  pageOf,
  pageQuery,
  person,
  profileCard,
  searchQuery,
} from '../shapes';
import { answer, approachKind, approachState, outcome } from './approaches';
import { feedQuery } from './feed';
import { myProfile } from './profiles';

export const brokerRequestState = z.enum(['pending', 'vouched', 'declined', 'withdrawn', 'expired']);
export type BrokerRequestState = z.output<typeof brokerRequestState>;

const newBrokerRequest = z.object({
  profileId: id,
  targetProfileId: id,
  brokerUserId: id,
  note: note.optional(),
});
export type NewBrokerRequest = z.output<typeof newBrokerRequest>;

const brokerRequestRow = z.object({
  id: z.string(),
  state: brokerRequestState,
  broker: person,
  client: counterpart,
  /** Null for a broker who may not see the target, and so cannot vouch. */
  target: counterpart,
  /** For the broker alone; the target never sees it. */
  note: z.string().nullable(),
  createdAt: instant,
  expiresAt: instant.nullable(),
});
export type BrokerRequestRow = z.output<typeof brokerRequestRow>;

const clientRow = myProfile.extend({
  representationId: z.string(),
  age: z.int(),
  city: z.string(),
  waitingRequests: z.int(),
  openApproaches: z.int(),
});
export type ClientRow = z.output<typeof clientRow>;

const carriedTab = z.enum(['open', 'matched', 'finished']);
export type CarriedTab = z.output<typeof carriedTab>;

const carriedRow = z.object({
  id: z.string(),
  kind: approachKind,
  state: approachState,
  a: counterpart,
  b: counterpart,
  answerA: answer,
  answerB: answer,
  note: z.string().nullable(),
  createdAt: instant,
  expiresAt: instant.nullable(),
  matchedAt: instant.nullable(),
});
export type CarriedRow = z.output<typeof carriedRow>;

const suggestion = profileCard.extend({
  /** The broker holds both profiles, so one subject must claim theirs before they can be introduced. */
  sameHolder: z.boolean(),
});
export type Suggestion = z.output<typeof suggestion>;

const suggestionQuery = feedQuery.extend({ source: z.enum(['network', 'clients']).default('network') });
export type SuggestionQuery = z.output<typeof suggestionQuery>;

const profileBroker = person.extend({
  disabled: z.boolean(),
  represents: delegateRole.nullable(),
  inNetwork: z.boolean(),
  hasApproached: z.boolean(),
  /** The member may send them a request for this profile. */
  canAsk: z.boolean(),
  /** What disabling them would close. */
  pendingApproaches: z.int(),
  pendingRequests: z.int(),
});
export type ProfileBroker = z.output<typeof profileBroker>;

const brokerCard = person.extend({ ...connection.shape, matches: z.int(), memberSince: instant });
export type BrokerCard = z.output<typeof brokerCard>;

const requestMove = {
  method: 'POST',
  reply: z.object({ id: z.string(), state: brokerRequestState }),
  changes: ['approaches', 'feed', 'representation', 'me'],
} as const;
const disabling = {
  path: '/profiles/:id/disabled-brokers/:userId',
  params: byId.extend({ userId: id }),
  changes: TOPICS,
} as const;

export const brokerRoutes = {
  brokerSummary: {
    method: 'GET',
    path: '/broker',
    summary: "The figures on a broker's dashboard",
    reply: z.object({
      clients: z.int(),
      /** Requests to represent someone that are not answered yet. */
      invitesWaiting: z.int(),
      requestsWaiting: z.int(),
      openApproaches: z.int(),
      matches: z.int(),
      points: z.object({ available: z.int(), pending: z.int() }),
    }),
    topic: 'approaches',
  },
  brokerClients: {
    method: 'GET',
    path: '/broker/clients',
    summary: "A broker's clients: those who need attention first, then by name",
    query: searchQuery,
    reply: pageOf(clientRow),
    topic: 'approaches',
  },
  carriedApproaches: {
    method: 'GET',
    path: '/broker/approaches',
    summary: 'The introductions and interests that a broker carries, newest first',
    query: pageQuery.extend({ tab: carriedTab.default('open') }),
    reply: pageOf(carriedRow),
    topic: 'approaches',
  },
  waitingBrokerRequests: {
    method: 'GET',
    path: '/broker/requests',
    summary: 'The requests that wait for a broker, newest first',
    query: pageQuery,
    reply: pageOf(brokerRequestRow),
    topic: 'approaches',
  },
  suggestions: {
    method: 'GET',
    path: '/profiles/:id/suggestions',
    summary: "Those to whom a client can be introduced, from the broker's network or other clients",
    params: byId,
    query: suggestionQuery,
    reply: pageOf(suggestion),
    topic: 'feed',
  },
  askBroker: {
    ...requestMove,
    path: '/broker-requests',
    summary: 'Ask a broker for an introduction',
    body: newBrokerRequest,
  },
  sentBrokerRequests: {
    method: 'GET',
    path: '/profiles/:id/broker-requests',
    summary: "A profile's requests to brokers, newest first. A vouched one is an interest in Sent instead",
    params: byId,
    query: pageQuery,
    reply: pageOf(brokerRequestRow),
    topic: 'approaches',
  },
  vouchForRequest: {
    ...requestMove,
    path: '/broker-requests/:id/vouch',
    summary: 'Vouch for a request, which sends it as an interest that names the broker',
    params: byId,
    body: z.object({ vouched: z.boolean().optional(), note: note.optional() }),
    reply: outcome,
  },
  declineBrokerRequest: {
    ...requestMove,
    path: '/broker-requests/:id/decline',
    summary: 'Decline a request, as its broker',
    params: byId,
  },
  withdrawBrokerRequest: {
    ...requestMove,
    path: '/broker-requests/:id/withdraw',
    summary: 'Take back a request',
    params: byId,
  },
  profileBrokers: {
    method: 'GET',
    path: '/profiles/:id/brokers',
    summary: 'Everyone who represents a profile, has approached it for another, or brokers in the network',
    params: byId,
    query: searchQuery,
    reply: pageOf(profileBroker),
    topic: 'representation',
  },
  disableBroker: { ...disabling, method: 'PUT', summary: 'Turn a broker off for a profile' },
  enableBroker: { ...disabling, method: 'DELETE', summary: 'Turn a broker on again; nothing is revived' },
  brokerCard: {
    method: 'GET',
    path: '/brokers/:userId',
    summary: 'How the member knows a broker or helper. `via` names a profile that they represent',
    params: z.object({ userId: id }),
    query: z.object({ via: id.optional() }),
    reply: brokerCard,
    topic: 'representation',
  },
} as const satisfies Record<string, Route>;
