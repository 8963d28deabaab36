import type { OpenSocket } from '@/api/socket-transport';

import type { CallMedia } from './call-media';

/** What an entry point hands to the app. */
export type AppServices = {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  /** Epoch milliseconds by the device's clock, which may be wrong. Screens use `useClock`. */
  getDeviceTime: () => number;
  openSocket: OpenSocket;
  callMedia: CallMedia;
};
