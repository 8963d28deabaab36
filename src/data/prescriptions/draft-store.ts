import type { Refusal } from '@loupe/domain/api/refusal';
import { BLANK_CONTENT } from '@loupe/domain/prescriptions/editing';
import type { DraftInput, PrescriptionContent } from '@loupe/domain/prescriptions/schemas';
import { DAY_MS } from '@loupe/domain/time/durations';
import { createStore } from 'zustand';

import type { AccountCore } from '../account';

const STORAGE_KEY = 'prescription-drafts';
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

/** Restores the account's drafts, and writes every change to its encrypted storage. */
export async function openDraftStore({ storage, services, banners }: AccountCore) {
  const storedDrafts = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}',
  ) as DraftsByBookingId;
  const oldestRetainedAt = services.getDeviceTime() - SAVED_DRAFT_RETENTION_MS;
  const retainedEntries = Object.entries(storedDrafts).filter(
    ([, draft]) => isUnsent(draft) || draft.updatedAt > oldestRetainedAt,
  );
  const store = createStore<DraftsByBookingId>(() => Object.fromEntries(retainedEntries));

  let lastWrite = Promise.resolve();
  let isWriteQueued = false;
  // The changes made during one write share the next, so fast typing never builds a backlog.
  store.subscribe(() => {
    if (isWriteQueued) return;
    isWriteQueued = true;
    lastWrite = lastWrite.then(writeDrafts);
  });

  async function writeDrafts(): Promise<void> {
    isWriteQueued = false;
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    } catch {
      const title = "Your draft couldn't be saved on this phone. Check its free space.";
      banners.showBanner({ tone: 'bad', title });
    }
  }

  return {
    store,
    waitForWrite: () => lastWrite,
    getDraft: (bookingId: string) => store.getState()[bookingId] ?? BLANK_DRAFT,
    listUnsentBookingIds: () =>
      Object.entries(store.getState()).flatMap(([id, draft]) => (isUnsent(draft) ? [id] : [])),
    updateDraft: (bookingId: string, change: Partial<LocalDraft>) => {
      const updatedAt = services.getDeviceTime();
      store.setState((drafts) => ({
        [bookingId]: { ...BLANK_DRAFT, ...drafts[bookingId], ...change, updatedAt },
      }));
    },
    removeDraft: (bookingId: string) => {
      const drafts = { ...store.getState() };
      delete drafts[bookingId];
      store.setState(drafts, true);
    },
  };
}
