import { TOPICS } from '@matchmaking/contract';
import { and, inArray, or, sql } from 'drizzle-orm';
import { betweenProfiles, closeApproaches, hideApproaches, involving } from '../approaches/lifecycle';
import { approaches } from '../approaches/tables';
import { closeRequests } from '../brokers/request-closing';
import { brokerRequests } from '../brokers/tables';
import { conversations } from '../chat/tables';
import { closeConversations } from '../chat/threads';
import { tell } from '../members/notify';
import { only, statement } from '../platform/database/statement';
import type { Work } from '../platform/work';
import { revokeRepresentations, silenceRequests } from '../representation/ending';
import { claims, representations } from '../representation/tables';

/** One side of a block: the members with its numbers, and every profile that they hold or are the subject of. */
export interface BlockSide {
  keys: string[];
  memberIds: string[];
  heldIds: string[];
  profileIds: string[];
}

const sideOf = statement<{ keys: string[] }, Omit<BlockSide, 'keys'>>(
  'block_side',
  ({ keys }) => sql`
    with side as (select id from members where number_key = any(${keys}) and status <> 'deleted'),
    held as (select p.id from profiles p join side on side.id = p.holder_id)
    select array(select id from side) as "memberIds", array(select id from held) as "heldIds",
      array(select id from held union select id from profiles where subject_key = any(${keys})) as "profileIds"`,
);

export async function blockSideOf(work: Work, keys: string[]): Promise<BlockSide> {
  return { keys, ...only(await sideOf(work.db, { keys })) };
}

/** Ends what `actor` does with or for `other`'s profiles. A profile that `actor` holds stays theirs. */
async function endActing(work: Work, actor: BlockSide, other: BlockSide): Promise<void> {
  if (actor.memberIds.length === 0) return;
  const ids = other.profileIds.filter((id) => !actor.heldIds.includes(id));
  const hide = { hide: true };
  const asDelegate = inArray(representations.delegateId, actor.memberIds);

  await closeApproaches(work, and(inArray(approaches.carrierId, actor.memberIds), involving(ids)), hide);
  const asBroker = and(
    inArray(brokerRequests.brokerId, actor.memberIds),
    or(inArray(brokerRequests.profileId, ids), inArray(brokerRequests.targetId, ids)),
  );
  const asClient = and(
    inArray(brokerRequests.profileId, actor.profileIds),
    inArray(brokerRequests.targetId, other.profileIds),
  );
  await closeRequests(work, or(asBroker, asClient), hide);
  await revokeRepresentations(work, and(asDelegate, inArray(representations.profileId, ids)));
  await silenceRequests(work, and(asDelegate, inArray(representations.askedKey, other.keys)));
  await work.db
    .delete(claims)
    .where(and(inArray(claims.claimantId, actor.memberIds), inArray(claims.profileId, other.heldIds)));
}

/** Ends the pair's approaches, conversations and representations. Unblocking reopens none of them. */
export async function separate(work: Work, mine: BlockSide, theirs: BlockSide): Promise<void> {
  const across = (a: BlockSide, b: BlockSide): ReturnType<typeof and> =>
    and(inArray(conversations.profileA, a.profileIds), inArray(conversations.profileB, b.profileIds));
  await hideApproaches(work, betweenProfiles(mine.profileIds, theirs.profileIds));
  await closeConversations(work, or(across(mine, theirs), across(theirs, mine)), 'blocked');
  await endActing(work, mine, theirs);
  await endActing(work, theirs, mine);
  work.touch(...mine.memberIds, ...theirs.memberIds);
  tell(work, mine.memberIds, TOPICS);
}
