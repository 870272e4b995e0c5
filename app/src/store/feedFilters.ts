import type { FeedFilters } from '@matchmaking/contract';
import { accountStore } from './deviceStore';

const NONE: FeedFilters = {};

const useFiltersByProfile = accountStore<Record<string, FeedFilters>>('feed-filters', {});

export function useFeedFilters(profileId: string): FeedFilters {
  return useFiltersByProfile((saved) => saved[profileId] ?? NONE);
}

export function setFeedFilters(profileId: string, filters: FeedFilters): void {
  useFiltersByProfile.setState({ [profileId]: filters });
}
