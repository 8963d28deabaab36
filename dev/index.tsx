import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { openWebSocket } from '@/api/socket-transport';
import { createSession } from '@/data/session';
import { Root } from '@/root';

import { devCallMedia } from './call-media/dev-call-media';
import { SignInOverlay } from './overlay/sign-in-overlay';
import { createLocalPushGateway } from './push/local-push-gateway';

const routes = require.context('../src/app', true, /\.tsx$/);

const session = createSession({
  // In a development build on a phone, Expo sets `location` to the bundler's address.
  apiUrl: `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`,
  getDeviceTime: () => Date.now(),
  openSocket: openWebSocket,
  callMedia: devCallMedia,
  createPushGateway: createLocalPushGateway,
});

function DevRoot() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Root session={session} routes={routes} />
      <SignInOverlay session={session} />
    </View>
  );
}

registerRootComponent(DevRoot);
