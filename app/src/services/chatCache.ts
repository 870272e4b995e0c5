import { api, type Message, type Page, type Topic } from '@matchmaking/contract';
import { InfiniteQueryObserver, type InfiniteData } from '@tanstack/react-query';
import { pagedReadOptions } from './api/pagedRead';
import { readCache, readKey, refreshReads } from './api/readCache';

/** Keeps the list of chats saved for offline use, whether or not its tab is ever opened. */
export function keepChatListFresh(): () => void {
  return new InfiniteQueryObserver(readCache, pagedReadOptions(api.conversations)).subscribe(() => undefined);
}

/** Leaves the threads alone: they may be many pages long, and the socket's events patch them. */
export function refreshAllButThreads(topics: readonly Topic[]): void {
  void refreshReads({
    predicate: ({ queryKey: [topic, path] }) => topics.includes(topic as Topic) && path !== api.messages.path,
  });
}

function changeThread(conversationId: string, change: (pages: Page<Message>[]) => Page<Message>[]): void {
  const queryKey = readKey(api.messages, { params: { id: conversationId } });
  const wasStale = readCache
    .getQueryCache()
    .findAll({ queryKey })
    .some(({ state }) => state.isInvalidated || state.fetchStatus === 'fetching');
  readCache.setQueriesData<InfiniteData<Page<Message>>>(
    { queryKey },
    (thread) => thread && { ...thread, pages: change(thread.pages) },
  );
  // One patch does not make a stale thread whole, and a fetch under way would overwrite it.
  if (wasStale) void refreshReads({ queryKey });
  refreshAllButThreads(['chats']);
}

export function storeMessage(message: Message): void {
  changeThread(message.conversationId, (pages) => {
    const [newest, ...older] = pages;
    if (!newest || pages.some((page) => page.items.some(({ id }) => id === message.id))) return pages;
    return [{ ...newest, items: [message, ...newest.items].sort((a, b) => b.seq - a.seq) }, ...older];
  });
}

/** Marks the given message as read, with every earlier one from the same sender. */
export function storeReadReceipt({
  conversationId,
  messageId,
}: {
  conversationId: string;
  messageId: string;
}): void {
  changeThread(conversationId, (pages) => {
    const last = pages.flatMap((page) => page.items).find(({ id }) => id === messageId);
    if (!last) return pages;
    const readAt = new Date().toISOString();
    const isNowRead = (message: Message): boolean =>
      !message.readAt && message.seq <= last.seq && message.senderProfileId === last.senderProfileId;
    return pages.map((page) => ({
      ...page,
      items: page.items.map((message) => (isNowRead(message) ? { ...message, readAt } : message)),
    }));
  });
}
