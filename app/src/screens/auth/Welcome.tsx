import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Welcome(): ReactElement {
  return <Screen title={t('auth.welcome.title')} />;
}
