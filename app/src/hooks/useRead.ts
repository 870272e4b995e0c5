import type { Page, Route, RouteInput, RouteReply } from '@matchmaking/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { request, type AnyInput, type InputArguments } from '../services/api/client';
import { pagedReadOptions } from '../services/api/pagedRead';
import { readKey } from '../services/api/readCache';

interface ReadOptions {
  /** Shows the last result while a changed input loads, as for a search. */
  keepPrevious?: boolean;
}

/** A null input holds the read back. */
type ReadArguments<R extends Route> = InputArguments<R, RouteInput<R> | null, ReadOptions>;
type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

export type PagedRead<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & { items: Item[] };

export function useRead<R extends Route>(
  route: R,
  ...[given, options]: ReadArguments<R>
): UseQueryResult<RouteReply<R>> {
  const input = (given ?? {}) as AnyInput;
  return useQuery({
    queryKey: readKey(route, input),
    queryFn: () => request(route, input),
    enabled: given !== null,
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
  }) as UseQueryResult<RouteReply<R>>;
}

export function usePagedRead<R extends Route>(
  route: R,
  ...[given, options]: ReadArguments<R>
): PagedRead<ItemOf<R>> {
  const input = (given ?? {}) as AnyInput;
  const query = useInfiniteQuery({
    ...pagedReadOptions<ItemOf<R>>(route, input),
    enabled: given !== null,
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
