import { api } from '@matchmaking/contract';
import { bind, type Binding } from '../platform/http/binding';
import { listGiftCards } from './catalogue';
import { listInvites, recordInvite } from './invites';
import { balanceOf, listLedger } from './ledger';
import { listRedemptions, redeem } from './redemptions';

export const rewardBindings: Binding[] = [
  bind(api.rewards, (work) => balanceOf(work, work.member.id)),
  bind(api.ledger, (work, { query }) => listLedger(work, query)),
  bind(api.giftCards, (work, { query }) => listGiftCards(work, query)),
  bind(api.redemptions, (work, { query }) => listRedemptions(work, query)),
  bind(api.redeem, (work, { body }) => redeem(work, body.giftCardId)),
  bind(api.invites, (work, { query }) => listInvites(work, query)),
  bind(api.recordInvite, (work, { body }) => recordInvite(work, body.phoneHash)),
];
