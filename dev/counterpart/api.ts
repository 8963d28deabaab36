import axios from 'axios';

import { type CallRoute, createApiClient } from '@/api/client';

import { OFFICE_API_KEY, PLATFORM_API_KEY } from '../credentials';

export const callRoute = createApiClient(window.location.origin, () => undefined);

export const callAsPlatform: CallRoute = (route, request) =>
  callRoute(route, { ...request, accessToken: PLATFORM_API_KEY });

export const callAsOffice: CallRoute = (route, request) =>
  callRoute(route, { ...request, accessToken: OFFICE_API_KEY });

/** Opens the file in a new tab. A plain link could not send the bearer key. */
export async function openFileAsOffice(url: string): Promise<void> {
  const headers = { Authorization: `Bearer ${OFFICE_API_KEY}` };
  const { data } = await axios.get<Blob>(url, { headers, responseType: 'blob' });
  window.open(URL.createObjectURL(data));
}
