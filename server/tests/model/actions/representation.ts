import { api, type Route } from '@matchmaking/contract';
import { expect } from 'vitest';
import type { Facts, Member, Profile } from '../facts';
import { areBlocked, ownerOf } from '../oracle/network';
import { delegateRoleOf, hasDisabled, hasOwnProfile, holds, isRefusedAsDelegate } from '../oracle/roles';
import type { Stage } from '../stage';
import { action, at, byEveryone, circleOf } from './action';

const stateOf = (facts: Facts, { id }: { id: string }) =>
  facts.representations.find((row) => row.id === id)?.state;

const askToRepresent = action({
  weight: 7,
  options(stage) {
    const { dice, facts, people } = stage;
    const holders = facts.liveProfiles.map(({ holder }) => stage.personWith(holder.numberKey));
    return byEveryone(stage)
      .filter(({ by }) => by.brokerMode || dice.chance(30))
      .map(({ by }) => {
        const asked = dice.pick(dice.chance(85) ? [...holders, people[0]] : people);
        const role = dice.chance(by.brokerMode ? 85 : 15) ? 'broker' : 'helper';
        return { by, asked, role };
      });
  },
  needs: ({ by, asked, role }) => ({
    someoneElse: asked.userId !== by.id,
    inBrokerMode: role === 'helper' || by.brokerMode,
  }),
  act: ({ by, asked, role }, stage) =>
    stage.write(by, api.requestRepresentation, { body: { phoneHash: asked.hash, role } }),
  ensures(_, after, before) {
    const activeIn = ({ representations }: Facts) =>
      representations.filter(({ state }) => state === 'active');
    expect(activeIn(after), 'asking grants nothing').toEqual(activeIn(before));
  },
});

function answersToRequests({ facts, dice }: Stage) {
  return facts.representations
    .filter(({ askedKey }) => askedKey)
    .flatMap((request) => {
      const delegate = facts.member(request.delegateId);
      return [ownerOf(facts, request.askedKey), delegate, dice.pick(facts.activeMembers)]
        .filter((by): by is Member => !!by?.isActive)
        .map((by) => ({ by, request, delegate }));
    });
}

function answerNeeds({ by, request, delegate }: ReturnType<typeof answersToRequests>[number]) {
  return {
    wasAsked: by.numberKey === request.askedKey,
    isWaiting: request.state === 'requested' && !request.silenced && delegate.isActive,
  };
}

const approveRepresentation = action({
  weight: 14,
  options: (stage) =>
    answersToRequests(stage).flatMap((option) =>
      stage.facts.liveProfiles
        .filter(({ holder }) => holder === option.by || stage.dice.chance(5))
        .map((profile) => ({ ...option, profile })),
    ),
  needs: ({ profile, ...option }, facts) => ({
    ...answerNeeds(option),
    holds: holds(facts, option.by, profile),
    notDisabled: !hasDisabled(facts, profile, option.delegate.id),
    notBlocked: !isRefusedAsDelegate(facts, option.delegate, profile),
  }),
  act: ({ by, request, profile }, stage) =>
    stage.write(by, api.approveRepresentation, { ...at(request), body: { profileId: profile.id } }),
  ensures: ({ request, delegate, profile }, after) =>
    expect(delegateRoleOf(after, delegate, profile)).toBe(request.role),
});

const declineRepresentation = action({
  weight: 1,
  options: answersToRequests,
  needs: answerNeeds,
  act: ({ by, request }, stage) => stage.write(by, api.declineRepresentation, at(request)),
  ensures: ({ request }, after) => expect(stateOf(after, request)).toBe('declined'),
});

const endRepresentation = action({
  weight: 1,
  options: (stage) =>
    stage.facts.representations
      .filter(({ profileId }) => profileId)
      .flatMap((row) => {
        const profile = stage.facts.profile(row.profileId);
        return circleOf(stage, profile).map((by) => ({ by, row, profile }));
      }),
  needs: ({ by, row, profile }, facts) => ({
    isASide: by.id === row.delegateId || holds(facts, by, profile),
    isActive: row.state === 'active',
    notItsHolder: row.delegateId !== profile.holderId,
  }),
  act: ({ by, row }, stage) => stage.write(by, api.endRepresentation, at(row)),
  ensures: ({ row }, after) => expect(stateOf(after, row)).toBe('revoked'),
});

