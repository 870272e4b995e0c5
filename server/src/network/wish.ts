import { termKey } from '@matchmaking/contract';
import type { Wish } from './graph';

/** The fields that a filter matches by equality. */
export const FACETS = ['city', 'religion', 'motherTongue', 'community', 'maritalStatus'] as const;
export type Facet = (typeof FACETS)[number];

/** Equal for two spellings of one value, and empty for a filter that asks for nothing. */
export function facetKey(facet: Facet, text: string): string {
  return facet === 'maritalStatus' ? text : termKey(facet, text);
}

const YEAR = 10_000;

/** `2000-01-31` as 20000131. An age is then the number of whole ten-thousands between two days. */
export function dayNumber(date: string): number {
  return Number(date.slice(0, 4)) * YEAR + Number(date.slice(5, 7)) * 100 + Number(date.slice(8, 10));
}

/** The birth days, both included, of those whose age a wish allows. */
export function birthRangeOf({ today, ageMin, ageMax }: Wish): { earliest: number; latest: number } {
  const day = dayNumber(today);
  return {
    earliest: ageMax === undefined ? 0 : day - (ageMax + 1) * YEAR + 1,
    latest: day - (ageMin ?? 0) * YEAR,
  };
}

/** The filters' test for a single profile that is already at hand. */
export function fitsFilters(
  wish: Wish,
  profile: Record<Facet, string | null> & { birthDate: string },
): boolean {
  const { earliest, latest } = birthRangeOf(wish);
  const birthDay = dayNumber(profile.birthDate);
  const fits = (facet: Facet): boolean => {
    const wanted = facetKey(facet, wish[facet] ?? '');
    return !wanted || wanted === facetKey(facet, profile[facet] ?? '');
  };
  return birthDay >= earliest && birthDay <= latest && FACETS.every(fits);
}
