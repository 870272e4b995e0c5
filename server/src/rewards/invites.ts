import { LIMITS, type Invite, type Page, type PageQuery } from '@matchmaking/contract';
import { and, desc, eq } from 'drizzle-orm';
import { lockNumbers } from '../access/locks';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { spend } from '../platform/allowance';
import { only } from '../platform/database/statement';
import { dayInIndia } from '../platform/india-day';
import { mapPage, newestFirst } from '../platform/paging';
import { invalid, refused } from '../platform/refusal';
import { invites } from './tables';

function inviteOf({ id, joined, createdAt }: typeof invites.$inferSelect): Invite {
  return { id, state: joined ? 'joined' : 'invited', createdAt: createdAt.toISOString() };
}

/** A member who joined without this member's code reads as "invited", like any other number. */
export async function recordInvite(work: MemberWork, phoneHash: string): Promise<Invite> {
  const { id: memberId, numberKey } = work.member;
  const inviteeKey = work.services.secrets.numberKey(phoneHash);
  if (inviteeKey === numberKey) throw invalid('phoneHash', 'That is your own number.');
  await lockNumbers(work, [numberKey, inviteeKey]);

  const [earlier] = await work.db
    .select()
    .from(invites)
    .where(and(eq(invites.memberId, memberId), eq(invites.inviteeKey, inviteeKey)));
  if (earlier) return inviteOf(earlier);

  const until = dayInIndia(work).end;
  if (!(await spend(work, { bucket: `invites ${memberId}`, limit: LIMITS.invitesPerDay, until }))) {
    throw refused('daily_limit', `You can invite ${LIMITS.invitesPerDay} people a day. Try again tomorrow.`);
  }
  // An invite queued offline can arrive after the sign-up that it led to.
  const usedMyCode = and(
    eq(members.numberKey, inviteeKey),
    eq(members.referredBy, memberId),
    eq(members.status, 'active'),
  );
  const joined = (await work.db.$count(members, usedMyCode)) > 0;
  return inviteOf(
    only(
      await work.db.insert(invites).values({ memberId, inviteeKey, joined, createdAt: work.now }).returning(),
    ),
  );
}

export async function listInvites(work: MemberWork, query: PageQuery): Promise<Page<Invite>> {
  const page = await newestFirst(work, query, invites.seq, (older, count) =>
    work.db
      .select()
      .from(invites)
      .where(and(eq(invites.memberId, work.member.id), older))
      .orderBy(desc(invites.seq))
      .limit(count),
  );
  return mapPage(page, inviteOf);
}
