import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function BrokerCard(): ReactElement {
  return <Screen title={t('broker.brokerCard.title')} />;
}
