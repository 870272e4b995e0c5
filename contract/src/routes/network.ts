import { z } from 'zod';
import { LIMITS } from '../limits';
import { numberHash } from '../phone';
import type { Route } from '../route';
import { pageOf, person, searchQuery } from '../shapes';

const tooManyContacts = `That is more than ${LIMITS.contacts.toLocaleString('en-IN')} numbers, the most that can be synced. Your earlier contacts are unchanged.`;

const contactSync = z.object({
  // The length is checked first, so that an oversized list is not read.
  hashes: z
    .array(z.unknown(), 'A list of hashed numbers is needed.')
    .max(LIMITS.contacts, tooManyContacts)
    .pipe(z.array(numberHash)),
  mode: z.enum(['replace', 'add']).default('replace'),
});
export type ContactSync = z.output<typeof contactSync>;

const networkMember = person.extend({ isBroker: z.boolean() });
export type NetworkMember = z.output<typeof networkMember>;

export const networkRoutes = {
  syncContacts: {
    method: 'POST',
    path: '/contacts/sync',
    summary: "Replace or add to the member's contacts",
    body: contactSync,
    reply: z.object({
      /** Among all of the member's contacts, not only these. */
      memberCount: z.int(),
      /** Which of `hashes` are those members, so that the device can show the names it saved. */
      found: z.array(z.object({ position: z.int(), userId: z.string() })),
    }),
    changes: ['me', 'network', 'feed', 'representation'],
  },
  removeContacts: {
    method: 'DELETE',
    path: '/contacts',
    summary: "Erase the member's contacts",
    changes: ['me', 'network', 'feed', 'representation'],
  },
  networkSummary: {
    method: 'GET',
    path: '/network',
    summary: 'How far the network reaches',
    reply: z.object({
      contactCount: z.int(),
      memberCount: z.int(),
      /** Members at exactly each degree. */
      reach: z.object({ first: z.int(), second: z.int(), third: z.int() }),
    }),
    topic: 'network',
  },
  networkMembers: {
    method: 'GET',
    path: '/network/members',
    summary: 'The contacts who are members and can be shown as such',
    query: searchQuery,
    reply: pageOf(networkMember),
    topic: 'network',
  },
} as const satisfies Record<string, Route>;
