import type { ApproachKind, Outcome } from '@matchmaking/contract';
import { eq, sql } from 'drizzle-orm';
import { actingFor, type Acting } from '../access/acting';
import type { ProfileFacts } from '../access/facts';
import { lockProfiles } from '../access/locks';
import { examine } from '../access/sight';
import type { MemberWork } from '../members/member';
import { alert } from '../members/notify';
import { prepared, statement } from '../platform/database/statement';
import { forbidden, notFound, refused } from '../platform/refusal';
import { accept, decline, requirePending, shownState, withdraw, type Side } from './lifecycle';
import { isEntitled, isInInbox, sideOf, type Move } from './moves';
import { approaches, type Approach } from './tables';

export interface Target {
  kind: ApproachKind;
  id: string;
  /** The side that answers an introduction. */
  profileId?: string;
}

const NOT_ENTITLED: Record<Move, string> = {
  accept: 'Only the person who holds the receiving profile can accept.',
  decline: 'Only the person who holds the receiving profile can decline.',
  withdraw: 'Only its sender can withdraw it.',
};

const endsOf = statement<Target, { a: string; b: string }>(
  'ends_of_approach',
  ({ id, kind }) =>
    sql`select profile_a as a, profile_b as b from approaches where id = ${id} and kind = ${kind}`,
);

const lockApproach = prepared<Target, Approach>('lock_approach', (db, { id }) =>
  db.select().from(approaches).where(eq(approaches.id, id)).for('no key update'),
);

/** The approach as it stands under its locks, and the profile for which the member may make the move. */
async function lockForMove(
  work: MemberWork,
  target: Target,
  move: Move,
): Promise<{ approach: Approach; acting: Acting }> {
  const [ends] = await endsOf(work.db, target);
  if (!ends) throw notFound();
  await lockProfiles(work, [ends.a, ends.b], [work.member.numberKey]);
  const [approach] = await lockApproach(work.db, target);
  if (!approach) throw notFound();

  const sides = [...(await actingFor(work, [ends.a, ends.b])).values()].filter((side) =>
    isInInbox(work, side, approach),
  );
  if (sides.length === 0) throw notFound();
  const acting = sides.find(
    (side) => (target.profileId ?? side.id) === side.id && isEntitled(work, side, approach, move),
  );
  if (!acting) throw forbidden('not_allowed', NOT_ENTITLED[move]);
  requirePending(work, approach);
  return { approach, acting };
}

async function partiesOf(work: MemberWork, approach: Approach): Promise<Record<Side, ProfileFacts>> {
  const profiles = await examine(work, [approach.profileA, approach.profileB]);
  const [A, B] = [profiles.get(approach.profileA), profiles.get(approach.profileB)];
  if (!A || !B) throw notFound();
  return { A, B };
}

function outcomeOf(work: MemberWork, approach: Approach, conversationId: string | null = null): Outcome {
  return { id: approach.id, state: shownState(work.now, approach), conversationId };
}

export async function acceptApproach(work: MemberWork, target: Target): Promise<Outcome> {
  const { approach, acting } = await lockForMove(work, target, 'accept');
  const parties = await partiesOf(work, approach);
  const { A, B } = parties;
  if (A.onHold || B.onHold || !A.holderActive || !B.holderActive || A.holderId === B.holderId) {
    throw refused('unavailable', 'This cannot be accepted at the moment.');
  }
  const accepted = await accept(work, approach, sideOf(approach, acting.id), parties);
  if (accepted.conversationId) {
    const others = [A.holderId, B.holderId, approach.carrierId].filter((id) => id !== work.member.id);
    alert(work, others, { kind: 'approaches', text: 'There is good news in your inbox.' });
  }
  return outcomeOf(work, accepted.approach, accepted.conversationId);
}

export async function declineApproach(work: MemberWork, target: Target): Promise<Outcome> {
  const { approach, acting } = await lockForMove(work, target, 'decline');
  return outcomeOf(
    work,
    await decline(work, approach, sideOf(approach, acting.id), await partiesOf(work, approach)),
  );
}

export async function withdrawApproach(work: MemberWork, target: Target): Promise<Outcome> {
  const { approach } = await lockForMove(work, target, 'withdraw');
  return outcomeOf(work, await withdraw(work, approach));
}
