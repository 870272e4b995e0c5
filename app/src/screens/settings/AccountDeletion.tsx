import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function AccountDeletion(): ReactElement {
  return <Screen title={t('settings.accountDeletion.title')} />;
}
