import { api } from '@matchmaking/contract';
import { waitFor } from '@testing-library/react-native';
import { isOnline, setOnline } from '../src/services/connectivity';
import { startAlerts } from '../src/services/push/alerts';
import { localPushGateway } from '../src/services/push/gateway';
import { useOverlays } from '../src/store/overlays';
import { signInAs } from './support/renderApp';
import { server } from './support/standInServer';

let stop;
beforeEach(() => {
  signInAs();
  server.answer(api.registerPush);
  server.answer(api.unregisterPush);
});
afterEach(() => stop());

test('the server learns the device token, also after a start without a network', async () => {
  server.offline = true;
  stop = startAlerts(localPushGateway);
  await waitFor(() => expect(isOnline()).toBe(false));
  server.offline = false;
  setOnline(true);
  const { deviceToken } = localPushGateway.registrations.at(-1);
  await waitFor(() => expect(server.requestsTo(api.registerPush)).toMatchObject([{ body: { deviceToken } }]));
});

test('an alert shows while the member is signed in, and not afterwards', () => {
  stop = startAlerts(localPushGateway);
  localPushGateway.fire({ kind: 'messages', text: 'You have a new message.' });
  stop();
  localPushGateway.fire({ kind: 'rewards', text: 'Too late.' });
  expect(useOverlays.getState().toast.message).toBe('You have a new message.');
  expect(localPushGateway.registrations.at(-1).isActive).toBe(false);
});

test('a device that refuses alerts asks the server to stop sending them', async () => {
  stop = startAlerts({
    register: async () => null,
    onNotification: () => () => {},
    unregister: async () => {},
  });
  await waitFor(() => expect(server.received).toMatchObject([{ name: 'unregisterPush' }]));
});
