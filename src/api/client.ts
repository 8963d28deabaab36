import { buildPath, type Route, type RouteReply, type RouteRequest } from '@loupe/domain/api/route';
import { SECOND_MS } from '@loupe/domain/time/durations';
import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { RequestError } from './errors';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

type CallOptions = { signal?: AbortSignal; accessToken?: string };

/** Calls a route of `@loupe/domain`, which types both the request and the reply. */
export type CallRoute = <R extends Route>(
  route: R,
  request: RouteRequest<R> & CallOptions,
) => Promise<RouteReply<R>>;

/** `onNetworkError` runs when a request gets no reply. */
export function createApiClient(apiUrl: string, onNetworkError: () => void): CallRoute {
  // The API uses no cookies, and in a browser each request would wait for a look-up of one.
  const axios = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, withXSRFToken: false });

  return async function callRoute<R extends Route>(
    route: R,
    request: RouteRequest<R> & CallOptions,
  ) {
    const { params, query, body, idempotencyKey, accessToken, signal } = request;
    try {
      const response = await axios.request<RouteReply<R>>({
        method: route.method,
        url: buildPath(route, params),
        params: query,
        data: body,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': idempotencyKey,
        },
        signal,
      });
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const { response } = error;
      if (!response && !isCancel(error)) onNetworkError();
      const retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
      throw new RequestError(response?.status, response?.data, retryAfterSeconds);
    }
  };
}
