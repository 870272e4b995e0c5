import { api } from '@matchmaking/contract';
import { countryLabel, countryOf } from '../components/contacts/countries';
import { t } from '../i18n';
import { chooseCountry, useDeviceContacts } from '../store/contacts';
import { confirm } from '../store/overlays';
import { useRead } from './useRead';

/**
 * What to ask a member abroad before their contacts are first read, or undefined when there is nothing to ask.
 * Read as Indian, a local number is skipped or, like 07911 123456, taken for a stranger's.
 */
export function useCountryQuestion(): (() => Promise<void>) | undefined {
  const { country, hasChosenCountry } = useDeviceContacts();
  const own = countryOf(useRead(api.me).data?.phone ?? '');
  if (hasChosenCountry || !own || own === country) return undefined;
  return async () => {
    const isOwn = await confirm({
      icon: 'globe-outline',
      title: t('network.country.question'),
      message: t('network.country.why'),
      confirmLabel: countryLabel(own),
      cancelLabel: countryLabel(country),
    });
    chooseCountry(isOwn ? own : country);
  };
}
