import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Invite(): ReactElement {
  return <Screen title={t('rewards.invite.title')} />;
}
