import { createStore } from 'zustand';

import type { AccountCore } from './account';

type PersistedStoreOptions<State> = {
  storageKey: string;
  /** The state while nothing is stored. */
  initialState: State;
  /** Completes the sentence "Your … couldn't be saved on this phone". */
  contentName: string;
};

/** A store that is restored from the account's encrypted storage, and writes every change to it. */
export async function openPersistedStore<State>(
  { storage, banners, signal }: AccountCore,
  { storageKey, initialState, contentName }: PersistedStoreOptions<State>,
) {
  const storedJson = await storage.getItem(storageKey);
  const store = createStore(() => (storedJson ? (JSON.parse(storedJson) as State) : initialState));

  let lastWrite = Promise.resolve();
  let isWriteQueued = false;
  // The changes made during one write share the next, so fast typing never builds a backlog.
  store.subscribe(() => {
    if (isWriteQueued) return;
    isWriteQueued = true;
    lastWrite = lastWrite.then(writeState);
  });

  // Closed storage ignores writes, and an expired sign-in keeps what was typed.
  signal.addEventListener('abort', () => isWriteQueued && void writeState());

  async function writeState(): Promise<void> {
    isWriteQueued = false;
    try {
      await storage.setItem(storageKey, JSON.stringify(store.getState()));
    } catch {
      const title = `Your ${contentName} couldn't be saved on this phone`;
      banners.showBanner({ tone: 'bad', title, body: 'Keep Loupe open, and free some space.' });
    }
  }

  return { store, waitForWrite: () => lastWrite };
}
