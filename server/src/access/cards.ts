import {
  ageOn,
  firstNameOf,
  type Counterpart,
  type ManagedProfile,
  type ProfileCard,
  type ProfileDetail,
  type Standing,
} from '@matchmaking/contract';
import type { MemberWork } from '../members/member';
import type { Work } from '../platform/work';
import { isBelowMarriageAge } from '../profiles/marriage-age';
import type { Particulars } from '../profiles/particulars';
import { seesWholeInbox, type Acting } from './acting';
import { seesPending } from './contact';
import type { ProfileFacts } from './facts';
import type { Sighting } from './sight';

export function cardOf(work: Work, profile: Sighting): ProfileCard {
  return {
    profileId: profile.id,
    firstName: firstNameOf(profile.displayName),
    age: ageOn(profile.birthDate, work.today),
    city: profile.city,
    occupation: profile.occupation,
    photoId: profile.photoId,
    degree: profile.degree,
    managedByFamily: profile.relation !== 'self',
  };
}

/** As much of the profile as its `sight` allows. */
export function counterpartOf(work: Work, profile: Sighting | undefined): Counterpart {
  if (!profile || profile.sight === 'none') return null;
  const card = cardOf(work, profile);
  if (profile.sight === 'full') return { ...card, veiled: false };
  return { veiled: true, profileId: card.profileId, age: card.age, city: card.city };
}

function statusOf(work: MemberWork, acting: Acting, other: Sighting): Omit<Standing, 'shortlisted'> {
  const { pending, conversationId, request } = other;
  const wholeInbox = seesWholeInbox(acting);
  if (pending && seesPending(work, acting, other)) {
    const interestStatus = pending.fromMe ? 'sent' : 'received';
    return { status: pending.kind === 'introduction' ? 'introduced' : interestStatus, refId: pending.id };
  }
  if (conversationId && wholeInbox) {
    return { status: 'connected', refId: acting.role === 'holder' ? conversationId : null };
  }
  if (request && (wholeInbox || request.brokerId === work.member.id))
    return { status: 'asked', refId: request.id };
  const isResting = pending || conversationId || (other.declinedOpenly && wholeInbox);
  return { status: isResting ? 'resting' : 'none', refId: null };
}

/** `other` must have been examined with `acting`. */
export function standingOf(work: MemberWork, acting: Acting, other: Sighting): Standing {
  const shortlisted = other.myMark === 'shortlist' && seesWholeInbox(acting);
  return { ...statusOf(work, acting, other), shortlisted };
}

type ShownFields = Pick<ProfileDetail, keyof ProfileDetail & keyof ManagedProfile>;

/** The fields that everyone who sees a profile in full is shown. */
export function shownFieldsOf(work: Work, profile: ProfileFacts, particulars: Particulars): ShownFields {
  return {
    id: profile.id,
    displayName: profile.displayName,
    gender: profile.gender,
    age: ageOn(profile.birthDate, work.today),
    maritalStatus: particulars.maritalStatus,
    city: profile.city,
    religion: particulars.religion,
    community: particulars.community,
    motherTongue: particulars.motherTongue,
    education: particulars.education,
    occupation: profile.occupation,
    heightCm: particulars.heightCm,
    about: particulars.about,
    photoIds: particulars.photoIds,
    belowMarriageAge: isBelowMarriageAge(work, profile),
  };
}
