import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const DEVELOPMENT_PORT = 3000;

const extra = z
  .object({ apiUrl: z.url().optional(), sentryDsn: z.string().optional() })
  .parse(Constants.expoConfig?.extra ?? {});

function defaultApiUrl(): string {
  if (Platform.OS === 'web') {
    const { origin, hostname } = window.location;
    return __DEV__ ? `http://${hostname}:${DEVELOPMENT_PORT}` : origin;
  }
  if (!__DEV__) throw new Error('Set API_URL to the address of the server when building for a phone.');
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
  return `http://${developmentHost}:${DEVELOPMENT_PORT}`;
}

export const settings = {
  apiUrl: extra.apiUrl?.replace(/\/+$/, '') ?? defaultApiUrl(),
  sentryDsn: extra.sentryDsn,
};
