// The approach state machine. Nothing else writes an approach's state or answers.
//
//   pending ── both sides accept ──▶ accepted (opens the conversation)
//           ── a side declines ────▶ declined
//           ── its sender withdraws ▶ withdrawn
//           ── 30 days, or a rule ──▶ expired
import { daysAfter, LIMITS, type ApproachState } from '@matchmaking/contract';
import { and, eq, gt, inArray, lte, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { heldBackAndBarred } from '../access/predicates';
import { closeRequests } from '../brokers/request-closing';
import { brokerRequests } from '../brokers/tables';
import { openConversation } from '../chat/threads';
import { tellTeams } from '../members/notify';
import { only, prepared, statement } from '../platform/database/statement';
import { refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { approaches, declines, type Approach } from './tables';

export type Side = 'A' | 'B';

interface Party {
  holderId: string;
  subjectKey: string;
}

type Opening = Pick<
  Approach,
  'kind' | 'profileA' | 'profileB' | 'carrierId' | 'vouched' | 'note' | 'hiddenFromA' | 'hiddenFromB'
>;

/** The deadline holds on read, whether or not a sweep has run. */
export function stateAt<State extends string>(
  now: Date,
  { state, expiresAt }: { state: State; expiresAt: Date },
): State | 'expired' {
  return state === 'pending' && expiresAt <= now ? 'expired' : state;
}

/** When it is pending, the instant at which it expires. */
export function deadlineOf(now: Date, row: { state: string; expiresAt: Date }): string | null {
  return stateAt(now, row) === 'pending' ? row.expiresAt.toISOString() : null;
}

/** Spelled out rather than sent as a value, so that a kept plan can use the indexes of pending rows. */
const IS_UNSETTLED = sql`${approaches.state} = 'pending'`;

export function isPending(now: Date | Placeholder): SQL {
  return sql`(${IS_UNSETTLED} and ${gt(approaches.expiresAt, now)})`;
}

/** An introduction tells neither side why it closed. */
export function shownState(now: Date, approach: Approach): ApproachState {
  const state = stateAt(now, approach);
  if (approach.kind === 'interest') return state;
  if (state === 'pending') return 'open';
  return state === 'accepted' ? 'connected' : 'closed';
}

const FINISHED: Partial<Record<ApproachState, string>> = {
  accepted: 'This interest has already been accepted.',
  declined: 'This interest has already been declined.',
  withdrawn: 'This interest was withdrawn.',
  expired: 'This interest is no longer available.',
  connected: 'Both sides have already accepted this introduction.',
  closed: 'This introduction is no longer available.',
};

/** Every move starts here, under the approach's locks. The loser of a race is told the present state. */
export function requirePending(work: Work, approach: Approach): void {
  const state = shownState(work.now, approach);
  const message = FINISHED[state];
  if (message) throw refused('finished', message, { state });
}

async function announce(work: Work, changed: Approach[], toHiddenSides = false): Promise<void> {
  const profileIds = changed.flatMap(({ profileA, profileB, hiddenFromA, hiddenFromB }) => [
    ...(hiddenFromA && !toHiddenSides ? [] : [profileA]),
    ...(hiddenFromB && !toHiddenSides ? [] : [profileB]),
  ]);
  const carriers = changed.map(({ carrierId }) => carrierId);
  await tellTeams(work, profileIds, ['approaches', 'feed'], carriers);
}

type Progress = Pick<Approach, 'state' | 'answerA' | 'answerB'>;

const saveMove = prepared<Progress & Pick<Approach, 'id' | 'settledAt'>, Approach>(
  'move_approach',
  (db, { id, state, answerA, answerB, settledAt }) =>
    db
      .update(approaches)
      .set({
        state: sql`${state}`,
        answerA: sql`${answerA}`,
        answerB: sql`${answerB}`,
        settledAt: sql`${settledAt}`,
      })
      .where(and(eq(approaches.id, id), IS_UNSETTLED))
      .returning(),
);

/** The caller has read `approach` under its row lock. */
async function move(work: Work, approach: Approach, changes: Partial<Progress>): Promise<Approach> {
  const moved = await saveMove(work.db, {
    ...approach,
    ...changes,
    settledAt: changes.state ? work.now : null,
  });
  await announce(work, moved);
  return only(moved);
}

type ProfileIds = readonly (string | Placeholder)[];

export function betweenProfiles(some: ProfileIds, others: ProfileIds): SQL | undefined {
  const { profileA, profileB } = approaches;
  return or(
    and(inArray(profileA, [...some]), inArray(profileB, [...others])),
    and(inArray(profileA, [...others]), inArray(profileB, [...some])),
  );
}

export function involving(profileIds: readonly string[]): SQL | undefined {
  return or(inArray(approaches.profileA, [...profileIds]), inArray(approaches.profileB, [...profileIds]));
}

function expiring(now: Date | Placeholder, which?: SQL): SQL {
  return sql`
    update approaches set state = 'expired', settled_at = expires_at
    where ${and(IS_UNSETTLED, sql`expires_at <= ${now}`, which)}`;
}

const expireBetween = statement<Opening & { now: Date }, never>(
  'expire_between',
  ({ profileA, profileB, now }) => expiring(now, betweenProfiles([profileA], [profileB])),
);

const insertApproach = prepared<Opening & Pick<Approach, 'answerA' | 'createdAt' | 'expiresAt'>, Approach>(
  'open_approach',
  (db, given) =>
    db
      .insert(approaches)
      .values({
        kind: given.kind,
        profileA: given.profileA,
        profileB: given.profileB,
        carrierId: given.carrierId,
        vouched: given.vouched,
        note: given.note,
        hiddenFromA: given.hiddenFromA,
        hiddenFromB: given.hiddenFromB,
        state: 'pending',
        answerA: given.answerA,
        answerB: 'pending',
        createdAt: given.createdAt,
        expiresAt: given.expiresAt,
      })
      .returning(),
);

export async function openApproach(work: Work, opening: Opening): Promise<Approach> {
  await expireBetween(work.db, { ...opening, now: work.now });
  const opened = await insertApproach(work.db, {
    ...opening,
    answerA: opening.kind === 'interest' ? 'accepted' : 'pending',
    createdAt: work.now,
    expiresAt: daysAfter(work.now, LIMITS.approachDays),
  });
  await announce(work, opened);
  return only(opened);
}

export async function accept(
  work: Work,
  approach: Approach,
  side: Side,
  parties: Record<Side, Party>,
): Promise<{ approach: Approach; conversationId: string | null }> {
  const answer = { [`answer${side}`]: 'accepted' } as const;
  if (approach[side === 'A' ? 'answerB' : 'answerA'] !== 'accepted') {
    return { approach: await move(work, approach, answer), conversationId: null };
  }
  const accepted = await move(work, approach, { ...answer, state: 'accepted' });
  const holders = { memberA: parties.A.holderId, memberB: parties.B.holderId };
  return { approach: accepted, conversationId: await openConversation(work, accepted, holders) };
}

async function startRest(work: Work, declined: Party, decliner: Party): Promise<void> {
  const restUntil = daysAfter(work.now, LIMITS.declineRestDays);
  await work.db
    .insert(declines)
    .values({ declinedKey: declined.subjectKey, declinerKey: decliner.subjectKey, restUntil })
    .onConflictDoUpdate({ target: [declines.declinedKey, declines.declinerKey], set: { restUntil } });
}

export async function decline(
  work: Work,
  approach: Approach,
  side: Side,
  parties: Record<Side, Party>,
): Promise<Approach> {
  const other = side === 'A' ? 'B' : 'A';
  // One that never reached the other side is no decline of them, and was not the subject's own word.
  if (!approach[`hiddenFrom${other}`]) await startRest(work, parties[other], parties[side]);
  return move(work, approach, { [`answer${side}`]: 'declined', state: 'declined' });
}

export function withdraw(work: Work, approach: Approach): Promise<Approach> {
  return move(work, approach, { state: 'withdrawn' });
}

const HIDDEN = { hiddenFromA: true, hiddenFromB: true };

/** Closes the pending approaches that match, as a rule's doing rather than anyone's answer. */
export async function closeApproaches(
  work: Work,
  which: SQL | undefined,
  { hide = false } = {},
): Promise<void> {
  const closed = await work.db
    .update(approaches)
    .set({ state: 'expired', settledAt: work.now, ...(hide && HIDDEN) })
    .where(and(isPending(work.now), which))
    .returning();
  await announce(work, closed, hide);
}

/** Takes approaches out of both inboxes for good, finished ones too. */
export async function hideApproaches(work: Work, which: SQL | undefined): Promise<void> {
  await closeApproaches(work, which, { hide: true });
  await announce(work, await work.db.update(approaches).set(HIDDEN).where(which).returning(), true);
}

/** Closes every pending approach and request that these profiles are a side of. */
export async function closeDealingsOf(work: Work, profileIds: readonly string[]): Promise<void> {
  const ids = [...profileIds];
  await closeApproaches(work, involving(ids));
  await closeRequests(
    work,
    or(inArray(brokerRequests.profileId, ids), inArray(brokerRequests.targetId, ids)),
  );
}

/** Closes what a member carries as a broker: for one client, or for all. */
export async function closeCarriedBy(work: Work, brokerId: string, clientId?: string): Promise<void> {
  await closeApproaches(
    work,
    and(
      eq(approaches.carrierId, brokerId),
      eq(approaches.vouched, true),
      clientId ? eq(approaches.profileA, clientId) : undefined,
    ),
  );
  await closeRequests(
    work,
    and(eq(brokerRequests.brokerId, brokerId), clientId ? eq(brokerRequests.profileId, clientId) : undefined),
  );
}

/**
 * When a subject takes over a profile: approaches that waited for their approval reach the other side
 * unless they are barred, and an introduction that its creator had accepted needs the subject's own answer.
 */
export async function handOverApproaches(work: Work, profileId: string): Promise<void> {
  await closeApproaches(work, and(involving([profileId]), heldBackAndBarred(work.now)), { hide: true });
  const answerAgain = (side: Side): SQL =>
    sql`case when kind = 'introduction' then 'pending' else ${approaches[`answer${side}`]} end`;
  const update = (
    side: Side,
    changes: { hiddenFromA: false } | { hiddenFromB: false },
  ): Promise<Approach[]> =>
    work.db
      .update(approaches)
      .set({ ...changes, [`answer${side}`]: answerAgain(side) })
      .where(and(isPending(work.now), eq(approaches[`profile${side}`], profileId)))
      .returning();
  const sent = await update('A', { hiddenFromB: false });
  const received = await update('B', { hiddenFromA: false });
  await announce(work, [...sent, ...received]);
}

export async function sweepApproaches(work: Work): Promise<void> {
  await work.db.execute(expiring(work.now));
  await closeRequests(work, lte(brokerRequests.expiresAt, work.now));
  await work.db.delete(declines).where(lte(declines.restUntil, work.now));
}
