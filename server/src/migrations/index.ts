import { accountsMigration } from './001-accounts';
import { deliveryMigration } from './002-delivery';
import { bookingsMigration } from './003-bookings';
import { walletMigration } from './004-wallet';

/** In order of application. A released migration is never edited: append a new one. */
export const migrations = [
  accountsMigration,
  deliveryMigration,
  bookingsMigration,
  walletMigration,
];
