import type {
  api,
  ClaimRow,
  Page,
  PageQuery,
  ParsedInput,
  RepresentationRow,
  RepresentationState,
} from '@matchmaking/contract';
import { and, desc, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { blockBetween, keptFromDelegate, madeDespiteDisabling } from '../access/predicates';
import type { MemberWork } from '../members/member';
import { members } from '../members/tables';
import { statement } from '../platform/database/statement';
import { byOffset, mapPage, newestFirst } from '../platform/paging';
import { profiles } from '../profiles/tables';
import { representations } from './tables';

/** The creator's representation of a profile made for the member's number. To the member it is a request. */
export function offeredTo({ member }: MemberWork): SQL {
  return sql`${representations.id} = any(array(
    select r.id from profiles p join representations r on r.profile_id = p.id and r.delegate_id = p.holder_id
    where p.subject_key = ${member.numberKey} and p.relation <> 'self' and r.state = 'active'
      and not ${madeDespiteDisabling(member.id)}))`;
}

/** The member's own requests and representations, but for those of a profile that is kept from them. */
export function outgoing({ member }: MemberWork): SQL | undefined {
  return and(
    eq(representations.delegateId, member.id),
    not(keptFromDelegate(representations.profileId, member.id)),
  );
}

function incoming({ member, db }: MemberWork, offered?: SQL): SQL | undefined {
  const held = db.select({ id: profiles.id }).from(profiles).where(eq(profiles.holderId, member.id));
  return and(
    or(
      and(eq(representations.askedKey, member.numberKey), eq(representations.silenced, false)),
      sql`${representations.profileId} = any(array(${held}))`,
      offered,
    ),
    ne(representations.delegateId, member.id),
    eq(members.status, 'active'),
    not(blockBetween(sql`array[${member.numberKey}::uuid]`, sql`array[${members.numberKey}]`)),
  );
}

export async function listRepresentations(
  work: MemberWork,
  query: ParsedInput<typeof api.representations>['query'],
): Promise<Page<RepresentationRow>> {
  const { id: memberId, birthDate } = work.member;
  const offered = offeredTo(work);
  const state = sql<RepresentationState>`case when ${offered} then 'requested' else ${representations.state}::text end`;
  const directions = { incoming: incoming(work), outgoing: outgoing(work) };
  const page = await newestFirst(work, query, representations.seq, (older, count) =>
    work.db
      .select({
        seq: representations.seq,
        row: representations,
        state,
        isPreviewed: sql<boolean>`${offered} and ${profiles.birthDate} = ${birthDate}::date`,
        delegateName: members.name,
        profile: { id: profiles.id, displayName: profiles.displayName, holderId: profiles.holderId },
      })
      .from(representations)
      .innerJoin(members, eq(members.id, representations.delegateId))
      .leftJoin(profiles, and(eq(profiles.id, representations.profileId), ne(profiles.state, 'removed')))
      .where(
        and(
          query.direction ? directions[query.direction] : or(incoming(work, offered), directions.outgoing),
          query.state && eq(state, query.state),
          older,
        ),
      )
      .orderBy(desc(representations.seq))
      .limit(count),
  );
  return mapPage(page, ({ row, state, isPreviewed, delegateName, profile }) => ({
    id: row.id,
    state,
    role: row.role,
    direction: row.delegateId === memberId ? 'outgoing' : 'incoming',
    delegate: { userId: row.delegateId, name: delegateName },
    profile:
      profile && (profile.holderId === memberId || state === 'active' || isPreviewed)
        ? { id: profile.id, displayName: profile.displayName }
        : null,
    heldByDelegate: profile?.holderId === row.delegateId,
    createdAt: row.createdAt.toISOString(),
  }));
}

const claimsInvolving = statement<
  { memberId: string; numberKey: string; birthDate: string; offset: number; count: number | null },
  ClaimRow
>(
  'claims_involving',
  ({ memberId, numberKey, birthDate, offset, count }) => sql`
    with involved as (
      select p.id, p.holder_id as person_id, case when c.profile_id is null then 'offered' else 'sent' end as stage,
        p.birth_date = ${birthDate}::date as may_name
      from profiles p left join claims c on c.profile_id = p.id
      where p.subject_key = ${numberKey} and p.relation <> 'self' and p.state <> 'removed'
        and not ${madeDespiteDisabling(memberId)}
      union all
      select p.id, c.claimant_id, 'toConfirm', true
      from profiles p join claims c on c.profile_id = p.id where p.holder_id = ${memberId}
    )
    select p.id as "profileId", i.stage, p.relation, json_build_object('userId', m.id, 'name', m.name) as person,
      coalesce(r.role, 'helper') as "creatorRole", case when i.may_name then p.display_name end as "displayName"
    from involved i
    join profiles p on p.id = i.id
    join members m on m.id = i.person_id and m.status = 'active'
    left join representations r on r.profile_id = p.id and r.delegate_id = p.holder_id and r.state = 'active'
    where not ${blockBetween(sql`array[${numberKey}::uuid]`, sql`array[m.number_key]`)}
    order by p.slot desc offset ${offset} limit ${count}`,
);

function claimsOf({ db, member }: MemberWork, offset: number, count: number | null): Promise<ClaimRow[]> {
  const { id: memberId, numberKey, birthDate } = member;
  return claimsInvolving(db, { memberId, numberKey, birthDate, offset, count });
}

export function listClaims(work: MemberWork, query: PageQuery): Promise<Page<ClaimRow>> {
  return byOffset(work, query, (offset, count) => claimsOf(work, offset, count));
}

/** Requests and claims that wait for this member's answer. */
export async function waitingConsentCount(work: MemberWork): Promise<number> {
  const requests = await work.db
    .select({ id: representations.id })
    .from(representations)
    .innerJoin(members, eq(members.id, representations.delegateId))
    .where(and(incoming(work), eq(representations.state, 'requested')));
  const claims = await claimsOf(work, 0, null);
  return requests.length + claims.filter(({ stage }) => stage !== 'sent').length;
}
