import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Route } from '../route';
import {
  byId,
  degree,
  id,
  maritalStatus,
  pageOf,
  pageQuery,
  profileCard,
  standing,
  wholeNumber,
} from '../shapes';
import { line } from '../text';

const age = wholeNumber('An age', LIMITS.adultAge, LIMITS.oldestAge);

export const feedFilters = z
  .object({
    ageMin: age,
    ageMax: age,
    city: line('The city', LIMITS.termLength),
    religion: line('The religion', LIMITS.termLength),
    motherTongue: line('The mother tongue', LIMITS.termLength),
    community: line('The community', LIMITS.termLength),
    maritalStatus,
    /** Exactly this degree. */
    degree: wholeNumber('The degree', 1, LIMITS.maxDegree),
  })
  .partial();
export type FeedFilters = z.output<typeof feedFilters>;

export const feedQuery = pageQuery.extend(feedFilters.shape);
export type FeedQuery = z.output<typeof feedQuery>;

const feedCard = profileCard.extend({ degree, connectorCount: z.int(), standing });
export type FeedCard = z.output<typeof feedCard>;

/** `family` hides two profiles from each other; `not_interested` hides one way. All are private. */
export const markKind = z.enum(['shortlist', 'not_interested', 'family']);
export type MarkKind = z.output<typeof markKind>;

const markParams = byId.extend({ kind: markKind, targetId: id });

export const feedRoutes = {
  feed: {
    method: 'GET',
    path: '/profiles/:id/feed',
    summary: 'Matches from the network: nearer degrees first, then stronger ties',
    params: byId,
    query: feedQuery,
    reply: pageOf(feedCard),
    topic: 'feed',
  },
  marks: {
    method: 'GET',
    path: '/profiles/:id/marks/:kind',
    summary: 'The marked profiles that can still be seen, newest first',
    params: byId.extend({ kind: markKind }),
    query: pageQuery,
    reply: pageOf(profileCard),
    topic: 'feed',
  },
  setMark: {
    method: 'PUT',
    path: '/profiles/:id/marks/:kind/:targetId',
    summary: 'Mark a profile, in place of any earlier mark',
    params: markParams,
    changes: ['feed'],
  },
  clearMark: {
    method: 'DELETE',
    path: '/profiles/:id/marks/:kind/:targetId',
    summary: 'Undo a mark',
    params: markParams,
    changes: ['feed'],
  },
} as const satisfies Record<string, Route>;
