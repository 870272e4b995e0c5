import type { CountryCode } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { useDeviceContacts } from '../../store/contacts';
import { ChoiceChips, SettingsGroup, SettingsRow, Sheet } from '../common';

const COUNTRIES = Object.entries(t('network.country.names', { returnObjects: true })).map(
  ([code, label]) => ({
    value: code as CountryCode,
    label,
  }),
);

export function CountryChoice(): ReactElement {
  const country = useDeviceContacts((contacts) => contacts.country);
  const [isOpen, setOpen] = useState(false);
  const choose = (chosen: CountryCode): void => {
    useDeviceContacts.setState({ country: chosen });
    setOpen(false);
  };
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="globe-outline"
          title={COUNTRIES.find(({ value }) => value === country)?.label ?? country}
          caption={t('network.country.caption')}
          onPress={() => setOpen(true)}
        />
      </SettingsGroup>
      <Sheet visible={isOpen} onClose={() => setOpen(false)} title={t('network.country.title')}>
        <ChoiceChips
          label={t('network.country.caption')}
          options={COUNTRIES}
          value={country}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
