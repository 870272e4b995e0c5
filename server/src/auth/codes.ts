import { randomInt } from 'node:crypto';
import { LIMITS } from '@matchmaking/contract';
import { and, eq } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { lockNumbers } from '../access/locks';
import { spend } from '../platform/allowance';
import { Refusal, refused, tryLater } from '../platform/refusal';
import type { Services } from '../platform/services';
import { allowanceUses } from '../platform/tables';
import { transact, type Work } from '../platform/work';
import { signInCodes } from './tables';

const HOUR_MS = 3_600_000;
export const CODE_LIFE_MS = LIMITS.codeMinutes * 60_000;

type StoredCode = typeof signInCodes.$inferSelect;

async function storedCode(work: Work, numberKey: string): Promise<StoredCode | undefined> {
  await lockNumbers(work, [numberKey]);
  return (await work.db.select().from(signInCodes).where(eq(signInCodes.numberKey, numberKey)))[0];
}

async function spendRequest(work: Work, numberKey: string, address: string): Promise<string> {
  const until = new Date(work.now.getTime() + HOUR_MS);
  const use = await spend(work, { bucket: `codes for ${numberKey}`, limit: LIMITS.codesPerHour, until });
  if (!use)
    throw tryLater('too_many_codes', 'Too many codes were asked for this number. Try again in an hour.');
  const limit = work.services.settings.codeRequestsPerIpHour;
  if (!(await spend(work, { bucket: `codes from ${address}`, limit, until }))) {
    throw tryLater('too_many_codes', 'Too many codes were asked for from your connection. Try again later.');
  }
  return use;
}

/** Behaves the same whether or not the number has an account. */
export async function sendCode(services: Services, phone: string, address: string): Promise<void> {
  const { secrets, settings, sms, log } = services;
  const country = parsePhoneNumberFromString(phone)?.country;
  if (!settings.allowedCountries.some((allowed) => allowed === country)) {
    throw refused('country_not_served', 'Codes cannot be sent to numbers in that country.', {
      field: 'phone',
    });
  }
  const numberKey = secrets.keyOfPhone(phone);
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const codeHash = secrets.sign(numberKey + code);

  const { earlier, use } = await transact(services, async (work) => {
    const earlier = await storedCode(work, numberKey);
    const waitMs = (earlier?.createdAt.getTime() ?? 0) + LIMITS.codeResendSeconds * 1000 - work.now.getTime();
    if (waitMs > 0) {
      throw tryLater(
        'code_just_sent',
        `A code was just sent. Ask again in ${Math.ceil(waitMs / 1000)} seconds.`,
      );
    }
    const fresh = { codeHash, wrongTries: 0, createdAt: work.now };
    await work.db
      .insert(signInCodes)
      .values({ numberKey, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.numberKey, set: fresh });
    return { earlier, use: await spendRequest(work, numberKey, address) };
  });

  try {
    await sms.send(
      phone,
      `${code} is your sign-in code. It lasts ${LIMITS.codeMinutes} minutes. Never share it.`,
    );
  } catch (err) {
    log.error({ err }, 'The SMS gateway did not take a code');
    await transact(services, (work) => takeBack(work, { numberKey, codeHash, use, earlier }));
    throw new Refusal(
      503,
      'sms_unavailable',
      'The text message could not be sent just now. Please try again.',
    );
  }
}

/** A code that was never sent costs neither a request nor the code before it. */
async function takeBack(
  work: Work,
  unsent: { numberKey: string; codeHash: string; use: string; earlier: StoredCode | undefined },
): Promise<void> {
  const { numberKey, codeHash, use, earlier } = unsent;
  const current = await storedCode(work, numberKey);
  // Guesses made meanwhile still count, or an outage would give unlimited tries.
  if (current?.codeHash !== codeHash || current.wrongTries > 0) return;
  const thisCode = and(eq(signInCodes.numberKey, numberKey), eq(signInCodes.codeHash, codeHash));
  await (earlier ? work.db.update(signInCodes).set(earlier) : work.db.delete(signInCodes)).where(thisCode);
  await work.db.delete(allowanceUses).where(eq(allowanceUses.id, use));
}

/** Uses up a right code. A refusal is returned, not thrown, so that the wrong try is committed. */
export async function useCode(work: Work, numberKey: string, code: string): Promise<Refusal | undefined> {
  const stored = await storedCode(work, numberKey);
  const thisNumber = eq(signInCodes.numberKey, numberKey);
  const about = { field: 'code' };
  if (!stored || work.now.getTime() - stored.createdAt.getTime() >= CODE_LIFE_MS) {
    return refused('code_expired', 'That code has expired or was already used. Ask for a new one.', about);
  }
  const spent = refused('code_spent', 'Too many wrong codes were tried. Ask for a new one.', about);
  if (stored.wrongTries >= LIMITS.codeTries) return spent;

  if (stored.codeHash === work.services.secrets.sign(numberKey + code)) {
    await work.db.delete(signInCodes).where(thisNumber);
    return undefined;
  }
  const wrongTries = stored.wrongTries + 1;
  await work.db.update(signInCodes).set({ wrongTries }).where(thisNumber);
  const left = LIMITS.codeTries - wrongTries;
  if (left === 0) return spent;
  return refused(
    'wrong_code',
    `That code is wrong. You have ${left} more ${left === 1 ? 'try' : 'tries'}.`,
    about,
  );
}
