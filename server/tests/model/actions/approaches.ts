import { api, DAY_MS, type ApproachKind } from '@matchmaking/contract';
import { expect } from 'vitest';
import type { Facts } from '../facts';
import { interestNeeds, introductionNeeds, pairNeeds, sentToday, type Sending } from '../oracle/contact';
import { awaitsSubject, delegateRoleOf, holderNeeds, holdsOrHelps } from '../oracle/roles';
import { seesWhileActing, sidesOf, sidesSeenBy, sightOf } from '../oracle/sight';
import type { Outcome, Stage } from '../stage';
import { uniqueWord } from '../words';
import { action, at, circleOf, forEachPair } from './action';

const ROUTES = {
  interest: { accept: api.acceptInterest, decline: api.declineInterest, withdraw: api.withdrawInterest },
  introduction: {
    accept: api.acceptIntroduction,
    decline: api.declineIntroduction,
    withdraw: api.withdrawIntroduction,
  },
};

function send(kind: ApproachKind, { by, from, to, vouched }: Sending, stage: Stage) {
  const rest = { vouched, note: uniqueWord('Note') };
  return kind === 'interest'
    ? stage.write(by, api.sendInterest, { body: { fromProfileId: from.id, toProfileId: to.id, ...rest } })
    : stage.write(by, api.introduce, { body: { profileAId: from.id, profileBId: to.id, ...rest } });
}

export function expectSent({ by, from, to }: Sending, after: Facts) {
  expect(after.approaches.at(-1)).toMatchObject({
    state: 'pending',
    profileA: from.id,
    profileB: to.id,
    carrierId: from.isOwn && from.holder === by ? null : by.id,
    vouched: delegateRoleOf(after, by, from) === 'broker',
  });
}

/** First what is not visible, then a disabled broker, then the rest. */
function expectRefusalInOrder(sending: Sending, { status, text }: Outcome, facts: Facts) {
  const { by, from, to } = sending;
  const needs = pairNeeds(facts, sending);
  const isDisabled = !needs.notDisabledBySender || !needs.notDisabledByTarget;
  if (!needs.carrierNotBlocked || (sightOf(facts, by, to) === 'none' && !isDisabled)) {
    expect(status, 'an unseen profile is not found').toBe(404);
  } else if (isDisabled && needs.actsForSender && seesWhileActing(facts, by, from, to)) {
    expect(text).toContain('This member has turned off introductions from you.');
  }
}

function sending(weight: number, kind: ApproachKind, role: string) {
  return action({
    weight,
    options: (stage) =>
      forEachPair(stage)
        .filter(
          ({ by, from }) =>
            (delegateRoleOf(stage.facts, by, from) ?? 'holder') === role || stage.dice.chance(10),
        )
        .map((pair) => ({ ...pair, vouched: stage.dice.chance(85) })),
    needs: (option, facts) => (kind === 'interest' ? interestNeeds : introductionNeeds)(facts, option),
    isTelling: ({ from, to }, facts) => kind === 'introduction' && sightOf(facts, from.holder, to) === 'none',
    act: (option, stage) => send(kind, option, stage),
    ensures: expectSent,
    refuses: expectRefusalInOrder,
  });
}

function reachingDailyLimit(kind: ApproachKind) {
  const needsOf = kind === 'interest' ? interestNeeds : introductionNeeds;
  return action({
    weight: 0,
    options: (stage) =>
      forEachPair(stage)
        .map((pair) => ({ ...pair, vouched: true }))
        .filter((option) => Object.values(needsOf(stage.facts, option)).every(Boolean)),
    async act(option, stage) {
      for (let sent = sentToday(stage.facts, option.from, kind); sent < 20; sent++) {
        const reply = await send(kind, option, stage);
        expect(reply.ok, reply.text).toBe(true);
        await stage.write(option.by, ROUTES[kind].withdraw, at(JSON.parse(reply.text)));
      }
      const refusal = await send(kind, option, stage);
      expect(refusal.text, 'the 21st is refused').toContain('daily_limit');
      return { ...refusal, ok: true };
    },
  });
}

