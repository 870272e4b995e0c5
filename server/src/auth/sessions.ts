import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, daysAfter, LIMITS, type TokenScope } from '@matchmaking/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Member, MemberWork } from '../members/member';
import { members } from '../members/tables';
import { statement } from '../platform/database/statement';
import type { Services } from '../platform/services';
import type { Work } from '../platform/work';
import { sessions } from './tables';

export interface Session {
  id: string;
  scope: TokenScope;
  /** Present only when the token opens the whole app. */
  member?: Member;
}

type Grant = { scope: 'member' | 'recheck'; memberId: string } | { scope: 'signup'; sealedPhone: string };

const GATE_TOKEN_DAYS = 1 / 24;

function hashOf(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** A member's token lasts while it is used, and dies with the idleness that makes sign-in ask for a birth date. */
export async function startSession(work: Work, grant: Grant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = daysAfter(work.now, grant.scope === 'member' ? LIMITS.idleDays : GATE_TOKEN_DAYS);
  await work.db.insert(sessions).values({ ...grant, tokenHash: hashOf(token), expiresAt });
  if (grant.scope === 'member') {
    await work.db.update(members).set({ lastActiveAt: work.now }).where(eq(members.id, grant.memberId));
  }
  return token;
}

const findSession = statement<
  { tokenHash: string; now: Date },
  Member & { sessionId: string; scope: TokenScope; msLeft: number }
>(
  'find_session',
  ({ tokenHash, now }) => sql`
    select s.id as "sessionId", s.scope, (extract(epoch from s.expires_at - ${now}) * 1000)::float8 as "msLeft",
      m.id, m.node, m.number_key as "numberKey", m.name, m.birth_date::text as "birthDate",
      m.last_synced_at is not null as "hasSynced"
    from sessions s left join members m on m.id = s.member_id
    where s.token_hash = ${tokenHash} and s.expires_at > ${now} and (s.scope = 'signup' or m.status = 'active')`,
);

export async function authenticate(services: Services, token: string): Promise<Session | undefined> {
  const { db } = services.database;
  const now = services.clock();
  const [found] = await findSession(db, { tokenHash: hashOf(token), now });
  if (!found) return undefined;
  const { sessionId: id, scope, msLeft, ...member } = found;
  if (scope !== 'member') return { id, scope };

  // Activity is recorded at most daily, so that reads stay reads.
  if (msLeft < (LIMITS.idleDays - 1) * DAY_MS) {
    await db
      .update(sessions)
      .set({ expiresAt: daysAfter(now, LIMITS.idleDays) })
      .where(eq(sessions.id, id));
    await db.update(members).set({ lastActiveAt: now }).where(eq(members.id, member.id));
  }
  return { id, scope, member };
}

/** Ends one token and returns what it held; nothing, if it had already ended. */
export async function endSession(work: Work, id: string): Promise<typeof sessions.$inferSelect | undefined> {
  const [ended] = await work.db.delete(sessions).where(eq(sessions.id, id)).returning();
  work.afterCommit(() => work.services.realtime.disconnect(id));
  return ended;
}

export async function endSessions(work: Work, memberId: string): Promise<void> {
  await work.db.delete(sessions).where(eq(sessions.memberId, memberId));
  work.afterCommit(() => work.services.realtime.disconnect(memberId));
}

/** A device alerts for one session only, so that whoever signed in on it before hears nothing more. */
export async function setPushToken(work: MemberWork, pushToken: string | null): Promise<void> {
  if (pushToken) {
    await work.db
      .update(sessions)
      .set({ pushToken: null })
      .where(and(eq(sessions.pushToken, pushToken), ne(sessions.id, work.sessionId)));
  }
  await work.db.update(sessions).set({ pushToken }).where(eq(sessions.id, work.sessionId));
}
