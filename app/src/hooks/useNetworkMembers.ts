import { api, LIMITS, type NetworkMember } from '@matchmaking/contract';
import { useEffect, useMemo } from 'react';
import { matchesSearch } from '../components/contacts/nameSearch';
import { useSavedNames } from '../store/savedNames';
import { useIsHidden } from './useOutboxEntries';
import { usePagedRead, type PagedRead } from './useRead';

export interface NamedMember extends NetworkMember {
  /** The name saved on this device, or else the one they joined with. */
  knownAs: string;
}

const collator = new Intl.Collator('en-IN');

/** Only the device knows the saved names, so it fetches every page, and sorts and searches them itself. */
export function useNetworkMembers(search: string): {
  query: PagedRead<NetworkMember>;
  members: NamedMember[];
} {
  const query = usePagedRead(api.networkMembers, { query: { limit: LIMITS.maxPageSize } });
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const savedNames = useSavedNames();
  const isHidden = useIsHidden();

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [items, hasNextPage, isFetching, isError, fetchNextPage]);

  const members = useMemo(
    () =>
      items
        .map((member) => ({ ...member, knownAs: savedNames[member.userId] ?? member.name }))
        .filter(({ userId, name, knownAs }) => !isHidden(userId) && matchesSearch(search, knownAs, name))
        .sort((a, b) => collator.compare(a.knownAs, b.knownAs)),
    [items, savedNames, isHidden, search],
  );
  return { query, members };
}
