import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function Chats(): ReactElement {
  return <Screen title={t('chat.chats.title')} />;
}
