import { api } from '@matchmaking/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useIsHidden } from '../src/hooks/useOutboxEntries';
import { refreshTopics } from '../src/services/api/readCache';
import { setOnline } from '../src/services/connectivity';
import { startLiveUpdates } from '../src/services/liveUpdates';
import { queueMessage, queueWrite } from '../src/services/outbox';
import { flushOutbox } from '../src/services/outbox/delivery';
import { useOutbox } from '../src/services/outbox/entries';
import { signOut } from '../src/services/signOut';
import { beginSession, useSession } from '../src/store/session';
import { signInAs } from './support/renderApp';
import { server } from './support/standInServer';
import { standInSocket } from './support/standInSocket';

const entries = () => useOutbox.getState().entries;
const arrivals = () => server.received.map(({ name }) => name);
const sendInterest = (note = 'Namaste') =>
  queueWrite(
    api.sendInterest,
    { body: { fromProfileId: 'a', toProfileId: 'b', note } },
    { label: 'Interest' },
  );
const blockRavi = () =>
  queueWrite(api.block, { body: { profileId: 'ravi' } }, { label: 'Block', hides: ['ravi'] });
const accept = (payload) => ({ ok: true, message: { ...payload, id: payload.clientId, seq: 1 } });

async function reconnect() {
  server.offline = false;
  await flushOutbox();
}

beforeEach(() => {
  signInAs();
  server.answer(api.sendInterest, { id: 'i1', state: 'pending', conversationId: null });
  server.answer(api.block, { id: 'b1' });
  standInSocket.connect();
  standInSocket.onSend = accept;
});
afterEach(() => jest.useRealTimers());

test('a write that goes through gives its caller the reply', async () => {
  expect(await sendInterest()).toMatchObject({ status: 'sent', reply: { id: 'i1' } });
});

test('writes made offline wait, then arrive once and in order', async () => {
  server.offline = true;
  expect(await sendInterest('first')).toEqual({ status: 'queued' });
  await sendInterest('second');
  expect(entries().map(({ status }) => status)).toEqual(['waiting', 'waiting']);
  server.offline = false;
  await Promise.all([flushOutbox(), flushOutbox()]);
  expect(server.received.map(({ body }) => body.note)).toEqual(['first', 'second']);
});

test('a failed write is retried by itself, under the same key', async () => {
  jest.useFakeTimers();
  server.refuse(api.sendInterest, 429, 'Slow down.');
  await sendInterest();
  server.answer(api.sendInterest, { id: 'i1', state: 'pending', conversationId: null });
  await jest.advanceTimersByTimeAsync(30_000);
  const keys = server.received.map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(entries()).toEqual([]);
});

test('a message whose acknowledgement is lost keeps its text and client id, and holds back later ones', async () => {
  standInSocket.onSend = () => Promise.reject(new Error('timed out'));
  queueMessage('chat', 'one');
  queueMessage('chat', 'two');
  for (let attempt = 0; attempt < 3; attempt++) await flushOutbox();
  expect(entries()).toMatchObject([
    { body: 'one', status: 'waiting' },
    { body: 'two', status: 'waiting' },
  ]);
  expect(new Set(standInSocket.sent.map(({ clientId }) => clientId))).toEqual(new Set([entries()[0].id]));

  standInSocket.onSend = accept;
  await flushOutbox();
  expect(standInSocket.sent.slice(-2).map(({ body }) => body)).toEqual(['one', 'two']);
  expect(entries()).toEqual([]);
});

test('a refused message is never retried, and keeps its text and the reason', async () => {
  standInSocket.onSend = () => ({ ok: false, error: { code: 'closed', message: 'This chat is closed.' } });
  queueMessage('chat', 'hello');
  await flushOutbox();
  await flushOutbox();
  expect(standInSocket.sent).toHaveLength(1);
  expect(entries()).toMatchObject([{ status: 'refused', body: 'hello', refusal: 'This chat is closed.' }]);
});

test('a write refused after waiting keeps its note, and does not hold up the next', async () => {
  server.offline = true;
  await sendInterest('my note');
  await queueWrite(api.report, { body: { profileId: 'x', reason: 'fake' } }, { label: 'Report' });
  server.refuse(api.sendInterest, 422, 'Daily limit reached.');
  server.answer(api.report, { id: 'r1' });
  await reconnect();
  await flushOutbox();
  expect(arrivals()).toEqual(['sendInterest', 'report']);
  expect(entries()[0]).toMatchObject({
    refusal: 'Daily limit reached.',
    input: { body: { note: 'my note' } },
  });
});

test('a block hides the profile at once and is sent first', async () => {
  server.offline = true;
  const { result } = renderHook(useIsHidden);
  await act(sendInterest);
  await act(blockRavi);
  expect([result.current('ravi'), result.current('asha')]).toEqual([true, false]);
  await act(reconnect);
  expect(arrivals()).toEqual(['block', 'sendInterest']);
});

test('a delivered block goes on hiding the profile until the lists can be fetched again', async () => {
  server.answer(api.conversations, { items: [], nextCursor: null });
  const stop = startLiveUpdates('token');
  server.answer(api.block, () => {
    server.offline = true;
    return { id: 'b1' };
  });
  await blockRavi();
  await refreshTopics(api.block.changes);
  expect(entries()).toMatchObject([{ status: 'sent', hides: ['ravi'] }]);

  server.offline = false;
  setOnline(true);
  await waitFor(() => expect(entries()).toEqual([]));
  expect(server.requestsTo(api.block)).toHaveLength(1);
  stop();
});

test('enabling and then disabling a broker offline ends disabled', async () => {
  const input = { params: { id: 'a', userId: 'broker' } };
  server.offline = true;
  server.answer(api.enableBroker);
  server.answer(api.disableBroker);
  await queueWrite(api.enableBroker, input, { label: 'Enable' });
  await queueWrite(api.disableBroker, input, { label: 'Disable' });
  await reconnect();
  expect(arrivals()).toEqual(['enableBroker', 'disableBroker']);
});

test('the queue survives a restart', async () => {
  server.offline = true;
  await sendInterest('kept');
  const saved = await AsyncStorage.getItem('outbox');
  useOutbox.setState({ entries: [] });
  await AsyncStorage.setItem('outbox', saved);
  await useOutbox.persist.rehydrate();
  await reconnect();
  expect(server.received).toMatchObject([{ body: { note: 'kept' } }]);
});

test.each([
  ['the same member', 'meera', ['block']],
  ['another member', 'someone-else', []],
])('after a 401, signing in as %s sends only their own queue', async (_who, userId, expected) => {
  server.refuse(api.block, 401, 'Signed out.');
  await blockRavi();
  expect(useSession.getState().token).toBeNull();
  server.reset();
  server.answer(api.block, { id: 'b1' });

  beginSession('owner-not-known-yet');
  await flushOutbox();
  expect(arrivals()).toEqual([]);
  signInAs({ userId });
  await flushOutbox();
  expect(arrivals()).toEqual(expected);
});

test('signing out wipes the queue from the device', async () => {
  server.offline = true;
  await sendInterest('private');
  signOut();
  expect(await AsyncStorage.getItem('outbox')).not.toContain('private');
});
