import type { Facts, Member, Profile } from '../facts';
import { areBlocked, ownerOf } from './network';

export function delegateRoleOf(facts: Facts, member: Member, profile: Profile) {
  return facts.representations.find(
    (row) => row.state === 'active' && row.delegateId === member.id && row.profileId === profile.id,
  )?.role;
}

export function isShutOut(facts: Facts, member: Member, profile: Profile) {
  return profile.holder !== member && areBlocked(facts, [member.numberKey], profile.numbers);
}

/** A block with a subject who is awaited refuses no delegate: it only keeps the profile from them. */
export function isRefusedAsDelegate(facts: Facts, member: Member, profile: Profile) {
  return profile.holder !== member && areBlocked(facts, [member.numberKey], profile.actingNumbers);
}

export function roleOf(facts: Facts, member: Member, profile: Profile) {
  if (profile.state === 'removed') return undefined;
  if (profile.holder === member) return 'holder';
  if (!profile.holder.isActive || isShutOut(facts, member, profile)) return undefined;
  return delegateRoleOf(facts, member, profile);
}

export function holds(facts: Facts, member: Member, profile: Profile) {
  return roleOf(facts, member, profile) === 'holder';
}

export function holdsOrHelps(facts: Facts, member: Member, profile: Profile) {
  return ['holder', 'helper'].includes(roleOf(facts, member, profile) ?? '');
}

/** What only a holder may do. Each other role fails on a need of its own, so that each is tried. */
export function holderNeeds(facts: Facts, member: Member, profile: Profile) {
  const role = roleOf(facts, member, profile);
  return { actsForIt: !!role, notAHelper: role !== 'helper', notABroker: role !== 'broker' };
}

export function hasOwnProfile(facts: Facts, member: Member) {
  return facts.liveProfiles.some((profile) => profile.isOwn && profile.holder === member);
}

/** Someone else made it for a member who has not taken it over, or made it after being disabled for that number. */
export function awaitsSubject(facts: Facts, profile: Profile) {
  return !profile.isOwn && (!!ownerOf(facts, profile.subjectKey) || profile.awaitsSubject);
}

/**
 * A disabling follows the subject's number, so that a new profile does not escape it. Anyone can make a
 * profile for any number, so a third person's choice binds only profiles made later, and never the subject's own.
 * A profile that awaits its subject is bound by its holder alone.
 */
export function hasDisabled(facts: Facts, profile: Profile, memberId: string | null) {
  return facts.disablings.some(({ brokerId, subjectKey, setById, createdAt }) => {
    if (brokerId !== memberId || subjectKey !== profile.subjectKey) return false;
    const followsOthers = !profile.isOwn && !awaitsSubject(facts, profile);
    return setById === profile.holderId || (followsOthers && createdAt <= profile.createdAt);
  });
}
