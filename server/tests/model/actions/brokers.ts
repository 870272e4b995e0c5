import { api } from '@matchmaking/contract';
import { expect } from 'vitest';
import type { Facts } from '../facts';
import { interestNeeds, pairNeeds } from '../oracle/contact';
import {
  delegateRoleOf,
  hasDisabled,
  holderNeeds,
  holds,
  holdsOrHelps,
  isRefusedAsDelegate,
} from '../oracle/roles';
import { admits, isShownContact, seesWhileActing } from '../oracle/sight';
import type { Stage } from '../stage';
import { uniqueWord } from '../words';
import { action, at, circleOf, forEachPair, forEachProfile } from './action';
import { expectSent } from './approaches';

const stateOf = (facts: Facts, { id }: { id: string }) => facts.requests.find((row) => row.id === id)?.state;

const askBroker = action({
  weight: 6,
  options(stage) {
    const { dice, facts } = stage;
    const brokers = facts.activeMembers.filter(({ brokerMode }) => brokerMode || dice.chance(10));
    return brokers.length > 0
      ? forEachPair(stage).map((pair) => ({ ...pair, broker: dice.pick(brokers) }))
      : [];
  },
  needs({ broker, ...sending }, facts) {
    const { by, from, to } = sending;
    const represents = delegateRoleOf(facts, broker, from) === 'broker';
    return {
      ...pairNeeds(facts, sending),
      mayAsk: holdsOrHelps(facts, by, from) && delegateRoleOf(facts, by, from) !== 'broker',
      visibleToHolder: admits(facts, to, from.holder),
      visible: seesWhileActing(facts, by, from, to),
      notAskedYet: !facts.requests.some(
        (row) => row.state === 'pending' && row.profileId === from.id && row.targetId === to.id,
      ),
      brokerIsKnown: represents || isShownContact(facts, by, broker),
      holderApproves: represents || holds(facts, by, from),
      brokerIsWorking: broker.brokerMode,
      brokerNotDisabled: !hasDisabled(facts, from, broker.id),
      brokerNotBlocked: !isRefusedAsDelegate(facts, broker, from),
      brokerIsNotTarget: !(to.isOwn && to.holder === broker),
    };
  },
  act: ({ by, from, to, broker }, stage) =>
    stage.write(by, api.askBroker, {
      body: {
        profileId: from.id,
        targetProfileId: to.id,
        brokerUserId: broker.id,
        note: uniqueWord('Request'),
      },
    }),
  ensures: ({ from, to, broker }, after) =>
    expect(after.requests.at(-1)).toMatchObject({ profileId: from.id, targetId: to.id, brokerId: broker.id }),
});

function movesOnRequests(stage: Stage) {
  return stage.facts.requests.flatMap((request) => {
    const [from, to] = [request.profileId, request.targetId].map(stage.facts.profile);
    return circleOf(stage, from, to).map((by) => ({ by, request, from, to, vouched: stage.dice.chance(85) }));
  });
}

const brokerNeeds = ({ by, request }: ReturnType<typeof movesOnRequests>[number]) => ({
  wasAsked: by.id === request.brokerId,
  isPending: request.state === 'pending',
});

const vouchForRequest = action({
  weight: 5,
  options: movesOnRequests,
  needs: (option, facts) => ({ ...brokerNeeds(option), ...interestNeeds(facts, option) }),
  act: ({ by, request, vouched }, stage) =>
    stage.write(by, api.vouchForRequest, { ...at(request), body: { vouched } }),
  ensures: expectSent,
});

const declineRequest = action({
  weight: 1,
  options: movesOnRequests,
  needs: brokerNeeds,
  act: ({ by, request }, stage) => stage.write(by, api.declineBrokerRequest, at(request)),
  ensures: ({ request }, after) => expect(stateOf(after, request)).toBe('declined'),
});

const withdrawRequest = action({
  weight: 1,
  options: movesOnRequests,
  needs: ({ by, request, from }, facts) => ({
    asked: holdsOrHelps(facts, by, from),
    isPending: request.state === 'pending',
  }),
  act: ({ by, request }, stage) => stage.write(by, api.withdrawBrokerRequest, at(request)),
  ensures: ({ request }, after) => expect(stateOf(after, request)).toBe('withdrawn'),
});

const disableBroker = action({
  weight: 4,
  options(stage) {
    const { dice, facts } = stage;
    return forEachProfile(stage).flatMap(({ by, profile }) => {
      const carriers = facts.approaches
        .filter(({ state, a, b }) => state === 'pending' && (a === profile || b === profile))
        .flatMap(({ carrierId }) => facts.member(carrierId) ?? []);
      const others = dice.chance(30)
        ? [dice.pick(circleOf(stage, profile)), dice.pick(facts.activeMembers)]
        : [];
      return [...carriers, ...others].map((broker) => ({ by, profile, broker }));
    });
  },
  needs: ({ by, profile, broker }, facts) => ({
    ...holderNeeds(facts, by, profile),
    someoneElse: broker !== by,
  }),
  isTelling: ({ profile, broker }, facts) =>
    admits(facts, profile, broker) &&
    facts.liveProfiles.some((client) => client !== profile && delegateRoleOf(facts, broker, client)),
  act: ({ by, profile, broker }, stage) =>
    stage.write(by, api.disableBroker, { params: { id: profile.id, userId: broker.id } }),
  ensures({ profile, broker }, after, before) {
    expect(hasDisabled(after, profile, broker.id)).toBe(true);
    for (const { id, state, carrierId, a, b } of before.approaches) {
      if (state !== 'pending' || carrierId !== broker.id || (a !== profile && b !== profile)) continue;
      expect(after.approach(id)[a === profile ? 'hiddenFromA' : 'hiddenFromB'], 'it leaves the inbox').toBe(
        true,
      );
    }
    expect(
      after.conversations.map(({ state, brokerId }) => [state, brokerId]),
      'open chats stay',
    ).toEqual(before.conversations.map(({ state, brokerId }) => [state, brokerId]));
  },
});

const enableBroker = action({
  weight: 2,
  options: (stage) =>
    forEachProfile(stage).flatMap(({ by, profile }) =>
      stage.facts.members
        .filter(({ id }) => hasDisabled(stage.facts, profile, id))
        .map((broker) => ({ by, profile, broker })),
    ),
  needs: ({ by, profile }, facts) => ({ ...holderNeeds(facts, by, profile) }),
  act: ({ by, profile, broker }, stage) =>
    stage.write(by, api.enableBroker, { params: { id: profile.id, userId: broker.id } }),
  ensures({ by, profile, broker }, after, before) {
    const lifted = { subjectKey: profile.subjectKey, brokerId: broker.id, setById: by.id };
    expect(after.disablings).not.toContainEqual(expect.objectContaining(lifted));
    expect(after.representations, 'nothing is revived').toEqual(before.representations);
  },
});

export const brokerActions = {
  askBroker,
  vouchForRequest,
  declineRequest,
  withdrawRequest,
  disableBroker,
  enableBroker,
};
