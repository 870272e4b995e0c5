import dayjs from 'dayjs';
import type { FieldProps } from './Field';

export interface BirthDateFieldProps extends FieldProps {
  /** A calendar date as YYYY-MM-DD, or '' until one is chosen. */
  value: string;
  onChange: (date: string) => void;
}

export const EARLIEST_BIRTH_DATE = '1920-01-01';

/** The day that the device's own calendar shows at this instant, whatever its time zone. */
export function toCalendarDate(instant: Date): string {
  return dayjs(instant).format('YYYY-MM-DD');
}
