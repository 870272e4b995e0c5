import { daysAfter, LIMITS } from '@matchmaking/contract';
import { and, eq, gt, inArray, ne, or } from 'drizzle-orm';
import type { ProfileFacts } from '../access/facts';
import { conversations, type ConversationRow } from '../chat/tables';
import { alert } from '../members/notify';
import { members } from '../members/tables';
import type { Work } from '../platform/work';
import { fileAutomaticReport } from '../safety/reports';
import { postPoints } from './ledger';

type Side = Pick<ProfileFacts, 'subjectKey' | 'holderId'>;

async function matchedRecently(work: Work, thread: ConversationRow, couple: Side[]): Promise<boolean> {
  const holderIds = couple.map(({ holderId }) => holderId);
  const earlier = and(
    or(inArray(conversations.memberA, holderIds), inArray(conversations.memberB, holderIds)),
    ne(conversations.id, thread.id),
    gt(conversations.matchedAt, daysAfter(work.now, -LIMITS.repeatMatchDays)),
  );
  return (await work.db.$count(conversations, earlier)) > 0;
}

/** Pays the broker behind a match, once per pair of subjects, and puts a doubtful one before a moderator. */
export async function rewardMatch(work: Work, thread: ConversationRow, couple: Side[]): Promise<void> {
  if (!thread.brokerId) return;
  const [broker] = await work.db.select().from(members).where(eq(members.id, thread.brokerId));
  const subjectKeys = couple.map(({ subjectKey }) => subjectKey).sort();
  if (!broker || subjectKeys.includes(broker.numberKey)) return;

  const entry = await postPoints(work, {
    memberId: broker.id,
    delta: LIMITS.matchPoints,
    kind: 'match_success',
    ref: work.services.secrets.sign(`couple ${subjectKeys.join(' ')}`),
    conversationId: thread.id,
    availableAt: daysAfter(work.now, LIMITS.pendingPointsDays),
  });
  if (!entry) return;
  alert(work, [broker.id], { kind: 'rewards', text: 'A couple you introduced is getting married.' });

  const review = { memberId: broker.id, pointsEntryId: entry.id };
  if (couple.some(({ holderId }) => holderId === broker.id)) {
    await fileAutomaticReport(work, { cause: 'broker_holds_side', ...review });
  } else if (await matchedRecently(work, thread, couple)) {
    await fileAutomaticReport(work, { cause: 'repeated_match', ...review });
  }
}
