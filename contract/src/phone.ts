import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { LIMITS } from './limits';
import { tidyLine, toAsciiDigits } from './text';

export type { CountryCode };

export const DEFAULT_COUNTRY: CountryCode = 'IN';

function mobileNumber(text: string, country: CountryCode): string[] {
  const phone = parsePhoneNumberFromString(text, country);
  return phone?.isValid() ? [phone.number] : [];
}

/** The mobile numbers, in E.164, in one address-book entry. Landlines and service codes give none. */
export function mobileNumbersIn(saved: string, country: CountryCode = DEFAULT_COUNTRY): string[] {
  const parts = toAsciiDigits(saved)
    .split(/[/,;|&\n]|\bor\b/i)
    .map(tidyLine);
  const found = parts.flatMap((part) => mobileNumber(part, country));
  // A slash can also sit inside a single number.
  if (found.length === 0 && parts.length > 1) return mobileNumber(parts.join(' '), country);
  return [...new Set(found)];
}

/** Exactly one mobile number, however it was typed; parses to E.164. */
export function phoneNumber(country: CountryCode = DEFAULT_COUNTRY): z.ZodType<string, string> {
  const notMobile = 'Enter a valid mobile number. Outside India, start with + and the country code.';
  return z
    .string(notMobile)
    .max(100, { error: notMobile, abort: true })
    .transform((typed, context) => {
      const [first, second] = mobileNumbersIn(typed, country);
      if (first && !second) return first;
      context.addIssue(second ? 'Enter one number only.' : notMobile);
      return z.NEVER;
    });
}

/** The digits of a typed or pasted sign-in code. */
export function codeDigitsIn(typed: string): string {
  return toAsciiDigits(typed).replace(/\D/g, '');
}

export const signInCode = z
  .string('Enter the code from the text message.')
  .overwrite(codeDigitsIn)
  .length(LIMITS.codeDigits, `The code has ${LIMITS.codeDigits} digits.`);

/** `SHA-256(contactSalt + E.164)` in hex: the only form in which another person's number is sent. */
export const numberHash = z
  .string('A hashed number is needed.')
  .regex(/^[0-9a-fA-F]{64}$/, 'A hashed number is 64 hex digits.')
  .toLowerCase();
