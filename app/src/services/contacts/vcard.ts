import type { CountryCode } from '@matchmaking/contract';
import { entryOf, type ContactEntry } from './entry';

const QUOTED_PRINTABLE = /^[^:]*quoted-printable/i;
/** An optional group as in `item1.TEL`, the name, its parameters (which may quote a colon), and the value. */
const PROPERTY = /^(?:[\w-]+\.)?(BEGIN|END|FN|N|ORG|TEL)\s*(?:;(?:"[^"]*"|[^:"])*)?:(.*)$/is;

export function isVCard(text: string): boolean {
  return /^\s*BEGIN:VCARD/im.test(text);
}

/** A line goes on when the next starts with a space, or, in quoted-printable, when it ends with `=`. */
function unfoldedLines(text: string): string[] {
  const lines: string[] = [];
  let isQuoted = false;
  let endsSoftly = false;
  for (const line of text.replace(/\ufeff/g, '').split(/[\r\n]+/)) {
    const isBoundary = /^\s*(BEGIN|END):VCARD/i.test(line);
    // Some Android versions end a name's last line with `=` too.
    const isNextProperty = isBoundary || /^[\w.-]+[;:][^=]*[;:]|^(TEL|FN)[;:]/.test(line);
    if (endsSoftly && !isNextProperty) lines.push(`${lines.pop()?.trimEnd().slice(0, -1)}${line}`);
    else if (/^[ \t]/.test(line) && !isBoundary) lines.push(`${lines.pop() ?? ''}${line.slice(1)}`);
    else {
      lines.push(line.trimStart());
      isQuoted = QUOTED_PRINTABLE.test(line);
    }
    endsSoftly = isQuoted && line.trimEnd().endsWith('=');
  }
  return lines;
}

function fromQuotedPrintable(value: string): string {
  return value
    .trimEnd()
    .replace(/=$/, '')
    .replace(/(?:=[0-9a-f]{2})+/gi, (run) => {
      const bytes = run.split('=').slice(1);
      return new TextDecoder().decode(Uint8Array.from(bytes, (byte) => parseInt(byte, 16)));
    });
}

function unescaped(value: string): string {
  return value.replace(/\\(.)/g, (_, character: string) => (/n/i.test(character) ? ' ' : character));
}

interface Card {
  FN?: string;
  N?: string;
  ORG?: string;
  numbers: string[];
}

function nameOn({ FN = '', N = '', ORG = '' }: Card): string {
  const [family, given, middle] = N.split(';');
  const names = [FN, [given, middle, family].join(' '), ORG.replace(/;/g, ' ')];
  return unescaped(names.find((name) => name.trim()) ?? '');
}

/** The cards of a vCard 2.1, 3.0 or 4.0 file. Only names and numbers are read. */
export function entriesInVCard(text: string, country: CountryCode): ContactEntry[] {
  const cards: Card[] = [];
  for (const line of unfoldedLines(text)) {
    const [, written = '', raw = ''] = PROPERTY.exec(line) ?? [];
    const property = written.toUpperCase();
    if (property === 'BEGIN') cards.push({ numbers: [] });
    const card = cards.at(-1);
    if (!card) continue;
    const value = QUOTED_PRINTABLE.test(line) ? fromQuotedPrintable(raw) : raw;
    if (property === 'TEL') card.numbers.push(unescaped(value));
    if (property === 'FN' || property === 'N' || property === 'ORG') card[property] ??= value;
  }
  return cards.map((card) => entryOf(nameOn(card), card.numbers, country));
}
