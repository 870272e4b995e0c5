import { TOPICS, type AccountChanges, type Me } from '@matchmaking/contract';
import { eq, sql } from 'drizzle-orm';
import { lockNumbers } from '../access/locks';
import { closeCarriedBy } from '../approaches/lifecycle';
import { only } from '../platform/database/statement';
import { accountOf, type Account } from './lookup';
import type { MemberWork } from './member';
import { tell } from './notify';
import { members } from './tables';

const ALL_ALERTS = { approaches: true, messages: true, requests: true, rewards: true };

function present({ services }: MemberWork, account: Account): Me {
  return {
    userId: account.id,
    name: account.name,
    phone: services.secrets.open(account.sealedPhone),
    birthDate: account.birthDate,
    referralCode: account.referralCode,
    inviteUrl: `${services.settings.publicUrl}/join/${account.referralCode}`,
    brokerMode: account.brokerMode,
    showAsConnector: account.showAsConnector,
    onlySavedContacts: account.onlySavedContacts,
    onboarded: account.onboarded,
    lastSyncedAt: account.lastSyncedAt?.toISOString() ?? null,
    notifications: { ...ALL_ALERTS, ...account.notifications },
  };
}

export async function readAccount(work: MemberWork): Promise<Me> {
  return present(work, await accountOf(work, work.member.id));
}

export async function updateAccount(
  work: MemberWork,
  { notifications, ...changes }: AccountChanges,
): Promise<Me> {
  const { member } = work;
  await lockNumbers(work, [member.numberKey]);
  const updated = await work.db
    .update(members)
    .set({
      ...changes,
      notifications: sql`${members.notifications} || ${JSON.stringify(notifications ?? {})}::text::jsonb`,
    })
    .where(eq(members.id, member.id))
    .returning();

  if (changes.brokerMode === false) await closeCarriedBy(work, member.id);
  if (changes.showAsConnector !== undefined || changes.onlySavedContacts !== undefined) work.touch(member.id);
  tell(work, [member.id], TOPICS);
  return present(work, only(updated));
}
