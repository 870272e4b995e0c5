import type { CountryCode } from '@matchmaking/contract';
import { t } from '../../i18n';

const CALLING_CODES = {
  IN: 91,
  AU: 61,
  BH: 973,
  BD: 880,
  DE: 49,
  IE: 353,
  KW: 965,
  MY: 60,
  NP: 977,
  NL: 31,
  NZ: 64,
  OM: 968,
  QA: 974,
  SA: 966,
  SG: 65,
  ZA: 27,
  LK: 94,
  AE: 971,
  GB: 44,
  US: 1,
} satisfies Partial<Record<CountryCode, number>>;

export type Country = keyof typeof CALLING_CODES;

export const COUNTRIES = Object.keys(CALLING_CODES) as Country[];

export function countryLabel(country: Country): string {
  return t('network.country.label', {
    name: t(`network.country.names.${country}`),
    code: CALLING_CODES[country],
  });
}

export function countryOf(e164: string): Country | undefined {
  return COUNTRIES.find((country) => e164.startsWith(`+${CALLING_CODES[country]}`));
}
