import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Interests(): ReactElement {
  return <Screen title={t('approaches.interests.title')} />;
}
