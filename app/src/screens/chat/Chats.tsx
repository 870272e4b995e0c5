import type { ReactElement } from 'react';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { useConversations } from '../../hooks/useConversations';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function Chats(): ReactElement {
  const navigation = useAppNavigation();
  const conversations = useConversations();
  return (
    <Screen title={t('chat.chats.title')} scroll={false}>
      <PagedList
        query={conversations}
        items={conversations.items}
        keyOf={({ id }) => id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.chats.emptyTitle')}
            message={t('chat.chats.emptyMessage')}
            action={{
              label: t('chat.chats.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Interests' }),
            }}
          />
        }
      />
    </Screen>
  );
}
