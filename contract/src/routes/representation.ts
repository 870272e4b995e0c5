import { z } from 'zod';
import { numberHash } from '../phone';
import { TOPICS, type Route } from '../route';
import { byId, delegateRole, id, instant, pageOf, pageQuery, person, relation } from '../shapes';

export const representationState = z.enum(['requested', 'active', 'declined', 'revoked']);
export type RepresentationState = z.output<typeof representationState>;

const representationRow = z.object({
  id: z.string(),
  state: representationState,
  role: delegateRole,
  /** `incoming`: someone represents, or asks to represent, a profile of mine. */
  direction: z.enum(['incoming', 'outgoing']),
  delegate: person,
  /** Null until approved; and for the delegate, once it has ended. */
  profile: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  /** The delegate holds the profile too, and so cannot end this. */
  heldByDelegate: z.boolean(),
  createdAt: instant,
});
export type RepresentationRow = z.output<typeof representationRow>;

const claimRow = z.object({
  profileId: z.string(),
  /**
   * `offered`: made for my number. `sent`: I claimed it and its creator must confirm.
   * `toConfirm`: I made it, and someone whose birth date differs has claimed it.
   */
  stage: z.enum(['offered', 'sent', 'toConfirm']),
  /** The creator; for `toConfirm`, the claimant. */
  person,
  relation,
  creatorRole: delegateRole,
  /** Null when the birth dates differ: a mistyped number must not show a stranger's profile. */
  displayName: z.string().nullable(),
});
export type ClaimRow = z.output<typeof claimRow>;

const changed = {
  method: 'POST',
  reply: z.object({ id: z.string(), state: representationState }),
  changes: TOPICS,
} as const;
const claimed = {
  method: 'POST',
  params: z.object({ profileId: id }),
  reply: z.object({ state: z.enum(['claimed', 'needs_confirmation', 'removed', 'refused']) }),
  changes: TOPICS,
} as const;

export const representationRoutes = {
  requestRepresentation: {
    ...changed,
    path: '/representations',
    summary: "Ask to represent a number's owner. The reply is the same whether or not they are a member",
    body: z.object({ phoneHash: numberHash, role: delegateRole }),
  },
  representations: {
    method: 'GET',
    path: '/representations',
    summary:
      'The representations that involve the member, newest first. Without `direction`, a profile made for them is a request too',
    query: pageQuery.extend({
      direction: representationRow.shape.direction.optional(),
      state: representationState.optional(),
    }),
    reply: pageOf(representationRow),
    topic: 'representation',
  },
  approveRepresentation: {
    ...changed,
    path: '/representations/:id/approve',
    summary: 'Approve a request, for a profile that the member holds or that was made for them',
    params: byId,
    body: z.object({ profileId: id }),
  },
  declineRepresentation: {
    ...changed,
    path: '/representations/:id/decline',
    summary: 'Decline a request',
    params: byId,
  },
  endRepresentation: {
    ...changed,
    path: '/representations/:id/end',
    summary: 'End a representation from either side, or take back a request',
    params: byId,
  },
  claims: {
    method: 'GET',
    path: '/claims',
    summary: "Profiles that others made for the member's number, and claims to confirm",
    query: pageQuery,
    reply: pageOf(claimRow),
    topic: 'representation',
  },
  claimProfile: {
    ...claimed,
    path: '/claims/:profileId/accept',
    summary: "Take over a profile that was made for the member's number",
    body: z.object({ keepCreator: z.boolean('Say whether its creator may keep helping.') }),
  },
  disownProfile: {
    ...claimed,
    path: '/claims/:profileId/remove',
    summary: "Remove a profile that was made for the member's number",
  },
  confirmClaim: {
    ...claimed,
    path: '/claims/:profileId/confirm',
    summary: 'As its creator, confirm that the claimant is the right person',
  },
  refuseClaim: {
    ...claimed,
    path: '/claims/:profileId/refuse',
    summary: 'As its creator, say that the claimant is someone else',
  },
} as const satisfies Record<string, Route>;
