import { tidyLine, toAsciiDigits } from '@matchmaking/contract';

function folded(text: string): string {
  return toAsciiDigits(tidyLine(text))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when each word of the search is in one of the names, whatever its case, accents or order. */
export function matchesSearch(search: string, ...names: string[]): boolean {
  const all = folded(names.join(' '));
  return folded(search)
    .split(' ')
    .every((word) => all.includes(word));
}
