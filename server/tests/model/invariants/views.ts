import { api, type Route } from '@matchmaking/contract';
import type { Approach, Facts, Member, Profile } from '../facts';
import { connectorsOf, degreeOf } from '../oracle/network';
import { balanceOf } from '../oracle/points';
import { isShutOut, roleOf } from '../oracle/roles';
import { eligibleForFeed, isShownContact, sidesSeenBy, sightOf } from '../oracle/sight';

/** Reads a route as the viewer: the status of a refusal, or else the body, with a list's pages joined. */
export type Reader = (
  route: Route,
  params?: object,
  query?: object,
) => Promise<ReturnType<typeof JSON.parse>>;

/** Something that a member can look at, and what the oracle says they will find. */
export interface View {
  name: string;
  expected: unknown;
  read(get: Reader): Promise<unknown>;
}

const byFirst = (rows: unknown[][]) =>
  rows.toSorted((one, other) => String(one[0]).localeCompare(String(other[0])));

function feed(facts: Facts, viewer: Member, acting: Profile): View {
  const cards = eligibleForFeed(facts, viewer, acting).map(({ displayName, holder }) => [
    displayName,
    degreeOf(facts, viewer, holder),
    connectorsOf(facts, viewer, holder).length,
  ]);
  return {
    name: `the feed of ${acting.displayName}`,
    expected: { cards: byFirst(cards), degrees: cards.map(([, degree]) => degree).sort() },
    async read(get) {
      const items = await get(api.feed, { id: acting.id }, { limit: 4 });
      return {
        cards: byFirst(
          items.map(({ firstName, degree, connectorCount }) => [firstName, degree, connectorCount]),
        ),
        degrees: items.map(({ degree }) => degree),
      };
    },
  };
}

function detail(facts: Facts, viewer: Member, profile: Profile): View {
  const [photoId] = profile.photoIds;
  const connectors = connectorsOf(facts, viewer, profile.holder).length;
  const isSeen = sightOf(facts, viewer, profile) === 'full';
  return {
    name: profile.displayName,
    expected: [
      isSeen ? [degreeOf(facts, viewer, profile.holder), connectors] : 404,
      photoId && (isSeen || 404),
    ],
    async read(get) {
      const reply = await get(api.profile, { id: profile.id });
      const photo = photoId && ((await get(api.photo, { photoId }, { size: 'thumb' })) ?? true);
      return [reply.id ? [reply.degree, reply.connectorCount] : reply, photo];
    },
  };
}

function shownState({ kind, state }: Approach) {
  if (kind === 'interest') return state;
  return { pending: 'open', accepted: 'connected' }[state] ?? 'closed';
}

function inbox(facts: Facts, viewer: Member, acting: Profile, tab: string): View {
  const tabOf = ({ kind, a }: Approach) =>
    kind === 'introduction' ? 'introductions' : a === acting ? 'sent' : 'received';
  const rows = facts.approaches
    .filter((row) => (row.a === acting || row.b === acting) && tabOf(row) === tab)
    .filter((row) => sidesSeenBy(facts, viewer, row).some(({ profile }) => profile === acting))
    .map((row) => ({ row, other: row.a === acting ? row.b : row.a }))
    .filter(({ other }) => other.state === 'removed' || !isShutOut(facts, viewer, other));
  return {
    name: `the ${tab} of ${acting.displayName}`,
    expected: rows
      .map(({ row }) => [row.id, shownState(row), (row.vouched && row.carrierId) || null])
      .reverse(),
    read: async (get) =>
      (await get(api.inbox, { id: acting.id }, { tab })).map(({ id, state, broker }) => [
        id,
        state,
        broker?.userId ?? null,
      ]),
  };
}

function chats(facts: Facts, viewer: Member): View[] {
  const isTheirs = ({ memberA, memberB }: Facts['conversations'][number]) =>
    [memberA, memberB].includes(viewer.id);
  const list: View = {
    name: 'their chats',
    expected: byFirst(
      facts.conversations
        .filter(isTheirs)
        .map(({ id, state }) => [id, state === 'active' ? state : 'closed']),
    ),
    read: async (get) => byFirst((await get(api.conversations)).map(({ id, state }) => [id, state])),
  };
  const isNear = ({ a, b }: Facts['conversations'][number]) =>
    [a, b].some((side) => side && roleOf(facts, viewer, side));
  const threads = facts.conversations
    .filter((thread) => isTheirs(thread) || isNear(thread))
    .map((thread): View => {
      const written = facts.messages.filter(({ conversationId }) => conversationId === thread.id);
      return {
        name: `the messages of ${thread.id}`,
        expected: isTheirs(thread) ? written.map(({ body }) => body).reverse() : 404,
        async read(get) {
          const reply = await get(api.messages, { id: thread.id });
          return reply.map?.(({ body }) => body) ?? reply;
        },
      };
    });
  return [list, ...threads];
}

function network(facts: Facts, viewer: Member): View {
  return {
    name: 'their network',
    expected: facts.members
      .filter((member) => isShownContact(facts, viewer, member))
      .map(({ name }) => name)
      .sort(),
    read: async (get) => (await get(api.networkMembers)).map(({ name }) => name).sort(),
  };
}

function points(facts: Facts, viewer: Member): View {
  const { available, pending } = balanceOf(facts, viewer);
  return {
    name: 'their points',
    expected: { available, pending, ledgerSum: available + pending },
    async read(get) {
      const { available, pending } = await get(api.rewards);
      return {
        available,
        pending,
        ledgerSum: (await get(api.ledger)).reduce((sum, { delta }) => sum + delta, 0),
      };
    },
  };
}

/** A reply that is only searched for leaks. */
function glance(route: Route, params?: object, query?: object): View {
  return {
    name: `${route.path} ${JSON.stringify([params, query])}`,
    expected: undefined,
    read: (get) => get(route, params, query).then(() => undefined),
  };
}

const actingProfilesOf = (facts: Facts, viewer: Member) =>
  facts.liveProfiles.filter((row) => roleOf(facts, viewer, row));

export function viewsOf(facts: Facts, viewer: Member): View[] {
  return [
    ...actingProfilesOf(facts, viewer).flatMap((acting) => [
      feed(facts, viewer, acting),
      ...['received', 'sent', 'introductions'].map((tab) => inbox(facts, viewer, acting, tab)),
    ]),
    ...facts.profiles.map((profile) => detail(facts, viewer, profile)),
    ...chats(facts, viewer),
    network(facts, viewer),
    points(facts, viewer),
  ];
}

export function glancesOf(facts: Facts, viewer: Member): View[] {
  const lists = [
    api.myProfiles,
    api.representations,
    api.claims,
    api.blocks,
    api.brokerClients,
    api.waitingBrokerRequests,
  ];
  return [
    ...lists.map((route) => glance(route)),
    ...['open', 'matched', 'finished'].map((tab) => glance(api.carriedApproaches, {}, { tab })),
    ...actingProfilesOf(facts, viewer).flatMap(({ id }) => [
      ...[api.managedProfile, api.sentBrokerRequests, api.profileBrokers].map((route) =>
        glance(route, { id }),
      ),
      ...['network', 'clients'].map((source) => glance(api.suggestions, { id }, { source })),
      ...['shortlist', 'not_interested', 'family'].map((kind) => glance(api.marks, { id, kind })),
    ]),
  ];
}
