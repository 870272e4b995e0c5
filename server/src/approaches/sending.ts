import type { ApproachKind, NewInterest, NewIntroduction, Outcome } from '@matchmaking/contract';
import { and, eq, or } from 'drizzle-orm';
import { authoriseApproach } from '../access/contact';
import type { ProfileFacts } from '../access/facts';
import { lockProfiles } from '../access/locks';
import { closeRequests } from '../brokers/request-closing';
import { brokerRequests } from '../brokers/tables';
import type { MemberWork } from '../members/member';
import { alert } from '../members/notify';
import { invalid, refused } from '../platform/refusal';
import { consentsOf } from '../profiles/consent';
import { DAILY_LIMIT, leftToday } from './daily-limit';
import { openApproach, shownState } from './lifecycle';

interface Sending {
  kind: ApproachKind;
  fromId: string;
  toId: string;
  note?: string;
  vouched?: boolean;
}

/**
 * A profile that awaits its subject is shown to nobody new. A sender who knows that it waits is told
 * so. For any other the approach is kept from the other side, since a refusal would give away a member.
 */
async function refuseIfKnownToWait(work: MemberWork, sides: ProfileFacts[]): Promise<void> {
  const consentOf = await consentsOf(work, sides);
  const waiting = sides.find(({ id }) => ['waiting', 'claimed'].includes(consentOf(id)));
  if (waiting) throw refused('awaits_approval', `${waiting.displayName} has to approve their profile first.`);
}

/** Sends an approach by any route. The caller holds the locks of both profiles and of the member. */
export async function sendApproach(
  work: MemberWork,
  { kind, fromId, toId, note, vouched }: Sending,
): Promise<Outcome> {
  const { from, to } = await authoriseApproach(work, kind, fromId, toId);
  if (from.actsAsBroker && !vouched)
    throw invalid('vouched', 'Tick "I vouch for this introduction" to send it.');
  await refuseIfKnownToWait(work, [from, to]);
  if ((await leftToday(work, from))[kind] === 0) {
    const limit = `The daily limit of ${DAILY_LIMIT[kind]} ${kind}s has been reached for this profile.`;
    throw refused('daily_limit', `${limit} More can be sent after midnight, India time.`);
  }

  const forOneself = from.relation === 'self' && from.role === 'holder';
  const approach = await openApproach(work, {
    kind,
    profileA: fromId,
    profileB: toId,
    carrierId: forOneself ? null : work.member.id,
    vouched: from.actsAsBroker,
    note: note || null,
    hiddenFromA: to.awaitsSubject,
    hiddenFromB: from.awaitsSubject,
  });
  const asked = (profileId: string, targetId: string): ReturnType<typeof and> =>
    and(eq(brokerRequests.profileId, profileId), eq(brokerRequests.targetId, targetId));
  await closeRequests(work, or(asked(fromId, toId), from.awaitsSubject ? undefined : asked(toId, fromId)));

  const told = [
    from.awaitsSubject ? null : to.holderId,
    kind === 'introduction' && !to.awaitsSubject ? from.holderId : null,
  ];
  const others = told.filter((id) => id !== work.member.id);
  alert(work, others, { kind: 'approaches', text: 'Something new is waiting in your inbox.' });
  return { id: approach.id, state: shownState(work.now, approach), conversationId: null };
}

async function lockAndSend(work: MemberWork, sending: Sending): Promise<Outcome> {
  await lockProfiles(work, [sending.fromId, sending.toId], [work.member.numberKey]);
  return sendApproach(work, sending);
}

export function sendInterest(
  work: MemberWork,
  { fromProfileId, toProfileId, ...rest }: NewInterest,
): Promise<Outcome> {
  return lockAndSend(work, { ...rest, kind: 'interest', fromId: fromProfileId, toId: toProfileId });
}

export function introduce(
  work: MemberWork,
  { profileAId, profileBId, ...rest }: NewIntroduction,
): Promise<Outcome> {
  return lockAndSend(work, { ...rest, kind: 'introduction', fromId: profileAId, toId: profileBId });
}
