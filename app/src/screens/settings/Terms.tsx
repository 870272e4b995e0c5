import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Terms(): ReactElement {
  return <Screen title={t('settings.terms.title')} />;
}
