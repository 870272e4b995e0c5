import { api, LIMITS, type MyProfile, type Page, type Power } from '@matchmaking/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useChosenProfile } from '../store/activeProfile';
import { useRead } from './useRead';

interface ActiveProfile {
  /** Undefined while loading, and for a member with no profile: `query` tells which. */
  profile: MyProfile | undefined;
  can: (power: Power) => boolean;
  /** The first page of the profiles that the member can act for. */
  query: UseQueryResult<Page<MyProfile>>;
}

/** The profile that the member chose to act for while they still may, and otherwise their first that is still looking. */
export function useActiveProfile(): ActiveProfile {
  const chosenId = useChosenProfile((chosen) => chosen.profileId);
  const query = useRead(api.myProfiles, { query: { limit: LIMITS.maxPageSize } });
  const profiles = query.data?.items ?? [];
  const listed = profiles.find(({ id }) => id === chosenId);
  const usual = profiles.find(({ state }) => state !== 'matched') ?? profiles[0];
  const mayBeOnLaterPage = chosenId && !listed && query.data?.nextCursor;
  const later = useRead(api.managedProfile, mayBeOnLaterPage ? { params: { id: chosenId } } : null);
  const profile = mayBeOnLaterPage && later.error?.kind !== 'refused' ? later.data : (listed ?? usual);
  return { profile, can: (power) => profile?.powers.includes(power) ?? false, query };
}
