import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function BrokerDesk(): ReactElement {
  return <Screen title={t('broker.brokerDesk.title')} />;
}
