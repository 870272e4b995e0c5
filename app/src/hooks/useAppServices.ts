import { useFonts } from 'expo-font';
import { useLinkingURL } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fontFiles } from '../constants/fontFiles';
import { wipeReadsWithSession } from '../services/api/savedReads';
import { useIsOnline, watchDeviceNetwork } from '../services/connectivity';
import { probeServer, startLiveUpdates } from '../services/liveUpdates';
import { startAlerts } from '../services/push/alerts';
import { localPushGateway } from '../services/push/gateway';
import { storesRestored } from '../store/deviceStore';
import { dismissDialog } from '../store/overlays';
import { useSession } from '../store/session';

const OFFLINE_PROBE_MS = 4000;

/** True once the fonts, and all that was saved on the device, have loaded. */
export function useIsReady(): boolean {
  const [haveFonts, fontError] = useFonts(fontFiles);
  const [haveStores, setHaveStores] = useState(false);
  const haveReads = !useIsRestoring();
  const isReady = (haveFonts || fontError !== null) && haveStores && haveReads;
  useEffect(() => void storesRestored().then(() => setHaveStores(true)), []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady;
}

/** Runs everything that lives as long as the app does. */
export function useAppServices(): void {
  const memberToken = useSession((session) => (session.userId ? session.token : null));
  const isOnline = useIsOnline();
  const link = useLinkingURL();

  useEffect(() => watchDeviceNetwork(), []);
  useEffect(() => wipeReadsWithSession(), []);
  useEffect(() => (memberToken ? startLiveUpdates(memberToken) : undefined), [memberToken]);
  useEffect(() => (memberToken ? startAlerts(localPushGateway) : undefined), [memberToken]);
  // A question can name someone, so it must not outlast the session.
  useEffect(() => dismissDialog, [memberToken]);

  useEffect(() => {
    if (isOnline) return undefined;
    const timer = setInterval(probeServer, OFFLINE_PROBE_MS);
    return () => clearInterval(timer);
  }, [isOnline]);

  useEffect(() => {
    // Any app can open this one with a link that `new URL` would throw on.
    const referralCode = new URLSearchParams(link?.split(/[?#]/)[1]).get('ref');
    if (referralCode) useSession.setState({ referralCode });
  }, [link]);
}
