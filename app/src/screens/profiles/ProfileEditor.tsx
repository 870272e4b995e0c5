import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function ProfileEditor(): ReactElement {
  return <Screen title={t('profiles.profileEditor.title')} />;
}
