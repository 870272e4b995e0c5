import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { chooseCountry, useDeviceContacts } from '../../store/contacts';
import { ChoiceChips, SettingsGroup, SettingsRow, Sheet } from '../common';
import { COUNTRIES, countryLabel, type Country } from './countries';

export function CountryChoice(): ReactElement {
  const country = useDeviceContacts((contacts) => contacts.country);
  const [isOpen, setOpen] = useState(false);
  const choose = (chosen: Country): void => {
    chooseCountry(chosen);
    setOpen(false);
  };
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="globe-outline"
          title={countryLabel(country)}
          caption={t('network.country.caption')}
          onPress={() => setOpen(true)}
        />
      </SettingsGroup>
      <Sheet visible={isOpen} onClose={() => setOpen(false)} title={t('network.country.title')}>
        <ChoiceChips
          label={t('network.country.caption')}
          options={COUNTRIES.map((value) => ({ value, label: countryLabel(value) }))}
          value={country}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
