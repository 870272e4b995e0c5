import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function HiddenProfiles(): ReactElement {
  return <Screen title={t('profiles.hiddenProfiles.title')} />;
}
