import { api } from '@matchmaking/contract';
import { forgetAccount } from '../store/session';
import { call } from './api/client';

/** Signs out at once, offline too: the device forgets the token whether or not the server hears. */
export function signOut(): void {
  call(api.signOut).catch(() => undefined);
  forgetAccount();
}
