import { accountsMigration } from './001-accounts';
import { deliveryMigration } from './002-delivery';
import { bookingsMigration } from './003-bookings';
import { walletMigration } from './004-wallet';
import { prescriptionsMigration } from './005-prescriptions';
import { chatMigration } from './006-chat';
import { callsMigration } from './007-calls';
import { notificationsMigration } from './008-notifications';
import { supportMigration } from './009-support';
import { operationsMigration } from './010-operations';
import { fileSizesMigration } from './011-file-sizes';
import { searchNgramsMigration } from './012-search-ngrams';

/** In order of application. A released migration is never edited: append a new one. */
export const migrations = [
  accountsMigration,
  deliveryMigration,
  bookingsMigration,
  walletMigration,
  prescriptionsMigration,
  chatMigration,
  callsMigration,
  notificationsMigration,
  supportMigration,
  operationsMigration,
  fileSizesMigration,
  searchNgramsMigration,
];
