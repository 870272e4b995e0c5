import { api } from '@matchmaking/contract';
import { expect } from 'vitest';
import { balanceOf, isUnderReview } from '../oracle/points';
import { uniqueWord } from '../words';
import { action, byEveryone } from './action';

const addGiftCard = action({
  weight: 2,
  options: ({ facts }) => (facts.giftCards.length < 2 ? [{ place: facts.giftCards.length }] : []),
  act: ({ place }, stage) =>
    stage.moderate('/gift-cards', {
      action: 'add_gift_card',
      brand: `Brand ${place}`,
      valueInr: '100',
      pointsCost: String(40 + 60 * place),
    }),
});

const loadCode = action({
  weight: 1,
  options: ({ facts }) => facts.giftCards.map((card) => ({ card })),
  act: ({ card }, stage) =>
    stage.moderate('/gift-cards', {
      action: 'load_codes',
      cardId: card.id,
      codes: uniqueWord('CODE'),
    }),
});

function redeeming(inStock: boolean) {
  return action({
    weight: 2,
    options: (stage) =>
      stage.facts.giftCards
        .filter(
          ({ id }) =>
            stage.facts.giftCodes.some((code) => code.giftCardId === id && !code.issuedAt) === inStock,
        )
        .flatMap((card) => byEveryone(stage).map(({ by }) => ({ by, card }))),
    needs: ({ by, card }, facts) => ({ hasThePoints: balanceOf(facts, by).available >= card.pointsCost }),
    act: ({ by, card }, stage) => stage.write(by, api.redeem, { body: { giftCardId: card.id } }),
    ensures({ by }, after) {
      const settled = inStock ? 'issued' : 'failed';
      expect(after.redemptions.at(-1)?.state).toBe(isUnderReview(after, by) ? 'pending' : settled);
    },
  });
}

const recordInvite = action({
  weight: 1,
  options: (stage) => byEveryone(stage).map(({ by }) => ({ by, invitee: stage.dice.pick(stage.people) })),
  needs: ({ by, invitee }) => ({ someoneElse: invitee.userId !== by.id || undefined }),
  act: ({ by, invitee }, stage) => stage.write(by, api.recordInvite, { body: { phoneHash: invitee.hash } }),
});

export const rewardActions = {
  addGiftCard,
  loadCode,
  redeemInStock: redeeming(true),
  redeemOutOfStock: redeeming(false),
  recordInvite,
};
