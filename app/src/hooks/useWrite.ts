import type { Route, RouteInput, RouteReply } from '@matchmaking/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../services/api/ApiError';
import { request, type AnyInput, type InputArguments } from '../services/api/client';
import { refreshTopics } from '../services/api/readCache';
import { queueWrite } from '../services/outbox';
import type { Delivery } from '../services/outbox/delivery';
import type { WriteDetails } from '../services/outbox/entries';
import { toast } from '../store/overlays';

interface WriteOptions {
  /** The screen shows `error` itself, so no toast is raised. */
  inlineError?: boolean;
}

interface Write<Arguments extends unknown[], Result> {
  /** Never rejects. A second call while one is under way sends nothing, and resolves as `ignored`. */
  run: (...input: Arguments) => Promise<Result | { status: 'ignored' }>;
  isPending: boolean;
  error: ApiError | null;
  clearError: () => void;
}

export type Answer<Reply> = { status: 'sent'; reply: Reply } | { status: 'failed'; error: ApiError };

function useAttempt<Arguments extends unknown[], Result extends { status: string; error?: ApiError }>(
  attempt: (...input: Arguments) => Promise<Result>,
  { inlineError }: WriteOptions,
): Write<Arguments, Result> {
  const [state, setState] = useState<{ isPending: boolean; error: ApiError | null }>({
    isPending: false,
    error: null,
  });
  const isRunning = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const run = async (...input: Arguments): Promise<Result | { status: 'ignored' }> => {
    if (isRunning.current) return { status: 'ignored' };
    isRunning.current = true;
    setState({ isPending: true, error: null });
    const result = await attempt(...input);
    isRunning.current = false;
    setState({ isPending: false, error: result.error ?? null });
    if (result.error && !(inlineError && isMounted.current)) toast(result.error.message, 'error');
    return result;
  };
  return { ...state, run, clearError: () => setState((before) => ({ ...before, error: null })) };
}

/** A write that needs its answer now. It resolves once the reads that it changed are fresh. */
export function useWrite<R extends Route>(
  route: R,
  options: WriteOptions = {},
): Write<InputArguments<R>, Answer<RouteReply<R>>> {
  // The server may have acted on an attempt that went unanswered, so the same input keeps its key.
  const unanswered = useRef<{ input: string; idempotencyKey: string }>(undefined);
  return useAttempt(async (...[given]: InputArguments<R>): Promise<Answer<RouteReply<R>>> => {
    const input = JSON.stringify(given ?? {});
    if (unanswered.current?.input !== input) unanswered.current = { input, idempotencyKey: randomUUID() };
    try {
      const reply = await request(route, given as AnyInput | undefined, {
        idempotencyKey: unanswered.current.idempotencyKey,
      });
      unanswered.current = undefined;
      await refreshTopics(route.changes);
      return { status: 'sent', reply: reply as RouteReply<R> };
    } catch (thrown) {
      const error = ApiError.from(thrown);
      if (error.kind === 'refused') {
        unanswered.current = undefined;
        void refreshTopics(route.changes);
      }
      return { status: 'failed', error };
    }
  }, options);
}

/** A write that waits in the outbox when it cannot be sent now. */
export function useQueuedWrite<R extends Route>(
  route: R,
  options: WriteOptions = {},
): Write<[RouteInput<R>, WriteDetails], Delivery<RouteReply<R>>> {
  return useAttempt(
    (input: RouteInput<R>, details: WriteDetails) => queueWrite(route, input, details),
    options,
  );
}
