import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { t } from '../../i18n';

export function ChatThread(): ReactElement {
  return <Screen title={t('chat.chatThread.title')} />;
}
