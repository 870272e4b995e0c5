import { api } from '@matchmaking/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { threadLines } from '../src/components/chat/threadLines';
import { ChatThread } from '../src/screens/chat/ChatThread';
import { renderScreen, signInAs } from './support/renderApp';
import { server } from './support/standInServer';
import { standInSocket } from './support/standInSocket';

const message = (seq, senderProfileId, sentAt = '2027-01-05T12:00:00') => ({
  id: `m${seq}`,
  conversationId: 'chat',
  seq,
  senderProfileId,
  clientId: `c${seq}`,
  body: `Text ${seq}`,
  sentAt,
  readAt: null,
});

test('a message that arrives while the app is in the background is read only on returning', async () => {
  signInAs();
  server.answer(api.messages, { items: [message(1, 'ravi')], nextCursor: null });
  server.answer(api.conversation, {
    id: 'chat',
    state: 'active',
    mine: { profileId: 'me', firstName: 'Meera', isSelf: true },
    other: { veiled: true, profileId: 'ravi', age: 30, city: 'Pune' },
    broker: null,
    otherProfileId: null,
    continuesEarlier: false,
    match: { mine: false, theirs: false, matchedAt: null },
    lastMessage: null,
    unread: 1,
    lastActivityAt: '2027-01-05T12:00:00Z',
  });
  const receipts = jest.fn();
  standInSocket.connect().on('message:read', receipts);
  AppState.currentState = 'background';
  renderScreen(ChatThread, { conversationId: 'chat' });
  await screen.findByText('Text 1', {}, { timeout: 10_000 });
  expect(receipts).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(receipts).toHaveBeenCalledWith({ conversationId: 'chat', messageId: 'm1' }));
});

test('a queued message shows once and last, whatever the clock of the phone says', () => {
  const queued = (id, queuedAt) => ({ id, body: id, status: 'waiting', queuedAt });
  const lines = threadLines(
    'me',
    [message(3, 'me'), message(2, 'ravi'), message(1, 'ravi', '2027-01-04T23:59:00')],
    [queued('c3', '2027-01-05T11:00:00'), queued('c4', '2020-01-01T00:00:00')],
  );
  expect(lines.map(({ key, delivery, startsDay }) => [key, delivery, startsDay])).toEqual([
    ['c4', 'waiting', false],
    ['c3', 'sent', false],
    ['m2', undefined, true],
    ['m1', undefined, true],
  ]);
});
