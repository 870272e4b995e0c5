import { api, type Gender } from '@matchmaking/contract';
import { expect } from 'vitest';
import { bornAgo } from '../../support';
import { ownerOf } from '../oracle/network';
import { hasOwnProfile, holderNeeds, holds, holdsOrHelps } from '../oracle/roles';
import { eligibleForFeed, markOf, seesWhileActing, sightOf } from '../oracle/sight';
import type { Stage } from '../stage';
import { smallPhoto, uniqueProfileText } from '../words';
import { action, at, byEveryone, forEachPair, forEachProfile } from './action';

const MOST_PROFILES = 18;

function varied({ dice, facts }: Stage) {
  const gender: Gender = facts.profiles.length % 2 ? 'male' : 'female';
  const state = dice.chance(90) ? 'published' : 'draft';
  return { ...uniqueProfileText(), gender, state, ...(dice.chance(40) && { seeking: 'anyone' }) };
}

const createOwnProfile = action({
  weight: 2,
  options: byEveryone,
  needs: ({ by }, facts) => ({ hasNoneYet: !hasOwnProfile(facts, by) }),
  act: ({ by }, stage) =>
    stage.write(by, api.createProfile, {
      body: { ...stage.personOf(by).profileForm('other'), birthDate: by.birthDate, ...varied(stage) },
    }),
  ensures: ({ by }, after) => expect(hasOwnProfile(after, after.member(by.id))).toBe(true),
});

const createForAnother = action({
  weight: 5,
  options(stage) {
    const { dice, facts, people } = stage;
    if (facts.liveProfiles.length >= MOST_PROFILES) return [];
    const withoutOwn = people.filter(
      (person) => !facts.liveProfiles.some((row) => row.isOwn && row.subjectKey === stage.numberOf(person)),
    );
    return byEveryone(stage).map(({ by }) => {
      const subject = dice.pick(dice.chance(85) && withoutOwn.length > 0 ? withoutOwn : people);
      const role = dice.chance(by.brokerMode ? 70 : 10) ? 'broker' : 'helper';
      return {
        by,
        subject,
        number: stage.numberOf(subject),
        role,
        isAdult: dice.chance(90),
        agreed: dice.chance(90),
      };
    });
  },
  needs({ by, number, role, isAdult, agreed }, facts) {
    return {
      isAdult,
      agreed,
      someoneElse: number !== by.numberKey,
      inBrokerMode: role === 'helper' || by.brokerMode,
      noneYet: !facts.liveProfiles.some(({ holder, subjectKey }) => holder === by && subjectKey === number),
    };
  },
  act({ by, subject, role, isAdult, agreed }, stage) {
    const mistyped = bornAgo(50, stage.facts.profiles.length, stage.now);
    const adultDate = stage.dice.chance(60) ? subject.birthDate : mistyped;
    const birthDate = isAdult ? adultDate : bornAgo(18, -1, stage.now);
    const forAnother = {
      relation: 'relative',
      subjectHash: subject.hash,
      subjectAgreed: agreed,
      role,
      birthDate,
    };
    return stage.write(by, api.createProfile, {
      body: { ...subject.profileForm('other'), ...varied(stage), ...forAnother },
    });
  },
  ensures({ by, number }, after, before) {
    const wasDisabled = before.disablings.some((row) => row.brokerId === by.id && row.subjectKey === number);
    const made = after.liveProfiles.find((row) => row.holderId === by.id && row.subjectKey === number);
    expect(made?.awaitsSubject).toBe(wasDisabled || !!ownerOf(before, number));
  },
});

function settingState(weight: number, state: string) {
  return action({
    weight,
    options: (stage) => forEachProfile(stage).filter(({ profile }) => profile.state !== state),
    needs: ({ by, profile }, facts) => ({
      mayEdit: holdsOrHelps(facts, by, profile),
      holderIfMatched: profile.state !== 'matched' || holds(facts, by, profile),
      notOnHold: state !== 'published' || !profile.onHold,
    }),
    act: ({ by, profile }, stage) => stage.write(by, api.updateProfile, { ...at(profile), body: { state } }),
    ensures: ({ profile }, after) => expect(after.profile(profile.id).state).toBe(state),
  });
}

