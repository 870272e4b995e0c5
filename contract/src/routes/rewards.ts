import { z } from 'zod';
import { numberHash } from '../phone';
import type { Route } from '../route';
import { id, instant, pageOf, pageQuery } from '../shapes';

const balance = z.object({
  available: z.int(),
  pending: z.int(),
  /** When the earliest pending points become available. */
  nextAvailableAt: instant.nullable(),
  /** Redemptions wait while a moderator checks a match. */
  underReview: z.boolean(),
});
export type Balance = z.output<typeof balance>;

export const pointsKind = z.enum(['referral', 'match_success', 'redemption', 'reversal']);

const ledgerEntry = z.object({
  id: z.string(),
  delta: z.int(),
  kind: pointsKind,
  createdAt: instant,
  /** Null once the points are available. */
  pendingUntil: instant.nullable(),
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

const giftCard = z.object({ id: z.string(), brand: z.string(), valueInr: z.int(), pointsCost: z.int() });
export type GiftCard = z.output<typeof giftCard>;

export const redemptionState = z.enum(['pending', 'issued', 'failed']);

const redemption = z.object({
  id: z.string(),
  state: redemptionState,
  code: z.string().optional(),
  giftCard,
  createdAt: instant,
});
export type Redemption = z.output<typeof redemption>;

const invite = z.object({ id: z.string(), state: z.enum(['invited', 'joined']), createdAt: instant });
export type Invite = z.output<typeof invite>;

const list = { method: 'GET', query: pageQuery, topic: 'rewards' } as const;

export const rewardRoutes = {
  rewards: { method: 'GET', path: '/rewards', summary: 'The balance', reply: balance, topic: 'rewards' },
  ledger: { ...list, path: '/rewards/ledger', summary: 'Points, newest first', reply: pageOf(ledgerEntry) },
  giftCards: { ...list, path: '/rewards/gift-cards', summary: 'The catalogue', reply: pageOf(giftCard) },
  redemptions: {
    ...list,
    path: '/rewards/redemptions',
    summary: 'Redemptions and their codes, newest first',
    reply: pageOf(redemption),
  },
  redeem: {
    method: 'POST',
    path: '/rewards/redeem',
    summary: 'Spend points on a gift card',
    body: z.object({ giftCardId: id }),
    reply: redemption,
    changes: ['rewards'],
  },
  invites: { ...list, path: '/invites', summary: 'Invited contacts, newest first', reply: pageOf(invite) },
  recordInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Note that a contact was invited. The server sends them nothing',
    body: z.object({ phoneHash: numberHash }),
    reply: invite,
    changes: ['rewards'],
  },
} as const satisfies Record<string, Route>;
