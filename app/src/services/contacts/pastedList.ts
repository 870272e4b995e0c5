import { mobileNumbersIn, tidyLine, toAsciiDigits, type CountryCode } from '@matchmaking/contract';
import { entryOf, type ContactEntry } from './entry';
import { entriesInVCard, isVCard } from './vcard';

const CELL_BREAK = /[\t,;|]/;
const QUOTED_CELL = /(^|[\t,;])"(?:[^"]|""){1,2000}"(?=[\t,;]|$)/gm;
const DIGIT_RUN = /(\(?\+?\(?\d[\d ()./+\-\u2010-\u2015\u2212]*)/;
const LABEL = /^(or|and|ext|(mobile|mob|phone|ph|tel|cell|home|work|office|whatsapp)( (no|number))?)$/i;
const NAME_COLUMN = /^((first|given|middle|last|family|full|contact|sur) ?)?name$|^नाम$/i;
const MOST_GROUPS = 7;

/** A spreadsheet shows a long number as 9.87654E+09, and its last digits are then lost. */
export const ROUNDED_NUMBER = /\d[.,]\d+E\+?\d+/i;

/** Undoes a spreadsheet's 9,87,65,43,210 and 9876543210.00, and drops addresses, whose digits are no number. */
function plainLine(line: string): string {
  return toAsciiDigits(line)
    .replace(/[^\s,;|@]{1,64}@[^\s,;|]+/g, '')
    .replace(/\b\d{1,3}(,\d{2,3}){2,4},\d{3}\b/g, (grouped) => grouped.replace(/,/g, ''))
    .replace(/(\d{8})\.0{1,2}\b/g, '$1')
    .replace(new RegExp(ROUNDED_NUMBER, 'gi'), '');
}

/** Spaces fall both inside numbers and between them, so the longest stretch that is a number is taken each time. */
function phonesInRun(run: string, country: CountryCode): string[] {
  const groups = run.trim().split(/ +/);
  const phones: string[] = [];
  let start = 0;
  while (start < groups.length) {
    let end = Math.min(start + MOST_GROUPS, groups.length);
    let found: string[] = [];
    while (end > start && (found = mobileNumbersIn(groups.slice(start, end).join(' '), country)).length === 0)
      end--;
    // What is left of a foreign number must not be read as a local one.
    if (found.length === 0 && /^\(?(\+|00)/.test(groups[start] ?? '')) break;
    phones.push(...found);
    start = Math.max(end, start + 1);
  }
  return phones;
}

function nameIn(text: string): string {
  const name = text.replace(/^[^\p{L}]+|[\s"'=:<(\-–—*]{1,12}$/gu, '');
  return LABEL.test(name.replace(/\.$/, '')) ? '' : name;
}

/** A line's names and numbers in turn: text, numbers, text, and so on. */
function piecesOf(line: string, country: CountryCode): { texts: string[]; numbers: string[][] } {
  const texts: string[] = [];
  const numbers: string[][] = [];
  let words: string[] = [];
  for (const cell of plainLine(line).split(CELL_BREAK)) {
    for (const [index, piece] of tidyLine(cell).split(DIGIT_RUN).entries()) {
      const phones = index % 2 === 1 ? phonesInRun(piece, country) : [];
      if (phones.length === 0) words.push(nameIn(piece));
      else {
        texts.push(words.join(' ').trim());
        numbers.push(phones);
        words = [];
      }
    }
  }
  return { texts: [...texts, words.join(' ').trim()], numbers };
}

function entriesInLine(line: string, country: CountryCode): ContactEntry[] {
  const { texts, numbers } = piecesOf(line, country);
  if (numbers.length === 0) return [entryOf(line, [], country)];
  const namesComeFirst = Boolean(texts[0]);
  let name = '';
  return numbers.map((phones, index) => {
    // After a name, a number without one of its own is that person's too.
    name = namesComeFirst ? texts[index] || name : (texts[index + 1] ?? '');
    return { ...entryOf(name, [], country), phones };
  });
}

/** If this line is a spreadsheet's header, what gives the name in each row below it. */
function nameReaderFrom(header: string): ((row: string) => string) | undefined {
  const separator = CELL_BREAK.exec(header)?.[0];
  if (!separator) return undefined;
  const cellsOf = (row: string): string[] =>
    row.replace(/"([^"]*)"/g, (_, quoted: string) => quoted.replaceAll(separator, ' ')).split(separator);
  const isName = cellsOf(header).map((title) => NAME_COLUMN.test(tidyLine(title)));
  if (!isName.includes(true)) return undefined;
  return (row) =>
    cellsOf(row)
      .filter((_, column) => isName[column])
      .join(' ');
}

/** Numbers as people paste them: alone or beside names, from a message, a spreadsheet or a contact card. */
export function entriesInList(text: string, country: CountryCode): ContactEntry[] {
  if (isVCard(text)) return entriesInVCard(text, country);
  // A line break inside a quoted cell, as in an address, does not end its row.
  const rows = text.replace(QUOTED_CELL, (cell) => cell.replace(/[\r\n]+/g, ' '));
  const lines = rows.split(/[\r\n\u2028\u2029]+/).filter((line) => /[\p{L}\p{N}]/u.test(line));
  let nameInRow: ReturnType<typeof nameReaderFrom>;
  return lines.flatMap((line) => {
    const entries = entriesInLine(line, country);
    const phones = entries.flatMap((entry) => entry.phones);
    const header = phones.length === 0 ? nameReaderFrom(line) : undefined;
    if (header) {
      nameInRow = header;
      return [];
    }
    const name = nameInRow?.(line);
    // A row typed under the table may hold its number where the name would be.
    if (name === undefined || /\d{5}/.test(name)) return entries;
    return [{ ...entryOf(name, [], country), phones }];
  });
}
