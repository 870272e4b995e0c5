import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function BlockedList(): ReactElement {
  return <Screen title={t('privacy.blockedList.title')} />;
}
