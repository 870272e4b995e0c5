import { api, DAY_MS, LIMITS, type ContactSync } from '@matchmaking/contract';
import { t } from '../../i18n';
import { NO_CONTACTS, useDeviceContacts } from '../../store/contacts';
import { forgetNames, saveNames } from '../../store/savedNames';
import { useSession } from '../../store/session';
import { ApiError } from '../api/ApiError';
import { call } from '../api/client';
import { refreshTopics } from '../api/readCache';
import { canRead, currentAccess, readAddressBook } from './addressBook';
import { namedNumbersIn, type ContactEntry, type NamedNumbers } from './entry';
import { contactSalt, hashNumber } from './hashing';

const HASHES_AT_ONCE = 250;

export interface SyncProgress {
  stage: 'reading' | 'hashing' | 'sending';
  done: number;
  total: number;
}
type OnProgress = (progress: SyncProgress) => void;

export interface SyncResult {
  /** Among all of the member's contacts. */
  memberCount: number;
  /** The members among the numbers just sent. */
  found: { userId: string; name: string }[];
  sentCount: number;
  /** What to call each entry that held no mobile number. */
  skipped: string[];
}

function refusal(message: string): ApiError {
  return new ApiError('refused', { code: 'contacts', message });
}

/** The sentence that refuses these entries, if they hold more numbers than can be synced. */
export function excessIn(entries: readonly ContactEntry[]): string | undefined {
  if (new Set(entries.flatMap(({ phones }) => phones)).size <= LIMITS.contacts) return undefined;
  return t('network.fault.tooMany', { limit: LIMITS.contacts.toLocaleString('en-IN') });
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Changes take turns, or a slow sync could land after "Remove my contacts" and undo it. */
function inTurn<Result>(change: (requireSameMember: () => void) => Promise<Result>): Promise<Result> {
  const { token } = useSession.getState();
  const requireSameMember = (): void => {
    if (useSession.getState().token !== token) throw new ApiError('signedOut');
  };
  const turn = lastTurn.then(() => {
    requireSameMember();
    return change(requireSameMember);
  });
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function hashAll(phones: readonly string[], onProgress?: OnProgress): Promise<string[]> {
  await contactSalt();
  const hashes: string[] = [];
  while (hashes.length < phones.length) {
    onProgress?.({ stage: 'hashing', done: hashes.length, total: phones.length });
    const chunk = phones.slice(hashes.length, hashes.length + HASHES_AT_ONCE);
    const hashed = await Promise.all(chunk.map(hashNumber)).catch(() => {
      throw refusal(t('network.fault.hashing'));
    });
    hashes.push(...hashed);
  }
  return hashes;
}

async function send(
  entries: readonly ContactEntry[],
  mode: ContactSync['mode'],
  requireSameMember: () => void,
  onProgress?: OnProgress,
): Promise<SyncResult> {
  const numbers = namedNumbersIn(entries);
  const phones = Object.keys(numbers);
  const excess = excessIn(entries);
  if (excess) throw refusal(excess);

  const hashes = await hashAll(phones, onProgress);
  requireSameMember();
  onProgress?.({ stage: 'sending', done: phones.length, total: phones.length });
  const reply = await call(api.syncContacts, { body: { hashes, mode } });
  requireSameMember();

  const names = Object.values(numbers);
  const found = reply.found.map(({ position, userId }) => ({ userId, name: names[position] ?? '' }));
  rememberNames(found, mode);
  return {
    memberCount: reply.memberCount,
    found,
    sentCount: phones.length,
    skipped: entries.filter((entry) => entry.phones.length === 0).map(({ name }) => name),
  };
}

function rememberNames(found: SyncResult['found'], mode: ContactSync['mode']): void {
  const { namedIds } = useDeviceContacts.getState();
  const names = Object.fromEntries(found.flatMap(({ userId, name }) => (name ? [[userId, name]] : [])));
  if (mode === 'replace') forgetNames(namedIds);
  saveNames(names);
  const kept = mode === 'replace' ? [] : namedIds;
  useDeviceContacts.setState({ namedIds: [...new Set([...kept, ...Object.keys(names)])] });
}

function entriesOf(numbers: NamedNumbers): ContactEntry[] {
  return Object.entries(numbers).map(([phone, name]) => ({ name, phones: [phone] }));
}

async function sendAddressBook(
  access: 'granted' | 'limited',
  requireSameMember: () => void,
  onProgress?: OnProgress,
): Promise<SyncResult> {
  const { country, added } = useDeviceContacts.getState();
  const { entries, isWhole } = await readAddressBook(country, (done, total) =>
    onProgress?.({ stage: 'reading', done, total }),
  ).catch(() => {
    throw refusal(t('network.fault.reading'));
  });
  // A new phone's book is empty until its backup arrives, and that must not cut the member's links.
  const replaces = access === 'granted' && isWhole && entries.some(({ phones }) => phones.length > 0);
  const all = [...entries, ...entriesOf(added)];
  const result = await send(all, replaces ? 'replace' : 'add', requireSameMember, onProgress);
  useDeviceContacts.setState({ followsAddressBook: true, refreshedAt: Date.now() });
  await refreshTopics(api.syncContacts.changes);
  return result;
}

/** Like every change here, it throws an `ApiError` that is fit to show, and then has changed nothing. */
export function syncAddressBook(access: 'granted' | 'limited', onProgress: OnProgress): Promise<SyncResult> {
  return inTurn((requireSameMember) => sendAddressBook(access, requireSameMember, onProgress));
}

/** Adds numbers that were typed, pasted or imported to those already synced. */
export function addContacts(entries: readonly ContactEntry[], onProgress?: OnProgress): Promise<SyncResult> {
  return inTurn(async (requireSameMember) => {
    const result = await send(entries, 'add', requireSameMember, onProgress);
    useDeviceContacts.setState(({ added, refreshedAt }) => ({
      added: namedNumbersIn([...entries, ...entriesOf(added)]),
      refreshedAt: refreshedAt || Date.now(),
    }));
    await refreshTopics(api.syncContacts.changes);
    return result;
  });
}

function forgetContacts(): void {
  forgetNames(useDeviceContacts.getState().namedIds);
  useDeviceContacts.setState(NO_CONTACTS);
}

export function removeContacts(): Promise<void> {
  return inTurn(async (requireSameMember) => {
    await call(api.removeContacts);
    requireSameMember();
    forgetContacts();
    await refreshTopics(api.removeContacts.changes);
  });
}

/** Sends again what the member chose to sync from this device, at most daily, and never asks for permission. */
export function refreshContactsIfDue(): Promise<void> {
  return inTurn(async (requireSameMember) => {
    const { refreshedAt, followsAddressBook, added } = useDeviceContacts.getState();
    if (!refreshedAt || Math.abs(Date.now() - refreshedAt) < DAY_MS) return;
    const { lastSyncedAt } = await call(api.me);
    requireSameMember();
    // They were removed on another device.
    if (!lastSyncedAt) return forgetContacts();

    useDeviceContacts.setState({ refreshedAt: Date.now() });
    const access = followsAddressBook ? await currentAccess() : 'denied';
    if (canRead(access)) await sendAddressBook(access, requireSameMember);
    // Sending these again learns the saved names of those who have joined since.
    else if (Object.keys(added).length > 0) await send(entriesOf(added), 'add', requireSameMember);
  });
}
