import { daysAfter, LIMITS, type api, type RouteReply } from '@matchmaking/contract';
import { eq } from 'drizzle-orm';
import { accountWithNumber } from '../members/lookup';
import { members } from '../members/tables';
import { only } from '../platform/database/statement';
import { forbidden, signedOut, type Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { fileAutomaticReport } from '../safety/reports';
import { useCode } from './codes';
import { transactOrRefuse } from './committing';
import { endSession, startSession } from './sessions';

function underReview(): Refusal {
  return forbidden(
    'under_review',
    'The birth date did not match the account that has this number, so a moderator is checking it. Please try again in a few days.',
  );
}

export function signIn(
  services: Services,
  phone: string,
  code: string,
): Promise<RouteReply<typeof api.verifyCode>> {
  const numberKey = services.secrets.keyOfPhone(phone);
  return transactOrRefuse(services, async (work) => {
    const wrongCode = await useCode(work, numberKey, code);
    if (wrongCode) return wrongCode;

    const member = await accountWithNumber(work, numberKey);
    if (!member) {
      const token = await startSession(work, { scope: 'signup', sealedPhone: services.secrets.seal(phone) });
      return { token, isNew: true, needsBirthDate: false };
    }
    if (member.status === 'suspended') return forbidden('suspended', 'This account has been suspended.');
    if (member.recheckFailedAt) return underReview();

    // Idle numbers are reissued, so the code alone no longer shows who this is.
    const needsBirthDate = daysAfter(member.lastActiveAt, LIMITS.idleDays) <= work.now;
    const token = await startSession(work, {
      scope: needsBirthDate ? 'recheck' : 'member',
      memberId: member.id,
    });
    return { token, isNew: false, needsBirthDate };
  });
}

/** One try: a mismatch closes sign-in until a moderator has looked. */
export function confirmBirthDate(
  services: Services,
  sessionId: string,
  birthDate: string,
): Promise<RouteReply<typeof api.confirmBirthDate>> {
  return transactOrRefuse(services, async (work) => {
    const memberId = (await endSession(work, sessionId))?.memberId;
    if (!memberId) throw signedOut();
    const thisMember = eq(members.id, memberId);
    const member = only(await work.db.select().from(members).where(thisMember).for('no key update'));
    if (member.recheckFailedAt) return underReview();
    if (member.birthDate === birthDate) {
      return { token: await startSession(work, { scope: 'member', memberId }), userId: memberId };
    }
    await work.db.update(members).set({ recheckFailedAt: work.now }).where(thisMember);
    await fileAutomaticReport(work, { cause: 'birth_date_mismatch', memberId });
    return underReview();
  });
}
