import type { TokenScope } from '@matchmaking/contract';
import { deviceStore, wipeAccountData } from './deviceStore';

interface Session {
  token: string | null;
  scope: TokenScope | null;
  /** Null until the server has said whose token this is. Nothing queued is sent before then. */
  userId: string | null;
  /** Whose data the device holds. It outlasts an expired token. */
  dataOwnerId: string | null;
  /** From the invite link that opened the app. */
  referralCode: string | null;
}

const NO_TOKEN = { token: null, scope: null, userId: null };

export const useSession = deviceStore<Session>('session', {
  ...NO_TOKEN,
  dataOwnerId: null,
  referralCode: null,
});

export function beginSession(token: string, scope: TokenScope = 'member'): void {
  useSession.setState({ token, scope, userId: null });
}

export function confirmAccount(userId: string): void {
  if (useSession.getState().dataOwnerId !== userId) wipeAccountData();
  useSession.setState({ userId, dataOwnerId: userId, referralCode: null });
}

/** The server no longer takes the token. The queue and drafts wait for the same member to return. */
export function expireSession(): void {
  useSession.setState(NO_TOKEN);
}

/** Leaves nothing of the member on this device. */
export function forgetAccount(): void {
  useSession.setState({ ...NO_TOKEN, dataOwnerId: null });
  wipeAccountData();
}
