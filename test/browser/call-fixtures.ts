import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import path from 'node:path';

import { createJoinableBooking } from '../support/calls';
import { test as base } from './fixtures';

// The counterpart page's own call panel, without the rest of that page, which needs the dev server.
const PATIENT_PAGE_SOURCE = `
  import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
  import { createRoot } from 'react-dom/client';
  import { PatientCall } from './patient-call';

  createRoot(document.querySelector('main')).render(
    <QueryClientProvider client={new QueryClient()}>
      <PatientCall booking={BOOKING} />
    </QueryClientProvider>,
  );`;

async function bundlePatientPage(booking: object) {
  const resolveDir = path.join(__dirname, '../../dev/counterpart');
  const { outputFiles } = await build({
    stdin: { contents: PATIENT_PAGE_SOURCE, loader: 'jsx', resolveDir },
    define: { BOOKING: JSON.stringify(booking) },
    resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts', '.js'],
    jsx: 'automatic',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

/** Runs in the page: records its peer connections and tracks, and keeps media on loopback. */
function instrumentWebRtc(iceTransportPolicy: string) {
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      window.peerConnections.push(this);
    }
    async addIceCandidate(candidate) {
      if (candidate.candidate.split(' ')[4] === '127.0.0.1') await super.addIceCandidate(candidate);
    }
  };

  window.capturedTracks = [];
  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function ({ audio, video }) {
    window.requestedFacingMode = video.facingMode;
    // Small frames and unprocessed audio, because two real captures saturate a two-core machine.
    const stream = await getUserMedia.call(this, {
      audio: audio && { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
      video: { width: 120, height: 160, frameRate: 10 },
    });
    window.capturedTracks.push(...stream.getTracks());
    return stream;
  };
}

export const test = base.extend<{ iceTransportPolicy: string; booking: any; patientPage: Page }>({
  iceTransportPolicy: ['all', { option: true }],
  permissions: [['camera', 'microphone'], { option: true }],
  booking: async ({ practice }, provide) => provide(await createJoinableBooking(practice)),
  page: async ({ page, iceTransportPolicy }, provide) => {
    await page.addInitScript(instrumentWebRtc, iceTransportPolicy);
    await provide(page);
  },
  patientPage: async ({ browser, server, booking, iceTransportPolicy }, provide) => {
    const patientPage = await browser.newPage({ bypassCSP: true });
    await patientPage.addInitScript(instrumentWebRtc, iceTransportPolicy);
    await patientPage.goto(`${server.url}/health`);
    await patientPage.evaluate(() => (document.body.innerHTML = '<main></main>'));
    await patientPage.addScriptTag({ content: await bundlePatientPage(booking) });
    await provide(patientPage);
    await patientPage.close();
  },
});
