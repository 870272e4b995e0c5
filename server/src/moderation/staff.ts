import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { tidyLine } from '@matchmaking/contract';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { spend } from '../platform/allowance';
import { invalid, Refusal, tryLater } from '../platform/refusal';
import type { Services } from '../platform/services';
import { allowanceUses } from '../platform/tables';
import { reading, transact, type Work } from '../platform/work';
import { staff, staffSessions } from './tables';

export const STAFF_SESSION_SECONDS = 12 * 60 * 60;
const TRIES = { perName: 5, perAddress: 20, minutes: 15 };
const SCRYPT = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };

function derive(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) =>
    scrypt(password, salt, 32, SCRYPT, (error, key) => (error ? reject(error) : resolve(key))),
  );
}

function staffNameOf(typed: string): string {
  return tidyLine(typed).toLowerCase();
}

/** Makes a staff account, or gives an existing one a new password and signs it out. */
export async function saveStaff(services: Services, typedName: string, password: string): Promise<void> {
  const name = staffNameOf(typedName);
  if (!/^.{1,80}$/u.test(name)) throw invalid('name', 'A staff name is 1 to 80 characters.');
  const salt = randomBytes(16).toString('hex');
  const passwordHash = `${salt}:${(await derive(password, salt)).toString('hex')}`;
  await transact(services, async ({ db, now }) => {
    await db
      .insert(staff)
      .values({ name, passwordHash, createdAt: now })
      .onConflictDoUpdate({ target: staff.name, set: { passwordHash } });
    await db.delete(staffSessions).where(eq(staffSessions.staffName, name));
  });
}

/** `saveStaff` with a generated password, which is returned. */
export async function addStaff(services: Services, name: string): Promise<string> {
  const password = randomBytes(15).toString('base64url');
  await saveStaff(services, name, password);
  return password;
}

/** Counted before the password is checked, so that parallel guesses gain nothing. */
async function spendTry(work: Work, name: string, address: string): Promise<string[]> {
  const until = new Date(work.now.getTime() + TRIES.minutes * 60_000);
  const byName = await spend(work, { bucket: `staff name ${name}`, limit: TRIES.perName, until });
  const byAddress = await spend(work, { bucket: `staff address ${address}`, limit: TRIES.perAddress, until });
  if (byName && byAddress) return [byName, byAddress];
  throw tryLater('too_many_tries', `Too many tries. Wait ${TRIES.minutes} minutes.`);
}

/** Returns a session token. */
export async function signInStaff(
  services: Services,
  { name: typedName, password, address }: { name: string; password: string; address: string },
): Promise<string> {
  const name = staffNameOf(typedName);
  const tries = await transact(services, (work) => spendTry(work, name, address));
  const [account] = await reading(services).db.select().from(staff).where(eq(staff.name, name));
  const [salt = '', expected = ''] = account?.passwordHash.split(':') ?? [];
  // An unknown name takes as long as a wrong password.
  const given = await derive(password.trim(), salt);
  if (!account || !timingSafeEqual(given, Buffer.from(expected, 'hex'))) {
    throw new Refusal(401, 'wrong_password', 'That name and password do not match.');
  }

  const token = randomBytes(32).toString('base64url');
  await transact(services, async ({ db, now }) => {
    await db.delete(allowanceUses).where(inArray(allowanceUses.id, tries));
    await db.delete(staffSessions).where(lte(staffSessions.expiresAt, now));
    const expiresAt = new Date(now.getTime() + STAFF_SESSION_SECONDS * 1000);
    await db
      .insert(staffSessions)
      .values({ tokenHash: services.secrets.sign(token), staffName: name, expiresAt });
  });
  return token;
}

export async function staffNameFor({ db, now, services }: Work, token: string): Promise<string | undefined> {
  const [session] = await db
    .select()
    .from(staffSessions)
    .where(and(eq(staffSessions.tokenHash, services.secrets.sign(token)), gt(staffSessions.expiresAt, now)));
  return session?.staffName;
}

export async function signOutStaff({ db, services }: Work, token: string): Promise<void> {
  await db.delete(staffSessions).where(eq(staffSessions.tokenHash, services.secrets.sign(token)));
}
