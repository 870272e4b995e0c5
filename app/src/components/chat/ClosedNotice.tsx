import type { Conversation } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { useActiveProfile } from '../../hooks/useActiveProfile';
import { useConversations } from '../../hooks/useConversations';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDraft } from '../../store/chatDrafts';
import { AppText, Notice } from '../common';

/** Only a profile's changing hands is explained. Any other reason could tell of a block. */
function WhyClosed({ conversation: { mine, other } }: { conversation: Conversation }): ReactElement {
  const navigation = useAppNavigation();
  const isHandedOver = useActiveProfile().query.data?.items.some(
    ({ id, role }) => id === mine.profileId && role !== 'holder',
  );
  const sequel = useConversations().items.find(
    (chat) =>
      chat.state === 'active' &&
      chat.continuesEarlier &&
      chat.mine.profileId === mine.profileId &&
      chat.other?.profileId === other?.profileId,
  );
  if (sequel) {
    const open = (): void => navigation.replace('ChatThread', { conversationId: sequel.id });
    return (
      <Notice
        icon="swap-horizontal"
        message={t('chat.movedOn')}
        action={{ label: t('chat.openSequel'), onPress: open }}
      />
    );
  }
  const message = t(isHandedOver ? 'chat.handedOver' : 'chat.closed', { name: mine.firstName });
  return <Notice tone="neutral" icon="lock-closed-outline" message={message} />;
}

/** Takes the composer's place, and keeps what was being typed in it. */
export function ClosedNotice({ conversation }: { conversation: Conversation }): ReactElement {
  const draft = useDraft(conversation.id).trim();
  return (
    <>
      {draft ? (
        <AppText selectable variant="small" color="muted" numberOfLines={4}>
          {t('chat.closedDraft', { body: draft })}
        </AppText>
      ) : null}
      <WhyClosed conversation={conversation} />
    </>
  );
}
