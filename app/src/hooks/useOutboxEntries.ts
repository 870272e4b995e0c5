import { api, type Route, type RouteInput } from '@matchmaking/contract';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, type QueuedMessage, type QueuedWrite } from '../services/outbox/entries';

/** A thread's messages that the server has not taken, oldest first. */
export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useOutbox(
    useShallow(({ entries }) =>
      entries.filter(
        (entry): entry is QueuedMessage =>
          entry.kind === 'message' && entry.conversationId === conversationId,
      ),
    ),
  );
}

/** The queued writes to these routes, or to any route, oldest first. */
export function useQueuedWrites<R extends Route>(routes?: readonly R[]): QueuedWrite<RouteInput<R>>[] {
  const writes = useOutbox(
    useShallow(({ entries }) =>
      entries.filter(
        (entry) =>
          entry.kind === 'write' && (routes?.some((route: Route) => route === api[entry.route]) ?? true),
      ),
    ),
  );
  return writes as QueuedWrite<RouteInput<R>>[];
}

/** The member, profile and conversation ids that a queued block covers. */
export function useBlockedIds(): string[] {
  return useQueuedWrites([api.block]).flatMap(({ status, hides = [] }) =>
    status === 'refused' ? [] : hides,
  );
}

/** Tells whether a queued block, disable or mark hides any of the given ids. */
export function useIsHidden(): (...ids: (string | null | undefined)[]) => boolean {
  const hidden = useOutbox(
    useShallow(({ entries }) =>
      entries.flatMap((entry) =>
        entry.kind === 'write' && entry.status !== 'refused' ? (entry.hides ?? []) : [],
      ),
    ),
  );
  return useMemo(
    () =>
      (...ids) =>
        ids.some((id) => id && hidden.includes(id)),
    [hidden],
  );
}
