import type { Topic } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import { anyOf, statement } from '../platform/database/statement';
import type { Alert } from '../platform/services';
import type { Work } from '../platform/work';

type MemberIds = readonly (string | null | undefined)[];

function distinct(memberIds: MemberIds): string[] {
  return [...new Set(memberIds.filter((id) => typeof id === 'string'))];
}

/** After the commit, tells these members' devices to fetch some reads again. */
export function tell(work: Work, memberIds: MemberIds, topics: readonly Topic[]): void {
  const audience = distinct(memberIds);
  if (audience.length === 0) return;
  work.afterCommit(() => work.services.realtime.emit(audience, 'changed', { topics: [...topics] }));
}

const teamOf = statement<
  { profileIds: readonly string[]; carrierIds: string[] | null },
  { memberId: string }
>(
  'team_of_profiles',
  ({ profileIds, carrierIds }) => sql`
    select holder_id as "memberId" from profiles where id = ${anyOf(profileIds)}
    union
    select delegate_id from representations
    where profile_id = ${anyOf(profileIds)} and state = 'active'
      and (role = 'helper' or ${carrierIds}::uuid[] is null or delegate_id = any(${carrierIds}))`,
);

/** `tell` for profiles' holders and delegates. Given `carriers`, other brokers are left out. */
export async function tellTeams(
  work: Work,
  profileIds: readonly string[],
  topics: readonly Topic[],
  carriers?: MemberIds,
): Promise<void> {
  if (profileIds.length === 0) return;
  const carrierIds = carriers ? distinct(carriers) : null;
  const team = await teamOf(work.db, { profileIds, carrierIds });
  tell(work, [...team.map(({ memberId }) => memberId), ...(carrierIds ?? [])], topics);
}

const devicesOf = statement<{ memberIds: string[]; kind: Alert['kind']; now: Date }, { token: string }>(
  'devices_to_alert',
  ({ memberIds, kind, now }) => sql`
    select s.push_token as token from sessions s join members m on m.id = s.member_id
    where s.member_id = ${anyOf(memberIds)} and s.push_token is not null and s.expires_at > ${now}
      and coalesce((m.notifications ->> ${kind}::text)::boolean, true)`,
);

/** Tells profiles' teams of a change to the profiles themselves, which a broker's dashboard lists too. */
export function announceProfiles(work: Work, profileIds: readonly string[]): Promise<void> {
  return tellTeams(work, profileIds, ['profiles', 'feed', 'approaches', 'representation']);
}

/** After the commit, sends a push alert to those of the members who have not switched its kind off. */
export function alert(work: Work, memberIds: MemberIds, message: Alert): void {
  const audience = distinct(memberIds);
  if (audience.length === 0) return;
  const { database, push, log } = work.services;
  work.afterCommit(async () => {
    const devices = await devicesOf(database.db, { memberIds: audience, kind: message.kind, now: work.now });
    // A slow gateway must not hold up the reply.
    for (const { token } of devices) {
      push.send(token, message).catch((err: unknown) => log.warn({ err }, 'A push alert was not sent'));
    }
  });
}
