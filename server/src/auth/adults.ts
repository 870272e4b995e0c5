import { birthDateFault, daysAfter, isAdult, LIMITS } from '@matchmaking/contract';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { announceProfiles } from '../members/notify';
import { invalid, Refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { profiles } from '../profiles/tables';
import { fileAutomaticReport } from '../safety/reports';
import { underageLocks } from './tables';

export function adultsOnly(): Refusal {
  const message = `This service is for adults only: everyone on it must be ${LIMITS.adultAge} or older.`;
  return new Refusal(403, 'adults_only', message, { field: 'birthDate' });
}

export function requirePossibleBirthDate(work: Work, birthDate: string): void {
  const fault = birthDateFault(birthDate, work.today);
  if (fault) throw invalid('birthDate', fault);
}

export function requireAdult(work: Work, birthDate: string): void {
  requirePossibleBirthDate(work, birthDate);
  if (!isAdult(birthDate, work.today)) throw adultsOnly();
}

export async function recentlySaidUnderage(work: Work, numberKey: string): Promise<boolean> {
  const live = and(eq(underageLocks.numberKey, numberKey), gt(underageLocks.expiresAt, work.now));
  return (await work.db.$count(underageLocks, live)) > 0;
}

/** Pauses the profiles that others made for a number, and puts each before a moderator. */
export async function holdProfilesOf(work: Work, numberKey: string): Promise<void> {
  const held = await work.db
    .update(profiles)
    .set({ onHold: true, state: sql`case when state = 'published' then 'paused' else state end` })
    .where(
      and(
        eq(profiles.subjectKey, numberKey),
        ne(profiles.relation, 'self'),
        ne(profiles.state, 'removed'),
        eq(profiles.onHold, false),
      ),
    )
    .returning({ id: profiles.id, holderId: profiles.holderId });
  for (const { id, holderId } of held) {
    work.touch(holderId);
    await fileAutomaticReport(work, { cause: 'underage_subject', profileId: id });
    await announceProfiles(work, [id]);
  }
}

/** Keeps the number's key for a day, so that going back to type an older date does not work. */
export async function turnAwayMinor(work: Work, numberKey: string): Promise<void> {
  const expiresAt = daysAfter(work.now, LIMITS.underageLockHours / 24);
  await work.db
    .insert(underageLocks)
    .values({ numberKey, expiresAt })
    .onConflictDoUpdate({ target: underageLocks.numberKey, set: { expiresAt } });
  await holdProfilesOf(work, numberKey);
}
