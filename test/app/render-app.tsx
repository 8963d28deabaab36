import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure, render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { openWebSocket } from '@/api/socket-transport';
import { createSession } from '@/data/session';
import { saveCredentials } from '@/lib/credentials';
import { Root } from '@/root';

import { createLoopbackMedia } from './loopback-media';

// `router` works only if expo-router's testing library has loaded first, as it has here.
export { router } from 'expo-router';

export const { backend } = globalThis;

let server;
let session;

// The first wait of a file includes transforming every screen, which is slow without Jest's cache.
configure({ asyncUtilTimeout: 90_000 });

afterEach(async () => {
  cleanup();
  session?.store.getState().account?.close();
  await server?.close();
  await AsyncStorage.clear();
});

/** Starts a server with one approved practitioner. It closes after the test. */
export async function startPractice() {
  server = await backend.startTestServer();
  return { server, practitioner: await backend.createApprovedPractitioner(server) };
}

/** Renders the whole app, with its native files, against the server that `startPractice` started. */
export function renderApp(services = {}) {
  session = createSession({
    apiUrl: server.url,
    getDeviceTime: () => Date.now(),
    openSocket: openWebSocket,
    callMedia: createLoopbackMedia(),
    ...services,
  });
  render(<Root session={session} routes={getMockContext('src/app')} />);
  // Real network replies update state at any moment, so no `act` scope can enclose them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function renderSignedInApp({ practitioner }, services?: object) {
  const { id: practitionerId, refreshToken } = practitioner;
  await saveCredentials({
    practitionerId,
    refreshToken,
    accessToken: await practitioner.getToken(),
    receivedAt: Date.now(),
  });
  renderApp(services);
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
