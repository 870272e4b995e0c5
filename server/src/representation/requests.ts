import { TOPICS, type DelegateRole, type RepresentationState } from '@matchmaking/contract';
import { and, eq } from 'drizzle-orm';
import { actFor, actingFor } from '../access/acting';
import { isBlockedWith } from '../access/blocked';
import { lockNumbers, lockProfiles } from '../access/locks';
import { requireAdult } from '../auth/adults';
import { accountWithNumber, requireStillActive } from '../members/lookup';
import type { MemberWork } from '../members/member';
import { alert, tell } from '../members/notify';
import { members } from '../members/tables';
import { only } from '../platform/database/statement';
import { forbidden, invalid, notFound, refused } from '../platform/refusal';
import { claimProfile, disownProfile } from './claims';
import { revokeRepresentations } from './ending';
import { admitNewClient, askSubject, grantRepresentation, hasShutMeOut, vetDelegate } from './granting';
import { offeredTo } from './lists';
import { representations } from './tables';

type Representation = typeof representations.$inferSelect;

interface Changed {
  id: string;
  state: RepresentationState;
}

/** The reply never shows whether the number is a member's, or has shut the asker out. */
export async function requestRepresentation(
  work: MemberWork,
  phoneHash: string,
  role: DelegateRole,
): Promise<Changed> {
  const { member, db } = work;
  const askedKey = work.services.secrets.numberKey(phoneHash);
  if (askedKey === member.numberKey) throw invalid('phoneHash', 'That is your own number.');
  await lockNumbers(work, [member.numberKey, askedKey]);
  await requireStillActive(work);
  await admitNewClient(work, role);

  const account = await accountWithNumber(work, askedKey);
  const silenced = await (account ? hasShutMeOut(work, account) : isBlockedWith(work, askedKey));
  const mine = { delegateId: member.id, askedKey, state: 'requested' } as const;
  const [repeated] = await db
    .update(representations)
    .set({ role, silenced })
    .where(
      and(
        eq(representations.delegateId, mine.delegateId),
        eq(representations.askedKey, askedKey),
        eq(representations.state, mine.state),
      ),
    )
    .returning();
  const { id, state } =
    repeated ??
    only(
      await db
        .insert(representations)
        .values({ ...mine, role, silenced, createdAt: work.now })
        .returning(),
    );
  if (account && !silenced) {
    // Asking again may change the role, but rings no phone.
    if (repeated) tell(work, [account.id], ['representation', 'me']);
    else askSubject(work, account.id);
  }
  return { id, state };
}

/** The representation as it stands once everyone in it, and `profileId`, are locked. */
async function lockRepresentation(work: MemberWork, id: string, profileId?: string): Promise<Representation> {
  const read = (): Promise<{ row: Representation; delegateKey: string }[]> =>
    work.db
      .select({ row: representations, delegateKey: members.numberKey })
      .from(representations)
      .innerJoin(members, and(eq(members.id, representations.delegateId), eq(members.status, 'active')))
      .where(eq(representations.id, id));
  const [before] = await read();
  if (!before) throw notFound();
  const profileIds = [before.row.profileId, profileId].filter((given) => typeof given === 'string');
  await lockProfiles(work, profileIds, [work.member.numberKey, before.delegateKey]);
  const [after] = await read();
  if (!after) throw notFound();
  return after.row;
}

async function sideOf(work: MemberWork, row: Representation): Promise<'delegate' | 'principal'> {
  if (row.delegateId === work.member.id) return 'delegate';
  if (row.askedKey === work.member.numberKey && !row.silenced) return 'principal';
  const profile = row.profileId && (await actingFor(work, [row.profileId])).get(row.profileId);
  if (profile && profile.role === 'holder') return 'principal';
  throw notFound();
}

async function lockRequestToMe(work: MemberWork, id: string, profileId?: string): Promise<Representation> {
  const request = await lockRepresentation(work, id, profileId);
  if ((await sideOf(work, request)) === 'delegate') {
    throw forbidden('not_allowed', 'Only the person who was asked can answer a request.');
  }
  const { state } = request;
  if (state !== 'requested') throw refused('finished', 'This request is no longer waiting.', { state });
  return request;
}

function announce(work: MemberWork, { delegateId }: Representation): void {
  tell(work, [delegateId, work.member.id], TOPICS);
}

/** Answering for a profile that was made for the member claims or removes it. */
async function profileOfferedBy(work: MemberWork, id: string): Promise<string | null | undefined> {
  const thisOffer = and(eq(representations.id, id), offeredTo(work));
  return (await work.db.select().from(representations).where(thisOffer))[0]?.profileId;
}

export async function approveRequest(work: MemberWork, id: string, profileId: string): Promise<Changed> {
  const offeredId = await profileOfferedBy(work, id);
  if (offeredId) {
    if (offeredId !== profileId)
      throw invalid('profileId', 'This request is for the profile that they made for you.');
    const { state } = await claimProfile(work, offeredId, true);
    return { id, state: state === 'claimed' ? 'active' : 'requested' };
  }
  const request = await lockRequestToMe(work, id, profileId);
  const { delegateId, role } = request;
  requireAdult(work, (await actFor(work, profileId, 'govern')).birthDate);
  const { mayBeTold } = await vetDelegate(work, profileId, delegateId);
  await grantRepresentation(work, { profileId, delegateId, role }, id);
  announce(work, request);
  if (mayBeTold) alert(work, [delegateId], { kind: 'requests', text: 'One of your requests was approved.' });
  return { id, state: 'active' };
}

async function closeRequest(
  work: MemberWork,
  request: Representation,
  state: RepresentationState,
): Promise<Changed> {
  await work.db.update(representations).set({ state }).where(eq(representations.id, request.id));
  announce(work, request);
  return { id: request.id, state };
}

export async function declineRequest(work: MemberWork, id: string): Promise<Changed> {
  const offeredId = await profileOfferedBy(work, id);
  if (!offeredId) return closeRequest(work, await lockRequestToMe(work, id), 'declined');
  await disownProfile(work, offeredId);
  return { id, state: 'declined' };
}

export async function endRepresentation(work: MemberWork, id: string): Promise<Changed> {
  const row = await lockRepresentation(work, id);
  const side = await sideOf(work, row);
  if (row.state === 'requested') {
    const asked = row.askedKey && !row.silenced ? await accountWithNumber(work, row.askedKey) : undefined;
    tell(work, [asked?.id], ['representation', 'me']);
    return closeRequest(work, row, side === 'delegate' ? 'revoked' : 'declined');
  }
  if (row.state !== 'active' || !row.profileId)
    throw refused('finished', 'This has already ended.', { state: row.state });
  if (side === 'delegate' && (await actingFor(work, [row.profileId])).get(row.profileId)?.role === 'holder') {
    throw refused('holder', 'You hold this profile. Remove it, or invite its subject to claim it.');
  }
  await revokeRepresentations(work, eq(representations.id, id));
  return { id, state: 'revoked' };
}
