import { ageOn, birthDate, birthDateFault, dateInIndia, spellOutDate } from '@matchmaking/contract';
import { t } from '../../i18n';
import { confirm } from '../../store/overlays';

/** A date that someone could have been born on. Whether they are old enough is for the server to say. */
export const possibleBirthDate = birthDate.superRefine((date, context) => {
  const fault = birthDateFault(date, dateInIndia(new Date()));
  if (fault) context.addIssue(fault);
});

/** Spells the date out, since a slip cannot be taken back. */
export function confirmOwnBirthDate(date: string, consequence: string): Promise<boolean> {
  const age = ageOn(date, dateInIndia(new Date()));
  return confirm({
    icon: 'calendar-outline',
    title: t('auth.confirmDate.title', { date: spellOutDate(date) }),
    message: `${t('auth.confirmDate.age', { age })} ${consequence}`,
    confirmLabel: t('auth.confirmDate.yes'),
    cancelLabel: t('auth.confirmDate.no'),
  });
}
