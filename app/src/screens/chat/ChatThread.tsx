import { api, type Conversation } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { BrokerLink } from '../../components/broker/BrokerLink';
import { ChatAvatar } from '../../components/chat/ChatAvatar';
import { chatName, onBehalfOf, writtenByFamily } from '../../components/chat/chatText';
import { ClosedNotice } from '../../components/chat/ClosedNotice';
import { Composer } from '../../components/chat/Composer';
import { MatchBar } from '../../components/chat/MatchBar';
import { MessageList } from '../../components/chat/MessageList';
import { ThreadSafety } from '../../components/chat/ThreadSafety';
import { ErrorState, LoadingState, Screen, Stack, Tappable, useIsCramped } from '../../components/common';
import { sizes } from '../../constants/theme';
import { useConversation, useReadReceipt } from '../../hooks/useConversations';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { usePagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

function ProfileLink({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useAppNavigation();
  const { other, mine, state } = conversation;
  const avatar = <ChatAvatar conversation={conversation} size={sizes.target} />;
  if (other?.veiled !== false) return avatar;
  // The profile behind a closed chat may have changed hands.
  const as = state === 'active' ? mine.profileId : null;
  return (
    <Tappable
      aria-label={t('chat.openProfile', { name: other.firstName })}
      onPress={() => navigation.navigate('ProfileDetail', { profileId: other.profileId, as })}
    >
      {avatar}
    </Tappable>
  );
}

function Thread({
  conversation,
  fetchedAt,
}: {
  conversation: Conversation;
  fetchedAt: number;
}): ReactElement {
  const { id, state, mine, other, otherProfileId, broker } = conversation;
  const history = usePagedRead(api.messages, { params: { id } });
  const theirNewest = history.items.find(({ senderProfileId }) => senderProfileId !== mine.profileId);
  const isActive = state === 'active';
  // A small phone has no room for the pinned rows and the keyboard at once.
  const isTyping = useIsKeyboardOpen();
  const isCramped = useIsCramped();
  useReadReceipt(conversation, theirNewest, fetchedAt);

  return (
    <Screen
      scroll={false}
      title={chatName(conversation)}
      subtitle={[writtenByFamily(conversation), onBehalfOf(conversation)].filter(Boolean).join(' · ')}
      leading={<ProfileLink conversation={conversation} />}
      actions={
        <>
          {/* A cramped header drops what leads it, and this is the only way to the profile. */}
          {isCramped && other && <ProfileLink conversation={conversation} />}
          {otherProfileId && <ThreadSafety conversation={conversation} profileId={otherProfileId} />}
        </>
      }
      pinned={
        !isTyping &&
        (broker !== null || isActive) && (
          <Stack gap="xs">
            {isActive && <MatchBar conversation={conversation} />}
            {broker && (
              <BrokerLink pinned broker={broker} viaProfileId={isActive ? mine.profileId : undefined} />
            )}
          </Stack>
        )
      }
      footer={isActive ? <Composer conversationId={id} /> : <ClosedNotice conversation={conversation} />}
    >
      <MessageList conversation={conversation} history={history} />
    </Screen>
  );
}

export function ChatThread({ route }: ScreenProps<'ChatThread'>): ReactElement {
  const { data, error, refetch, fetchedAt } = useConversation(route.params.conversationId);
  if (data && error?.kind !== 'refused') return <Thread conversation={data} fetchedAt={fetchedAt} />;
  return (
    <Screen title={t('chat.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
