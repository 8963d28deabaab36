import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ReceivedTokens } from '@/api/authorized-client';

import { deleteSecret, readSecret, writeSecret } from './secure-storage';

const CREDENTIALS_KEY = 'credentials';
// The iOS keychain survives a reinstall and AsyncStorage does not, so this marker tells them apart.
const INSTALL_MARKER_KEY = 'installed';

export type Credentials = ReceivedTokens & { practitionerId: string };

export async function loadCredentials(): Promise<Credentials | null> {
  const [installMarker, json] = await Promise.all([
    AsyncStorage.getItem(INSTALL_MARKER_KEY),
    readSecret(CREDENTIALS_KEY),
  ]);
  return installMarker && json ? (JSON.parse(json) as Credentials) : null;
}

export async function saveCredentials(credentials: Credentials): Promise<void> {
  await writeSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export function deleteCredentials(): Promise<void> {
  return deleteSecret(CREDENTIALS_KEY);
}
