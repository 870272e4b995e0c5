import type { Conversation } from '@matchmaking/contract';
import dayjs from 'dayjs';
import { t } from '../../i18n';
import { counterpartName } from '../profiles/CounterpartRow';

export function timeOfDay(instant: string): string {
  return dayjs(instant).format('h:mm a');
}

export function dayName(instant: string, month: 'MMM' | 'MMMM' = 'MMMM'): string {
  const day = dayjs(instant);
  const today = dayjs();
  if (day.isSame(today, 'day')) return t('chat.today');
  if (day.isSame(today.subtract(1, 'day'), 'day')) return t('chat.yesterday');
  return day.format(day.isSame(today, 'year') ? `D ${month}` : `D ${month} YYYY`);
}

export function timeOrDay(instant: string): string {
  return dayjs().isSame(instant, 'day') ? timeOfDay(instant) : dayName(instant, 'MMM');
}

export function chatName({ other }: Conversation): string {
  return other ? counterpartName(other) : t('chat.closedName');
}

/** Says so when the other side's messages are written by someone else on their behalf. */
export function writtenByFamily({ other }: Conversation): string | undefined {
  return other?.veiled === false && other.managedByFamily ? t('profiles.managedByFamily') : undefined;
}

/** Names the profile that the member writes for, unless it is their own. */
export function onBehalfOf({ mine }: Conversation): string | undefined {
  return mine.isSelf || !mine.firstName ? undefined : t('chat.forProfile', { name: mine.firstName });
}
