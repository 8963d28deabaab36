import type { QueryClient } from '@tanstack/react-query';

import { type AuthorizedClient, createAuthorizedClient } from '@/api/authorized-client';
import type { CallRoute } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { SocketClient } from '@/api/socket-client';
import { type Credentials, saveCredentials } from '@/lib/credentials';
import { EncryptedStorage } from '@/lib/encrypted-storage';
import { replaceReminders } from '@/lib/reminder-scheduler';
import type { AppServices } from '@/lib/services';

import { type Banners, createBanners } from './banners';
import { type ChatQueue, openChatQueue } from './chat/queue';
import { startLiveUpdates } from './live-updates';
import { startOfflineCache } from './offline-cache';
import { openPrescriptionDrafts, type PrescriptionDrafts } from './prescriptions/drafts';
import { openPrivateNotes, type PrivateNotes } from './bookings/private-notes';
import { openProfileEdits, type ProfileEdits } from './profile-edits';
import { createQueryClient } from './query-client';
import { type ServerClock, startServerClock } from './server-clock';
import { openSupportDrafts, type SupportDrafts } from './support-drafts';

/** What an account's stores are built on. */
export type AccountCore = {
  practitionerId: string;
  services: AppServices;
  api: AuthorizedClient;
  socket: SocketClient;
  queryClient: QueryClient;
  storage: EncryptedStorage;
  clock: ServerClock;
  banners: Banners;
  /** Aborted when the account closes. */
  signal: AbortSignal;
};

/**
 * Everything that belongs to one sign-in. None of it is global, so nothing of one practitioner can
 * reach the next: closing the account aborts its requests and stops its writes.
 */
export type Account = AccountCore & {
  drafts: PrescriptionDrafts;
  chatQueue: ChatQueue;
  privateNotes: PrivateNotes;
  profileEdits: ProfileEdits;
  supportDrafts: SupportDrafts;
  close: () => void;
};

type AccountOptions = {
  services: AppServices;
  callPublicRoute: CallRoute;
  credentials: Credentials;
  onExpired: () => void;
};

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { services, callPublicRoute, credentials, onExpired } = options;
  const { practitionerId } = credentials;
  const abortController = new AbortController();
  const { signal } = abortController;

  const api = createAuthorizedClient({
    callPublicRoute,
    tokens: credentials,
    getDeviceTime: services.getDeviceTime,
    signal,
    onTokensChange: (tokens) => void saveCredentials({ ...tokens, practitionerId }),
    onExpired,
  });
  const socket = new SocketClient(services.apiUrl, services.openSocket, api);
  const banners = createBanners();
  const queryClient = createQueryClient((error) =>
    banners.showBanner({ tone: 'bad', title: getErrorMessage(error) }),
  );
  const storage = await EncryptedStorage.open(practitionerId);
  const clock = await startServerClock(services.getDeviceTime, storage);
  const stopOfflineCache = await startOfflineCache(queryClient, storage);

  const core = {
    practitionerId,
    services,
    api,
    socket,
    queryClient,
    storage,
    clock,
    banners,
    signal,
  };
  const account: Account = {
    ...core,
    drafts: await openPrescriptionDrafts(core),
    chatQueue: await openChatQueue(core),
    privateNotes: await openPrivateNotes(core),
    profileEdits: await openProfileEdits(core),
    supportDrafts: await openSupportDrafts(core),
    close() {
      abortController.abort();
      stopLiveUpdates();
      stopOfflineCache();
      clock.stop();
      storage.close();
      queryClient.clear();
      // Reminders outlive the app's process, and a sign-in can end before any screen has mounted.
      void replaceReminders([]);
    },
  };
  const stopLiveUpdates = startLiveUpdates(account);
  return account;
}
