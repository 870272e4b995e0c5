import { api, type Route, type RouteName } from '@matchmaking/contract';
import { accountStore } from '../../store/deviceStore';
import type { AnyInput } from '../api/client';

export interface Queued {
  /** Also the idempotency key, or a message's `clientId`, so that every retry acts once. */
  id: string;
  /** `sent` lasts only until the reads that it changed have been fetched again. */
  status: 'sending' | 'waiting' | 'refused' | 'sent';
  /** The server's message, once it has refused or asked to wait. */
  refusal?: string;
  queuedAt: string;
}

export interface QueuedMessage extends Queued {
  kind: 'message';
  conversationId: string;
  body: string;
}

export interface WriteDetails {
  /** Names the write to the member, as in "Interest to Asha". */
  label: string;
  /** Profile, member or conversation ids that lists leave out while it is queued. */
  hides?: string[];
  /** A name to keep on the device under the id in the reply. */
  savedName?: string;
}

export interface QueuedWrite<Input = AnyInput> extends Queued, WriteDetails {
  kind: 'write';
  route: RouteName;
  input: Input;
}

export type OutboxEntry = QueuedMessage | QueuedWrite;

export const useOutbox = accountStore<{ entries: OutboxEntry[] }>('outbox', { entries: [] });

// Their opposites are here too, so that disabling and enabling one broker keep their order.
const SAFETY_ROUTES: RouteName[] = ['block', 'unblock', 'disableBroker', 'enableBroker'];

export function goesFirst(entry: OutboxEntry): boolean {
  return entry.kind === 'write' && SAFETY_ROUTES.includes(entry.route);
}

export function isUnsent({ status }: Queued): boolean {
  return status === 'sending' || status === 'waiting';
}

export function routeName(route: Route): RouteName {
  return (Object.keys(api) as RouteName[]).find((name) => api[name] === route) as RouteName;
}

export function changeEntries(
  matches: (entry: OutboxEntry) => boolean,
  change: Pick<Queued, 'status' | 'refusal'>,
): void {
  useOutbox.setState(({ entries }) => ({
    entries: entries.map((entry) => (matches(entry) ? { ...entry, ...change } : entry)),
  }));
}

export function discardEntry(id: string): void {
  useOutbox.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
}
