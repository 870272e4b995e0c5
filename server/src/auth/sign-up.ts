import { randomInt } from 'node:crypto';
import { isAdult, PLEDGE_VERSION, type api, type RouteReply, type SignUpForm } from '@matchmaking/contract';
import { lockNumbers } from '../access/locks';
import { accountWithNumber, type Account } from '../members/lookup';
import { members } from '../members/tables';
import { linkNewMember } from '../network/contacts';
import { only } from '../platform/database/statement';
import { invalid, signedOut } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Work } from '../platform/work';
import { awaitSubject } from '../representation/claims';
import { noteReferredSignUp, referrerByCode } from '../rewards/referrals';
import { adultsOnly, recentlySaidUnderage, requirePossibleBirthDate, turnAwayMinor } from './adults';
import { transactOrRefuse } from './committing';
import { endSession, startSession } from './sessions';

// No letters or digits that are mistaken for each other when read aloud or typed.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

async function insertMember(
  work: Work,
  fields: Omit<typeof members.$inferInsert, 'referralCode'>,
): Promise<Account> {
  const referralCode = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  const inserted = await work.db
    .insert(members)
    .values({ ...fields, referralCode: referralCode.join('') })
    .onConflictDoNothing({ target: members.referralCode })
    .returning();
  return inserted.length > 0 ? only(inserted) : insertMember(work, fields);
}

/** Creates the account of a verified number, for an adult who took the pledge. The caller holds its lock. */
export async function createMember(work: Work, phone: string, form: SignUpForm): Promise<Account> {
  if (!isAdult(form.birthDate, work.today)) throw adultsOnly();
  if (form.pledgeVersion !== PLEDGE_VERSION) {
    throw invalid('pledgeVersion', 'The marriage-only pledge has changed. Update the app and read it again.');
  }
  const { secrets } = work.services;
  const referredBy = form.referralCode ? await referrerByCode(work, form.referralCode) : null;
  const member = await insertMember(work, {
    numberKey: secrets.keyOfPhone(phone),
    sealedPhone: secrets.seal(phone),
    name: form.name,
    birthDate: form.birthDate,
    pledgeVersion: form.pledgeVersion,
    pledgedAt: work.now,
    referredBy,
    lastActiveAt: work.now,
    createdAt: work.now,
  });
  await linkNewMember(work, member);
  await awaitSubject(work, member.numberKey);
  if (referredBy) await noteReferredSignUp(work, referredBy, member.numberKey);
  return member;
}

export function signUp(
  services: Services,
  sessionId: string,
  form: SignUpForm,
): Promise<RouteReply<typeof api.signUp>> {
  return transactOrRefuse(services, async (work) => {
    requirePossibleBirthDate(work, form.birthDate);
    const sealedPhone = (await endSession(work, sessionId))?.sealedPhone;
    if (!sealedPhone) throw signedOut();
    const phone = services.secrets.open(sealedPhone);
    const numberKey = services.secrets.keyOfPhone(phone);
    await lockNumbers(work, [numberKey]);
    if (await accountWithNumber(work, numberKey)) return signedOut();

    if (await recentlySaidUnderage(work, numberKey)) return adultsOnly();
    if (!isAdult(form.birthDate, work.today)) {
      await turnAwayMinor(work, numberKey);
      return adultsOnly();
    }
    const { id } = await createMember(work, phone, form);
    return { token: await startSession(work, { scope: 'member', memberId: id }), userId: id };
  });
}
