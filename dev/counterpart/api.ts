import { fileRoutes } from '@loupe/domain/files/routes';

import { type CallRoute, createApiClient } from '@/api/client';
import { RequestError } from '@/api/errors';

import { OFFICE_API_KEY, PLATFORM_API_KEY } from '../credentials';

export const callRoute = createApiClient(window.location.origin, () => undefined);

export const callAsPlatform: CallRoute = (route, request) =>
  callRoute(route, { ...request, accessToken: PLATFORM_API_KEY });

export const callAsOffice: CallRoute = (route, request) =>
  callRoute(route, { ...request, accessToken: OFFICE_API_KEY });

async function fetchWithToken(path: string, accessToken: string, options?: RequestInit) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const response = await fetch(path, { ...options, headers });
  if (!response.ok) throw new RequestError(response.status, await response.json());
  return response;
}

/** Returns the stored file's `url`. */
export async function uploadFile(path: string, accessToken: string, file: File): Promise<string> {
  const body = new FormData();
  body.append('file', file);
  const response = await fetchWithToken(path, accessToken, { method: 'POST', body });
  return fileRoutes.upload.reply.parse(await response.json()).url;
}

/** Returns an object URL, because a link or an image cannot send a bearer token. */
export async function downloadFile(url: string, accessToken: string): Promise<string> {
  const response = await fetchWithToken(url, accessToken);
  return URL.createObjectURL(await response.blob());
}

export async function openFileAsOffice(url: string): Promise<void> {
  window.open(await downloadFile(url, OFFICE_API_KEY));
}
