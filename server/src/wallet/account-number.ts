// AES-256-GCM. A stored value is the IV, the ciphertext and the tag. The account's id is
// authenticated with it, so a value that is copied to another row fails to decrypt.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Context } from '../context';
import { deriveKey } from '../crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_PURPOSE = 'bank-account-number';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const SEPARATOR_PATTERN = '[\\s./-]*';

export function encryptAccountNumber(
  { config }: Pick<Context, 'config'>,
  accountId: string,
  accountNumber: string,
): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(config.secretKey, KEY_PURPOSE), iv);
  cipher.setAAD(Buffer.from(accountId));
  return Buffer.concat([iv, cipher.update(accountNumber), cipher.final(), cipher.getAuthTag()]);
}

export function decryptAccountNumber(
  { config }: Context,
  accountId: string,
  value: Buffer,
): string {
  const iv = value.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(config.secretKey, KEY_PURPOSE), iv);
  decipher.setAAD(Buffer.from(accountId));
  decipher.setAuthTag(value.subarray(-TAG_LENGTH));
  const ciphertext = value.subarray(IV_LENGTH, -TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

/** Replaces `accountNumber` in `text`, however it is spaced and with any number of leading zeros. */
export function maskAccountNumber(text: string, accountNumber: string): string {
  const significantCharacters = [...accountNumber.replace(/^0+(?=.{5})/, '')];
  // A zero that ends another number is not a leading zero.
  const leadingZeros = `((?<!\\d)(0${SEPARATOR_PATTERN})+)?`;
  const pattern = leadingZeros + significantCharacters.join(SEPARATOR_PATTERN);
  return text.replace(new RegExp(pattern, 'gi'), `••${accountNumber.slice(-4)}`);
}
