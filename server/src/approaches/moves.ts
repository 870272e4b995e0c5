import type { InboxRow } from '@matchmaking/contract';
import { seesWholeInbox, type Acting } from '../access/acting';
import type { MemberWork } from '../members/member';
import { stateAt, type Side } from './lifecycle';
import type { Approach } from './tables';

export type Move = InboxRow['actions'][number];

export function sideOf(approach: Approach, profileId: string): Side {
  return approach.profileA === profileId ? 'A' : 'B';
}

/** Whether the approach is in the acting profile's inbox, as this member sees it. */
export function isInInbox(work: MemberWork, acting: Acting, approach: Approach): boolean {
  const hidden = approach[`hiddenFrom${sideOf(approach, acting.id)}`];
  return !hidden && (seesWholeInbox(acting) || approach.carrierId === work.member.id);
}

/** Whether the move is this member's to make for the acting profile, whatever the approach's state. */
export function isEntitled(work: MemberWork, acting: Acting, approach: Approach, move: Move): boolean {
  const isInterest = approach.kind === 'interest';
  const isSender = isInterest && approach.profileA === acting.id;
  if (move !== 'withdraw') return !isSender && acting.powers.includes('answer');
  return approach.carrierId === work.member.id || (isSender && seesWholeInbox(acting));
}

/** What the member can do with it now. */
export function movesOn(work: MemberWork, acting: Acting, approach: Approach): Move[] {
  if (stateAt(work.now, approach) !== 'pending') return [];
  const hasAnswered = approach[`answer${sideOf(approach, acting.id)}`] !== 'pending';
  const moves: Move[] = hasAnswered ? ['decline', 'withdraw'] : ['accept', 'decline', 'withdraw'];
  return moves.filter((move) => isEntitled(work, acting, approach, move));
}
