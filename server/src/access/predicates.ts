import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Either has blocked the other. Both arguments are SQL arrays of number keys. */
export function blockBetween(someKeys: SQLWrapper, otherKeys: SQLWrapper): SQL<boolean> {
  return sql`(
    exists (select from blocks b where b.blocker_key = any(${someKeys}) and b.blocked_key = any(${otherKeys}))
    or exists (select from blocks b where b.blocked_key = any(${someKeys}) and b.blocker_key = any(${otherKeys}))
  )`;
}

/**
 * The profile `p` has turned this member off. Its holder's and its subject's choices always bind it.
 * Anyone can make a profile for any number, so another creator's choice binds only profiles made after
 * it, and never the one that the subject holds.
 */
export function hasDisabled(memberId: SQLWrapper | string): SQL<boolean> {
  return sql`exists (
    select from disabled_brokers d
    where d.broker_id = ${memberId} and d.subject_key = p.subject_key and (
      d.set_by_id = p.holder_id or p.relation <> 'self' and (
        d.created_at <= p.created_at
        or (select number_key from members where id = d.set_by_id) = p.subject_key
      )
    )
  )`;
}
