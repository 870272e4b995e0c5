import { DAY_MS } from '@matchmaking/contract';
import { expect } from 'vitest';
import type { Approach, Facts, Member } from '../facts';
import { awaitsSubject } from '../oracle/roles';
import { sidesOf } from '../oracle/sight';

function checkNewApproach(after: Facts, approach: Approach) {
  expect(+approach.expiresAt - +after.now, 'an approach lasts 30 days').toBe(30 * DAY_MS);
  for (const { other, hidden } of sidesOf(approach)) {
    expect(
      hidden,
      'an approach is held back exactly while the other side awaits its subject, or is the same person',
    ).toBe(
      awaitsSubject(after, other) || (other === approach.a && other.subjectKey === approach.b.subjectKey),
    );
  }
}

function checkMovedApproach(after: Facts, was: Approach, is: Approach, actor: Member | undefined) {
  const outcomeOf = ({ state, answerA, answerB }: Approach) => ({ state, answerA, answerB });
  if (was.state !== 'pending')
    expect(outcomeOf(is), 'a finished approach never changes').toEqual(outcomeOf(was));

  sidesOf(is).forEach(({ profile, other, answer, hidden }, side) => {
    const earlier = sidesOf(was)[side];
    if (answer !== earlier.answer && answer !== 'pending') {
      expect(actor?.id, 'only a holder answers for a profile').toBe(profile.holderId);
    }
    if (
      is.kind === 'introduction' &&
      is.state === 'pending' &&
      profile.holderId !== earlier.profile.holderId
    ) {
      expect(answer, 'a new holder answers an introduction afresh').toBe('pending');
    }
    if (earlier.hidden && !hidden) {
      expect(is.state === 'pending' && !awaitsSubject(after, other), 'what is hidden stays hidden').toBe(
        true,
      );
    }
  });
}

/** What no step may do, whichever it is. */
export function checkTransition(before: Facts, after: Facts, actor: Member | undefined) {
  for (const approach of after.approaches) {
    const was = before.approach(approach.id);
    if (was) checkMovedApproach(after, was, approach, actor);
    else checkNewApproach(after, approach);
  }

  const reopened = after.conversations.filter(
    ({ id, state }) => state === 'active' && (before.conversation(id)?.state ?? state) !== state,
  );
  expect(reopened, 'a closed conversation stays closed').toEqual([]);

  const revived = after.representations.filter(({ id, state }) => {
    const was = before.representations.find((row) => row.id === id)?.state;
    return (was === 'revoked' || was === 'declined') && state !== was;
  });
  expect(revived, 'an ended representation stays ended').toEqual([]);

  const amountsIn = ({ ledger }: Facts) => ledger.map(({ id, delta }) => [id, delta]);
  expect(amountsIn(after).slice(0, before.ledger.length), 'the ledger only grows').toEqual(amountsIn(before));
}
