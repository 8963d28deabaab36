import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ctx as routes } from 'expo-router/_ctx';
import { createElement } from 'react';

import { openWebSocket } from '@/api/socket-transport';
import { createSession } from '@/data/session';
import { getApiUrl } from '@/lib/api-url';
import { deviceCallMedia } from '@/lib/device-call-media';
import { startCrashReports } from '@/lib/crash-reports';
import { Root } from '@/root';

const session = createSession({
  apiUrl: getApiUrl(),
  getDeviceTime: () => Date.now(),
  openSocket: openWebSocket,
  callMedia: deviceCallMedia,
  reportCrash: startCrashReports(),
});

registerRootComponent(() => createElement(Root, { session, routes }));
