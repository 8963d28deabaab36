import type { OpenSocket } from '@/api/socket-transport';

import type { CallMedia } from './call-media';
import type { CreatePushGateway } from './push-gateway';

/** What an entry point hands to the app. */
export type AppServices = {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  /** Epoch milliseconds by the device's clock, which may be wrong. Screens use `useClock`. */
  getDeviceTime: () => number;
  openSocket: OpenSocket;
  callMedia: CallMedia;
  /** Without a gateway, a notification reaches only an app that is open. */
  createPushGateway?: CreatePushGateway;
  /** Reports an error that an error boundary caught. */
  reportCrash?: (error: Error) => void;
};
