import { supportRoutes } from '@loupe/domain/support/routes';

import { createApiClient } from '@/api/client';

import { getApiUrl } from './api-url';

/** The server's SENTRY_DSN, which is the only one that its content security policy allows. */
export async function getSentryDsn(): Promise<string | null> {
  const callRoute = createApiClient(getApiUrl(), () => undefined);
  const { sentryDsn } = await callRoute(supportRoutes.getCrashReportConfig, {});
  return sentryDsn;
}
