import { authRoutes } from '@loupe/domain/auth/routes';
import type { Tokens } from '@loupe/domain/auth/schemas';

import type { CallRoute } from './client';
import { hasErrorCode } from './errors';

type AuthorizedClientOptions = {
  callPublicRoute: CallRoute;
  tokens: Tokens;
  /** Aborts every request of this sign-in. */
  signal: AbortSignal;
  onTokensChange: (tokens: Tokens) => void;
  /** Runs only when the server refuses the refresh token, never on a timeout or a 5xx. */
  onExpired: () => void;
};

export type AuthorizedClient = ReturnType<typeof createAuthorizedClient>;

/** Adds one sign-in's bearer token to requests, and refreshes it when it expires. */
export function createAuthorizedClient(options: AuthorizedClientOptions) {
  const { callPublicRoute, signal, onTokensChange, onExpired } = options;
  let { tokens } = options;
  let pendingRefresh: Promise<string> | undefined;

  async function requestAccessToken(): Promise<string> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      tokens = await callPublicRoute(authRoutes.refresh, { body, signal });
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

  async function runWithAccessToken<Result>(sendRequest: (accessToken: string) => Promise<Result>) {
    const { accessToken } = tokens;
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
    getAccessToken: () => tokens.accessToken,
    revokeTokens: () =>
      callPublicRoute(authRoutes.signOut, { body: { refreshToken: tokens.refreshToken } }),
  };
}
