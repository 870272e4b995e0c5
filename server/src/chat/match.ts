import { LIMITS } from '@matchmaking/contract';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { ProfileFacts } from '../access/facts';
import { lockProfiles } from '../access/locks';
import { examine } from '../access/sight';
import { closeDealingsOf } from '../approaches/lifecycle';
import type { MemberWork } from '../members/member';
import { alert, announceProfiles, tell } from '../members/notify';
import { refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { isBelowMarriageAge } from '../profiles/marriage-age';
import { profiles } from '../profiles/tables';
import { rewardMatch } from '../rewards/match-points';
import { ownThread, threadClosed, type OwnThread } from './sides';
import { conversations, type ConversationRow } from './tables';

function profileIdsOf({ profileA, profileB }: ConversationRow): string[] {
  return [profileA, profileB].filter((id) => id !== null);
}

async function lockedThread(work: MemberWork, id: string): Promise<OwnThread> {
  await lockProfiles(work, profileIdsOf(await ownThread(work, id)));
  return ownThread(work, id, { lock: true });
}

function obstacleTo(work: Work, profile: ProfileFacts): string | undefined {
  if (isBelowMarriageAge(work, profile)) {
    return `In India a man may marry at ${LIMITS.maleMarriageAge}, so this profile cannot confirm a match before then.`;
  }
  if (profile.onHold) return 'A moderator is checking this profile. It cannot confirm a match until then.';
  return profile.state === 'matched'
    ? 'This profile has already confirmed a match with someone else.'
    : undefined;
}

async function setConfirmation(work: MemberWork, thread: OwnThread, at: Date | null): Promise<void> {
  await work.db
    .update(conversations)
    .set({ [`confirmed${thread.mine.letter}At`]: at })
    .where(eq(conversations.id, thread.id));
  tell(work, [thread.memberA, thread.memberB], ['chats']);
}

async function completeMatch(work: Work, thread: OwnThread, couple: ProfileFacts[]): Promise<void> {
  const ids = profileIdsOf(thread);
  await work.db.update(conversations).set({ matchedAt: work.now }).where(eq(conversations.id, thread.id));
  await work.db
    .update(profiles)
    .set({ state: 'matched', updatedAt: work.now })
    .where(inArray(profiles.id, ids));
  // What either had said to someone else must not count if they ever publish again.
  for (const side of ['A', 'B'] as const) {
    const hadConfirmed = and(
      inArray(conversations[`profile${side}`], ids),
      isNotNull(conversations[`confirmed${side}At`]),
    );
    const undone = await work.db
      .update(conversations)
      .set({ [`confirmed${side}At`]: null })
      .where(and(hadConfirmed, isNull(conversations.matchedAt)))
      .returning();
    const open = undone.filter(({ state }) => state === 'active');
    tell(
      work,
      open.flatMap(({ memberA, memberB }) => [memberA, memberB]),
      ['chats'],
    );
  }
  await closeDealingsOf(work, ids);
  await rewardMatch(work, thread, couple);
  await announceProfiles(work, ids);
  tell(work, [thread.brokerId], ['approaches', 'representation', 'rewards']);
  work.touch(...couple.map(({ holderId }) => holderId));
}

export async function confirmMatch(work: MemberWork, id: string): Promise<{ matched: boolean }> {
  const thread = await lockedThread(work, id);
  if (thread.matchedAt) return { matched: true };
  const sides = await examine(work, profileIdsOf(thread));
  const mine = sides.get(thread.mine.profileId ?? '');
  const theirs = sides.get(thread.theirs.profileId ?? '');
  if (thread.state !== 'active' || !mine || !theirs) throw threadClosed();

  const obstacle = obstacleTo(work, mine);
  if (obstacle) throw refused('cannot_confirm', obstacle);
  const matched = thread.theirs.confirmed;
  if (matched && obstacleTo(work, theirs)) {
    throw refused('cannot_confirm', 'This match cannot be confirmed at the moment.');
  }
  if (thread.mine.confirmed && !matched) return { matched };

  await setConfirmation(work, thread, work.now);
  if (matched) await completeMatch(work, thread, [mine, theirs]);
  alert(work, [thread.theirs.memberId], { kind: 'messages', text: 'There is news in one of your chats.' });
  return { matched };
}

export async function retractMatch(work: MemberWork, id: string): Promise<{ matched: boolean }> {
  const thread = await lockedThread(work, id);
  if (thread.matchedAt) {
    const message = 'You have both confirmed this match. If the wedding is off, publish your profile again.';
    throw refused('finished', message, { state: 'matched' });
  }
  if (thread.state !== 'active') throw threadClosed();
  await setConfirmation(work, thread, null);
  return { matched: false };
}
