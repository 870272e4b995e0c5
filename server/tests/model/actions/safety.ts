import { api } from '@matchmaking/contract';
import { expect } from 'vitest';
import type { Facts, Member, Profile } from '../facts';
import { areBlocked } from '../oracle/network';
import { roleOf } from '../oracle/roles';
import { sightOf } from '../oracle/sight';
import type { Stage } from '../stage';
import { action, byEveryone } from './action';

/** Mostly people who have something between them that a block must end. */
function acquaintances({ facts, dice }: Stage) {
  const ties = [
    ...facts.approaches
      .filter(({ state }) => state === 'pending' || state === 'accepted')
      .flatMap(({ a, b, carrierId }) => [
        { by: a.holder, profile: b },
        { by: b.holder, profile: a },
        { by: facts.member(carrierId), profile: b },
      ]),
    ...facts.representations.map((row) => ({
      by: facts.member(row.delegateId),
      profile: facts.profile(row.profileId),
    })),
    ...dice.some(facts.liveProfiles, 4).map((profile) => ({ by: dice.pick(facts.activeMembers), profile })),
  ];
  return ties.filter(({ by, profile }) => by?.isActive && profile && profile.state !== 'removed');
}

/** Someone who has dealt with a profile may name it after losing sight of it. */
function namingNeeds({ by, profile }: { by: Member; profile: Profile }, facts: Facts) {
  return { notTheirOwn: profile.holder !== by, knowsIt: sightOf(facts, by, profile) !== 'none' || undefined };
}

function expectBlocked(after: Facts, by: Member, numbers: string[]) {
  for (const number of numbers.filter((key) => key !== by.numberKey)) {
    expect(areBlocked(after, [by.numberKey], [number])).toBe(true);
  }
}

const blockProfile = action({
  weight: 1,
  options: acquaintances,
  needs: namingNeeds,
  act: ({ by, profile }, stage) => stage.write(by, api.block, { body: { profileId: profile.id } }),
  ensures: ({ by, profile }, after) => expectBlocked(after, by, [profile.holder.numberKey]),
});

const blockMember = action({
  weight: 1,
  options: (stage) =>
    acquaintances(stage).flatMap(({ by, profile: { holder } }) => [
      { by, other: holder },
      ...(holder.isActive ? [{ by: holder, other: by }] : []),
    ]),
  needs: ({ by, other }) => ({ someoneElse: other !== by }),
  act: ({ by, other }, stage) => stage.write(by, api.block, { body: { userId: other.id } }),
  ensures: ({ by, other }, after) => expectBlocked(after, by, [other.numberKey]),
});

const blockNumber = action({
  weight: 2,
  options: (stage) => acquaintances(stage).map(({ by, profile }) => ({ by, number: profile.subjectKey })),
  needs: ({ by, number }) => ({ someoneElse: number !== by.numberKey }),
  act: ({ by, number }, stage) =>
    stage.write(by, api.block, { body: { phoneHash: stage.personWith(number).hash } }),
  ensures: ({ by, number }, after) => expectBlocked(after, by, [number]),
});

/** A member who reads one side's inbox blocks the other side: as its holder, or only as its helper. */
function blockingInChat(role: string) {
  return action({
    weight: 1,
    options: ({ facts }) =>
      facts.conversations
        .filter(({ state }) => state === 'active')
        .flatMap(({ a, b }) => [
          [a, b],
          [b, a],
        ])
        .flatMap(([mine, { holder: other }]) =>
          facts.activeMembers
            .filter((by) => by !== other && roleOf(facts, by, mine) === role)
            .map((by) => ({ by, other })),
        ),
    act: ({ by, other }, stage) => stage.write(by, api.block, { body: { userId: other.id } }),
    ensures: ({ by, other }, after) => expectBlocked(after, by, [other.numberKey]),
  });
}

const unblock = action({
  weight: 4,
  options: (stage) =>
    byEveryone(stage).flatMap(({ by }) => stage.facts.blocks.map((block) => ({ by, block }))),
  needs: ({ by, block }) => ({ isTheirs: block.blockerKey === by.numberKey }),
  act: ({ by, block }, stage) => stage.write(by, api.unblock, { params: { id: block.entryId } }),
  ensures: ({ block }, after, before) =>
    expect(after.blocks).toEqual(before.blocks.filter(({ entryId }) => entryId !== block.entryId)),
});

function expectOnlyReported(_: unknown, after: Facts, before: Facts) {
  expect(after.reports).toHaveLength(before.reports.length + 1);
  expect(after.activeMembers, 'a report suspends nobody').toHaveLength(before.activeMembers.length);
}

const reportProfile = action({
  weight: 2,
  options: acquaintances,
  needs: namingNeeds,
  act: ({ by, profile }, stage) =>
    stage.write(by, api.report, { body: { profileId: profile.id, reason: 'fake' } }),
  ensures: expectOnlyReported,
});

const reportMember = action({
  weight: 2,
  options: ({ facts }) =>
    facts.conversations.flatMap((thread) => {
      const [by, other] = [thread.memberA, thread.brokerId ?? thread.memberB].map(facts.member);
      return by?.isActive && other && !other.deletedAt ? { by, other, thread } : [];
    }),
  needs: ({ by, other }) => ({ someoneElse: other !== by }),
  isTelling: ({ thread }) => !!thread.brokerId && !!thread.matchedAt,
  act: ({ by, other, thread }, stage) =>
    stage.write(by, api.report, {
      body: { userId: other.id, reason: 'harassment', conversationId: thread.id },
    }),
  ensures: expectOnlyReported,
});

export const safetyActions = {
  blockProfile,
  blockMember,
  blockNumber,
  blockInChat: blockingInChat('holder'),
  blockAsHelper: blockingInChat('helper'),
  unblock,
  reportProfile,
  reportMember,
};
