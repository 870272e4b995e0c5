import { daysAfter, midnightInIndia } from '@matchmaking/contract';
import type { Work } from './work';

/** The calendar day that daily limits count over. */
export function dayInIndia({ today }: Work): { start: Date; end: Date } {
  const start = midnightInIndia(today);
  return { start, end: daysAfter(start, 1) };
}
