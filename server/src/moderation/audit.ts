import { desc, eq, type SQL } from 'drizzle-orm';
import { members } from '../members/tables';
import type { Work } from '../platform/work';
import { auditEntries, type AuditEntry } from './tables';

export interface StaffWork extends Work {
  readonly staffName: string;
}

type Deed = Pick<AuditEntry, 'action'> & Partial<Pick<AuditEntry, 'reportId' | 'memberId' | 'detail'>>;

/** In the same transaction as the deed, so that neither exists without the other. */
export async function audit(work: StaffWork, deed: Deed): Promise<void> {
  await work.db.insert(auditEntries).values({ ...deed, staffName: work.staffName, createdAt: work.now });
}

export type AuditLine = AuditEntry & { memberName: string | null };

export async function auditLines(
  work: Work,
  which: SQL | undefined,
  offset: number,
  count: number,
): Promise<AuditLine[]> {
  const rows = await work.db
    .select({ entry: auditEntries, memberName: members.name })
    .from(auditEntries)
    .leftJoin(members, eq(members.id, auditEntries.memberId))
    .where(which)
    .orderBy(desc(auditEntries.seq))
    .offset(offset)
    .limit(count);
  return rows.map(({ entry, memberName }) => ({ ...entry, memberName }));
}
