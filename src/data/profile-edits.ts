// The server takes only a whole, valid profile, so half-finished work is kept on the device.
import type { ProfileFormValues } from '@loupe/domain/profile/form';

import type { EncryptedStorage } from '@/lib/encrypted-storage';

const STORAGE_KEY = 'profile-edits';

/** Only the edited fields are stored, so restoring them cannot undo a newer change to the others. */
type ProfileEdits = Partial<ProfileFormValues>;

export async function loadProfileEdits(storage: EncryptedStorage): Promise<ProfileEdits> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as ProfileEdits;
}

export function storeProfileEdits(storage: EncryptedStorage, edits: ProfileEdits): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(edits));
}

/** Keeps the stored edits if the user typed more while `savedEdits` was being sent. */
export async function clearSavedEdits(
  storage: EncryptedStorage,
  savedEdits: ProfileEdits,
): Promise<void> {
  const storedEdits = await loadProfileEdits(storage);
  if (JSON.stringify(storedEdits) === JSON.stringify(savedEdits))
    await storage.removeItem(STORAGE_KEY);
}
