import { TOPICS } from '@matchmaking/contract';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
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
import { revokeRepresentations, silenceRequests } from '../representation/ending';
import { representations } from '../representation/tables';
import { closeRequests } from './request-closing';
import { brokerRequests, disabledBrokers } from './tables';

const profilesBound = statement<{ subjectKey: string; brokerId: string }, { id: string }>(
  'profiles_that_disabled',
  ({ subjectKey, brokerId }) => sql`
    select p.id from profiles p
    where p.subject_key = ${subjectKey} and p.state <> 'removed' and ${hasDisabled(brokerId)}`,
);

/** Ends the member's representation and closes and hides what they have pending. Open conversations stay. */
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
  const ids = (await profilesBound(db, { subjectKey, brokerId })).map(({ id }) => id);
  const aboutThem = or(inArray(brokerRequests.profileId, ids), inArray(brokerRequests.targetId, ids));
  const theirs = eq(representations.delegateId, brokerId);

  await closeApproaches(work, and(eq(approaches.carrierId, brokerId), involving(ids)), { hide: true });
  await closeRequests(work, and(eq(brokerRequests.brokerId, brokerId), aboutThem), { hide: true });
  await revokeRepresentations(work, and(theirs, inArray(representations.profileId, ids)));
  if (relation === 'self') await silenceRequests(work, and(theirs, eq(representations.askedKey, subjectKey)));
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
