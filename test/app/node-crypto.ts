// The part of expo-crypto that the app uses, on Node's AES-GCM.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

function createKey(bytes: Buffer) {
  return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

function createSealedData(...parts) {
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part, 'base64')));
  return {
    bytes,
    combined: async (encoding) => (encoding === 'base64' ? bytes.toString(encoding) : bytes),
  };
}

export const AESEncryptionKey = {
  generate: async () => createKey(randomBytes(32)),
  import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromParts: createSealedData, fromCombined: createSealedData };

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  return createSealedData(iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
}

export async function aesDecryptAsync({ bytes }, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()]);
}
