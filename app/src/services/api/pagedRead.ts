import type { Page, Route } from '@matchmaking/contract';
import type { QueryKey } from '@tanstack/react-query';
import { request, type AnyInput } from './client';
import { readKey } from './readCache';

interface PagedReadOptions<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string }) => Promise<Page<Item>>;
  initialPageParam: string;
  getNextPageParam: (page: Page<Item>) => string | null;
}

export function pagedReadOptions<Item>(route: Route, input: AnyInput = {}): PagedReadOptions<Item> {
  return {
    queryKey: [...readKey(route, input), 'paged'],
    queryFn: ({ pageParam }) =>
      request(route, { ...input, query: { ...input.query, cursor: pageParam || undefined } }) as Promise<
        Page<Item>
      >,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  };
}
