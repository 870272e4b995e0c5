import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Either has blocked the other. Both arguments are SQL arrays of number keys. */
export function blockBetween(someKeys: SQLWrapper, otherKeys: SQLWrapper): SQL<boolean> {
  return sql`(
    exists (select from blocks b where b.blocker_key = any(${someKeys}) and b.blocked_key = any(${otherKeys}))
    or exists (select from blocks b where b.blocked_key = any(${someKeys}) and b.blocker_key = any(${otherKeys}))
  )`;
}

/**
 * The profile `p` has turned this member off. Its holder's choices always bind it. Anyone can make a
 * profile for any number, so another creator's choice binds only profiles made after it, and never the one
 * that the subject holds. One that awaits its subject reaches nobody, and must not show their choices.
 */
export function hasDisabled(memberId: SQLWrapper | string): SQL<boolean> {
  return sql`exists (
    select from disabled_brokers d
    where d.broker_id = ${memberId} and d.subject_key = p.subject_key and (
      d.set_by_id = p.holder_id or p.relation <> 'self' and not p.awaits_subject and d.created_at <= p.created_at
    )
  )`;
}

/** The profile `p` was made for this member by someone whom they had turned off, so it is not offered to them. */
export function madeDespiteDisabling(subjectId: SQLWrapper | string): SQL<boolean> {
  return sql`exists (
    select from disabled_brokers d
    where d.subject_key = p.subject_key and d.broker_id = p.holder_id and d.set_by_id = ${subjectId}
      and d.created_at <= p.created_at
  )`;
}

/**
 * A block stands between this member and the subject whom the profile awaits. Its holder may still name
 * them as a delegate, since a refusal would show the block, but nothing of it reaches them.
 */
export function keptFromDelegate(
  profileId: SQLWrapper | string,
  memberId: SQLWrapper | string,
): SQL<boolean> {
  return sql`exists (
    select from profiles waiting join members delegate on delegate.id = ${memberId}
    where waiting.id = ${profileId} and waiting.awaits_subject and waiting.holder_id <> delegate.id
      and ${blockBetween(sql`array[delegate.number_key]`, sql`array[waiting.subject_key]`)}
  )`;
}

/** The approach was held back, and is ruled out by a block, a decline, or both sides being one person. */
export function heldBackAndBarred(now: Date): SQL {
  return sql`(approaches.hidden_from_a or approaches.hidden_from_b) and exists (
    select from profiles pa join members ha on ha.id = pa.holder_id, profiles pb join members hb on hb.id = pb.holder_id
    where pa.id = approaches.profile_a and pb.id = approaches.profile_b and (
      pa.subject_key = pb.subject_key
      or ${blockBetween(sql`array[ha.number_key, pa.subject_key]`, sql`array[hb.number_key, pb.subject_key]`)}
      or exists (
        select from declines where rest_until > ${now} and (
          (decliner_key, declined_key) = (pb.subject_key, pa.subject_key)
          or approaches.kind = 'introduction' and (decliner_key, declined_key) = (pa.subject_key, pb.subject_key)
        )
      )
    )
  )`;
}
