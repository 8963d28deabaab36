import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/chromium';

const RELAY_TESTS = '**/call-relay.spec.ts';

// A synthetic camera and microphone, and calls between two pages over loopback. The permission
// prompt is not faked, so a test grants or denies the permission as a user would.
const WEBRTC_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--deny-permission-prompts',
  '--allow-loopback-in-peer-connection',
];

// Chromium reads only the last --disable-features flag, so this list replaces Playwright's own.
const DISABLED_FEATURES = [
  'WebRtcHideLocalIpsWithMdns',
  // These contact other hosts.
  'MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch,AimEnabled',
  // These start extra renderer processes for every test.
  'InitialWebUI,WebUIReloadButton,WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
];

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Not the practitioner's zone, so a time that is shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    // A click would otherwise wait for each sheet and dialog to finish its animation.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [...WEBRTC_ARGUMENTS, `--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
  },
  projects: [
    { name: 'app', testIgnore: RELAY_TESTS },
    // Needs coturn's `turnserver` on PATH, so `npm test` leaves it out.
    { name: 'relay', testMatch: RELAY_TESTS },
  ],
});
