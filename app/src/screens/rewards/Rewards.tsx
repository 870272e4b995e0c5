import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Rewards(): ReactElement {
  return <Screen title={t('rewards.rewards.title')} />;
}
