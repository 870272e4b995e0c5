import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  TOPICS,
  type BlockRow,
  type NewBlock,
  type Page,
  type PageQuery,
} from '@matchmaking/contract';
import { and, desc, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { lockNumbers, lockProfiles } from '../access/locks';
import { recall } from '../access/sight';
import type { MemberWork } from '../members/member';
import { tell } from '../members/notify';
import { members } from '../members/tables';
import { only } from '../platform/database/statement';
import { mapPage, newestFirst } from '../platform/paging';
import { notFound, refused } from '../platform/refusal';
import { profiles } from '../profiles/tables';
import { blockSideOf, separate } from './block-effects';
import { blocks } from './tables';

interface Target {
  keys: string[];
  name: string | null;
}

async function lockTarget(work: MemberWork, { profileId, userId, phoneHash }: NewBlock): Promise<Target> {
  const { member, db } = work;
  if (profileId) {
    await lockProfiles(work, [profileId], [member.numberKey]);
    const { name } = await recall(work, profileId);
    const { holderKey, subjectKey } = only(
      await db
        .select({ holderKey: members.numberKey, subjectKey: profiles.subjectKey })
        .from(profiles)
        .innerJoin(members, eq(members.id, profiles.holderId))
        .where(eq(profiles.id, profileId)),
    );
    const keys = holderKey === member.numberKey ? [holderKey] : [...new Set([holderKey, subjectKey])];
    return { keys, name };
  }
  const [named] = userId
    ? await db
        .select({ key: members.numberKey, name: members.name })
        .from(members)
        .where(and(eq(members.id, userId), ne(members.status, 'deleted')))
    : [];
  const key = phoneHash ? work.services.secrets.numberKey(phoneHash) : named?.key;
  if (!key) throw notFound();
  await lockNumbers(work, [member.numberKey, key]);
  return { keys: [key], name: named?.name ?? null };
}

/** Each way of naming someone gets its own entry: one shared id would tie a number to a profile. */
export async function block(work: MemberWork, form: NewBlock): Promise<{ id: string }> {
  const { db, now } = work;
  const { numberKey: blockerKey } = work.member;
  const target = await lockTarget(work, form);
  const keys = target.keys.filter((key) => key !== blockerKey);
  if (keys.length === 0) throw refused('own_block', 'You cannot block yourself, or a profile that you hold.');

  const { profileId = null, userId: memberId = null } = form;
  const mine = eq(blocks.blockerKey, blockerKey);
  const [earlier] = await db
    .select({ id: blocks.entryId })
    .from(blocks)
    .where(
      and(
        mine,
        inArray(blocks.blockedKey, keys),
        profileId ? eq(blocks.profileId, profileId) : isNull(blocks.profileId),
        memberId ? eq(blocks.memberId, memberId) : isNull(blocks.memberId),
      ),
    );
  if (earlier) return earlier;
  if ((await db.$count(blocks, mine)) >= LIMITS.blocks) {
    throw refused('too_many_blocks', 'Your blocked list is full. Lift an old block to add another.');
  }

  const entry = { entryId: randomUUID(), blockerKey, name: target.name, profileId, memberId, createdAt: now };
  await db.insert(blocks).values(keys.map((blockedKey) => ({ ...entry, blockedKey })));
  await separate(work, await blockSideOf(work, [blockerKey]), await blockSideOf(work, keys));
  return { id: entry.entryId };
}

export async function unblock(work: MemberWork, id: string): Promise<void> {
  const { member } = work;
  const lifted = await work.db
    .delete(blocks)
    .where(and(eq(blocks.entryId, id), eq(blocks.blockerKey, member.numberKey)))
    .returning({ key: blocks.blockedKey });
  if (lifted.length === 0) throw notFound();
  const { memberIds } = await blockSideOf(
    work,
    lifted.map(({ key }) => key),
  );
  work.touch(member.id, ...memberIds);
  tell(work, [member.id], TOPICS);
}

export async function listBlocks(work: MemberWork, query: PageQuery): Promise<Page<BlockRow>> {
  const firstOfEntry = sql`not exists (select from blocks twin where twin.entry_id = blocks.entry_id and twin.seq < blocks.seq)`;
  const page = await newestFirst(work, query, blocks.seq, (older, count) =>
    work.db
      .select()
      .from(blocks)
      .where(and(eq(blocks.blockerKey, work.member.numberKey), firstOfEntry, older))
      .orderBy(desc(blocks.seq))
      .limit(count),
  );
  return mapPage(page, ({ entryId, name, profileId, memberId, createdAt }) => ({
    id: entryId,
    name,
    profileId,
    userId: memberId,
    createdAt: createdAt.toISOString(),
  }));
}
