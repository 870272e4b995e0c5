import { api } from '@matchmaking/contract';
import { toast } from '../../store/overlays';
import { call } from '../api/client';
import { onConnectivityChange } from '../connectivity';
import type { PushGateway } from './gateway';

/** Has the server alert this device, until the returned function is called. */
export function startAlerts(gateway: PushGateway): () => void {
  const registration = gateway.register().catch(() => null);
  let isSettled = false;

  const tellServer = async (): Promise<void> => {
    const deviceToken = await registration;
    if (isSettled) return;
    await (deviceToken ? call(api.registerPush, { body: { deviceToken } }) : call(api.unregisterPush));
    isSettled = true;
  };
  const tryToTellServer = (): void => void tellServer().catch(() => undefined);

  tryToTellServer();
  const stopWatching = onConnectivityChange((online) => online && tryToTellServer());
  const stopShowing = gateway.onNotification(({ text }) => toast(text, 'peach'));
  // The server keeps the device token with the session, so both end together.
  return () => {
    isSettled = true;
    stopWatching();
    stopShowing();
    void gateway.unregister();
  };
}
