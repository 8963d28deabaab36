import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { setMaxListeners } from 'node:events';
import { require as requireTypeScript } from 'tsx/cjs/api';

// The server loads outside Jest's sandbox, where better-sqlite3's errors would fail `instanceof`.
const backend = requireTypeScript('./backend.ts', import.meta.url);

// An account's requests share one AbortSignal, and Node warns at its 11th concurrent listener.
setMaxListeners(50);

export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.backend = backend;
  }
}
