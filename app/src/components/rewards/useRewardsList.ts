import type { api, RouteReply } from '@matchmaking/contract';
import { usePagedRead, type PagedRead } from '../../hooks/useRead';
import { refreshTopics } from '../../services/api/readCache';

type ListRoute = typeof api.giftCards | typeof api.ledger | typeof api.redemptions;
type RewardsList<Item> = Omit<PagedRead<Item>, 'refetch'> & { refetch: () => Promise<void> };

/** Refreshing the list also refreshes the balance above it, which can change by the clock alone. */
export function useRewardsList<R extends ListRoute>(route: R): RewardsList<RouteReply<R>['items'][number]> {
  return { ...usePagedRead<ListRoute>(route), refetch: () => refreshTopics(['rewards']) };
}
