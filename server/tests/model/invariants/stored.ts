import { dateInIndia } from '@matchmaking/contract';
import type { Db } from '../../../src/platform/database/database';
import { factsAt, type Facts } from '../facts';
import { readTables } from '../tables';
import { areBlocked, yearsOld } from '../oracle/network';
import { awaitsSubject, delegateRoleOf, hasDisabled, isRefusedAsDelegate, isShutOut } from '../oracle/roles';

/** The rows that come after `limit` others with the same key. */
function beyond<Row>(limit: number, rows: Row[], keyOf: (row: Row) => unknown) {
  const counts = new Map<string, number>();
  return rows.filter((row) => {
    const key = String(keyOf(row));
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return (counts.get(key) ?? 0) > limit;
  });
}

const pending = <Row extends { state: string }>(rows: Row[]) =>
  rows.filter(({ state }) => state === 'pending');
const active = <Row extends { state: string }>(rows: Row[]) => rows.filter(({ state }) => state === 'active');
const underWay = (facts: Facts) => [...pending(facts.approaches), ...active(facts.conversations)];
const delegations = (facts: Facts) =>
  active(facts.representations).map(({ id, delegateId, profileId }) => ({
    id,
    delegate: facts.member(delegateId),
    profile: facts.profile(profileId),
  }));

/** Each invariant returns the rows that break it. */
type Invariants = Record<string, (facts: Facts) => { id: string }[]>;

const gate: Invariants = {
  'every member is an adult who pledged': ({ members, today }) =>
    members.filter((row) => !row.deletedAt && (yearsOld(row.birthDate, today) < 18 || row.pledgeVersion < 1)),
  'every subject is an adult': ({ liveProfiles, today }) =>
    liveProfiles.filter(({ birthDate }) => yearsOld(birthDate, today) < 18),
  "a member's own profile has their number and birth date": ({ liveProfiles }) =>
    liveProfiles.filter(
      ({ isOwn, holder, subjectKey, birthDate }) =>
        isOwn !== (subjectKey === holder.numberKey) || (isOwn && birthDate !== holder.birthDate),
    ),
  'a member holds one profile of each person': ({ liveProfiles }) =>
    beyond(1, liveProfiles, ({ numbers }) => numbers),
  'a profile made for a member waits for them': (facts) =>
    facts.liveProfiles.filter((profile) => awaitsSubject(facts, profile) && !profile.awaitsSubject),
  'a deleted member holds no profile': ({ liveProfiles }) =>
    liveProfiles.filter(({ holder }) => holder.deletedAt),
};

const blocking: Invariants = {
  'a blocked pair has nothing under way': (facts) =>
    underWay(facts).filter(({ a, b, ...row }) => {
      const isHeldBack = 'hiddenFromB' in row && row.hiddenFromB;
      return a && b && areBlocked(facts, isHeldBack ? a.actingNumbers : a.numbers, b.numbers);
    }),
  'nobody represents a profile across a block': (facts) =>
    delegations(facts).filter(({ delegate, profile }) => isRefusedAsDelegate(facts, delegate, profile)),
  'nobody carries an approach across a block': (facts) =>
    pending(facts.approaches).filter(
      ({ carrierId, a, b }) =>
        carrierId && [a, b].some((side) => isShutOut(facts, facts.member(carrierId), side)),
    ),
};

const approaching: Invariants = {
  'a pair has at most one thing under way': (facts) =>
    beyond(1, underWay(facts), ({ profileA, profileB }) => [profileA, profileB].sort()),
  'what is under way joins two profiles of active members': (facts) =>
    underWay(facts).filter(({ a, b }) =>
      [a, b].some((side) => !side?.holder.isActive || side.state === 'removed'),
    ),
  'two profiles of one person never meet': ({ approaches }) =>
    approaches.filter(({ a, b, hiddenFromB }) => a.subjectKey === b.subjectKey && !hiddenFromB),
  'a matched profile has no pending approach': ({ approaches }) =>
    pending(approaches).filter(({ a, b }) => a.state === 'matched' || b.state === 'matched'),
  'no profile sends more than 20 of a kind in a day': ({ approaches }) =>
    beyond(20, approaches, ({ profileA, kind, createdAt }) => [profileA, kind, dateInIndia(createdAt)]),
};

