import type { Route, RouteInput, RouteReply } from '@matchmaking/contract';
import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n';
import { toast } from '../../store/overlays';
import { ApiError } from '../api/ApiError';
import type { AnyInput } from '../api/client';
import { reconnectNow } from '../realtime';
import { firstAttempt, flushOutbox, type Delivery } from './delivery';
import {
  changeEntries,
  goesFirst,
  isUnsent,
  routeName,
  useOutbox,
  type OutboxEntry,
  type Queued,
  type WriteDetails,
} from './entries';

export { discardEntry } from './entries';

// As many of the longest messages still fit in one storage item on Android.
const MOST_ENTRIES = 250;

function fresh(): Queued {
  return { id: randomUUID(), status: 'sending', queuedAt: new Date().toISOString() };
}

function append(entry: OutboxEntry): boolean {
  const { entries } = useOutbox.getState();
  if (entries.length >= MOST_ENTRIES && !goesFirst(entry)) return false;
  useOutbox.setState({ entries: [...entries, entry] });
  void flushOutbox();
  return true;
}

/** False when the queue is full, and the composer should keep the text. */
export function queueMessage(conversationId: string, body: string): boolean {
  const isQueued = append({ ...fresh(), kind: 'message', conversationId, body });
  if (!isQueued) toast(t('common.outbox.full'), 'error');
  return isQueued;
}

/** Resolves after the first attempt. A write that comes back `queued` is retried until it is answered. */
export async function queueWrite<R extends Route>(
  route: R,
  input: RouteInput<R>,
  details: WriteDetails,
): Promise<Delivery<RouteReply<R>>> {
  const entry: OutboxEntry = {
    ...fresh(),
    ...details,
    kind: 'write',
    route: routeName(route),
    input: input as AnyInput,
  };
  if (!append(entry)) {
    return {
      status: 'refused',
      error: new ApiError('refused', { code: 'outbox_full', message: t('common.outbox.full') }),
    };
  }
  return firstAttempt(entry.id) as Promise<Delivery<RouteReply<R>>>;
}

/** For rows and switches, where several writes can be under way at once and none has a place for an error. */
export async function queueOrExplain<R extends Route>(
  route: R,
  input: RouteInput<R>,
  details: WriteDetails,
): Promise<Delivery<RouteReply<R>>> {
  const delivery = await queueWrite(route, input, details);
  if (delivery.status === 'refused') toast(delivery.error.message, 'error');
  return delivery;
}

export function retryNow(): void {
  changeEntries(isUnsent, { status: 'sending' });
  reconnectNow();
  void flushOutbox();
}
