import { LIMITS, type FeedFilters } from '@matchmaking/contract';
import { t } from '../../i18n';

export const TERM_FILTERS = ['city', 'religion', 'motherTongue', 'community'] as const;

export function describeAges({ ageMin, ageMax: max }: FeedFilters): string {
  const min = ageMin ?? LIMITS.adultAge;
  if (max === undefined)
    return ageMin ? t('profiles.filters.ageFrom', { min }) : t('profiles.filters.anyAge');
  return min === max
    ? t('profiles.filters.ageExactly', { min })
    : t('profiles.filters.ageBetween', { min, max });
}

/** Leaves out what is blank, so that equal choices make equal requests. */
export function withoutBlanks(filters: FeedFilters): FeedFilters {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
}

export interface ActiveFilter {
  key: keyof FeedFilters;
  label: string;
  /** The filters that remain when this one is cleared. */
  rest: FeedFilters;
}

export function activeFilters(filters: FeedFilters): ActiveFilter[] {
  const { ageMin, ageMax, degree, maritalStatus } = filters;
  const entry = (key: keyof FeedFilters, label: string | undefined, also?: FeedFilters): ActiveFilter[] =>
    label ? [{ key, label, rest: withoutBlanks({ ...filters, ...also, [key]: undefined }) }] : [];
  return [
    ...entry('ageMin', ageMin || ageMax ? describeAges(filters) : undefined, { ageMax: undefined }),
    ...entry('degree', degree ? t(`common.degree.${degree as 1 | 2 | 3}`) : undefined),
    ...TERM_FILTERS.flatMap((kind) => entry(kind, filters[kind])),
    ...entry('maritalStatus', maritalStatus && t(`profiles.maritalStatus.${maritalStatus}`)),
  ];
}
