import { api } from '@matchmaking/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { App } from '../App';
import { readCache } from '../src/services/api/readCache';
import { serializeWithinBudget } from '../src/services/api/savedReads';
import { signOut } from '../src/services/signOut';
import { confirm } from '../src/store/overlays';
import { expireSession, useSession } from '../src/store/session';
import { member, signInAs } from './support/renderApp';
import { server } from './support/standInServer';
import { standInSocket } from './support/standInSocket';

async function feedTab() {
  await screen.findByRole('tab', { name: 'Feed' }, { timeout: 10_000 });
  // The tabs settle on a timer of their own, just after they appear.
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
}

const savedReads = async () => (await AsyncStorage.getItem('saved-reads')) ?? '';

test('a change announced on the socket updates the tab badges', async () => {
  signInAs();
  server.answer(api.attention, { requests: 0, brokerRequests: 0, unreadMessages: 0 });
  render(<App />);
  await feedTab();
  server.answer(api.attention, { requests: 0, brokerRequests: 0, unreadMessages: 3 });
  await act(async () => standInSocket.emit('changed', { topics: ['me'] }));
  expect(await screen.findByRole('tab', { name: 'Chats, 3' })).toBeTruthy();
});

test('a cold start with no network opens the app under the Offline bar', async () => {
  signInAs();
  const firstRun = render(<App />);
  await feedTab();
  await waitFor(async () => expect(await savedReads()).toContain(member.name), { timeout: 10_000 });
  firstRun.unmount();
  readCache.clear();

  server.offline = true;
  render(<App />);
  await feedTab();
  expect(await screen.findByText('Offline')).toBeTruthy();
});

test('signing out leaves nothing that was read on the device', async () => {
  signInAs();
  render(<App />);
  await feedTab();
  await waitFor(async () => expect(await savedReads()).toContain(member.name), { timeout: 10_000 });
  await act(async () => signOut());
  expect(screen.queryByRole('tab', { name: 'Feed' })).toBeNull();
  await waitFor(async () => expect(await savedReads()).not.toContain(member.name));
});

test('a question that is open when the session ends goes with it', async () => {
  signInAs();
  render(<App />);
  await feedTab();
  let answer;
  act(() => void (answer = confirm({ title: 'Block Ravi?', confirmLabel: 'Block' })));
  await act(async () => expireSession());
  expect(screen.queryByText('Block Ravi?')).toBeNull();
  expect(await answer).toBe(false);
});

test.each(['join', 'not a host:x'])('an invite link to %s leaves its code for sign-up', async (place) => {
  useSession.setState({ referralCode: null });
  useLinkingURL.mockReturnValue(`matchmaking://${place}?ref=ASHA1234`);
  render(<App />);
  await waitFor(() => expect(useSession.getState().referralCode).toBe('ASHA1234'));
});

test('saved reads stay within what Android can store, keeping the account and the newest', () => {
  const read = (topic, dataUpdatedAt) => ({
    queryKey: [topic, dataUpdatedAt],
    state: { dataUpdatedAt, data: { text: 'क'.repeat(50_000) } },
  });
  const queries = [read('me', 0), ...Array.from({ length: 100 }, (_, index) => read('feed', index + 1))];
  const saved = serializeWithinBudget({ clientState: { queries } });
  expect(Buffer.byteLength(saved)).toBeLessThan(2_000_000);
  expect(JSON.parse(saved).clientState.queries.slice(0, 2)).toMatchObject([
    { queryKey: ['me', 0] },
    { queryKey: ['feed', 100] },
  ]);
});
