import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function AskBroker(): ReactElement {
  return <Screen title={t('approaches.askBroker.title')} />;
}
