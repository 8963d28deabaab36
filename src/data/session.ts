import { authRoutes } from '@loupe/domain/auth/routes';
import { RESEND_DELAY_SECONDS } from '@loupe/domain/auth/schemas';
import { SECOND_MS } from '@loupe/domain/time/durations';
import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';

import { createApiClient } from '@/api/client';
import { RequestError } from '@/api/errors';
import {
  type Credentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from '@/lib/credentials';
import type { AppServices } from '@/lib/services';
import { deleteAllTemporaryFiles } from '@/lib/temporary-file';
import { getDeviceTimeZone } from '@/lib/time-zone';

import { type Account, openAccount } from './account';
import { prefetchHomeBookings } from './bookings/queries';
import { recheckNetwork, startNetworkMonitor } from './network';
import { OFFLINE_CACHE_KEY } from './offline-cache';
import { prefetchProfile, PROFILE_KEY } from './profile';
import { prefetchBalances } from './wallet';

type SessionState = {
  isRestoring: boolean;
  account: Account | null;
  /** The number that a code was sent to, and the device time at which it can be resent. */
  pendingCode: { phone: string; resendAt: number } | null;
  /** The server ended the last sign-in. */
  hasExpired: boolean;
  /** The path to open after sign-in. */
  returnPath: string;
};

const SIGNED_OUT_STATE: SessionState = {
  isRestoring: false,
  account: null,
  pendingCode: null,
  hasExpired: false,
  returnPath: '/',
};

export type Session = ReturnType<typeof createSession>;

/** Owns sign-in and sign-out. It starts by restoring the stored sign-in. */
export function createSession(services: AppServices) {
  const store = createStore<SessionState>(() => ({ ...SIGNED_OUT_STATE, isRestoring: true }));
  const callPublicRoute = createApiClient(services.apiUrl, recheckNetwork);

  function openAccountWith(credentials: Credentials): Promise<Account> {
    const onExpired = () => void expireSession();
    return openAccount({ services, callPublicRoute, credentials, onExpired });
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await loadCredentials();
      if (!credentials) return;
      const account = await openAccountWith(credentials);
      store.setState({ account });
      // Home mounts only after the profile has loaded, which would put its requests in series.
      prefetchProfile(account);
      prefetchHomeBookings(account);
      prefetchBalances(account);
    } finally {
      store.setState({ isRestoring: false });
    }
  }

  function setPendingCode(phone: string, resendAfterSeconds: number): void {
    const resendAt = services.getDeviceTime() + resendAfterSeconds * SECOND_MS;
    store.setState({ pendingCode: { phone, resendAt } });
  }

  async function requestCode(phone: string): Promise<void> {
    try {
      const reply = await callPublicRoute(authRoutes.requestCode, { body: { phone } });
      setPendingCode(phone, reply.resendAfterSeconds);
    } catch (error) {
      if (!(error instanceof RequestError) || error.status !== 429) throw error;
      setPendingCode(phone, error.retryAfterSeconds ?? RESEND_DELAY_SECONDS);
      // A code that was sent moments ago is still valid, so the user goes on to enter it.
      if (error.refusal.code !== 'resend_too_soon') throw error;
    }
  }

  async function verifyCode(phone: string, code: string): Promise<void> {
    const body = { phone, code, timeZone: getDeviceTimeZone() };
    const { practitioner, ...tokens } = await callPublicRoute(authRoutes.verifyCode, { body });
    const receivedAt = services.getDeviceTime();
    const credentials = { ...tokens, receivedAt, practitionerId: practitioner.id };
    await saveCredentials(credentials);
    const account = await openAccountWith(credentials);
    account.queryClient.setQueryData(PROFILE_KEY, practitioner);
    const returnPath = practitioner.status === 'draft' ? '/profile' : store.getState().returnPath;
    store.setState({ ...SIGNED_OUT_STATE, account, returnPath });
  }

  async function signOut(): Promise<void> {
    const { account } = store.getState();
    if (!account) return;
    // Sign-out must work offline. The deleted tokens then expire on the server by themselves.
    account.api.revokeTokens().catch(() => undefined);
    store.setState(SIGNED_OUT_STATE);
    account.close();
    await Promise.all([deleteCredentials(), account.storage.deleteAll()]);
    deleteAllTemporaryFiles();
  }

  /** Deletes the cached patient data, but keeps drafts and unsent messages for the next sign-in. */
  async function expireSession(): Promise<void> {
    const { account } = store.getState();
    if (!account) return;
    store.setState({ ...SIGNED_OUT_STATE, hasExpired: true });
    account.close();
    await Promise.all([deleteCredentials(), account.storage.removeItem(OFFLINE_CACHE_KEY)]);
    deleteAllTemporaryFiles();
  }

  startNetworkMonitor(services.apiUrl);
  void restoreSession();
  return { services, store, requestCode, verifyCode, signOut };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}
