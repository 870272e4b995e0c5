import { randomUUID } from 'node:crypto';
import { daysAfter, LIMITS } from '@matchmaking/contract';
import { and, eq, inArray, isNull, lte, ne, or } from 'drizzle-orm';
import { declines } from '../approaches/tables';
import { signInCodes } from '../auth/tables';
import { disabledBrokers } from '../brokers/tables';
import { conversations } from '../chat/tables';
import { lockAccount, type Account } from '../members/lookup';
import { members } from '../members/tables';
import type { Services } from '../platform/services';
import { reading, transact, type Work } from '../platform/work';
import { discardPhotos } from '../profiles/photo-files';
import { profiles, type ProfileRow } from '../profiles/tables';
import { representations } from '../representation/tables';
import { invites } from '../rewards/tables';
import { blocks, reportEvidence, reports } from './tables';

/**
 * Waiting lets moderators settle open reports, and keeps deleting and rejoining from undoing a decline.
 * The days to spare cover a server that was down.
 */
const ERASE_AFTER_DAYS = LIMITS.erasureDays - 5;

/** Marks the blank account that keeps an erased member's number suspended. */
const NO_PLEDGE = 0;

async function pseudonymiseReports(work: Work, memberId: string, profileIds: string[]): Promise<void> {
  const theirs = await work.db
    .update(reports)
    .set({ text: null })
    .where(
      or(
        eq(reports.reporterId, memberId),
        eq(reports.memberId, memberId),
        inArray(reports.profileId, profileIds),
      ),
    )
    .returning({ id: reports.id });
  const reportIds = theirs.map(({ id }) => id);
  await work.db.delete(reportEvidence).where(inArray(reportEvidence.reportId, reportIds));
}

/** Forgets those of the numbers that no account or profile has any more. */
async function forgetNumbers(work: Work, numberKeys: string[]): Promise<void> {
  const { db } = work;
  const inUse = await db
    .select({ key: members.numberKey })
    .from(members)
    .where(and(inArray(members.numberKey, numberKeys), ne(members.status, 'deleted')))
    .union(
      db.select({ key: profiles.subjectKey }).from(profiles).where(inArray(profiles.subjectKey, numberKeys)),
    );
  const keys = numberKeys.filter((key) => !inUse.some((used) => used.key === key));

  await db
    .delete(declines)
    .where(or(inArray(declines.declinedKey, keys), inArray(declines.declinerKey, keys)));
  await db.delete(disabledBrokers).where(inArray(disabledBrokers.subjectKey, keys));
  await db.delete(signInCodes).where(inArray(signInCodes.numberKey, keys));
  // The rows stay, or their going would tell those who made them that the number had been a member.
  await db.update(representations).set({ askedKey: null }).where(inArray(representations.askedKey, keys));
  await db.update(invites).set({ inviteeKey: null }).where(inArray(invites.inviteeKey, keys));
}

async function keepNumberSuspended(work: Work, numberKey: string): Promise<void> {
  await work.db.insert(members).values({
    numberKey,
    status: 'suspended',
    sealedPhone: '',
    name: '',
    birthDate: '1900-01-01',
    referralCode: randomUUID(),
    pledgeVersion: NO_PLEDGE,
    pledgedAt: work.now,
    lastActiveAt: work.now,
    createdAt: work.now,
    deletedAt: work.now,
  });
}

/** The member's own profiles, and those that others had made for their number by the time they left. */
function profilesOf(work: Work, { id, numberKey, deletedAt }: Account): Promise<ProfileRow[]> {
  const madeForThem = and(
    eq(profiles.subjectKey, numberKey),
    eq(profiles.state, 'removed'),
    lte(profiles.createdAt, deletedAt ?? work.now),
  );
  return work.db
    .select()
    .from(profiles)
    .where(or(eq(profiles.holderId, id), madeForThem));
}

async function eraseRows(work: Work, memberId: string): Promise<void> {
  const account = await lockAccount(work, memberId);
  const { id, numberKey, status } = account;
  const theirs = await profilesOf(work, account);
  const profileIds = theirs.map((profile) => profile.id);
  const numberKeys = [numberKey, ...theirs.map(({ subjectKey }) => subjectKey)];

  await pseudonymiseReports(work, id, profileIds);
  // Those who dealt with a profile can still block it after the deletion.
  await work.db
    .update(blocks)
    .set({ profileId: null })
    .where(and(inArray(blocks.blockedKey, numberKeys), inArray(blocks.profileId, profileIds)));
  await work.db.delete(profiles).where(inArray(profiles.id, profileIds));
  // The schema's foreign keys take or clear everything else that refers to the member.
  await work.db.delete(members).where(eq(members.id, id));
  await work.db
    .delete(conversations)
    .where(and(isNull(conversations.memberA), isNull(conversations.memberB)));
  await forgetNumbers(work, numberKeys);
  if (status === 'suspended') await keepNumberSuspended(work, numberKey);
}

/** Photos go first: once the rows are gone, nothing says which they were. */
async function erase(services: Services, account: Account): Promise<void> {
  const theirs = await profilesOf(reading(services), account);
  await discardPhotos(
    services.photos,
    theirs.flatMap(({ photoIds }) => photoIds),
  );
  await transact(services, (work) => eraseRows(work, account.id));
}

/** Erases deleted accounts whose time has come, each in its own transaction. */
export async function sweepErasures(services: Services): Promise<void> {
  const { db, now } = reading(services);
  const due = await db
    .select()
    .from(members)
    .where(
      and(
        lte(members.deletedAt, daysAfter(now, -ERASE_AFTER_DAYS)),
        or(eq(members.status, 'deleted'), ne(members.pledgeVersion, NO_PLEDGE)),
      ),
    );
  for (const account of due) {
    await erase(services, account).catch((err: unknown) =>
      services.log.error({ err }, 'An account was not erased; the next sweep tries again'),
    );
  }
}
