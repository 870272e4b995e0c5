import { api } from '@matchmaking/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { accountStore } from '../../store/deviceStore';
import { call } from '../api/client';

// Kept, so that a number can be hashed for the outbox while offline.
const savedSalt = accountStore<{ salt: string | null }>('contact-salt', { salt: null });

export async function contactSalt(): Promise<string> {
  const saved = savedSalt.getState().salt;
  if (saved) return saved;
  const { contactSalt: salt } = await call(api.config);
  savedSalt.setState({ salt });
  return salt;
}

/** The only form in which another person's number leaves the device. */
export async function hashNumber(e164: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, (await contactSalt()) + e164);
}
