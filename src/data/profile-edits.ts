import type { ProfileFormValues } from '@loupe/domain/profile/form';

import type { AccountCore } from './account';
import { openPersistedStore } from './persisted-store';

export type ProfileEdits = Awaited<ReturnType<typeof openProfileEdits>>;

/**
 * The server takes only a whole, valid profile, so half-finished work is kept on the device. Only
 * the edited fields are stored, so restoring them cannot undo a newer change to the others.
 */
export async function openProfileEdits(account: AccountCore) {
  const { store } = await openPersistedStore<Partial<ProfileFormValues>>(account, {
    storageKey: 'profile-edits',
    initialState: {},
    contentName: 'profile changes',
  });

  /** Clears the edits once `request` has saved them, unless the user typed more meanwhile. */
  async function clearAfterSave<Reply>(request: Promise<Reply>): Promise<Reply> {
    const sentJson = JSON.stringify(store.getState());
    const reply = await request;
    if (JSON.stringify(store.getState()) === sentJson) store.setState({}, true);
    return reply;
  }

  return { store, clearAfterSave, countUnsent: () => Object.keys(store.getState()).length };
}
