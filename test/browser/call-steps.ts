import type { Page } from '@playwright/test';

import type { Practice } from '../support/bookings';
import { expect, getButton, openApp } from './fixtures';

export function openCall(page: Page, practice: Practice, booking: { id: string }) {
  return openApp(page, practice, `/bookings/${booking.id}/call`);
}

export async function waitInCall(page: Page, practice: Practice, booking: { id: string }) {
  await openCall(page, practice, booking);
  await expect(page.getByText('Waiting for Meera')).toBeVisible();
}

export async function connectCall(page: Page, patientPage: Page, practice: Practice, booking: any) {
  await Promise.all([
    getButton(patientPage, 'Join call').click(),
    openCall(page, practice, booking),
  ]);
  await expect(page.getByRole('timer')).toBeVisible();
}

/** The statistics of the page's newest peer connection. */
export function getStats(page: Page) {
  return page.evaluate(async () => [...(await window.peerConnections.at(-1).getStats()).values()]);
}

async function getReceivedMedia(page: Page) {
  const inboundStats = (await getStats(page)).filter(({ type }) => type === 'inbound-rtp');
  const audio = inboundStats.find(({ kind }) => kind === 'audio');
  const video = inboundStats.find(({ kind }) => kind === 'video');
  return {
    frameCount: video?.framesDecoded ?? 0,
    audioEnergy: audio?.totalAudioEnergy ?? 0,
    audioSeconds: audio?.totalSamplesDuration ?? 0,
  };
}

// The synthetic microphone beeps twice a second, and one beep adds far more energy than this.
const MAX_SILENCE_ENERGY = 0.0001;
// More than a jitter buffer can hold from before the measurement.
const MIN_FRAME_COUNT = 5;
const POLL_OPTIONS = { intervals: [100] };

/** Waits until `page` has decoded more video frames, and played more sound, than it has so far. */
export async function expectMediaReceived(page: Page) {
  const start = await getReceivedMedia(page);
  await expect(async () => {
    const { frameCount, audioEnergy } = await getReceivedMedia(page);
    expect(frameCount - start.frameCount).toBeGreaterThanOrEqual(MIN_FRAME_COUNT);
    expect(audioEnergy - start.audioEnergy).toBeGreaterThan(MAX_SILENCE_ENERGY);
  }).toPass(POLL_OPTIONS);
}

export function expectMediaBothWays(page: Page, patientPage: Page) {
  return Promise.all([page, patientPage].map(expectMediaReceived));
}

export function expectSilence(page: Page) {
  return expect.poll(() => measureAudioEnergy(page), POLL_OPTIONS).toBeLessThan(MAX_SILENCE_ENERGY);
}

/** The energy of the next second of audio that the page plays, however long the machine takes. */
async function measureAudioEnergy(page: Page) {
  const start = await getReceivedMedia(page);
  await expect
    .poll(async () => (await getReceivedMedia(page)).audioSeconds, POLL_OPTIONS)
    .toBeGreaterThan(start.audioSeconds + 1);
  return (await getReceivedMedia(page)).audioEnergy - start.audioEnergy;
}

/** The `readyState` of every track that the page has captured. */
export function listTrackStates(page: Page) {
  return page.evaluate(() => window.capturedTracks.map((track) => track.readyState));
}

export function expectCaptureReleased(page: Page) {
  return expect.poll(async () => new Set(await listTrackStates(page))).toEqual(new Set(['ended']));
}

/** Closing a peer connection raises no event in its own page, like a network that goes silent. */
function cutMedia(page: Page) {
  return page.evaluate(() => window.peerConnections.at(-1).close());
}

/** Call before the app loads. Returns the controls that cut and restore its socket and media. */
export async function interceptConnection(page: Page) {
  let isCut = false;
  let openSockets = [];
  await page.routeWebSocket('**/ws', (socket) => {
    if (isCut) return socket.close();
    openSockets = [socket.connectToServer(), socket];
  });
  return {
    async cutConnection() {
      isCut = true;
      await Promise.all(openSockets.map((socket) => socket.close()));
      await cutMedia(page);
      await expect(page.getByText('Reconnecting…')).toBeVisible();
    },
    restoreConnection: () => void (isCut = false),
  };
}
