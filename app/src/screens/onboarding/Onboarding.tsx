import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Onboarding(): ReactElement {
  return <Screen title={t('onboarding.onboarding.title')} />;
}
