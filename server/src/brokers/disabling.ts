import { TOPICS } from '@matchmaking/contract';
import { and, eq, inArray, not, or, sql } from 'drizzle-orm';
import { actFor } from '../access/acting';
import { lockProfiles } from '../access/locks';
import { hasDisabled } from '../access/predicates';
import { closeApproaches, involving } from '../approaches/lifecycle';
import { approaches } from '../approaches/tables';
import { numberKeysOf } from '../members/lookup';
import type { MemberWork } from '../members/member';
import { tell } from '../members/notify';
import { statement } from '../platform/database/statement';
import { notFound, refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { revokeRepresentations, silenceRequests } from '../representation/ending';
import { representations } from '../representation/tables';
import { closeRequests } from './request-closing';
import { brokerRequests, disabledBrokers } from './tables';

const profilesOfSubject = statement<
  { subjectKey: string; brokerId: string },
  { id: string; isBound: boolean }
>(
  'profiles_of_subject',
  ({ subjectKey, brokerId }) => sql`
    select p.id, ${hasDisabled(brokerId)} as "isBound" from profiles p
    where p.subject_key = ${subjectKey} and p.state <> 'removed'`,
);

/** Ends the broker's representations, and closes and hides what they have pending. Open conversations stay. */
async function shutOut(work: Work, subjectKey: string, brokerId: string, bySubject: boolean): Promise<void> {
  const all = await profilesOfSubject(work.db, { subjectKey, brokerId });
  const ids = all.filter(({ isBound }) => isBound).map(({ id }) => id);
  const aboutThem = or(inArray(brokerRequests.profileId, ids), inArray(brokerRequests.targetId, ids));
  const theirs = eq(representations.delegateId, brokerId);
  const carried = eq(approaches.carrierId, brokerId);

  await closeApproaches(work, and(carried, involving(ids)), { hide: true });
  await closeRequests(work, and(eq(brokerRequests.brokerId, brokerId), aboutThem), { hide: true });
  await revokeRepresentations(work, and(theirs, inArray(representations.profileId, ids)));
  if (!bySubject) return;

  await silenceRequests(work, and(theirs, eq(representations.askedKey, subjectKey)));
  // A profile that awaits its subject is not bound, but may have reached people before the subject joined.
  const delivered = and(not(approaches.hiddenFromA), not(approaches.hiddenFromB));
  await closeApproaches(work, and(carried, delivered, involving(all.map(({ id }) => id))), { hide: true });
}

export async function disableBroker(work: MemberWork, profileId: string, brokerId: string): Promise<void> {
  const { db, member } = work;
  const brokerKeys = await numberKeysOf(work, brokerId);
  await lockProfiles(work, [profileId], brokerKeys);
  const { subjectKey, relation } = await actFor(work, profileId, 'govern');
  if (brokerKeys.length === 0) throw notFound();
  if (brokerId === member.id) throw refused('own_broker', 'You cannot turn yourself off.');

  await db
    .insert(disabledBrokers)
    .values({ subjectKey, brokerId, setById: member.id, createdAt: work.now })
    .onConflictDoNothing();
  await shutOut(work, subjectKey, brokerId, relation === 'self');
  tell(work, [member.id], TOPICS);
}

export async function enableBroker(work: MemberWork, profileId: string, brokerId: string): Promise<void> {
  await lockProfiles(work, [profileId]);
  const { subjectKey } = await actFor(work, profileId, 'govern');
  await work.db
    .delete(disabledBrokers)
    .where(
      and(
        eq(disabledBrokers.subjectKey, subjectKey),
        eq(disabledBrokers.brokerId, brokerId),
        eq(disabledBrokers.setById, work.member.id),
      ),
    );
  tell(work, [work.member.id], ['representation']);
}

/** On a claim the creator's choices become the subject's, and all of the subject's now bind the profile. */
export async function handOverDisablings(
  work: Work,
  creatorId: string,
  subject: { id: string; numberKey: string },
): Promise<void> {
  const chosen = await work.db
    .delete(disabledBrokers)
    .where(and(eq(disabledBrokers.subjectKey, subject.numberKey), eq(disabledBrokers.setById, creatorId)))
    .returning();
  for (const choice of chosen.filter(({ brokerId }) => brokerId !== subject.id)) {
    await work.db
      .insert(disabledBrokers)
      .values({ ...choice, setById: subject.id })
      .onConflictDoNothing();
  }
  const ownChoices = await work.db
    .select()
    .from(disabledBrokers)
    .where(and(eq(disabledBrokers.subjectKey, subject.numberKey), eq(disabledBrokers.setById, subject.id)));
  for (const { brokerId } of ownChoices) await shutOut(work, subject.numberKey, brokerId, true);
}
