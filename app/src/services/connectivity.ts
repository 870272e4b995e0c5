import NetInfo from '@react-native-community/netinfo';
import { api } from '@matchmaking/contract';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { settings } from '../config/settings';

/** Online means that our server answers, whatever the radio says. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function setOnline(online: boolean): void {
  onlineManager.setOnline(online);
}

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onConnectivityChange, isOnline);
}

export function watchDeviceNetwork(): () => void {
  // Left alone, netinfo would poll Google to learn whether there is a network.
  NetInfo.configure({
    reachabilityUrl: settings.apiUrl + api.health.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
  });
}
