import { z } from 'zod';
import { birthDate } from '../dates';
import { LIMITS } from '../limits';
import { numberHash } from '../phone';
import type { Route } from '../route';
import {
  byId,
  connection,
  delegateRole,
  gender,
  id,
  maritalStatus,
  pageOf,
  person,
  profileState,
  relation,
  searchQuery,
  seeking,
  standing,
  wholeNumber,
} from '../shapes';
import { line, paragraphs, personName } from '../text';

/** Every field of the profile form. A draft needs only the name, gender and birth date. */
export const profileFields = z.object({
  relation,
  displayName: personName(LIMITS.nameLength),
  gender,
  birthDate,
  seeking,
  maritalStatus: maritalStatus.nullable(),
  city: line('The city', LIMITS.termLength),
  religion: line('The religion', LIMITS.termLength),
  community: line('The community', LIMITS.termLength),
  motherTongue: line('The mother tongue', LIMITS.termLength),
  education: line('Education', LIMITS.detailLength),
  occupation: line('The occupation', LIMITS.detailLength),
  heightCm: wholeNumber('Height in centimetres', LIMITS.minHeightCm, LIMITS.maxHeightCm).nullable(),
  about: paragraphs('The about text', LIMITS.aboutLength),
});
export type ProfileFields = z.output<typeof profileFields>;

const NEEDED_TO_PUBLISH = {
  maritalStatus: 'Choose a marital status before publishing.',
  city: 'Add a city before publishing.',
  religion: 'Add a religion before publishing.',
  motherTongue: 'Add a mother tongue before publishing.',
  education: 'Add education before publishing.',
  occupation: 'Add an occupation before publishing.',
  heightCm: 'Add a height before publishing.',
} as const;
type NeededField = keyof typeof NEEDED_TO_PUBLISH;

/** The empty fields that stop a profile from being published. */
export function missingToPublish(
  fields: Partial<Record<NeededField, unknown>>,
): { field: NeededField; message: string }[] {
  return (Object.keys(NEEDED_TO_PUBLISH) as NeededField[])
    .filter((field) => !fields[field])
    .map((field) => ({ field, message: NEEDED_TO_PUBLISH[field] }));
}

const profileChanges = profileFields.partial().extend({
  state: z.enum(['draft', 'published', 'paused'], 'Choose draft, published or paused.').optional(),
});
export type ProfileChanges = z.output<typeof profileChanges>;

/** A member's own profile takes the account's birth date; any other needs one, and the three last fields. */
export const newProfile = profileChanges.extend({
  ...profileFields.pick({ relation: true, displayName: true, gender: true }).shape,
  subjectHash: numberHash.optional(),
  subjectAgreed: z.boolean().optional(),
  role: delegateRole.optional(),
});
export type NewProfile = z.output<typeof newProfile>;

const privacyChanges = z.object({
  visibleDegree: wholeNumber('Visibility', 0, LIMITS.maxDegree).optional(),
  contactableDegree: wholeNumber('Contactability', 0, LIMITS.maxDegree).optional(),
});
export type PrivacyChanges = z.output<typeof privacyChanges>;

/**
 * `own`: the member's own profile. `approved`: another member's, who agreed. `managed`: run by its
 * creator. `waiting`: hidden until its subject approves. `claimed`: its creator must confirm a claim.
 */
export const consent = z.enum(['own', 'approved', 'managed', 'waiting', 'claimed']);
export type Consent = z.output<typeof consent>;

/** `edit` covers publishing and marks; `answer` covers chat; `govern` covers privacy and delegates. */
export const power = z.enum(['browse', 'edit', 'sendInterest', 'introduce', 'answer', 'govern']);
export type Power = z.output<typeof power>;

export const myProfile = z.object({
  id: z.string(),
  displayName: z.string(),
  relation,
  state: profileState,
  photoId: z.string().nullable(),
  role: z.enum(['holder', 'helper', 'broker']),
  /** Whatever the member sends for this profile must be vouched, and names them. */
  actsAsBroker: z.boolean(),
  consent,
  powers: z.array(power),
});
export type MyProfile = z.output<typeof myProfile>;

const shownFields = {
  displayName: z.string(),
  gender,
  age: z.int(),
  maritalStatus: maritalStatus.nullable(),
  city: z.string(),
  religion: z.string(),
  community: z.string(),
  motherTongue: z.string(),
  education: z.string(),
  occupation: z.string(),
  heightCm: z.int().nullable(),
  about: z.string(),
  photoIds: z.array(z.string()),
  /** A man of 18 to 20, who cannot confirm a match yet. */
  belowMarriageAge: z.boolean(),
};

