import { LIMITS, type Page, type Route } from '@matchmaking/contract';
import type { QueryKey } from '@tanstack/react-query';
import { request, type AnyInput } from './client';
import { readKey } from './readCache';

interface PagedReadOptions<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string; signal: AbortSignal }) => Promise<Page<Item>>;
  initialPageParam: string;
  getNextPageParam: (page: Page<Item>) => string | null;
}

export function pagedReadOptions<Item>(route: Route, input: AnyInput = {}): PagedReadOptions<Item> {
  return {
    queryKey: [...readKey(route, input), 'paged'],
    // A refresh fetches every loaded page in turn, so later pages are large, and the signal ends an overtaken one.
    queryFn: ({ pageParam: cursor, signal }) => {
      const query = { ...input.query, ...(cursor && { cursor, limit: LIMITS.maxPageSize }) };
      return request(route, { ...input, query }, { signal }) as Promise<Page<Item>>;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  };
}
