import type { DelegateRole, NewProfile } from '@matchmaking/contract';
import { and, eq } from 'drizzle-orm';
import { recentlySaidUnderage, requireAdult } from '../auth/adults';
import { disabledBrokers } from '../brokers/tables';
import { accountWithNumber } from '../members/lookup';
import type { MemberWork } from '../members/member';
import { invalid } from '../platform/refusal';
import { admitNewClient, askSubject, hasShutMeOut } from '../representation/granting';
import { profiles } from './tables';

type SubjectFields = Pick<NewProfile, 'relation' | 'birthDate' | 'subjectHash' | 'subjectAgreed'>;

/** Whom a new profile describes: the member, as their account has them, or an adult who agreed. */
export function subjectOf(work: MemberWork, form: SubjectFields): { subjectKey: string; birthDate: string } {
  const { member, services } = work;
  if (form.relation === 'self') {
    if (form.birthDate && form.birthDate !== member.birthDate) {
      throw invalid(
        'birthDate',
        "Your own profile has your account's birth date. Only a moderator can correct it.",
      );
    }
    return { subjectKey: member.numberKey, birthDate: member.birthDate };
  }
  if (!form.birthDate) throw invalid('birthDate', 'Choose their birth date.');
  requireAdult(work, form.birthDate);
  if (!form.subjectHash)
    throw invalid('subjectHash', 'Enter the mobile number of the person this profile is for.');
  if (!form.subjectAgreed) throw invalid('subjectAgreed', 'Confirm that they have agreed to this profile.');
  const subjectKey = services.secrets.numberKey(form.subjectHash);
  if (subjectKey === member.numberKey) {
    throw invalid(
      'subjectHash',
      'That is your own number. Enter theirs, so that they can claim the profile.',
    );
  }
  return { subjectKey, birthDate: form.birthDate };
}

/**
 * What is known of someone else's number. A profile waits for a subject who is a member, and also for one
 * on whose behalf its creator was turned off. Neither may show in the reply, or any number could be tried.
 */
export async function vetOtherSubject(
  work: MemberWork,
  subjectKey: string,
  role: DelegateRole,
): Promise<{ mustWait: boolean; isDoubted: boolean }> {
  const { db, member } = work;
  await admitNewClient(work, role);

  const account = await accountWithNumber(work, subjectKey);
  if (account && !(await hasShutMeOut(work, account))) askSubject(work, account.id);
  const disabling = and(eq(disabledBrokers.subjectKey, subjectKey), eq(disabledBrokers.brokerId, member.id));
  const isDisabled = (await db.$count(disabledBrokers, disabling)) > 0;
  const held = await db.$count(profiles, and(eq(profiles.subjectKey, subjectKey), eq(profiles.onHold, true)));
  return {
    mustWait: !!account || isDisabled,
    isDoubted: held > 0 || (await recentlySaidUnderage(work, subjectKey)),
  };
}
