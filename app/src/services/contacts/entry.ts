import { LIMITS, mobileNumbersIn, tidyLine, type CountryCode } from '@matchmaking/contract';

/** One card, row or address-book entry. Without a mobile number it is skipped, and counted. */
export interface ContactEntry {
  name: string;
  /** In E.164. */
  phones: string[];
}

/** E.164 numbers, each with the name it was saved under, or ''. */
export type NamedNumbers = Record<string, string>;

export function entryOf(name: string, saved: readonly string[], country: CountryCode): ContactEntry {
  return {
    name: [...tidyLine(name)].slice(0, LIMITS.nameLength).join(''),
    phones: [...new Set(saved.flatMap((number) => mobileNumbersIn(number, country)))],
  };
}

/** A number saved twice counts once, under the first name it has. */
export function namedNumbersIn(entries: readonly ContactEntry[]): NamedNumbers {
  const numbers: NamedNumbers = {};
  for (const { name, phones } of entries) for (const phone of phones) numbers[phone] ||= name;
  return numbers;
}
