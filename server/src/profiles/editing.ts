import {
  missingToPublish,
  USUALLY_SOUGHT,
  type NewProfile,
  type ProfileChanges,
  type ProfileState,
  type PrivacyChanges,
} from '@matchmaking/contract';
import { and, eq, ne } from 'drizzle-orm';
import { actFor, type Acting } from '../access/acting';
import { lockNumbers, lockProfiles } from '../access/locks';
import { holdProfilesOf, requireAdult } from '../auth/adults';
import { requireStillActive } from '../members/lookup';
import type { MemberWork } from '../members/member';
import { announceProfiles } from '../members/notify';
import { only } from '../platform/database/statement';
import { forbidden, invalid, refused } from '../platform/refusal';
import { grantRepresentation } from '../representation/granting';
import { payReferral } from '../rewards/referrals';
import { particularsOf } from './particulars';
import { retireProfiles } from './removal';
import { subjectOf, vetOtherSubject } from './subject';
import { profiles } from './tables';

interface Saved {
  id: string;
  state: ProfileState;
}

function requirePublishable(fields: Parameters<typeof missingToPublish>[0]): void {
  const [missing] = missingToPublish(fields);
  if (missing) throw invalid(missing.field, missing.message);
}

async function announceEdit(work: MemberWork, id: string, holderId: string): Promise<void> {
  work.touch(holderId);
  await announceProfiles(work, [id]);
}

export async function createProfile(work: MemberWork, form: NewProfile): Promise<Saved> {
  const { member, now } = work;
  const { subjectKey, birthDate } = subjectOf(work, form);
  if (form.state === 'published') requirePublishable(form);
  await lockNumbers(work, [member.numberKey, subjectKey]);
  await requireStillActive(work);

  const twin = and(
    eq(profiles.holderId, member.id),
    eq(profiles.subjectKey, subjectKey),
    ne(profiles.state, 'removed'),
  );
  if ((await work.db.$count(profiles, twin)) > 0) {
    const whose = form.relation === 'self' ? 'of your own' : 'for this number';
    throw refused('profile_exists', `You already have a profile ${whose}. Edit that one instead.`);
  }
  const role = form.role ?? 'helper';
  const other = form.relation === 'self' ? undefined : await vetOtherSubject(work, subjectKey, role);
  const state = other?.isDoubted && form.state === 'published' ? 'paused' : (form.state ?? 'draft');

  const { id } = only(
    await work.db
      .insert(profiles)
      .values({
        ...form,
        holderId: member.id,
        subjectKey,
        birthDate,
        state,
        awaitsSubject: other?.mustWait,
        seeking: form.seeking ?? USUALLY_SOUGHT[form.gender],
        firstPublishedAt: state === 'published' ? now : null,
        createdAt: now,
        updatedAt: now,
      })
      .returning({ id: profiles.id }),
  );
  if (other) await grantRepresentation(work, { profileId: id, delegateId: member.id, role });
  if (other?.isDoubted) await holdProfilesOf(work, subjectKey);
  if (state === 'published') await payReferral(work, member.id);
  await announceEdit(work, id, member.id);
  return { id, state };
}

function checkIdentity(work: MemberWork, profile: Acting, { relation, birthDate }: ProfileChanges): void {
  if (relation && (relation === 'self') !== (profile.relation === 'self')) {
    throw invalid('relation', 'A profile cannot change whom it is for. Create a new one instead.');
  }
  // Refused whatever the date, so that a helper cannot find it by trying.
  if (birthDate && profile.role !== 'holder') {
    throw forbidden('not_allowed', 'Only the person who holds this profile can change its birth date.');
  }
  if (profile.relation === 'self') subjectOf(work, { relation: 'self', birthDate });
  requireAdult(work, birthDate ?? profile.birthDate);
}

async function checkState(work: MemberWork, profile: Acting, changes: ProfileChanges): Promise<void> {
  if (changes.state && profile.state === 'matched' && profile.role !== 'holder') {
    throw forbidden('not_allowed', 'Only the person who holds a matched profile can publish it again.');
  }
  if ((changes.state ?? profile.state) !== 'published') return;
  if (profile.onHold) {
    throw forbidden('on_hold', "This profile is on hold while a moderator checks its subject's age.");
  }
  requirePublishable({ ...profile, ...(await particularsOf(work, profile)), ...changes });
}

export async function updateProfile(work: MemberWork, id: string, changes: ProfileChanges): Promise<Saved> {
  await lockProfiles(work, [id]);
  const profile = await actFor(work, id, 'edit');
  checkIdentity(work, profile, changes);
  await checkState(work, profile, changes);

  const state = changes.state ?? profile.state;
  const isFirstPublishing = state === 'published' && !profile.everPublished;
  const followsGender = changes.gender && profile.seeking === USUALLY_SOUGHT[profile.gender];
  await work.db
    .update(profiles)
    .set({
      ...(followsGender && { seeking: USUALLY_SOUGHT[changes.gender ?? profile.gender] }),
      ...changes,
      ...(isFirstPublishing && { firstPublishedAt: work.now }),
      updatedAt: work.now,
    })
    .where(eq(profiles.id, id));
  if (isFirstPublishing) await payReferral(work, profile.holderId);
  await announceEdit(work, id, profile.holderId);
  return { id, state };
}

/** Tightening ends discovery; approaches and chats under way go on. */
export async function updatePrivacy(work: MemberWork, id: string, changes: PrivacyChanges): Promise<void> {
  await lockProfiles(work, [id]);
  const profile = await actFor(work, id, 'govern');
  await work.db
    .update(profiles)
    .set({ ...changes, updatedAt: work.now })
    .where(eq(profiles.id, id));
  await announceEdit(work, id, profile.holderId);
}

export async function removeProfile(work: MemberWork, id: string): Promise<void> {
  await lockProfiles(work, [id]);
  await actFor(work, id, 'govern');
  await retireProfiles(work, [id]);
}
