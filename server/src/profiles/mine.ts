import {
  ageOn,
  LIMITS,
  type Consent,
  type ManagedProfile,
  type MyProfile,
  type Page,
  type ProfileDetail,
  type SearchQuery,
} from '@matchmaking/contract';
import { inArray, sql } from 'drizzle-orm';
import { actFor, actingFor, type Acting } from '../access/acting';
import type { ProfileFacts } from '../access/facts';
import type { MemberWork } from '../members/member';
import { keepShown, linkedContacts } from '../network/shown-contacts';
import { statement } from '../platform/database/statement';
import { byOffset } from '../platform/paging';
import type { Work } from '../platform/work';
import { claims } from '../representation/tables';

type ShownFields = Pick<ProfileDetail, keyof ProfileDetail & keyof ManagedProfile>;

/** The fields that everyone who sees a profile in full is shown. */
export function shownFieldsOf(work: Work, profile: ProfileFacts): ShownFields {
  const age = ageOn(profile.birthDate, work.today);
  return {
    id: profile.id,
    displayName: profile.displayName,
    gender: profile.gender,
    age,
    maritalStatus: profile.maritalStatus,
    city: profile.city,
    religion: profile.religion,
    community: profile.community,
    motherTongue: profile.motherTongue,
    education: profile.education,
    occupation: profile.occupation,
    heightCm: profile.heightCm,
    about: profile.about,
    photoIds: profile.photoIds,
    belowMarriageAge: profile.gender === 'male' && age < LIMITS.maleMarriageAge,
  };
}

/**
 * That a profile waits for its subject would show that their number is a member's. So its creator is
 * told only when they can already see that member, or once that member has come forward with a claim.
 */
export async function consentsOf(
  work: MemberWork,
  profiles: ProfileFacts[],
): Promise<(id: string) => Consent> {
  const consents = new Map<string, Consent>();
  for (const { id, relation, holderId } of profiles) {
    if (relation === 'self') consents.set(id, holderId === work.member.id ? 'own' : 'approved');
  }
  const waiting = profiles.filter(
    ({ awaitsSubject, holderId }) => awaitsSubject && holderId === work.member.id,
  );
  if (waiting.length > 0) {
    const subjectKeys = new Set(waiting.map(({ subjectKey }) => subjectKey));
    const subjects = (await linkedContacts(work)).filter(({ numberKey }) => subjectKeys.has(numberKey));
    const shownKeys = new Set((await keepShown(work, subjects)).map(({ numberKey }) => numberKey));
    for (const { id, subjectKey } of waiting) if (shownKeys.has(subjectKey)) consents.set(id, 'waiting');
    const ids = waiting.map(({ id }) => id);
    const claimed = await work.db.select().from(claims).where(inArray(claims.profileId, ids));
    for (const { profileId } of claimed) consents.set(profileId, 'claimed');
  }
  return (id) => consents.get(id) ?? 'managed';
}

function summaryOf(profile: Acting, consent: Consent): MyProfile {
  const { id, displayName, relation, state, role, actsAsBroker, powers } = profile;
  return {
    id,
    displayName,
    relation,
    state,
    role,
    actsAsBroker,
    powers,
    consent,
    photoId: profile.photoIds[0] ?? null,
  };
}

/** Joins each listed row to its profile, keeping those that the member may act for. */
export async function summarise<Row extends { id: string }>(
  work: MemberWork,
  rows: Row[],
): Promise<{ row: Row; profile: Acting; summary: MyProfile }[]> {
  const acting = await actingFor(
    work,
    rows.map(({ id }) => id),
  );
  const consentOf = await consentsOf(work, [...acting.values()]);
  return rows.flatMap((row) => {
    const profile = acting.get(row.id);
    return profile ? [{ row, profile, summary: summaryOf(profile, consentOf(row.id)) }] : [];
  });
}

const idsOfMine = statement<
  { memberId: string; search: string; offset: number; count: number },
  { id: string }
>(
  'my_profile_ids',
  ({ memberId, search, offset, count }) => sql`
    select p.id from profiles p
    left join representations r on r.profile_id = p.id and r.delegate_id = ${memberId} and r.state = 'active'
    where p.id in (
        select id from profiles where holder_id = ${memberId}
        union all
        select profile_id from representations where delegate_id = ${memberId} and state = 'active'
      )
      and p.state <> 'removed' and strpos(lower(p.display_name), lower(${search})) > 0
    order by r.role nulls first, p.relation = 'self' and p.holder_id = ${memberId} desc, lower(p.display_name), p.id
    offset ${offset} limit ${count}`,
);

export async function listMyProfiles(work: MemberWork, query: SearchQuery): Promise<Page<MyProfile>> {
  const page = await byOffset(work, query, (offset, count) =>
    idsOfMine(work.db, { memberId: work.member.id, search: query.search ?? '', offset, count }),
  );
  return { ...page, items: (await summarise(work, page.items)).map(({ summary }) => summary) };
}

export async function readManagedProfile(work: MemberWork, id: string): Promise<ManagedProfile> {
  const profile = await actFor(work, id, 'browse');
  const { seeking, visibleDegree, contactableDegree, everPublished } = profile;
  return {
    ...summaryOf(profile, (await consentsOf(work, [profile]))(id)),
    ...shownFieldsOf(work, profile),
    birthDate: profile.role === 'holder' ? profile.birthDate : null,
    seeking,
    visibleDegree,
    contactableDegree,
    everPublished,
  };
}
