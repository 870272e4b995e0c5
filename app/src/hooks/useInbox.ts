import { api, type BrokerRequestRow, type InboxRow, type InboxTab } from '@matchmaking/contract';
import { useIsHidden, useQueuedWrites } from './useOutboxEntries';
import { usePagedRead, useRead, type PagedRead } from './useRead';

type InboxEntry = InboxRow | BrokerRequestRow;

interface Inbox {
  entries: InboxEntry[];
  counts: Record<InboxTab, number>;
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

function useIsShown(): (entry: InboxEntry) => boolean {
  const isHidden = useIsHidden();
  return (entry) => {
    const [other, helper] = 'kind' in entry ? [entry.other, entry.helper] : [entry.target, null];
    const isPending = entry.expiresAt !== null;
    return !isHidden(other?.profileId) && !(isPending && isHidden(entry.broker?.userId, helper?.userId));
  };
}

/** How many of a tab's counted rows a queued block or disable has hidden. Nothing is read while there is none. */
function useHiddenCount(profileId: string | undefined, tab: InboxTab): number {
  const isQueued = useQueuedWrites([api.block, api.disableBroker]).length > 0;
  const isShown = useIsShown();
  const { items } = usePagedRead(
    api.inbox,
    profileId && isQueued ? { params: { id: profileId }, query: { tab } } : null,
  );
  const isCounted = ({ expiresAt, myAnswer }: InboxRow): boolean =>
    expiresAt !== null && (tab !== 'introductions' || myAnswer === 'pending');
  return items.filter((row) => isCounted(row) && !isShown(row)).length;
}

/** What is pending in each tab, as this device shows it. */
export function useInboxCounts(profileId: string | undefined): Record<InboxTab, number> {
  const counts = useRead(api.inboxCounts, profileId ? { params: { id: profileId } } : null).data;
  const less = (tab: InboxTab, hidden: number): number => Math.max((counts?.[tab] ?? 0) - hidden, 0);
  return {
    received: less('received', useHiddenCount(profileId, 'received')),
    sent: less('sent', useHiddenCount(profileId, 'sent')),
    introductions: less('introductions', useHiddenCount(profileId, 'introductions')),
  };
}

/** One tab of a profile's inbox. Sent also holds its requests to brokers. */
export function useInbox(profileId: string, tab: InboxTab): Inbox {
  const params = { id: profileId };
  const approaches = usePagedRead(api.inbox, { params, query: { tab } });
  const requests = usePagedRead(api.sentBrokerRequests, { params });
  const counts = useInboxCounts(profileId);
  const isShown = useIsShown();

  const lists = tab === 'sent' ? [approaches, requests] : [approaches];
  const waitingRequests = requests.items.filter(
    (request) => request.state === 'pending' && isShown(request),
  ).length;

  return {
    entries: interleave<InboxEntry>(lists).filter(isShown),
    counts: { ...counts, sent: counts.sent + waitingRequests },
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
