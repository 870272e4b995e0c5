import type { ProfileDetail } from '@matchmaking/contract';
import { sql } from 'drizzle-orm';
import type { Acting } from '../access/acting';
import { blockBetween } from '../access/predicates';
import type { Sighting } from '../access/sight';
import type { MemberWork } from '../members/member';
import { statement } from '../platform/database/statement';
import { notFound } from '../platform/refusal';
import type { ProfileRow } from './tables';

type Field =
  | 'maritalStatus'
  | 'religion'
  | 'community'
  | 'motherTongue'
  | 'education'
  | 'heightCm'
  | 'about'
  | 'photoIds';

/** What neither the policy nor a card needs, and so is read only when a profile is opened. */
export interface Particulars extends Pick<ProfileRow, Field>, Pick<ProfileDetail, 'representatives'> {
  holderName: string;
}

const particulars = statement<{ id: string; viewerKey: string }, Particulars>(
  'particulars_of_profile',
  ({ id, viewerKey }) => sql`
    select p.marital_status as "maritalStatus", p.religion, p.community, p.mother_tongue as "motherTongue",
      p.education, p.height_cm as "heightCm", p.about, to_json(p.photo_ids) as "photoIds", h.name as "holderName",
      (select coalesce(json_agg(json_build_object('userId', m.id, 'name', m.name, 'role', r.role) order by r.seq), '[]')
        from representations r join members m on m.id = r.delegate_id
        where r.profile_id = p.id and r.state = 'active' and m.status = 'active'
          and not ${blockBetween(sql`array[${viewerKey}::uuid]`, sql`array[m.number_key]`)}
      ) as representatives
    from profiles p join members h on h.id = p.holder_id
    where p.id = ${id} and p.state <> 'removed'`,
);

/** Takes what the policy returned, so that it cannot be asked about a profile that the policy was not. */
export async function particularsOf(work: MemberWork, { id }: Acting | Sighting): Promise<Particulars> {
  const [found] = await particulars(work.db, { id, viewerKey: work.member.numberKey });
  if (!found) throw notFound();
  return found;
}
