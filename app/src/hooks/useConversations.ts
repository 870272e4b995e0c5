import { api, type Conversation, type Message } from '@matchmaking/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { ReadStatus } from '../components/common/States';
import { markRead } from '../services/realtime';
import { useBlockedIds } from './useOutboxEntries';
import { usePagedRead, useRead, type PagedRead } from './useRead';

/** Shows a conversation as the server will, once a queued block has reached it. */
function useQueuedBlocks(): (conversation: Conversation) => Conversation {
  const blocked = useBlockedIds();
  return (conversation) =>
    blocked.some((id) => id === conversation.id || id === conversation.other?.profileId)
      ? { ...conversation, state: 'closed', other: null, unread: 0 }
      : conversation;
}

export function useConversations(): PagedRead<Conversation> {
  const list = usePagedRead(api.conversations);
  return { ...list, items: list.items.map(useQueuedBlocks()) };
}

/** The unread messages in chats that a queued block closes. Nothing is read while there is none. */
export function useUnreadBehindBlocks(): number {
  const isQueued = useBlockedIds().length > 0;
  const applyBlocks = useQueuedBlocks();
  const { items } = usePagedRead(api.conversations, isQueued ? {} : null);
  return items.reduce((sum, chat) => sum + chat.unread - applyBlocks(chat).unread, 0);
}

/** The list's copy stands in until the conversation loads, so that any listed chat opens offline. */
export function useConversation(id: string): ReadStatus<Conversation> & { fetchedAt: number } {
  const own = useRead(api.conversation, { params: { id } });
  const list = usePagedRead(api.conversations);
  const applyBlocks = useQueuedBlocks();
  const listed = list.items.find((conversation) => conversation.id === id);
  const latest = list.dataUpdatedAt > own.dataUpdatedAt ? (listed ?? own.data) : (own.data ?? listed);
  return {
    data: latest && applyBlocks(latest),
    error: own.error,
    refetch: own.refetch,
    fetchedAt: own.dataUpdatedAt,
  };
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reports the other side's newest message as read, but only while the member can be looking at it. */
export function useReadReceipt(
  conversation: Conversation,
  newest: Message | undefined,
  fetchedAt: number,
): void {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const messageId = isFocused && isInFront && conversation.unread > 0 ? newest?.id : undefined;
  // Receipts are not acknowledged, so each fetch that still counts unread messages sends one again.
  useEffect(() => {
    if (messageId) markRead({ conversationId: conversation.id, messageId });
  }, [conversation.id, messageId, fetchedAt]);
}
