import { api, type BrokerRequestRow, type InboxRow, type InboxTab } from '@matchmaking/contract';
import { useIsHidden } from './useOutboxEntries';
import { usePagedRead, useRead, type PagedRead } from './useRead';

export type InboxEntry = InboxRow | BrokerRequestRow;

interface Inbox {
  entries: InboxEntry[];
  counts: Partial<Record<InboxTab, number>>;
  query: Pick<PagedRead<InboxRow>, 'data' | 'error' | 'hasNextPage' | 'isFetching' | 'isFetchingNextPage'> & {
    refetch: () => Promise<unknown>;
    fetchNextPage: () => Promise<unknown>;
  };
}

/** Newest first, and only as far back as every list has been read, so that a later page adds rows at the end. */
export function interleave<Item extends { createdAt: string }>(
  lists: { items: Item[]; hasNextPage: boolean }[],
): Item[] {
  const horizons = lists.map(({ items, hasNextPage }) => (hasNextPage && items.at(-1)?.createdAt) || '');
  return lists
    .flatMap(({ items }) => items)
    .filter(({ createdAt }) => horizons.every((horizon) => createdAt >= horizon))
    .sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));
}

/** One tab of a profile's inbox. Sent also holds its requests to brokers. */
export function useInbox(profileId: string, tab: InboxTab): Inbox {
  const params = { id: profileId };
  const approaches = usePagedRead(api.inbox, { params, query: { tab } });
  const requests = usePagedRead(api.sentBrokerRequests, { params });
  const counts = useRead(api.inboxCounts, { params }).data;
  const isHidden = useIsHidden();

  const lists = tab === 'sent' ? [approaches, requests] : [approaches];
  const isShown = (entry: InboxEntry): boolean => {
    const [other, helper] = 'kind' in entry ? [entry.other, entry.helper] : [entry.target, null];
    const isPending = entry.expiresAt !== null;
    return !isHidden(other?.profileId) && !(isPending && isHidden(entry.broker?.userId, helper?.userId));
  };
  const waitingRequests = requests.items.filter(({ state }) => state === 'pending').length;

  return {
    entries: interleave<InboxEntry>(lists).filter(isShown),
    counts: { ...counts, sent: (counts?.sent ?? 0) + waitingRequests },
    query: {
      data: approaches.data,
      error: approaches.error,
      hasNextPage: lists.some((list) => list.hasNextPage),
      isFetching: lists.some((list) => list.isFetching),
      isFetchingNextPage: lists.some((list) => list.isFetchingNextPage),
      refetch: () => Promise.all(lists.map((list) => list.refetch())),
      fetchNextPage: () =>
        Promise.all(lists.filter((list) => list.hasNextPage).map((list) => list.fetchNextPage())),
    },
  };
}
