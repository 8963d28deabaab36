import type { Refusal } from '@loupe/domain/api/refusal';
import { BLANK_CONTENT } from '@loupe/domain/prescriptions/editing';
import type { DraftInput, PrescriptionContent } from '@loupe/domain/prescriptions/schemas';
import { DAY_MS } from '@loupe/domain/time/durations';

import type { AccountCore } from '../account';
import { openPersistedStore } from '../persisted-store';

/** How long the phone keeps a draft that the server also has. An unsent draft is kept for good. */
const SAVED_DRAFT_RETENTION_MS = 14 * DAY_MS;

/** The phone's copy of one booking's draft. */
export type LocalDraft = {
  content: PrescriptionContent;
  /** The server's draft that `content` builds on. */
  base: { id: string; revision: number } | null;
  /** A save that was sent but not answered. */
  pendingSave: DraftInput | null;
  /** `content` has changes that are in neither `base` nor `pendingSave`. */
  hasNewChanges: boolean;
  /** Why the last save failed. */
  refusal: Refusal | null;
  updatedAt: number;
};

type DraftsByBookingId = Record<string, LocalDraft>;

export const BLANK_DRAFT: LocalDraft = {
  content: BLANK_CONTENT,
  base: null,
  pendingSave: null,
  hasNewChanges: false,
  refusal: null,
  updatedAt: 0,
};

export function isUnsent(draft: LocalDraft): boolean {
  return draft.hasNewChanges || draft.pendingSave !== null;
}

export type DraftStore = Awaited<ReturnType<typeof openDraftStore>>;

export async function openDraftStore(account: AccountCore) {
  const { services } = account;
  const { store, waitForWrite } = await openPersistedStore<DraftsByBookingId>(account, {
    storageKey: 'prescription-drafts',
    initialState: {},
    contentName: 'draft',
  });
  const oldestRetainedAt = services.getDeviceTime() - SAVED_DRAFT_RETENTION_MS;
  for (const [bookingId, draft] of Object.entries(store.getState())) {
    if (!isUnsent(draft) && draft.updatedAt <= oldestRetainedAt) removeDraft(bookingId);
  }

  function removeDraft(bookingId: string): void {
    const drafts = { ...store.getState() };
    delete drafts[bookingId];
    store.setState(drafts, true);
  }

  return {
    store,
    waitForWrite,
    removeDraft,
    getDraft: (bookingId: string) => store.getState()[bookingId] ?? BLANK_DRAFT,
    listUnsentBookingIds: () =>
      Object.entries(store.getState()).flatMap(([id, draft]) => (isUnsent(draft) ? [id] : [])),
    updateDraft: (bookingId: string, change: Partial<LocalDraft>) => {
      const updatedAt = services.getDeviceTime();
      store.setState((drafts) => ({
        [bookingId]: { ...BLANK_DRAFT, ...drafts[bookingId], ...change, updatedAt },
      }));
    },
  };
}
