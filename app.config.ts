import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PAGE_COLOR = '#FDF8F3';
const ACCENT_COLOR = '#B4421A';
const APPLICATION_ID = 'app.loupe.practitioner';
const CAMERA_PURPOSE = 'Loupe uses the camera for video visits and for photos that you take.';
const MICROPHONE_PURPOSE = 'Loupe uses the microphone for video visits.';

const config: ExpoConfig = {
  name: 'Loupe',
  slug: 'loupe',
  scheme: 'loupe',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  platforms: ['ios', 'android', 'web'],
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Keeps a call's audio running while the app is in the background.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: [
      // Without it, Android may deliver a visit reminder after the visit has begun.
      'android.permission.SCHEDULE_EXACT_ALARM',
      // Without it, Android 12 and later play a call on the loudspeaker despite a Bluetooth headset.
      'android.permission.BLUETOOTH_CONNECT',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PAGE_COLOR },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: PAGE_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Loupe opens your photos so that you can choose one to send.',
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE },
    ],
  ],
  // Only the web build sets a base URL, because it would also prefix a native build's assets.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;
