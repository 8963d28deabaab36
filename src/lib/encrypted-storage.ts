import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { deleteSecret, readSecret, writeSecret } from './secure-storage';

const SECRET_NAME = 'encryption-key';
// A stored value is base64 of the 12-byte IV, the ciphertext and the tag.
const IV_BASE64_LENGTH = 16;

/**
 * One account's values in AsyncStorage, encrypted with AES-GCM under a key in secure storage.
 * The item methods have the shape that TanStack Query's and zustand's persisters expect.
 */
export class EncryptedStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly prefix: string,
    private readonly key: AESEncryptionKey,
  ) {}

  static async open(accountId: string): Promise<EncryptedStorage> {
    const prefix = `account.${accountId}.`;
    const storedKey = await readSecret(prefix + SECRET_NAME);
    if (storedKey) {
      return new EncryptedStorage(prefix, await AESEncryptionKey.import(storedKey, 'hex'));
    }
    const key = await AESEncryptionKey.generate();
    await writeSecret(prefix + SECRET_NAME, await key.encoded('hex'));
    return new EncryptedStorage(prefix, key);
  }

  getItem(name: string): Promise<string | null> {
    return this.enqueueOperation(async () => {
      const combined = await AsyncStorage.getItem(this.prefix + name);
      if (combined === null) return null;
      try {
        // `fromCombined` would be simpler, but on Android it does not accept base64.
        const sealed = AESSealedData.fromParts(
          combined.slice(0, IV_BASE64_LENGTH),
          combined.slice(IV_BASE64_LENGTH),
        );
        return new TextDecoder().decode(await aesDecryptAsync(sealed, this.key));
      } catch {
        // The value was written under a key that no longer exists, such as a closed tab's.
        return null;
      }
    });
  }

  async setItem(name: string, value: string): Promise<void> {
    if (this.isClosed) return;
    await this.enqueueOperation(async () => {
      const sealed = await aesEncryptAsync(new TextEncoder().encode(value), this.key);
      await AsyncStorage.setItem(this.prefix + name, await sealed.combined('base64'));
    });
  }

  removeItem(name: string): Promise<void> {
    return this.enqueueOperation(() => AsyncStorage.removeItem(this.prefix + name));
  }

  /** Ignores all later writes, such as a throttled one that fires after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  deleteAll(): Promise<void> {
    return this.enqueueOperation(async () => {
      await deleteSecret(this.prefix + SECRET_NAME);
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(this.prefix)));
    });
  }

  /** Encryption is asynchronous, so without a queue an older write could finish last. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
