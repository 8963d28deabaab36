import type { ServerConfig } from '../context';
import { deriveKey } from '../crypto';
import type { Database } from './database';

type Deployment = { secretKeyFingerprint: Buffer; currency: string };

/** Stores `secretKey`'s fingerprint and `currency` in a new database, and throws if either changes. */
export function pinDeploymentSettings(db: Database, { secretKey, currency }: ServerConfig): void {
  const secretKeyFingerprint = deriveKey(secretKey, 'fingerprint');
  const stored = db.getRow<Deployment>('SELECT secretKeyFingerprint, currency FROM deployment');
  if (!stored) {
    db.runStatement('INSERT INTO deployment VALUES (1, :secretKeyFingerprint, :currency)', {
      secretKeyFingerprint,
      currency,
    });
  } else if (!stored.secretKeyFingerprint.equals(secretKeyFingerprint)) {
    throw new Error(
      'SECRET_KEY is not the key that this database was created with, so its bank account ' +
        'numbers cannot be decrypted. Set the original SECRET_KEY.',
    );
  } else if (stored.currency !== currency) {
    throw new Error(
      `CURRENCY is ${currency}, but the amounts in this database are in ${stored.currency}. ` +
        `Set CURRENCY=${stored.currency}, or use another DATA_DIR.`,
    );
  }
}
