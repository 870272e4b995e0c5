import { LIMITS, TOPICS, type DelegateRole } from '@matchmaking/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import { brokerModeIsOff } from '../access/acting';
import { isBlockedWith } from '../access/blocked';
import { blockBetween, hasDisabled } from '../access/predicates';
import type { MemberWork } from '../members/member';
import { alert, tell } from '../members/notify';
import { members } from '../members/tables';
import { spend } from '../platform/allowance';
import { statement } from '../platform/database/statement';
import { dayInIndia } from '../platform/india-day';
import { notFound, refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { revokeRepresentations } from './ending';
import { representations } from './tables';

interface Grant {
  profileId: string;
  delegateId: string;
  role: DelegateRole;
}

/** The checks shared by asking to represent someone and making a profile for them. */
export async function admitNewClient(work: MemberWork, role: DelegateRole): Promise<void> {
  const { id } = work.member;
  const inBrokerMode = and(eq(members.id, id), eq(members.brokerMode, true));
  if (role === 'broker' && (await work.db.$count(members, inBrokerMode)) === 0) throw brokerModeIsOff();
  const limit = LIMITS.representationsPerDay;
  if (!(await spend(work, { bucket: `clients of ${id}`, limit, until: dayInIndia(work).end }))) {
    throw refused('daily_limit', `You can take on ${limit} people a day. Please continue tomorrow.`);
  }
}

/** Tells a member that the signed-in one waits for their consent, unless a block is in the way. */
export async function askSubject(
  work: MemberWork,
  subject: { id: string; numberKey: string },
): Promise<void> {
  if (await isBlockedWith(work, subject.numberKey)) return;
  tell(work, [subject.id], ['representation', 'me']);
  alert(work, [subject.id], { kind: 'requests', text: 'A request is waiting for your answer.' });
}

const eligibility = statement<
  { profileId: string; delegateId: string },
  { barred: boolean; disabled: boolean }
>(
  'delegate_eligibility',
  ({ profileId, delegateId }) => sql`
    select ${hasDisabled(delegateId)} as disabled,
      m.status <> 'active' or ${blockBetween(sql`array[m.number_key]`, sql`array[h.number_key, p.subject_key]`)}
        as barred
    from profiles p join members h on h.id = p.holder_id, members m
    where p.id = ${profileId} and m.id = ${delegateId}`,
);

export async function requireEligibleDelegate(
  work: Work,
  profileId: string,
  delegateId: string,
): Promise<void> {
  const [delegate] = await eligibility(work.db, { profileId, delegateId });
  if (!delegate || delegate.barred) throw notFound();
  if (delegate.disabled) {
    throw refused('broker_disabled', 'They have been turned off for this profile. See Privacy & brokers.');
  }
}

/** Makes a member a profile's delegate, in place of any role they had. `requestId` is the request it answers. */
export async function grantRepresentation(work: Work, grant: Grant, requestId?: string): Promise<void> {
  const { profileId, delegateId, role } = grant;
  const theirs = and(eq(representations.profileId, profileId), eq(representations.delegateId, delegateId));
  await revokeRepresentations(work, and(theirs, ne(representations.role, role)));
  // The same role again carries on under the new row, with everything pending left alone.
  await work.db.delete(representations).where(and(theirs, eq(representations.state, 'active')));

  const active = { ...grant, state: 'active', askedKey: null } as const;
  await (requestId
    ? work.db.update(representations).set(active).where(eq(representations.id, requestId))
    : work.db.insert(representations).values({ ...active, createdAt: work.now }));
  tell(work, [delegateId], TOPICS);
}