const brokering: Invariants = {
  'a pending brokered approach is vouched by a working broker of its sender': (facts) =>
    pending(facts.approaches).filter(({ kind, vouched, carrierId, a }) => {
      const broker = facts.member(carrierId);
      if (!vouched) return kind === 'introduction';
      return !broker?.isActive || !broker.brokerMode || delegateRoleOf(facts, broker, a) !== 'broker';
    }),
  'a pending request waits with a broker of its profile': (facts) =>
    pending(facts.requests).filter(
      ({ brokerId, profileId }) =>
        delegateRoleOf(facts, facts.member(brokerId), facts.profile(profileId)) !== 'broker',
    ),
  'a disabled broker has no representation': (facts) =>
    delegations(facts).filter(({ delegate, profile }) => hasDisabled(facts, profile, delegate.id)),
  'a disabled broker has no pending approach': (facts) =>
    pending(facts.approaches).filter(({ carrierId, a, b }) =>
      [a, b].some((side) => hasDisabled(facts, side, carrierId)),
    ),
};

const talking: Invariants = {
  'a conversation comes from an approach that both sides accepted': ({ conversations }) =>
    conversations.filter(
      ({ a, b, origin }) =>
        a &&
        b &&
        !(
          origin?.a === a &&
          origin.b === b &&
          origin.answerA === 'accepted' &&
          origin.answerB === 'accepted'
        ),
    ),
  'an accepted approach opens exactly one conversation': ({ approaches, conversations }) =>
    approaches.filter(({ id, state }) => {
      const opened = conversations.filter((row) => row.approachId === id && !row.continuesEarlier);
      const mayBeErased = conversations.some((row) => row.approachId === id && row.continuesEarlier);
      return state === 'accepted'
        ? opened.length > 1 || (opened.length === 0 && !mayBeErased)
        : opened.length > 0;
    }),
  'an active conversation is between its two holders': ({ conversations }) =>
    active(conversations).filter(
      ({ a, b, memberA, memberB }) =>
        a?.holderId !== memberA || b?.holderId !== memberB || memberA === memberB,
    ),
  'a match has both confirmations': ({ conversations }) =>
    conversations.filter((row) => !!row.matchedAt !== !!(row.confirmedAAt && row.confirmedBAt)),
  'only the two sides write in a conversation': ({ messages, conversation }) =>
    messages.filter(({ conversationId, senderId }) => {
      const { memberA, memberB } = conversation(conversationId);
      return senderId !== memberA && senderId !== memberB;
    }),
};

const points: Invariants = {
  'nothing is paid or reversed twice': ({ ledger }) => beyond(1, ledger, ({ kind, ref }) => [kind, ref]),
  'a reversal undoes exactly one entry': ({ ledger }) =>
    ledger.filter(
      ({ kind, ref, delta, memberId }) =>
        kind === 'reversal' &&
        !ledger.some((row) => row.id === ref && row.delta === -delta && row.memberId === memberId),
    ),
  'a redemption costs its price, unless it failed': ({ redemptions, ledger, giftCards }) =>
    redemptions.filter(({ id, state, giftCardId }) => {
      const hold = ledger.find(({ ref }) => ref === id);
      const isRefunded = ledger.some(({ ref }) => ref === hold?.id);
      const price = giftCards.find((card) => card.id === giftCardId)?.pointsCost ?? 0;
      return hold?.delta !== -price || isRefunded !== (state === 'failed');
    }),
  'a code is issued once, from the stock of its card': ({ redemptions, giftCodes }) => {
    const issued = redemptions.filter(({ state }) => state === 'issued');
    const unstocked = issued.filter(
      ({ codeId, giftCardId }) =>
        !giftCodes.some((code) => code.id === codeId && code.giftCardId === giftCardId && code.issuedAt),
    );
    return [...unstocked, ...beyond(1, issued, ({ codeId }) => codeId)];
  },
};

export function breachesIn(facts: Facts) {
  return Object.entries({
    ...gate,
    ...blocking,
    ...approaching,
    ...brokering,
    ...talking,
    ...points,
  }).flatMap(([invariant, offendersIn]) => offendersIn(facts).map(({ id }) => `${invariant}: ${id}`));
}

/** The invariants that a database breaks, each with the id of a row at fault. Empty when it is sound. */
export async function brokenInvariants(db: Db, now = new Date()) {
  return breachesIn(factsAt(now, await readTables(db)));
}