const editProfile = action({
  weight: 2,
  options(stage) {
    const { dice, now } = stage;
    const dates = [undefined, undefined, bornAgo(60, dice.below(300), now), bornAgo(18, -1, now)];
    return forEachProfile(stage).map((option) => {
      const birthDate = dice.pick(dates);
      const body = {
        seeking: dice.pick(['female', 'male', 'anyone', 'anyone']),
        ...(birthDate && { birthDate }),
      };
      return { ...option, body, isAdult: birthDate !== dates[3] };
    });
  },
  needs: ({ by, profile, body, isAdult }, facts) => ({
    mayEdit: holdsOrHelps(facts, by, profile),
    isAdult,
    dateIsTheirsToSet: !body.birthDate || (!profile.isOwn && holds(facts, by, profile)),
  }),
  act: ({ by, profile, body }, stage) => stage.write(by, api.updateProfile, { ...at(profile), body }),
  ensures: ({ profile, body }, after) => expect(after.profile(profile.id)).toMatchObject(body),
});

const setPrivacy = action({
  weight: 4,
  options(stage) {
    const degree = () => stage.dice.pick([0, 1, 1, 2, 2, 3, 3, 3]);
    const body = { visibleDegree: degree(), contactableDegree: degree() };
    return forEachProfile(stage).map((option) => ({ ...option, body }));
  },
  needs: ({ by, profile }, facts) => ({ ...holderNeeds(facts, by, profile) }),
  act: ({ by, profile, body }, stage) => stage.write(by, api.updatePrivacy, { ...at(profile), body }),
  ensures: ({ profile, body }, after) => expect(after.profile(profile.id)).toMatchObject(body),
});

const addPhoto = action({
  weight: 2,
  options: forEachProfile,
  needs: ({ by, profile }, facts) => ({
    mayEdit: holdsOrHelps(facts, by, profile),
    hasRoom: profile.photoIds.length < 6,
  }),
  act: ({ by, profile }, stage) => stage.write(by, api.addPhoto, { ...at(profile), photo: smallPhoto }),
  ensures: ({ profile }, after) =>
    expect(after.profile(profile.id).photoIds).toHaveLength(profile.photoIds.length + 1),
});

const removePhoto = action({
  weight: 1,
  options: (stage) => forEachProfile(stage).filter(({ profile }) => profile.photoIds.length > 0),
  needs: ({ by, profile }, facts) => ({ mayEdit: holdsOrHelps(facts, by, profile) }),
  act: ({ by, profile }, stage) =>
    stage.write(by, api.removePhoto, { params: { id: profile.id, photoId: profile.photoIds[0] } }),
  ensures: ({ profile }, after) =>
    expect(after.profile(profile.id).photoIds).toEqual(profile.photoIds.slice(1)),
});

const removeProfile = action({
  weight: 1,
  options: forEachProfile,
  needs: ({ by, profile }, facts) => ({ ...holderNeeds(facts, by, profile) }),
  act: ({ by, profile }, stage) => stage.write(by, api.removeProfile, at(profile)),
  ensures: ({ profile }, after) => expect(after.profile(profile.id).state).toBe('removed'),
});

const setMark = action({
  weight: 3,
  options(stage) {
    const kind = stage.dice.pick(['shortlist', 'not_interested', 'family', 'family']);
    return forEachPair(stage).map((pair) => ({ ...pair, kind }));
  },
  needs: ({ by, from, to }, facts) => ({
    mayEdit: holdsOrHelps(facts, by, from),
    sees: sightOf(facts, by, to) === 'full',
    seesAsThatProfile: seesWhileActing(facts, by, from, to),
  }),
  isTelling: ({ from, to }, facts) => eligibleForFeed(facts, to.holder, to).includes(from),
  act: ({ by, from, to, kind }, stage) =>
    stage.write(by, api.setMark, { params: { id: from.id, kind, targetId: to.id } }),
  ensures: ({ from, to, kind }, after) => expect(markOf(after, from, to)).toBe(kind),
});

const clearMark = action({
  weight: 1,
  options: (stage) => forEachPair(stage).filter(({ from, to }) => markOf(stage.facts, from, to)),
  needs: ({ by, from }, facts) => ({ mayEdit: holdsOrHelps(facts, by, from) }),
  act: ({ by, from, to }, stage) =>
    stage.write(by, api.clearMark, {
      params: { id: from.id, kind: markOf(stage.facts, from, to), targetId: to.id },
    }),
  ensures: ({ from, to }, after) => expect(markOf(after, from, to)).toBeUndefined(),
});

export const profileActions = {
  createOwnProfile,
  createForAnother,
  publish: settingState(4, 'published'),
  pause: settingState(1, 'paused'),
  editProfile,
  setPrivacy,
  addPhoto,
  removePhoto,
  removeProfile,
  setMark,
  clearMark,
};
