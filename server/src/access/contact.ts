import { LIMITS, type ApproachKind, type Power, type Seeking, type Gender } from '@matchmaking/contract';
import type { MemberWork } from '../members/member';
import { forbidden, notFound, refused, type Refusal } from '../platform/refusal';
import { actingFor, powerRefusal, seesWholeInbox, type Acting } from './acting';
import { hasPastTies } from './dealings';
import { examine, type Sighting } from './sight';

function brokerDisabled(): Refusal {
  return forbidden('broker_disabled', 'This member has turned off introductions from you.');
}

function seeks(seeking: Seeking, gender: Gender): boolean {
  return seeking === 'anyone' || seeking === gender;
}

/** Whether the member may know of the pending approach between the two. */
export function seesPending(work: MemberWork, from: Acting, { pending }: Sighting): boolean {
  return !!pending && !pending.hidden && (seesWholeInbox(from) || pending.carrierId === work.member.id);
}

/** Says nothing of why, where the reason is someone else's to keep. */
function unavailable(): Refusal {
  return refused('unavailable', 'These two profiles cannot be put in touch at the moment.');
}

function disabledRefusal(work: MemberWork, from: Acting, to: Sighting): Refusal | undefined {
  const forOneself = from.relation === 'self' && from.holderId === work.member.id;
  return !forOneself && (from.disabledViewer || to.disabledViewer) ? brokerDisabled() : undefined;
}

function underWayRefusal(work: MemberWork, from: Acting, to: Sighting): Refusal | undefined {
  if (to.pending && seesPending(work, from, to)) {
    const { id, kind, fromMe } = to.pending;
    if (kind === 'introduction') {
      return refused(
        'already_pending',
        'An introduction between these two is already waiting for an answer.',
      );
    }
    const message = fromMe
      ? 'An interest has already been sent to this profile, and is waiting for their answer.'
      : 'They have already sent an interest. It is waiting under Received.';
    return refused('already_pending', message, { interestId: id });
  }
  if (to.conversationId && seesWholeInbox(from)) {
    return refused('already_connected', 'These two profiles are already connected.');
  }
  return to.pending || to.conversationId ? unavailable() : undefined;
}

function pairRefusal(work: MemberWork, from: Acting, to: Sighting): Refusal | undefined {
  const underWay = underWayRefusal(work, from, to);
  if (underWay) return underWay;
  if (from.state !== 'published') {
    return refused('not_published', `${from.displayName}'s profile must be published first.`);
  }
  if (to.state !== 'published' || to.id === from.id || to.markedMeFamily) return unavailable();
  if (to.myMark === 'family') {
    return seesWholeInbox(from) ? refused('family', 'This profile is marked as family.') : unavailable();
  }
  if (!to.declinedMe) return undefined;
  const message = `After a decline, the same profile cannot be approached for ${LIMITS.declineRestDays} days.`;
  return to.declinedOpenly && seesWholeInbox(from) ? refused('resting', message) : unavailable();
}

function sameHolderRefusal(from: Acting, to: Sighting): Refusal | undefined {
  if (from.holderId !== to.holderId) return undefined;
  return refused(
    'same_holder',
    'One person holds both profiles, and cannot accept for both. Invite one of the two to claim their profile first.',
  );
}

function reachRefusal(to: Sighting, representing: boolean): Refusal | undefined {
  if (representing || (to.admitsViewer && to.degree !== null && to.degree <= to.contactableDegree))
    return undefined;
  return forbidden('not_contactable', 'This member is not taking interests from your part of their network.');
}

function discoveryRefusal(to: Sighting): Refusal | undefined {
  if (to.admitsActing) return undefined;
  return forbidden('not_contactable', 'This member is not taking interests from this profile at the moment.');
}

/** Why an interest cannot go to a profile that the member sees, if it cannot. */
export function interestRefusal(work: MemberWork, from: Acting, to: Sighting): Refusal | undefined {
  return (
    disabledRefusal(work, from, to) ??
    powerRefusal(from, 'sendInterest') ??
    pairRefusal(work, from, to) ??
    sameHolderRefusal(from, to) ??
    discoveryRefusal(to) ??
    reachRefusal(to, from.actsAsBroker && to.isMine)
  );
}

/** Only the broker has to reach B: A and B may be any distance apart. */
export function introductionRefusal(work: MemberWork, a: Acting, b: Sighting): Refusal | undefined {
  if (b.blocksViewer || b.blocksActing || !b.holderActive) return notFound();
  return (
    disabledRefusal(work, a, b) ??
    powerRefusal(a, 'introduce') ??
    pairRefusal(work, a, b) ??
    reachRefusal(b, b.isMine) ??
    (b.iDeclined ? unavailable() : undefined) ??
    (seeks(a.seeking, b.gender)
      ? undefined
      : refused('not_sought', `This is not whom ${a.displayName} seeks.`)) ??
    sameHolderRefusal(a, b)
  );
}

/** Whether the broker can reach the target is checked only when they vouch. */
export function requestRefusal(work: MemberWork, from: Acting, to: Sighting): Refusal | undefined {
  if (from.actsAsBroker)
    return refused('own_client', "As this profile's broker, you can introduce it yourself.");
  return (
    disabledRefusal(work, from, to) ??
    pairRefusal(work, from, to) ??
    sameHolderRefusal(from, to) ??
    discoveryRefusal(to) ??
    (to.request ? refused('already_asked', 'A broker has already been asked about this profile.') : undefined)
  );
}

/** Disabling ends a broker's sight of the profile, yet they are told why they are refused. */
async function knownToSender(work: MemberWork, profile: Sighting | undefined): Promise<Sighting> {
  if (!profile || profile.blocksViewer || profile.blocksActing || !profile.holderActive) throw notFound();
  if (profile.sight !== 'none') return profile;
  throw profile.disabledViewer && (await hasPastTies(work, profile.id)) ? brokerDisabled() : notFound();
}

/** The one policy on who may approach whom. Refuses what is not visible, then a disabled broker, then the rest. */
export async function authoriseApproach(
  work: MemberWork,
  kind: ApproachKind,
  fromId: string,
  toId: string,
): Promise<{ from: Acting; to: Sighting }> {
  const power: Power = kind === 'interest' ? 'sendInterest' : 'introduce';
  const from = (await actingFor(work, [fromId])).get(fromId);
  if (!from) {
    const sides = await examine(work, [fromId, toId]);
    await knownToSender(work, sides.get(toId));
    const notMine = await knownToSender(work, sides.get(fromId));
    throw notMine.disabledViewer ? brokerDisabled() : powerRefusal(undefined, power);
  }

  const found = (await examine(work, [toId], from)).get(toId);
  const brokerSees = kind === 'introduction' && from.actsAsBroker && found?.admitsViewer;
  const to = brokerSees ? found : await knownToSender(work, found);
  const refusal = (kind === 'interest' ? interestRefusal : introductionRefusal)(work, from, to);
  if (refusal) throw refusal;
  // Two profiles of one person must not meet, but a refusal would give away the number behind the target.
  // So the approach is held back, like any from a profile that awaits its subject.
  return { from: from.subjectKey === to.subjectKey ? { ...from, awaitsSubject: true } : from, to };
}
