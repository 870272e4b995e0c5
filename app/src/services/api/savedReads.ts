import { DAY_MS } from '@matchmaking/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useSession } from '../../store/session';
import { ApiError } from './ApiError';
import { firstPagesOf, readCache } from './readCache';

// Android reads at most 2 MB in one item and holds 6 MB in all, and a character can take three bytes.
const SAVED_CHARACTERS = 600_000;
const NEEDED_TO_START: unknown[] = ['me', 'profiles'];

type SavedRead = PersistedClient['clientState']['queries'][number];

function trimmed(read: SavedRead): SavedRead {
  return {
    ...read,
    state: {
      ...read.state,
      data: firstPagesOf(read.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Saves what the app needs to start, then the latest reads, until the budget is spent. */
export function serializeWithinBudget(client: PersistedClient): string {
  const rank = (read: SavedRead): number =>
    NEEDED_TO_START.includes(read.queryKey[0]) ? Number.MAX_SAFE_INTEGER : read.state.dataUpdatedAt;
  let room = SAVED_CHARACTERS;
  const queries = client.clientState.queries
    .map(trimmed)
    .sort((a, b) => rank(b) - rank(a))
    .filter((read) => {
      const size = JSON.stringify(read).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const savedReads = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'saved-reads',
    throttleTime: 300,
    serialize: serializeWithinBudget,
  }),
  maxAge: 30 * DAY_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // A read that failed for want of a network keeps its last data; one that was refused does not.
    shouldDehydrateQuery: ({ state }) =>
      useSession.getState().scope === 'member' &&
      state.data !== undefined &&
      ApiError.from(state.error).kind !== 'refused',
  },
} satisfies Omit<PersistQueryClientOptions, 'queryClient'>;

/** Whatever was read with a token goes when the token does. */
export function wipeReadsWithSession(): () => void {
  return useSession.subscribe((session, before) => {
    if (!before.token || session.token === before.token) return;
    readCache.clear();
    void savedReads.persister.removeClient();
    void Image.clearMemoryCache();
    void Image.clearDiskCache();
  });
}
