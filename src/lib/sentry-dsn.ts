import Constants from 'expo-constants';

/** The SENTRY_DSN that was set when the app was built. */
export async function getSentryDsn(): Promise<string | null> {
  const sentryDsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  return typeof sentryDsn === 'string' ? sentryDsn : null;
}
