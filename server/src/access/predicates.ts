import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Either has blocked the other. Both arguments are SQL arrays of number keys. */
export function blockBetween(someKeys: SQLWrapper, otherKeys: SQLWrapper): SQL<boolean> {
  return sql`(
    exists (select from blocks b where b.blocker_key = any(${someKeys}) and b.blocked_key = any(${otherKeys}))
    or exists (select from blocks b where b.blocked_key = any(${someKeys}) and b.blocker_key = any(${otherKeys}))
  )`;
}

/**
 * A row `d` of `disabled_brokers` binds the profile `p`. Anyone can make a profile for any number, so
 * only the subject's own choices bind the profile that they hold.
 */
export const DISABLING_BINDS_PROFILE = sql`
  d.subject_key = p.subject_key and (p.relation <> 'self' or d.set_by_id = p.holder_id)`;

/** The profile `p` has turned this member off. */
export function hasDisabled(memberId: SQLWrapper | string): SQL<boolean> {
  return sql`exists (
    select from disabled_brokers d where d.broker_id = ${memberId} and ${DISABLING_BINDS_PROFILE}
  )`;
}
