import {
  daysAfter,
  LIMITS,
  type BrokerRequestState,
  type NewBrokerRequest,
  type Outcome,
} from '@matchmaking/contract';
import { and, eq, lte } from 'drizzle-orm';
import { actFor, actingFor, seesWholeInbox, type Acting } from '../access/acting';
import { requestRefusal } from '../access/contact';
import { lockProfiles } from '../access/locks';
import { see } from '../access/sight';
import { stateAt } from '../approaches/lifecycle';
import { sendApproach } from '../approaches/sending';
import { numberKeysOf } from '../members/lookup';
import type { MemberWork } from '../members/member';
import { alert } from '../members/notify';
import { members } from '../members/tables';
import { shownContacts } from '../network/shown-contacts';
import { spend } from '../platform/allowance';
import { only } from '../platform/database/statement';
import { dayInIndia } from '../platform/india-day';
import { forbidden, notFound, Refusal, refused } from '../platform/refusal';
import { grantRepresentation, vetDelegate } from '../representation/granting';
import { representations } from '../representation/tables';
import { announceRequests, closeRequests } from './request-closing';
import { brokerRequests, type BrokerRequest } from './tables';

interface Changed {
  id: string;
  state: BrokerRequestState;
}

/** One of the profile's brokers, or a broker in the holder's network. */
async function requireAskable(
  work: MemberWork,
  client: Acting,
  brokerId: string,
): Promise<{ represents: boolean }> {
  const [broker] = await work.db
    .select({ isWorking: members.brokerMode, role: representations.role })
    .from(members)
    .leftJoin(
      representations,
      and(
        eq(representations.delegateId, members.id),
        eq(representations.profileId, client.id),
        eq(representations.state, 'active'),
      ),
    )
    .where(eq(members.id, brokerId));
  const represents = broker?.role === 'broker';
  const isKnown = represents || (await shownContacts(work, { userId: brokerId })).length > 0;
  if (!isKnown) throw notFound();
  if (!broker?.isWorking) throw refused('not_a_broker', 'They are not making introductions at the moment.');
  if (!represents && client.role !== 'holder') {
    throw forbidden('not_allowed', 'Only the person who holds this profile can take on a new broker.');
  }
  return { represents };
}

export async function askBroker(work: MemberWork, form: NewBrokerRequest): Promise<Changed> {
  const { profileId, targetProfileId: targetId, brokerUserId: brokerId } = form;
  await lockProfiles(
    work,
    [profileId, targetId],
    [work.member.numberKey, ...(await numberKeysOf(work, brokerId))],
  );

  const client = await actFor(work, profileId, 'sendInterest');
  const target = await see(work, targetId, client);
  const refusal = requestRefusal(work, client, target);
  if (refusal) throw refusal;
  const { represents } = await requireAskable(work, client, brokerId);
  if (target.relation === 'self' && target.holderId === brokerId) {
    throw refused('unavailable', 'This broker cannot be asked about this profile. Choose another.');
  }
  const limit = LIMITS.brokerRequestsPerDay;
  // Counted for the person, so that making their profile again gains nothing.
  const bucket = `requests of ${client.holderId} for ${client.subjectKey}`;
  if (!(await spend(work, { bucket, limit, until: dayInIndia(work).end }))) {
    throw refused('daily_limit', `Brokers can be asked ${limit} times a day. Please continue tomorrow.`);
  }
  const { mayBeTold } = await vetDelegate(work, profileId, brokerId);
  if (!represents) await grantRepresentation(work, { profileId, delegateId: brokerId, role: 'broker' });

  await closeRequests(
    work,
    and(eq(brokerRequests.profileId, profileId), lte(brokerRequests.expiresAt, work.now)),
  );
  const asked = await work.db
    .insert(brokerRequests)
    .values({
      profileId,
      targetId,
      brokerId,
      note: form.note || null,
      state: 'pending',
      createdAt: work.now,
      expiresAt: daysAfter(work.now, LIMITS.approachDays),
    })
    .returning();
  await announceRequests(work, asked);
  if (mayBeTold) alert(work, [brokerId], { kind: 'requests', text: 'A request is waiting for your answer.' });
  return { id: only(asked).id, state: 'pending' };
}

/** Moves a pending request on, for the side that `by` names. */
async function settle(
  work: MemberWork,
  id: string,
  by: 'broker' | 'client',
  state: BrokerRequestState,
): Promise<BrokerRequest> {
  const thisOne = and(eq(brokerRequests.id, id), eq(brokerRequests.hidden, false));
  const [before] = await work.db.select().from(brokerRequests).where(thisOne);
  if (!before) throw notFound();
  await lockProfiles(work, [before.profileId, before.targetId], [work.member.numberKey]);
  const [request] = await work.db.select().from(brokerRequests).where(thisOne).for('no key update');
  if (!request) throw notFound();

  const client = (await actingFor(work, [request.profileId])).get(request.profileId);
  const is = { broker: request.brokerId === work.member.id, client: !!client && seesWholeInbox(client) };
  if (!is.broker && !is.client) throw notFound();
  if (!is[by])
    throw forbidden('not_allowed', `Only the ${by === 'broker' ? 'broker' : 'side that asked'} can do that.`);
  const present = stateAt(work.now, request);
  if (present !== 'pending')
    throw refused('finished', 'This request is no longer waiting.', { state: present });

  await announceRequests(
    work,
    await work.db.update(brokerRequests).set({ state }).where(thisOne).returning(),
  );
  return request;
}

/** The client's note was for the broker; the target reads only the broker's own. */
export async function vouchForRequest(
  work: MemberWork,
  id: string,
  form: { vouched?: boolean; note?: string },
): Promise<Outcome> {
  const { profileId, targetId } = await settle(work, id, 'broker', 'vouched');
  try {
    return await sendApproach(work, { ...form, kind: 'interest', fromId: profileId, toId: targetId });
  } catch (error) {
    if (!(error instanceof Refusal) || error.status !== 404) throw error;
    throw refused('out_of_reach', 'This profile is outside your reach, so you cannot vouch for the request.');
  }
}

export async function declineBrokerRequest(work: MemberWork, id: string): Promise<Changed> {
  await settle(work, id, 'broker', 'declined');
  return { id, state: 'declined' };
}

export async function withdrawBrokerRequest(work: MemberWork, id: string): Promise<Changed> {
  await settle(work, id, 'client', 'withdrawn');
  return { id, state: 'withdrawn' };
}
