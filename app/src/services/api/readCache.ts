import { DAY_MS, type Route, type Topic } from '@matchmaking/contract';
import { QueryClient, type InfiniteData, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { ApiError } from './ApiError';
import type { AnyInput } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const readCache = new QueryClient({
  defaultOptions: {
    // Reads are tried even when offline: failing fast gives a screen its error, and success ends the outage.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 30_000,
      gcTime: 7 * DAY_MS,
      refetchOnWindowFocus: false,
    },
  },
});

const KEPT_PAGES = 2;

/** Cuts a long list down to its top, and leaves any other read as it is. */
export function firstPagesOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams?.slice(0, KEPT_PAGES) } : data;
}

// A list opens at its top again, where fetching all that was once scrolled through would be wasted.
readCache.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && query.getObserversCount() === 0)
    query.setState({ data: firstPagesOf(query.state.data) });
});

/** Topic first, so that a key's prefix names a family of reads, a route, or one resource. */
export function readKey(route: Route, { params = {}, query = {} }: AnyInput = {}): QueryKey {
  return [route.topic ?? null, route.path, params, query];
}

const refreshes = new Set<Promise<void>>();

async function restartReads(filters: QueryFilters): Promise<void> {
  // A first fetch that is under way may predate the change, and invalidating alone would let it stand.
  await readCache.cancelQueries(filters);
  await readCache.invalidateQueries(filters);
}

/** Fetches the matching reads that are on screen again, and marks the rest stale. */
export async function refreshReads(filters: QueryFilters = {}): Promise<void> {
  const refresh = restartReads(filters).finally(() => refreshes.delete(refresh));
  refreshes.add(refresh);
  // A later refresh cancels this one's fetches, so the reads are fresh only when that one has ended too.
  while (refreshes.size > 0) await Promise.all(refreshes);
}

export async function refreshTopics(topics: readonly Topic[] | undefined): Promise<void> {
  if (!topics) return;
  await refreshReads({ predicate: ({ queryKey }) => topics.includes(queryKey[0] as Topic) });
}

/** Drops the reads off screen that mention any of these ids, so that none can reappear while offline. */
export function dropReadsMentioning(ids: readonly string[]): void {
  readCache.removeQueries({
    type: 'inactive',
    predicate: ({ state }) => {
      const text = JSON.stringify(state.data ?? null);
      return ids.some((id) => text.includes(id));
    },
  });
}
