import type { MarkKind, Page, PageQuery, ProfileCard } from '@matchmaking/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { actFor } from '../access/acting';
import { cardOf } from '../access/cards';
import { lockProfiles } from '../access/locks';
import { examine, see } from '../access/sight';
import type { MemberWork } from '../members/member';
import { statement } from '../platform/database/statement';
import { mapPage, pageFrom, readCursor, wholeNumber } from '../platform/paging';
import { refused } from '../platform/refusal';
import type { Work } from '../platform/work';
import { marks } from './tables';

interface MarkPlace {
  id: string;
  kind: MarkKind;
  targetId: string;
}

export async function setMark(work: MemberWork, { id, kind, targetId }: MarkPlace): Promise<void> {
  await lockProfiles(work, [id, targetId]);
  const acting = await actFor(work, id, 'edit');
  if (id === targetId) throw refused('own_profile', 'A profile cannot mark itself.');
  await see(work, targetId, acting);
  await work.db
    .insert(marks)
    .values({ profileId: id, targetId, kind })
    .onConflictDoUpdate({
      target: [marks.profileId, marks.targetId],
      set: { kind, seq: sql`excluded.seq` },
      setWhere: sql`${marks.kind} <> excluded.kind`,
    });
}

export async function clearMark(work: MemberWork, { id, kind, targetId }: MarkPlace): Promise<void> {
  await actFor(work, id, 'edit');
  await work.db
    .delete(marks)
    .where(and(eq(marks.profileId, id), eq(marks.targetId, targetId), eq(marks.kind, kind)));
}

export async function markedProfiles(
  work: MemberWork,
  { id, kind }: Omit<MarkPlace, 'targetId'>,
  query: PageQuery,
): Promise<Page<ProfileCard>> {
  const acting = await actFor(work, id, 'edit');
  const seen: { seq: number; card: ProfileCard }[] = [];
  let before = readCursor(work, query, wholeNumber);
  while (seen.length <= query.limit) {
    const rows = await work.db
      .select({ targetId: marks.targetId, seq: marks.seq })
      .from(marks)
      .where(
        and(
          eq(marks.profileId, id),
          eq(marks.kind, kind),
          before === undefined ? undefined : lt(marks.seq, before),
        ),
      )
      .orderBy(desc(marks.seq))
      .limit(query.limit + 1);
    const profiles = await examine(
      work,
      rows.map((row) => row.targetId),
      acting,
    );
    for (const { targetId, seq } of rows) {
      const profile = profiles.get(targetId);
      if (profile?.sight === 'full') seen.push({ seq, card: cardOf(work, profile) });
      before = seq;
    }
    if (rows.length <= query.limit) break;
  }
  return mapPage(
    pageFrom(work, query, seen, ({ seq }) => seq),
    ({ card }) => card,
  );
}

const hiddenByMarks = statement<{ profileId: string }, { slot: number }>(
  'slots_hidden_by_marks',
  ({ profileId }) => sql`
    select p.slot from marks m join profiles p on p.id = m.target_id
    where m.profile_id = ${profileId} and m.kind <> 'shortlist'`,
);

/** Lets the index pass over what the policy would drop anyway, for someone who has hidden many profiles. */
export async function slotsHiddenFrom(work: Work, profileId: string): Promise<Set<number>> {
  return new Set((await hiddenByMarks(work.db, { profileId })).map(({ slot }) => slot));
}
