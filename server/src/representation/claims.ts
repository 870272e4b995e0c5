import { TOPICS, type api, type RouteReply } from '@matchmaking/contract';
import { and, eq, ne, notInArray } from 'drizzle-orm';
import { actFor } from '../access/acting';
import { isBlockedWith } from '../access/blocked';
import type { ProfileFacts } from '../access/facts';
import { lockProfiles } from '../access/locks';
import { examine } from '../access/sight';
import { handOverApproaches } from '../approaches/lifecycle';
import { requireAdult } from '../auth/adults';
import { handOverDisablings } from '../brokers/disabling';
import { handOverConversations } from '../chat/threads';
import { requireStillActive } from '../members/lookup';
import type { MemberWork } from '../members/member';
import { alert, tell } from '../members/notify';
import { members } from '../members/tables';
import { notFound, refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { retireProfiles } from '../profiles/removal';
import { profiles } from '../profiles/tables';
import { payReferral } from '../rewards/referrals';
import { revokeRepresentations } from './ending';
import { claims, representations } from './tables';

type ClaimReply = RouteReply<typeof api.claimProfile>;

interface Subject {
  id: string;
  numberKey: string;
  birthDate: string;
}

/** A number has joined: what others made for it leaves the feeds until its owner has had a say. */
export async function awaitSubject(work: Work, numberKey: string): Promise<void> {
  const waiting = await work.db
    .update(profiles)
    .set({ awaitsSubject: true })
    .where(
      and(eq(profiles.subjectKey, numberKey), ne(profiles.relation, 'self'), ne(profiles.state, 'removed')),
    )
    .returning({ holderId: profiles.holderId });
  work.touch(...waiting.map(({ holderId }) => holderId));
}

async function requireNoOwnProfile(work: Work, subjectId: string, message: string): Promise<void> {
  const own = and(
    eq(profiles.holderId, subjectId),
    eq(profiles.relation, 'self'),
    ne(profiles.state, 'removed'),
  );
  if ((await work.db.$count(profiles, own)) > 0) throw refused('profile_exists', message);
}

/** Delegates whom the creator approved need the subject's own approval. */
async function handOverDelegates(
  work: Work,
  profile: ProfileFacts,
  subject: Subject,
  keepCreator: boolean,
): Promise<void> {
  const ofProfile = eq(representations.profileId, profile.id);
  const others = and(ofProfile, notInArray(representations.delegateId, [profile.holderId, subject.id]));
  const toAskAgain = await work.db
    .select()
    .from(representations)
    .where(and(others, eq(representations.state, 'active')));
  const leaving = keepCreator ? ne(representations.delegateId, profile.holderId) : undefined;
  await revokeRepresentations(work, and(ofProfile, leaving));
  for (const { delegateId, role } of toAskAgain) {
    await work.db
      .insert(representations)
      .values({ delegateId, role, askedKey: subject.numberKey, state: 'requested', createdAt: work.now });
  }
}

async function handOver(
  work: Work,
  profile: ProfileFacts,
  subject: Subject,
  keepCreator: boolean,
): Promise<ClaimReply> {
  const { id, holderId: creatorId } = profile;
  const { birthDate } = subject;
  requireAdult(work, birthDate);
  await work.db
    .update(profiles)
    .set({ holderId: subject.id, relation: 'self', awaitsSubject: false, birthDate, updatedAt: work.now })
    .where(eq(profiles.id, id));
  await work.db.delete(claims).where(eq(claims.profileId, id));
  await handOverDelegates(work, profile, subject, keepCreator);
  await handOverDisablings(work, creatorId, subject);
  await handOverApproaches(work, id);
  await handOverConversations(work, id, subject.id);
  if (profile.state === 'published') await payReferral(work, subject.id);
  work.touch(creatorId, subject.id);
  tell(work, [creatorId, subject.id], TOPICS);
  return { state: 'claimed' };
}

async function lockProfileMadeForMe(work: MemberWork, id: string): Promise<ProfileFacts> {
  await lockProfiles(work, [id]);
  await requireStillActive(work);
  const profile = (await examine(work, [id])).get(id);
  const isForMe = profile?.subjectKey === work.member.numberKey && profile.relation !== 'self';
  if (!isForMe || !profile.holderActive || (await isBlockedWith(work, profile.holderKey))) throw notFound();
  return profile;
}

/** A digit can be mistyped, so without matching birth dates the creator must confirm who this is. */
export async function claimProfile(work: MemberWork, id: string, keepCreator: boolean): Promise<ClaimReply> {
  const { member } = work;
  const profile = await lockProfileMadeForMe(work, id);
  await requireNoOwnProfile(
    work,
    member.id,
    'You already have a profile of your own. Remove one of the two first.',
  );
  if (profile.birthDate === member.birthDate) return handOver(work, profile, member, keepCreator);

  const isRepeat = (await work.db.$count(claims, eq(claims.profileId, id))) > 0;
  const claim = { claimantId: member.id, keepCreator };
  await work.db
    .insert(claims)
    .values({ profileId: id, ...claim })
    .onConflictDoUpdate({ target: claims.profileId, set: claim });
  tell(work, [profile.holderId, member.id], ['representation', 'profiles', 'approaches', 'me']);
  if (!isRepeat)
    alert(work, [profile.holderId], { kind: 'requests', text: 'A request is waiting for your answer.' });
  return { state: 'needs_confirmation' };
}

export async function disownProfile(work: MemberWork, id: string): Promise<ClaimReply> {
  await lockProfileMadeForMe(work, id);
  await retireProfiles(work, [id]);
  tell(work, [work.member.id], ['representation', 'me']);
  return { state: 'removed' };
}

async function lockClaimOnMyProfile(
  work: MemberWork,
  id: string,
): Promise<{ profile: ProfileFacts; subject: Subject; keepCreator: boolean }> {
  await lockProfiles(work, [id]);
  const profile = await actFor(work, id, 'govern');
  const [claim] = await work.db
    .select({
      keepCreator: claims.keepCreator,
      subject: { id: members.id, numberKey: members.numberKey, birthDate: members.birthDate },
    })
    .from(claims)
    .innerJoin(members, and(eq(members.id, claims.claimantId), eq(members.status, 'active')))
    .where(eq(claims.profileId, id));
  if (!claim) throw notFound();
  return { profile, ...claim };
}

export async function confirmClaim(work: MemberWork, id: string): Promise<ClaimReply> {
  const { profile, subject, keepCreator } = await lockClaimOnMyProfile(work, id);
  await requireNoOwnProfile(
    work,
    subject.id,
    'This claim cannot be confirmed now. Ask them to look at it again.',
  );
  return handOver(work, profile, subject, keepCreator);
}

/** The profile stays hidden, since its number belongs to a member who is not its subject. */
export async function refuseClaim(work: MemberWork, id: string): Promise<ClaimReply> {
  const { subject } = await lockClaimOnMyProfile(work, id);
  await work.db.delete(claims).where(eq(claims.profileId, id));
  tell(work, [subject.id, work.member.id], ['representation', 'profiles', 'approaches', 'me']);
  return { state: 'refused' };
}
