import type { Conversation } from '@matchmaking/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useQueuedMessages } from '../../hooks/useOutboxEntries';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDraft } from '../../store/chatDrafts';
import { AppText, Card, Chip, CountBadge, Row, Stack, useIsCramped } from '../common';
import { ChatAvatar } from './ChatAvatar';
import { chatName, onBehalfOf, timeOrDay } from './chatText';

function usePreview({ id, state, mine, lastMessage, continuesEarlier }: Conversation): {
  text: string;
  tone?: Tone;
} {
  const draft = useDraft(id).trim();
  const unsent = useQueuedMessages(id).find(({ status }) => status !== 'sending');
  if (unsent) return { text: t('chat.chats.notSent', { body: unsent.body }), tone: 'error' };
  if (draft && state === 'active') return { text: t('chat.chats.draft', { body: draft }), tone: 'peach' };
  if (!lastMessage && state === 'closed') return { text: t('chat.closed') };
  if (!lastMessage) return { text: t(continuesEarlier ? 'chat.chats.carriedOn' : 'chat.chats.noMessages') };
  const { body, senderProfileId } = lastMessage;
  return { text: senderProfileId === mine.profileId ? t('chat.chats.fromMe', { body }) : body };
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useAppNavigation();
  const { id, state, other, broker, match, unread, lastActivityAt } = conversation;
  const preview = usePreview(conversation);
  const isCramped = useIsCramped();
  const behalf = onBehalfOf(conversation);
  const isNamedButClosed = state === 'closed' && other !== null;
  const isMatched = state === 'active' && match.matchedAt !== null;
  return (
    <Card onPress={() => navigation.navigate('ChatThread', { conversationId: id })}>
      <Row>
        {!isCramped && <ChatAvatar conversation={conversation} size={52} />}
        <Stack grow gap="xs">
          <Row wrap={isCramped} gap="sm" justify="space-between">
            <AppText variant="strong" numberOfLines={1}>
              {chatName(conversation)}
            </AppText>
            <AppText variant="caption" color={unread ? 'peach' : 'muted'} style={styles.time}>
              {timeOrDay(lastActivityAt)}
            </AppText>
          </Row>
          <Row gap="sm" justify="space-between">
            <AppText variant="small" color={unread ? 'text' : 'muted'} tone={preview.tone} numberOfLines={1}>
              {preview.text}
            </AppText>
            {unread > 0 && (
              <View role="img" aria-label={t('chat.chats.unread', { count: unread })}>
                <CountBadge count={unread} />
              </View>
            )}
          </Row>
          {broker && (
            <AppText variant="small" tone="teal" numberOfLines={1}>
              {t('broker.vouchedBy', { name: broker.name })}
            </AppText>
          )}
          {(behalf !== undefined || isNamedButClosed || isMatched) && (
            <Row wrap gap="xs">
              {behalf ? <Chip label={behalf} /> : null}
              {isMatched && <Chip tone="success" icon="heart" label={t('chat.matchedChip')} />}
              {isNamedButClosed && <Chip tone="neutral" label={t('chat.closedChip')} />}
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
