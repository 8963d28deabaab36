import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { require as requireTypeScript } from 'tsx/cjs/api';

// The server loads outside Jest's sandbox, where better-sqlite3's errors would fail `instanceof`.
const backend = requireTypeScript('./backend.ts', import.meta.url);

export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.backend = backend;
  }
}
