import { type CallRoute, createApiClient } from '@/api/client';

import { OFFICE_API_KEY, PLATFORM_API_KEY } from '../credentials';

export const callRoute = createApiClient(window.location.origin, () => undefined);

export const callAsPlatform: CallRoute = (route, request) =>
  callRoute(route, { ...request, accessToken: PLATFORM_API_KEY });

export const callAsOffice: CallRoute = (route, request) =>
  callRoute(route, { ...request, accessToken: OFFICE_API_KEY });
