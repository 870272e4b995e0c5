import { LIMITS, TOPICS, type DelegateRole } from '@matchmaking/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import { brokerModeIsOff } from '../access/acting';
import { isBlockedWith } from '../access/blocked';
import { blockBetween, hasDisabled, keptFromDelegate } from '../access/predicates';
import { disabledBrokers } from '../brokers/tables';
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

/** A block stands between the signed-in member and this one, or this one has turned them off. */
export async function hasShutMeOut(
  work: MemberWork,
  account: { id: string; numberKey: string },
): Promise<boolean> {
  const byThem = and(
    eq(disabledBrokers.subjectKey, account.numberKey),
    eq(disabledBrokers.setById, account.id),
    eq(disabledBrokers.brokerId, work.member.id),
  );
  return (
    (await isBlockedWith(work, account.numberKey)) || (await work.db.$count(disabledBrokers, byThem)) > 0
  );
}

/** Tells a member that someone waits for their consent. */
export function askSubject(work: Work, subjectId: string): void {
  tell(work, [subjectId], ['representation', 'me']);
  alert(work, [subjectId], { kind: 'requests', text: 'A request is waiting for your answer.' });
}

const eligibility = statement<
  { profileId: string; delegateId: string },
  { barred: boolean; disabled: boolean; disabledByHolder: boolean; kept: boolean }
>(
  'delegate_eligibility',
  ({ profileId, delegateId }) => sql`
    select ${hasDisabled(delegateId)} as disabled,
      exists (
        select from disabled_brokers where subject_key = p.subject_key and broker_id = m.id and set_by_id = h.id
      ) as "disabledByHolder",
      m.status <> 'active' or ${blockBetween(
        sql`array[m.number_key]`,
        sql`array[h.number_key, case when not p.awaits_subject then p.subject_key end]`,
      )} as barred,
      ${keptFromDelegate(profileId, delegateId)} as kept
    from profiles p join members h on h.id = p.holder_id, members m
    where p.id = ${profileId} and m.id = ${delegateId}`,
);

/** Refuses a member who cannot be the profile's delegate. One from whom it is kept must not be alerted. */
export async function vetDelegate(
  work: Work,
  profileId: string,
  delegateId: string,
): Promise<{ mayBeTold: boolean }> {
  const [delegate] = await eligibility(work.db, { profileId, delegateId });
  if (!delegate || delegate.barred) throw notFound();
  if (delegate.disabledByHolder) {
    throw refused('broker_disabled', 'They have been turned off for this profile. See Privacy & brokers.');
  }
  if (delegate.disabled)
    throw refused('unavailable', 'They cannot act for this profile. Choose someone else.');
  return { mayBeTold: !delegate.kept };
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
