import { api, type ClaimRow, type RepresentationRow } from '@matchmaking/contract';
import { useIsHidden } from './useOutboxEntries';
import { usePagedRead, type PagedRead } from './useRead';

/** Profiles made for the member's number, and claims on profiles that the member made. */
export function useClaims(): PagedRead<ClaimRow> {
  const claims = usePagedRead(api.claims);
  const isHidden = useIsHidden();
  return { ...claims, items: claims.items.filter(({ person }) => !isHidden(person.userId)) };
}

export function useRequestsToRepresent(): PagedRead<RepresentationRow> {
  const requests = usePagedRead(api.representations, {
    query: { direction: 'incoming', state: 'requested' },
  });
  const isHidden = useIsHidden();
  return { ...requests, items: requests.items.filter(({ delegate }) => !isHidden(delegate.userId)) };
}
