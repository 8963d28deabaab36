import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { BlobStore } from './blob-store';
import { deleteSecret, readSecret, writeSecret } from './secure-storage';

const SECRET_NAME = 'encryption-key';
// A stored value is base64 of the 12-byte IV, the ciphertext and the tag.
const IV_BASE64_LENGTH = 16;

/**
 * One account's values, encrypted with AES-GCM under a key in secure storage. Items are strings in
 * AsyncStorage, with the methods that TanStack Query's persister expects. Blobs are large binaries.
 */
export class EncryptedStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;
  private readonly blobStore: BlobStore;

  private constructor(
    private readonly prefix: string,
    private readonly key: AESEncryptionKey,
  ) {
    this.blobStore = new BlobStore(`${prefix}blobs`);
  }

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

  getBlobAsBase64(name: string): Promise<string | null> {
    return this.enqueueOperation(async () => {
      const combined = await this.blobStore.readBlob(name);
      if (combined === null) return null;
      return aesDecryptAsync(AESSealedData.fromCombined(combined), this.key, { output: 'base64' });
    });
  }

  async setBlob(name: string, bytes: Uint8Array): Promise<void> {
    if (this.isClosed) return;
    await this.enqueueOperation(async () => {
      const sealed = await aesEncryptAsync(bytes, this.key);
      await this.blobStore.writeBlob(name, await sealed.combined());
    });
  }

  removeBlob(name: string): Promise<void> {
    return this.enqueueOperation(() => this.blobStore.deleteBlob(name));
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
      await this.blobStore.deleteAll();
    });
  }

  /** Encryption is asynchronous, so without a queue an older write could finish last. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
