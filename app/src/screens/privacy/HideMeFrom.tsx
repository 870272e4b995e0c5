import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function HideMeFrom(): ReactElement {
  return <Screen title={t('privacy.hideMeFrom.title')} />;
}
