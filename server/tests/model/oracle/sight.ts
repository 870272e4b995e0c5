import type { Approach, Facts, Member, Profile } from '../facts';
import { areBlocked, areLinked, isWithin } from './network';
import { awaitsSubject, holdsOrHelps, isShutOut, roleOf } from './roles';

export function admits(facts: Facts, profile: Profile, member: Member) {
  return (
    profile.state === 'published' &&
    isWithin(facts, member, profile.holder, profile.visibleDegree) &&
    !awaitsSubject(facts, profile) &&
    !isShutOut(facts, member, profile)
  );
}

export function sidesOf(approach: Approach) {
  const { a, b } = approach;
  return [
    {
      profile: a,
      other: b,
      answer: approach.answerA,
      otherAnswer: approach.answerB,
      hidden: approach.hiddenFromA,
    },
    {
      profile: b,
      other: a,
      answer: approach.answerB,
      otherAnswer: approach.answerA,
      hidden: approach.hiddenFromB,
    },
  ];
}

/** The sides of an approach in whose inbox this member finds it. */
export function sidesSeenBy(facts: Facts, member: Member, approach: Approach) {
  return sidesOf(approach).filter(
    ({ profile, hidden }) =>
      !hidden &&
      (approach.carrierId === member.id
        ? roleOf(facts, member, profile)
        : holdsOrHelps(facts, member, profile)),
  );
}

function sightsThroughApproaches(facts: Facts, viewer: Member, profile: Profile) {
  return facts.approaches
    .filter(({ state, a, b }) => ['pending', 'accepted'].includes(state) && (a === profile || b === profile))
    .flatMap((approach) =>
      sidesSeenBy(facts, viewer, approach)
        .filter(({ other }) => other === profile)
        .map(({ otherAnswer }) => {
          const isUnanswered = approach.kind === 'introduction' && otherAnswer !== 'accepted';
          const isGuarded = profile === approach.b || profile.visibleDegree < 3;
          return isUnanswered && isGuarded && approach.carrierId !== viewer.id ? 'veiled' : 'full';
        }),
    );
}

/** The most that a member may see of a profile, whomever they act for. */
export function sightOf(facts: Facts, viewer: Member, profile: Profile) {
  if (roleOf(facts, viewer, profile)) return 'full';
  if (profile.state === 'removed' || !profile.holder.isActive || isShutOut(facts, viewer, profile))
    return 'none';
  const isAboutViewer = profile.subjectKey === viewer.numberKey && profile.birthDate === viewer.birthDate;
  if (isAboutViewer || admits(facts, profile, viewer)) return 'full';
  const sights = sightsThroughApproaches(facts, viewer, profile);
  return sights.includes('full') ? 'full' : (sights[0] ?? 'none');
}

export function markOf(facts: Facts, profile: Profile, target: Profile) {
  return facts.marks.find((mark) => mark.profileId === profile.id && mark.targetId === target.id)?.kind;
}

export function areFamily(facts: Facts, one: Profile, other: Profile) {
  return markOf(facts, one, other) === 'family' || markOf(facts, other, one) === 'family';
}

export function isSought(by: Profile, profile: Profile) {
  return by.seeking === 'anyone' || by.seeking === profile.gender;
}

export function eligibleForFeed(facts: Facts, viewer: Member, acting: Profile) {
  if (!viewer.lastSyncedAt) return [];
  return facts.liveProfiles.filter(
    (profile) =>
      admits(facts, profile, viewer) &&
      admits(facts, profile, acting.holder) &&
      profile.subjectKey !== viewer.numberKey &&
      isSought(acting, profile) &&
      !areBlocked(facts, acting.actingNumbers, profile.numbers) &&
      !areFamily(facts, acting, profile) &&
      markOf(facts, acting, profile) !== 'not_interested',
  );
}

/** "My network": saved, linked, and either a willing connector or the holder of a visible profile. */
export function isShownContact(facts: Facts, viewer: Member, contact: Member) {
  const isVisible = (profile: Profile) =>
    profile.holder === contact && sightOf(facts, viewer, profile) === 'full';
  return (
    viewer.saved.has(contact.numberKey) &&
    areLinked(facts, viewer, contact) &&
    (contact.showAsConnector === true || facts.liveProfiles.some(isVisible))
  );
}

/** True where a profile must be visible to a member who acts for another; otherwise the rules leave it open. */
export function seesWhileActing(facts: Facts, viewer: Member, acting: Profile, profile: Profile) {
  const isPlain =
    admits(facts, profile, viewer) &&
    admits(facts, profile, acting.holder) &&
    markOf(facts, profile, acting) !== 'family' &&
    !areBlocked(facts, acting.actingNumbers, profile.numbers);
  return isPlain || undefined;
}
