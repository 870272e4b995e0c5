import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';
import Constants from 'expo-constants';
import { settings } from '../config/settings';

// Loaded on demand, so that the web app does not download Sentry when no DSN is set.
let sentry: Promise<typeof import('@sentry/react-native')> | undefined;

/** Keeps the kind of step and its time; its text and data may hold a number, token or message. */
function scrubBreadcrumb({ type, category, level, timestamp }: Breadcrumb): Breadcrumb {
  return { type, category, level, timestamp };
}

/** Keeps where the code failed and drops all free text, since no pattern can recognise a message's body. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map((thrown) => ({
    type: thrown.type,
    stacktrace: thrown.stacktrace,
  }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    contexts: { os: event.contexts?.os },
    exception: { values },
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb),
  };
}

export const scrubbing = {
  // Native crash events would bypass the two hooks.
  enableNative: false,
  beforeSend: scrubEvent,
  beforeBreadcrumb: scrubBreadcrumb,
};

export function startCrashReports(): void {
  if (!settings.sentryDsn) return;
  sentry = import('@sentry/react-native');
  // On a phone, Sentry would ask its native half for the version, and that is off.
  const release = `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`;
  void sentry.then(({ init }) => init({ dsn: settings.sentryDsn, release, ...scrubbing }));
}

export function reportCrash(error: unknown): void {
  void sentry?.then(({ captureException }) => captureException(error));
}