const managedProfile = myProfile.extend({
  ...shownFields,
  /** Given to the holder alone. */
  birthDate: z.string().nullable(),
  seeking,
  visibleDegree: z.int(),
  contactableDegree: z.int(),
  everPublished: z.boolean(),
});
export type ManagedProfile = z.output<typeof managedProfile>;

const profileAction = z.enum([
  'sendInterest',
  'askBroker',
  'introduce',
  'answer',
  'withdraw',
  'chat',
  'mark',
]);
export type ProfileAction = z.output<typeof profileAction>;

const profileDetail = z.object({
  id: z.string(),
  ...shownFields,
  ...connection.shape,
  /** The member holds or represents this profile. */
  isMine: z.boolean(),
  /** Set when someone other than its subject holds it; the path leads to them. */
  managedBy: person.extend({ relation }).nullable(),
  representatives: z.array(person.extend({ role: delegateRole })),
  /** The broker behind the approach or conversation with the active profile. */
  introducedBy: person.nullable(),
  /** These three need `as`. */
  standing: standing.nullable(),
  actions: z.array(profileAction),
  /** Why an interest cannot be sent, when nothing is under way. */
  obstacle: z.string().nullable(),
});
export type ProfileDetail = z.output<typeof profileDetail>;

const saved = z.object({ id: z.string(), state: profileState });
const photoList = z.object({ photoIds: z.array(z.string()) });
const edits = ['profiles', 'feed', 'representation', 'approaches'] as const;

export const profileRoutes = {
  myProfiles: {
    method: 'GET',
    path: '/profiles',
    summary: 'The profiles that the member can act for, their own first',
    query: searchQuery,
    reply: pageOf(myProfile),
    topic: 'profiles',
  },
  createProfile: {
    method: 'POST',
    path: '/profiles',
    summary: 'Create a profile for oneself or someone else',
    body: newProfile,
    reply: saved,
    changes: edits,
  },
  managedProfile: {
    method: 'GET',
    path: '/profiles/:id/manage',
    summary: 'A profile as its holder or a delegate sees it',
    params: byId,
    reply: managedProfile,
    topic: 'profiles',
  },
  updateProfile: {
    method: 'PATCH',
    path: '/profiles/:id',
    summary: 'Edit, publish or pause a profile',
    params: byId,
    body: profileChanges,
    reply: saved,
    changes: edits,
  },
  removeProfile: {
    method: 'DELETE',
    path: '/profiles/:id',
    summary: 'Remove a profile, ending its approaches and conversations',
    params: byId,
    changes: [...edits, 'chats'],
  },
  profile: {
    method: 'GET',
    path: '/profiles/:id',
    summary: 'A profile in full. `as` names the active profile',
    params: byId,
    query: z.object({ as: id.optional() }),
    reply: profileDetail,
    topic: 'feed',
  },
  updatePrivacy: {
    method: 'PATCH',
    path: '/profiles/:id/privacy',
    summary: 'Set who may see and contact a profile: 0 for nobody, up to 3 degrees',
    params: byId,
    body: privacyChanges,
    changes: ['profiles'],
  },
  addPhoto: {
    method: 'POST',
    path: '/profiles/:id/photos',
    summary: 'Add a photo, sent as the multipart field `photo`',
    params: byId,
    file: 'upload',
    reply: photoList,
    changes: ['profiles', 'feed'],
  },
  orderPhotos: {
    method: 'PUT',
    path: '/profiles/:id/photos',
    summary: 'Reorder the photos; the first is the one on cards',
    params: byId,
    body: z.object({ photoIds: z.array(id).max(LIMITS.photos) }),
    reply: photoList,
    changes: ['profiles', 'feed'],
  },
  removePhoto: {
    method: 'DELETE',
    path: '/profiles/:id/photos/:photoId',
    summary: 'Remove a photo',
    params: byId.extend({ photoId: id }),
    reply: photoList,
    changes: ['profiles', 'feed'],
  },
  photo: {
    method: 'GET',
    path: '/photos/:photoId',
    summary: 'A photo as JPEG, for those who may see its profile',
    params: z.object({ photoId: id }),
    query: z.object({ size: z.enum(['thumb', 'full']).default('full') }),
    file: 'download',
  },
} as const satisfies Record<string, Route>;
