import { hash, hkdfSync, randomBytes, randomInt } from 'node:crypto';

// Omits the characters that are misread for one another: 0, O, 1, I and L.
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const REFERENCE_LENGTH = 8;

// HKDF costs more than most of the operations that need its key.
const derivedKeys = new Map<string, Buffer>();

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A code that a person can read aloud, such as `V-7K3M9QXA`. It is not a secret. */
export function generateReference(prefix: string): string {
  const characters = Array.from({ length: REFERENCE_LENGTH }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  );
  return `${prefix}-${characters.join('')}`;
}

export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

/** Derives an independent 32-byte key from `secretKey` for each `purpose`. */
export function deriveKey(secretKey: Buffer, purpose: string): Buffer {
  const cacheKey = `${purpose}:${secretKey.toString('hex')}`;
  const key =
    derivedKeys.get(cacheKey) ?? Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
  derivedKeys.set(cacheKey, key);
  return key;
}
