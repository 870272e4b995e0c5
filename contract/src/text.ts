import { z } from 'zod';

// The zero of each script whose digits people in India and the Gulf type.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0x1c50, 0xabf0, 0xff10,
];

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code < start + 10);
    return zero === undefined ? character : String(code - zero);
  });
}

// Joiners stay: Indic scripts and emoji need them.
const INVISIBLE = /[^\P{Cc}\s]|[\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;

/** Text on one line, without stray spaces or invisible marks. */
export function tidyLine(text: string): string {
  return tidyParagraphs(text).replace(/\s+/g, ' ');
}

function tidyParagraphs(text: string): string {
  return text.replace(INVISIBLE, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

function boundedText(label: string, max: number, tidy: (text: string) => string): z.ZodString {
  const tooLong = `${label} can be at most ${max.toLocaleString('en-IN')} characters.`;
  return z
    .string(`${label} is needed.`)
    .max(max * 10, { error: tooLong, abort: true })
    .overwrite(tidy)
    .max(max, tooLong);
}

/** A single line, which may be empty. */
export function line(label: string, max: number): z.ZodString {
  return boundedText(label, max, tidyLine);
}

/** Several lines, which may be empty. */
export function paragraphs(label: string, max: number): z.ZodString {
  return boundedText(label, max, tidyParagraphs);
}

/** A name in any script. */
export function personName(max: number): z.ZodString {
  return line('A name', max).refine((name) => /\p{L}/u.test(name), 'Enter a name with at least one letter.');
}

const TITLE = /^(dr|mr|mrs|ms|miss|smt|shri|sri|prof|adv|ca|er|kumari|md|mohd|डॉ|श्री|श्रीमती)\.?$/i;
const INITIALS = /^([a-z]\.?|([a-z]\.)+[a-z]?)$/i;

/** The word that a person goes by: "Dr. K. S. Meera Nair" is "Meera". */
export function firstNameOf(name: string): string {
  return name.split(' ').find((word) => !TITLE.test(word) && !INITIALS.test(word)) ?? name;
}
