import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';
import { LIMITS } from './limits';
import { tidyLine, toAsciiDigits } from './text';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

export const DAY_MS = 86_400_000;
const INDIA_OFFSET_MS = 19_800_000;

/** The calendar date in India at an instant, as `YYYY-MM-DD`. */
export function dateInIndia(instant: Date): string {
  return new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

/** The instant at which a calendar date begins in India. */
export function midnightInIndia(date: string): Date {
  return new Date(Date.parse(date) - INDIA_OFFSET_MS);
}

export function daysAfter(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * DAY_MS);
}

/** Whole years. Someone born on 29 February has their birthday on 1 March in other years. */
export function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** `15 March 1962`, whatever the device's time zone. */
export function spellOutDate(date: string): string {
  return dayjs.utc(date).format('D MMMM YYYY');
}

const SPELLINGS = [
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];

/** Every date that the text can mean. */
function readingsOf(typed: string): string[] {
  const words = toAsciiDigits(tidyLine(typed))
    .toLowerCase()
    .split(/[\s,./-]+/)
    .map((word) => word.replace(/^0?(\d\d?)(st|nd|rd|th)?$/, '$1').replace(/^sept$/, 'sep'))
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .trim();
  const readings = SPELLINGS.map((format) => dayjs.utc(words, format, true)).filter((day) => day.isValid());
  return [...new Set(readings.map((day) => day.format('YYYY-MM-DD')))];
}

/** A calendar date in any unambiguous spelling; parses to `YYYY-MM-DD`. */
export const birthDate = z
  .string('Choose a birth date.')
  .trim()
  .min(1, { error: 'Choose a birth date.', abort: true })
  .max(40, { error: 'That is not a date.', abort: true })
  .transform((typed, context) => {
    const [first, second] = readingsOf(typed);
    if (first && !second) return first;
    context.addIssue(
      first && second
        ? `That could be ${spellOutDate(first)} or ${spellOutDate(second)}. Write the month's name.`
        : 'There is no such date. Check the day, the month and the four-digit year.',
    );
    return z.NEVER;
  });

/** Why a real calendar date cannot be anyone's birth date, if it cannot. */
export function birthDateFault(date: string, today: string): string | undefined {
  if (date > today) return 'That birth date is in the future.';
  if (ageOn(date, today) > LIMITS.oldestAge) return 'That birth date is too long ago. Check the year.';
  return undefined;
}

export function isAdult(date: string, today: string): boolean {
  return ageOn(date, today) >= LIMITS.adultAge;
}
