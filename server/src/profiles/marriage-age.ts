import { ageOn, LIMITS } from '@matchmaking/contract';
import type { Work } from '../platform/work';
import type { ProfileRow } from './tables';

/** An adult man whom Indian law does not yet allow to marry. */
export function isBelowMarriageAge(work: Work, profile: Pick<ProfileRow, 'gender' | 'birthDate'>): boolean {
  return profile.gender === 'male' && ageOn(profile.birthDate, work.today) < LIMITS.maleMarriageAge;
}
