import { api, type Route } from '@matchmaking/contract';
import { t } from '../../i18n';
import { toast } from '../../store/overlays';
import { saveNames } from '../../store/savedNames';
import { useSession } from '../../store/session';
import { ApiError } from '../api/ApiError';
import { request } from '../api/client';
import { dropReadsMentioning, refreshTopics } from '../api/readCache';
import { storeMessage } from '../chatCache';
import { isOnline } from '../connectivity';
import { transmitMessage } from '../realtime';
import {
  changeEntries,
  discardEntry,
  goesFirst,
  isUnsent,
  useOutbox,
  type OutboxEntry,
  type QueuedWrite,
} from './entries';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type Delivery<Reply = unknown> =
  { status: 'sent'; reply: Reply } | { status: 'queued' } | { status: 'refused'; error: ApiError };

/** Those who await the first attempt of an entry, by its id. */
const callers = new Map<string, (delivery: Delivery) => void>();
let pass: Promise<void> | undefined;
let isPassWanted = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryDelay = FIRST_RETRY_MS;

export function firstAttempt(id: string): Promise<Delivery> {
  return new Promise((resolve) => callers.set(id, resolve));
}

/** False when nobody is waiting for the entry any more. */
function tellCaller(id: string, delivery: Delivery): boolean {
  callers.get(id)?.(delivery);
  return callers.delete(id);
}

/** Order holds within a lane, so that one troubled conversation does not hold up everything else. */
function laneOf(entry: OutboxEntry): string {
  return entry.kind === 'message' ? entry.conversationId : entry.kind;
}

function isQueued(id: string): boolean {
  return useOutbox.getState().entries.some((entry) => entry.id === id);
}

/** The entry keeps hiding what it hides until the lists have been fetched without it. */
async function retire(entry: QueuedWrite): Promise<void> {
  const route: Route = api[entry.route];
  changeEntries(({ id }) => id === entry.id, { status: 'sent' });
  if (entry.hides) dropReadsMentioning(entry.hides);
  await refreshTopics(route.changes);
  if (isOnline()) discardEntry(entry.id);
}

async function deliver(entry: OutboxEntry): Promise<void> {
  if (entry.kind === 'message') {
    storeMessage(
      await transmitMessage({ conversationId: entry.conversationId, body: entry.body, clientId: entry.id }),
    );
    discardEntry(entry.id);
    return;
  }
  const reply = await request(api[entry.route], entry.input, { idempotencyKey: entry.id });
  if (entry.savedName && isQueued(entry.id)) saveNames({ [(reply as { id: string }).id]: entry.savedName });
  void retire(entry);
  tellCaller(entry.id, { status: 'sent', reply });
}

function recordRefusal(entry: OutboxEntry, error: ApiError): void {
  if (!isQueued(entry.id)) return;
  // A refusal often means that the screen was out of date.
  void refreshTopics(entry.kind === 'write' ? (api[entry.route] as Route).changes : ['chats']);
  // A caller who is still there has the text, and shows the message.
  if (tellCaller(entry.id, { status: 'refused', error })) return discardEntry(entry.id);
  changeEntries(({ id }) => id === entry.id, { status: 'refused', refusal: error.message });
  if (entry.kind === 'write')
    toast(t('common.outbox.refused', { label: entry.label, message: error.message }), 'error');
}

async function sendWhatCanBeSent(): Promise<void> {
  const heldLanes = new Set<string>();
  while (useSession.getState().userId) {
    const ready = useOutbox
      .getState()
      .entries.filter((entry) => isUnsent(entry) && !heldLanes.has(laneOf(entry)));
    const entry = ready.find(goesFirst) ?? ready[0];
    if (!entry) return;
    try {
      await deliver(entry);
      retryDelay = FIRST_RETRY_MS;
    } catch (thrown) {
      const error = ApiError.from(thrown);
      if (error.kind === 'refused') {
        recordRefusal(entry, error);
        continue;
      }
      changeEntries(({ id }) => id === entry.id, { status: 'waiting', refusal: error.reply?.message });
      if (goesFirst(entry) || !isOnline()) return;
      heldLanes.add(laneOf(entry));
    }
  }
}

async function runPasses(): Promise<void> {
  while (isPassWanted) {
    isPassWanted = false;
    await sendWhatCanBeSent();
    if (!isOnline()) break;
  }
  pass = undefined;
  changeEntries(isUnsent, { status: 'waiting' });
  [...callers.keys()].forEach((id) => tellCaller(id, { status: 'queued' }));
  if (useSession.getState().userId && useOutbox.getState().entries.some(isUnsent)) {
    retryTimer = setTimeout(() => void flushOutbox(), retryDelay);
    retryDelay = Math.min(2 * retryDelay, LONGEST_RETRY_MS);
  }
}

/** Sends one entry at a time, and resolves when all that can go now has gone. */
export function flushOutbox(): Promise<void> {
  clearTimeout(retryTimer);
  isPassWanted = true;
  pass ??= runPasses();
  return pass;
}

/** Finishes the writes that were delivered just before the app was closed or the network went. */
export function retireDelivered(): void {
  for (const entry of useOutbox.getState().entries) {
    if (entry.kind === 'write' && entry.status === 'sent') void retire(entry);
  }
}
