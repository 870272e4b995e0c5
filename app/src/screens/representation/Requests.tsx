import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Requests(): ReactElement {
  return <Screen title={t('representation.requests.title')} />;
}
