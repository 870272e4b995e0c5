import { dateInIndia, type ApproachKind } from '@matchmaking/contract';
import type { Facts, Member, Profile } from '../facts';
import { areBlocked, isWithin } from './network';
import { awaitsSubject, delegateRoleOf, hasDisabled, isShutOut, roleOf } from './roles';
import { admits, areFamily, isSought } from './sight';

export interface Sending {
  by: Member;
  from: Profile;
  to: Profile;
  vouched?: boolean;
}

/** The pending approaches and active conversations between two profiles. */
function underWayBetween(facts: Facts, one: Profile, other: Profile) {
  return [...facts.approaches, ...facts.conversations].filter(
    ({ state, a, b }) =>
      (state === 'pending' || state === 'active') &&
      ((a === one && b === other) || (a === other && b === one)),
  );
}

export function sentToday(facts: Facts, from: Profile, kind: ApproachKind) {
  return facts.approaches.filter(
    (sent) =>
      sent.kind === kind &&
      sent.a.holder === from.holder &&
      sent.a.subjectKey === from.subjectKey &&
      dateInIndia(sent.createdAt) === facts.today,
  ).length;
}

function hasDeclined(facts: Facts, decliner: Profile, declined: Profile) {
  if (awaitsSubject(facts, decliner) || awaitsSubject(facts, declined)) return false;
  return facts.declines.some(
    (row) =>
      row.declinerKey === decliner.subjectKey &&
      row.declinedKey === declined.subjectKey &&
      row.restUntil > facts.now,
  );
}

/** What every route between two profiles needs. */
export function pairNeeds(facts: Facts, { by, from, to }: Sending) {
  const isForOneself = from.isOwn && from.holder === by;
  return {
    actsForSender: !!roleOf(facts, by, from),
    senderPublished: from.state === 'published',
    targetPublished: to.state === 'published' && to.holder.isActive,
    differentHolders: from.holder !== to.holder,
    pairNotBlocked: !areBlocked(facts, from.actingNumbers, to.numbers),
    carrierNotBlocked: !isShutOut(facts, by, to),
    notDisabledBySender: isForOneself || !hasDisabled(facts, from, by.id),
    notDisabledByTarget: isForOneself || !hasDisabled(facts, to, by.id),
    nothingUnderWay: underWayBetween(facts, from, to).length === 0,
    notFamily: !areFamily(facts, from, to),
    notDeclined: !hasDeclined(facts, to, from),
  };
}

/** Visibility is judged as if the profile were published, so that each need fails for one reason. */
function wouldAdmit(facts: Facts, profile: Profile, member: Member) {
  return isWithin(facts, member, profile.holder, profile.visibleDegree) && !awaitsSubject(facts, profile);
}

function sendingNeeds(facts: Facts, sending: Sending, kind: ApproachKind) {
  const { by, from, to, vouched } = sending;
  const isBroker = delegateRoleOf(facts, by, from) === 'broker';
  const representsBoth = isBroker && !!roleOf(facts, by, to);
  return {
    ...pairNeeds(facts, sending),
    inBrokerMode: !isBroker || by.brokerMode,
    vouched: !isBroker || !!vouched,
    visible: representsBoth || wouldAdmit(facts, to, by),
    contactable: representsBoth || isWithin(facts, by, to.holder, to.contactableDegree),
    withinDailyLimit: sentToday(facts, from, kind) < 20,
    // A sender who may know that a profile waits is refused; for any other, the approach is held back.
    subjectsAgreed: awaitsSubject(facts, from) || awaitsSubject(facts, to) ? undefined : true,
  };
}

export function interestNeeds(facts: Facts, sending: Sending) {
  const { from, to } = sending;
  return {
    ...sendingNeeds(facts, sending, 'interest'),
    visibleToHolder: to.state !== 'published' || admits(facts, to, from.holder),
  };
}

export function introductionNeeds(facts: Facts, sending: Sending) {
  const { by, from, to } = sending;
  return {
    ...sendingNeeds(facts, sending, 'introduction'),
    isItsBroker: delegateRoleOf(facts, by, from) === 'broker',
    sought: isSought(from, to),
    senderHasNotDeclined: !hasDeclined(facts, from, to),
  };
}