/** Every pending approach of a kind and the last few finished ones, from each side. */
function movesOn(kind: ApproachKind, stage: Stage) {
  const ofKind = stage.facts.approaches.filter((approach) => approach.kind === kind);
  const finished = ofKind.filter(({ state }) => state !== 'pending');
  return [...ofKind.filter(({ state }) => state === 'pending'), ...stage.dice.some(finished, 4)].flatMap(
    (approach) =>
      circleOf(stage, approach.a, approach.b).flatMap((by) =>
        sidesOf(approach).map((side) => ({ by, approach, profile: side.profile, hidden: side.hidden })),
      ),
  );
}

function answering(weight: number, kind: ApproachKind, answer: 'accept' | 'decline') {
  return action({
    weight,
    options: (stage) =>
      movesOn(kind, stage).filter(
        ({ approach, profile }) => kind === 'introduction' || profile === approach.b,
      ),
    needs: ({ by, profile, hidden, approach: { state, a, b } }, facts) => ({
      ...holderNeeds(facts, by, profile),
      notHidden: !hidden,
      isPending: state === 'pending',
      twoAdultSides: answer === 'decline' || (!a.onHold && !b.onHold && a.holder !== b.holder),
    }),
    isTelling: ({ approach, profile }) =>
      sidesOf(approach).some((side) => side.profile === profile && side.answer === 'pending'),
    act: ({ by, approach, profile }, stage) =>
      stage.write(by, ROUTES[kind][answer], { ...at(approach), body: { profileId: profile.id } }),
    ensures({ approach, profile }, after) {
      const [{ other, otherAnswer }] = sidesOf(approach).filter((side) => side.profile === profile);
      const { state } = after.approach(approach.id);
      if (answer === 'accept') return expect(state).toBe(otherAnswer === 'accepted' ? 'accepted' : 'pending');
      expect(state).toBe('declined');
      if (awaitsSubject(after, after.profile(profile.id)) || awaitsSubject(after, after.profile(other.id)))
        return;
      const restUntil = new Date(+after.now + 90 * DAY_MS);
      expect(after.declines).toContainEqual(
        expect.objectContaining({
          declinerKey: profile.subjectKey,
          declinedKey: other.subjectKey,
          restUntil,
        }),
      );
    },
  });
}

function withdrawing(kind: ApproachKind) {
  return action({
    weight: 1,
    options: (stage) => movesOn(kind, stage).filter(({ approach, profile }) => profile === approach.a),
    needs: ({ by, approach }, facts) => ({
      isSender: approach.carrierId === by.id || (kind === 'interest' && holdsOrHelps(facts, by, approach.a)),
      inTheirInbox: sidesSeenBy(facts, by, approach).some(
        ({ profile }) => profile === approach.a || approach.carrierId === by.id,
      ),
      isPending: approach.state === 'pending',
    }),
    act: ({ by, approach }, stage) => stage.write(by, ROUTES[kind].withdraw, at(approach)),
    ensures: ({ approach }, after) => expect(after.approach(approach.id).state).toBe('withdrawn'),
  });
}

export const approachActions = {
  sendInterest: sending(9, 'interest', 'holder'),
  sendInterestAsHelper: sending(5, 'interest', 'helper'),
  sendInterestAsBroker: sending(6, 'interest', 'broker'),
  acceptInterest: answering(6, 'interest', 'accept'),
  declineInterest: answering(2, 'interest', 'decline'),
  withdrawInterest: withdrawing('interest'),
  useUpInterests: reachingDailyLimit('interest'),
  introduce: sending(12, 'introduction', 'broker'),
  acceptIntroduction: answering(8, 'introduction', 'accept'),
  declineIntroduction: answering(1, 'introduction', 'decline'),
  withdrawIntroduction: withdrawing('introduction'),
  useUpIntroductions: reachingDailyLimit('introduction'),
};
