import type { Consent } from '@matchmaking/contract';
import { inArray } from 'drizzle-orm';
import type { ProfileFacts } from '../access/facts';
import type { MemberWork } from '../members/member';
import { keepShown, linkedContacts } from '../network/shown-contacts';
import { claims } from '../representation/tables';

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
