import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { sanitizeCrashEvent } from './crash-event';
import { getSentryDsn } from './sentry-dsn';

/** Reports uncaught errors, and returns the function that reports a caught one. */
export function startCrashReports(): (error: Error) => void {
  // The web build fetches the DSN and the SDK, and must run without them if either fetch fails.
  const initialization = initializeSentry().catch(() => null);
  return (error) => void initialization.then((sentry) => sentry?.captureException(error));
}

async function initializeSentry() {
  const dsn = await getSentryDsn();
  if (!dsn) return null;

  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    release: `loupe@${Constants.expoConfig?.version}`,
    // The native SDKs send their own events, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...sanitizeCrashEvent(event), tags: { os: Platform.OS } }),
  });
  return sentry;
}
