import type { Conversation, Message } from '@matchmaking/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useQueuedMessages } from '../../hooks/useOutboxEntries';
import type { PagedRead } from '../../hooks/useRead';
import { t } from '../../i18n';
import { AppText, Button, LoadingState, Notice, Stack } from '../common';
import { Bubble } from './Bubble';
import { chatName, writtenByFamily } from './chatText';
import { threadLines } from './threadLines';

interface MessageListProps {
  conversation: Conversation;
  history: PagedRead<Message>;
}

function Aside({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" color="muted" center style={styles.aside}>
      {text}
    </AppText>
  );
}

/** What stands above the oldest message that has loaded. */
function ThreadStart({ conversation, history }: MessageListProps): ReactElement | null {
  if (history.isFetchingNextPage || (!history.data && !history.error)) return <LoadingState />;
  if (history.error && (history.hasNextPage || (!history.data && conversation.lastMessage))) {
    const retry = history.data ? history.fetchNextPage : history.refetch;
    return history.error.kind === 'unreachable' ? (
      <Aside text={t('chat.earlierOffline')} />
    ) : (
      <Notice
        tone="error"
        message={history.error.message}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (history.hasNextPage)
    return <Button variant="quiet" label={t('chat.earlier')} onPress={history.fetchNextPage} />;
  if (conversation.continuesEarlier) return <Notice icon="swap-horizontal" message={t('chat.continues')} />;
  if (conversation.state === 'closed') return null;
  const opening = writtenByFamily(conversation) ? 'chat.openingWithFamily' : 'chat.opening';
  return <Aside text={t(opening, { name: chatName(conversation) })} />;
}

export function MessageList({ conversation, history }: MessageListProps): ReactElement {
  const { id, mine, lastMessage } = conversation;
  const list = useRef<FlatList>(null);
  const queue = useQueuedMessages(id);
  const known = history.data || !lastMessage ? history.items : [lastMessage];
  const lines = threadLines(mine.profileId, known, queue);

  const myNewest = lines.find(({ delivery }) => delivery)?.key;
  const isMineLast = myNewest !== undefined && myNewest === lines[0]?.key;
  useEffect(() => {
    if (isMineLast) list.current?.scrollToOffset({ offset: 0 });
  }, [myNewest, isMineLast]);

  const loadEarlier = (): void => {
    if (history.hasNextPage && !history.isFetching && !history.error) void history.fetchNextPage();
  };
  return (
    <FlatList
      ref={list}
      inverted
      role="list"
      aria-label={t('chat.messages')}
      tabIndex={0}
      data={lines}
      renderItem={({ item }) => <Bubble line={item} />}
      initialNumToRender={20}
      ListFooterComponent={
        <Stack role="listitem" style={styles.start}>
          <ThreadStart conversation={conversation} history={history} />
        </Stack>
      }
      onEndReached={loadEarlier}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  aside: { paddingHorizontal: space.lg },
  start: { paddingVertical: space.sm },
});
