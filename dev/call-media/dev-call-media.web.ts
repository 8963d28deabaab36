import { type CallMedia, CaptureError } from '@/lib/call-media';
import { deviceCallMedia } from '@/lib/device-call-media';

import { openTestPattern } from './test-pattern';

/** The browser's real WebRTC, with a test pattern on a machine that has no camera. */
export const devCallMedia: CallMedia = {
  ...deviceCallMedia,
  async openCapture(facing) {
    try {
      return await deviceCallMedia.openCapture(facing);
    } catch (error) {
      const isDeviceMissing = error instanceof CaptureError && error.failure === 'device_missing';
      if (!isDeviceMissing) throw error;
      return openTestPattern(facing);
    }
  },
};
