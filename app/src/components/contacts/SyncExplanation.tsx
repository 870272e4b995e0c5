import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { hasAddressBook } from '../../services/contacts/addressBook';
import { Lead, SettingsGroup, SettingsRow } from '../common';
import { CountryChoice } from './CountryChoice';

const PROMISES = [
  ['names', 'phone-portrait-outline'],
  ['numbers', 'lock-closed-outline'],
  ['quiet', 'notifications-off-outline'],
] as const;

export function SyncExplanation(): ReactElement {
  return (
    <>
      <Lead title={t('network.contactsSync.heading')} message={t('network.contactsSync.lead')} />
      <SettingsGroup>
        {PROMISES.map(([promise, icon]) => (
          <SettingsRow
            key={promise}
            icon={icon}
            title={t(`network.contactsSync.promises.${promise}.title`)}
            caption={t(`network.contactsSync.promises.${promise}.caption`)}
          />
        ))}
      </SettingsGroup>
      {hasAddressBook && <CountryChoice />}
    </>
  );
}
