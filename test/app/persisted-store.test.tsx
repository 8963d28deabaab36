import { openPersistedStore } from '@/data/persisted-store';

async function openStore({ storedJson = null, setItem = jest.fn() } = {}) {
  const abortController = new AbortController();
  const account = {
    signal: abortController.signal,
    close: () => abortController.abort(),
    storage: { getItem: async () => storedJson, setItem },
    banners: { showBanner: jest.fn() },
  };
  const options = { storageKey: 'notes', initialState: { text: '' }, contentName: 'notes' };
  return { ...account, ...(await openPersistedStore(account, options)) };
}

test('the stored state replaces the initial state', async () => {
  const { store } = await openStore({ storedJson: '{"text":"Nickel"}' });

  expect(store.getState()).toEqual({ text: 'Nickel' });
});

test('a burst of changes is written once, with the last state', async () => {
  const { store, storage, waitForWrite } = await openStore();

  for (const text of ['N', 'Ni', 'Nic']) store.setState({ text });
  await waitForWrite();

  expect(storage.setItem.mock.calls).toEqual([['notes', '{"text":"Nic"}']]);
});

test('closing the account writes a queued change at once', async () => {
  const { store, storage, close } = await openStore();
  store.setState({ text: 'Nickel' });

  close();

  expect(storage.setItem.mock.calls).toEqual([['notes', '{"text":"Nickel"}']]);
});

test('a failed write is shown', async () => {
  const setItem = jest.fn().mockRejectedValue(new Error('SQLITE_FULL'));
  const { store, banners, waitForWrite } = await openStore({ setItem });

  store.setState({ text: 'Nickel' });
  await waitForWrite();

  expect(banners.showBanner.mock.lastCall[0].title).toBe(
    "Your notes couldn't be saved on this phone",
  );
});