function madeForOthers(stage: Stage) {
  const { facts, dice } = stage;
  return facts.liveProfiles
    .filter(({ isOwn }) => !isOwn)
    .flatMap((profile) =>
      [...new Set([ownerOf(facts, profile.subjectKey), ...circleOf(stage, profile)])]
        .filter((by): by is Member => !!by?.isActive)
        .map((by) => ({ by, profile, keepCreator: dice.chance(70) })),
    );
}

function subjectNeeds({ by, profile }: { by: Member; profile: Profile }, facts: Facts) {
  return {
    isSubject: by.numberKey === profile.subjectKey,
    creatorInReach: profile.holder.isActive && !areBlocked(facts, [by.numberKey], [profile.holder.numberKey]),
  };
}

function expectHandedOver(after: Facts, before: Facts, profile: Profile, keepCreator: boolean) {
  expect(after.profile(profile.id).holder.numberKey, 'the subject holds it').toBe(profile.subjectKey);
  const delegates = after.members.filter((member) => delegateRoleOf(after, member, profile));
  const mayStay = keepCreator && !hasDisabled(after, after.profile(profile.id), profile.holderId);
  const staying = mayStay && delegateRoleOf(before, profile.holder, profile) ? [profile.holderId] : [];
  expect(
    delegates.map(({ id }) => id),
    'only the creator may stay on',
  ).toEqual(staying);

  const openIn = ({ conversations }: Facts) =>
    conversations.filter(
      (row) => row.state === 'active' && [row.profileA, row.profileB].includes(profile.id),
    );
  const withOthers = openIn(before).filter(({ a, b }) =>
    [a, b].every((side) => side.holder.numberKey !== profile.subjectKey),
  );
  expect(
    openIn(after)
      .map(({ approachId, lastSeq }) => [approachId, lastSeq])
      .sort(),
    'chats go on in fresh threads',
  ).toEqual(withOthers.map(({ approachId }) => [approachId, 0]).sort());
}

function claiming(datesMatch: boolean) {
  return action({
    weight: 3,
    options: (stage) =>
      madeForOthers(stage).filter(
        ({ profile }) =>
          (ownerOf(stage.facts, profile.subjectKey)?.birthDate === profile.birthDate) === datesMatch,
      ),
    needs: (option, facts) => ({
      ...subjectNeeds(option, facts),
      hasNoneYet: !hasOwnProfile(facts, option.by),
    }),
    act: ({ by, profile, keepCreator }, stage) =>
      stage.write(by, api.claimProfile, { params: { profileId: profile.id }, body: { keepCreator } }),
    ensures({ profile, keepCreator }, after, before) {
      if (datesMatch) expectHandedOver(after, before, profile, keepCreator);
      else
        expect(after.profile(profile.id).holderId, 'the creator must confirm first').toBe(profile.holderId);
    },
  });
}

const disownProfile = action({
  weight: 1,
  options: madeForOthers,
  needs: subjectNeeds,
  act: ({ by, profile }, stage) => stage.write(by, api.disownProfile, { params: { profileId: profile.id } }),
  ensures: ({ profile }, after) => expect(after.profile(profile.id).state).toBe('removed'),
});

function settlingClaim(weight: number, route: Route) {
  const confirms = route === api.confirmClaim;
  const claimOn = (facts: Facts, { id }: Profile) => facts.claims.find(({ profileId }) => profileId === id);
  return action({
    weight,
    options: madeForOthers,
    needs({ by, profile }, facts) {
      const claimant = facts.member(claimOn(facts, profile)?.claimantId);
      return {
        holds: holds(facts, by, profile),
        isClaimed: !!claimant?.isActive,
        claimantHasNone: !confirms || !hasOwnProfile(facts, claimant),
      };
    },
    act: ({ by, profile }, stage) => stage.write(by, route, { params: { profileId: profile.id } }),
    ensures({ profile }, after, before) {
      expect(claimOn(after, profile)).toBeUndefined();
      if (confirms) expectHandedOver(after, before, profile, !!claimOn(before, profile)?.keepCreator);
      else expect(after.profile(profile.id).holderId).toBe(profile.holderId);
    },
  });
}

export const representationActions = {
  askToRepresent,
  approveRepresentation,
  declineRepresentation,
  endRepresentation,
  claimWithSameDate: claiming(true),
  claimWithOtherDate: claiming(false),
  disownProfile,
  confirmClaim: settlingClaim(4, api.confirmClaim),
  refuseClaim: settlingClaim(2, api.refuseClaim),
};
