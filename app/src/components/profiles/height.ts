import { profileFields, wholeNumber } from '@matchmaking/contract';
import { t } from '../../i18n';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

/** A height as typed. Each edit fills in the other unit, so changing the unit changes no figure. */
export interface TypedHeight {
  unit: 'imperial' | 'metric';
  feet: string;
  inches: string;
  cm: string;
}

function inFeet(cm: number): { feet: number; inches: number } {
  const inches = Math.round(cm / CM_PER_INCH);
  return { feet: Math.floor(inches / INCHES_PER_FOOT), inches: inches % INCHES_PER_FOOT };
}

export function spellHeight(cm: number): string {
  return t('profiles.height.spelled', { ...inFeet(cm), cm });
}

export function heightFromCm(cm: string, unit: TypedHeight['unit']): TypedHeight {
  const value = profileFields.shape.heightCm.safeParse(cm).data;
  const imperial = value ? inFeet(value) : { feet: '', inches: '' };
  return { unit, cm, feet: String(imperial.feet), inches: String(imperial.inches) };
}

export function heightFromFeet(feet: string, inches: string): TypedHeight {
  const part = (typed: string): number =>
    wholeNumber('', 0, INCHES_PER_FOOT - 1).safeParse(typed).data ?? NaN;
  const cm = Math.round((part(feet) * INCHES_PER_FOOT + part(inches.trim() || '0')) * CM_PER_INCH);
  return { unit: 'imperial', feet, inches, cm: cm ? String(cm) : '' };
}

/** Null centimetres when nothing was typed. */
export function readHeight({ unit, feet, inches, cm }: TypedHeight): { cm: number | null; fault?: string } {
  if (!(unit === 'metric' ? cm : feet + inches).trim()) return { cm: null };
  const { data, error } = profileFields.shape.heightCm.safeParse(cm);
  if (!error) return { cm: data };
  return { cm: null, fault: unit === 'metric' ? error.issues[0]?.message : t('profiles.height.invalid') };
}
