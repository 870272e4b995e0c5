import { lte } from 'drizzle-orm';
import type { Work } from '../platform/work';
import { CODE_LIFE_MS } from './codes';
import { sessions, signInCodes, underageLocks } from './tables';

export async function sweepSignIns(work: Work): Promise<void> {
  const { db, now } = work;
  await db.delete(signInCodes).where(lte(signInCodes.createdAt, new Date(now.getTime() - CODE_LIFE_MS)));
  await db.delete(underageLocks).where(lte(underageLocks.expiresAt, now));
  const ended = await db.delete(sessions).where(lte(sessions.expiresAt, now)).returning({ id: sessions.id });
  work.afterCommit(() => ended.forEach(({ id }) => work.services.realtime.disconnect(id)));
}
