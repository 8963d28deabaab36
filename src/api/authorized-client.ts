import { authRoutes } from '@loupe/domain/auth/routes';
import { ACCESS_TOKEN_LIFETIME_MS, type Tokens } from '@loupe/domain/auth/schemas';
import { MINUTE_MS } from '@loupe/domain/time/durations';

import type { CallRoute } from './client';
import { hasErrorCode } from './errors';

// The margin lets a slow request, such as an upload, arrive before its token expires.
const MAX_TOKEN_AGE_MS = ACCESS_TOKEN_LIFETIME_MS - 2 * MINUTE_MS;

/** `receivedAt` is by the device's clock. */
export type ReceivedTokens = Tokens & { receivedAt: number };

type AuthorizedClientOptions = {
  callPublicRoute: CallRoute;
  tokens: ReceivedTokens;
  getDeviceTime: () => number;
  /** Aborts every request of this sign-in. */
  signal: AbortSignal;
  onTokensChange: (tokens: ReceivedTokens) => void;
  /** Runs only when the server refuses the refresh token, never on a timeout or a 5xx. */
  onExpired: () => void;
};

export type AuthorizedClient = ReturnType<typeof createAuthorizedClient>;

/** Adds one sign-in's bearer token to requests, and keeps it valid. */
export function createAuthorizedClient(options: AuthorizedClientOptions) {
  const { callPublicRoute, getDeviceTime, signal, onTokensChange, onExpired } = options;
  let { tokens } = options;
  let pendingRefresh: Promise<string> | undefined;

  async function requestAccessToken(): Promise<string> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const reply = await callPublicRoute(authRoutes.refresh, { body, signal });
      tokens = { ...reply, receivedAt: getDeviceTime() };
      onTokensChange(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) onExpired();
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  /** All callers that were refused with the same `rejectedToken` share one refresh request. */
  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    if (rejectedToken !== tokens.accessToken) return tokens.accessToken;
    pendingRefresh ??= requestAccessToken();
    return pendingRefresh;
  }

  /** Refreshes a token that is about to expire, which saves sending a request twice. */
  async function getValidAccessToken(): Promise<string> {
    const { accessToken, receivedAt } = tokens;
    const isExpiring = getDeviceTime() - receivedAt > MAX_TOKEN_AGE_MS;
    return isExpiring ? refreshAccessToken(accessToken) : accessToken;
  }

  /** Retries once after a 401, because the device's clock can hide a token's age. */
  async function runWithAccessToken<Result>(sendRequest: (accessToken: string) => Promise<Result>) {
    const accessToken = await getValidAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return sendRequest(await refreshAccessToken(accessToken));
    }
  }

  const callRoute: CallRoute = (route, request) =>
    runWithAccessToken((accessToken) =>
      callPublicRoute(route, { ...request, accessToken, signal }),
    );

  return {
    callRoute,
    runWithAccessToken,
    refreshAccessToken,
    getValidAccessToken,
    getAccessToken: () => tokens.accessToken,
    revokeTokens: () =>
      callPublicRoute(authRoutes.signOut, { body: { refreshToken: tokens.refreshToken } }),
  };
}
