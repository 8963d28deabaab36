import type { AccountCore } from './account';
import { openPersistedStore } from './persisted-store';

/** A reply's draft has its ticket's id. */
export const NEW_TICKET_DRAFT_ID = 'new';

export type SupportDrafts = Awaited<ReturnType<typeof openSupportDrafts>>;

/** People leave a ticket half-written to take its screenshot, so its text is kept on the device. */
export async function openSupportDrafts(account: AccountCore) {
  const { store } = await openPersistedStore<Record<string, object | undefined>>(account, {
    storageKey: 'support-drafts',
    initialState: {},
    contentName: 'message',
  });

  /** Deletes the draft if `values` holds nothing but a category, which cannot be deselected. */
  function setDraft(id: string, values: object): void {
    const hasContent = Object.values({ ...values, category: '' }).some(Boolean);
    store.setState({ [id]: hasContent ? values : undefined });
  }

  return {
    setDraft,
    getDraft: (id: string) => store.getState()[id],
    countUnsent: () => Object.values(store.getState()).filter(Boolean).length,
  };
}
