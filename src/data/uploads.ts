import type { Route, RouteReply } from '@loupe/domain/api/route';

import { RequestError } from '@/api/errors';
import type { LocalFile, MultipartRequest } from '@/lib/local-file';
import { postMultipart } from '@/lib/multipart';

import type { AccountCore } from './account';
import { recheckNetwork } from './network';

export type UploadOptions = Pick<MultipartRequest, 'signal' | 'onProgress'> & {
  fields?: Record<string, string>;
};

/** The counterpart of `api.callRoute` for a route that takes a file. */
export function uploadFile<R extends Route & { isUpload: true }>(
  { api, services }: AccountCore,
  route: R,
  file: LocalFile,
  { signal, onProgress, fields = {} }: UploadOptions,
): Promise<RouteReply<R>> {
  return api.runWithAccessToken(async (accessToken) => {
    const url = services.apiUrl + route.path;
    const headers = { Authorization: `Bearer ${accessToken}` };
    const request = { url, file, fields, headers, signal, onProgress };
    const { status, body } = await postMultipart(request).catch(() => {
      recheckNetwork();
      throw new RequestError();
    });
    if (status !== 200) throw new RequestError(status, body);
    return body as RouteReply<R>;
  });
}
