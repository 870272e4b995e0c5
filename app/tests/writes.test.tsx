import { api } from '@matchmaking/contract';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { SafetySheet } from '../src/components/safety/SafetySheet';
import { useWrite } from '../src/hooks/useWrite';
import { call } from '../src/services/api/client';
import { useOverlays } from '../src/store/overlays';
import { renderScreen, signInAs } from './support/renderApp';
import { server } from './support/standInServer';

const RAVI = '00000000-0000-4000-8000-000000000001';
const unblock = { params: { id: 'b1' } };
const keys = () => server.received.map(({ headers }) => headers['Idempotency-Key']);

beforeEach(() => signInAs());

test('a double tap sends one request', async () => {
  server.delayMs = 5;
  server.answer(api.unblock);
  const { result } = renderHook(() => useWrite(api.unblock));
  await act(() => Promise.all([result.current.run(unblock), result.current.run(unblock)]));
  expect(server.requestsTo(api.unblock)).toHaveLength(1);
});

test('an unanswered attempt keeps its key, and the next write gets a new one', async () => {
  const { result } = renderHook(() => useWrite(api.unblock));
  server.answer(api.unblock, () => Promise.reject(new Error('The reply was lost.')));
  await act(() => result.current.run(unblock));
  expect(result.current.error.kind).toBe('unreachable');
  server.answer(api.unblock);
  await act(() => result.current.run(unblock));
  await act(() => result.current.run(unblock));
  expect(keys()[1]).toBe(keys()[0]);
  expect(keys()[2]).not.toBe(keys()[0]);
});

test("a refusal shows the server's message", async () => {
  server.refuse(api.unblock, 403, 'That is not yours.');
  const { result } = renderHook(() => useWrite(api.unblock));
  await act(() => result.current.run(unblock));
  expect(useOverlays.getState().toast.message).toBe('That is not yours.');
});

test('only routes that need the token are sent it', async () => {
  server.answer(api.health);
  await call(api.health);
  await call(api.me);
  expect(server.received.map(({ headers }) => headers.Authorization ?? null)).toEqual([
    null,
    'Bearer token-of-meera',
  ]);
});

describe('the safety sheet', () => {
  const show = (props = {}) =>
    renderScreen(() => (
      <SafetySheet visible onClose={jest.fn()} target={{ profileId: RAVI }} name="Ravi" {...props} />
    ));

  test('asks for a reason, then sends the report', async () => {
    server.answer(api.report, { id: 'r1' });
    show({ reportOnly: true });
    fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
    expect(screen.getByText('Choose a reason for the report.')).toBeTruthy();
    fireEvent.press(screen.getByRole('radio', { name: 'Harassment' }));
    fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
    await screen.findByText(/Report sent/);
    expect(server.requestsTo(api.report)).toMatchObject([
      { body: { profileId: RAVI, reason: 'harassment' } },
    ]);
  });

  test('blocks only after confirmation, and without waiting for a network', async () => {
    const onBlocked = jest.fn();
    server.offline = true;
    show({ onBlocked });
    fireEvent.press(screen.getByText('Block Ravi'));
    expect(onBlocked).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Block' }));
    await waitFor(() => expect(onBlocked).toHaveBeenCalled());
    expect(await screen.findByText(/hidden on this device/)).toBeTruthy();
  });
});
