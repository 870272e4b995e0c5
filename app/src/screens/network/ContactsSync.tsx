import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function ContactsSync(): ReactElement {
  return <Screen title={t('network.contactsSync.title')} />;
}
