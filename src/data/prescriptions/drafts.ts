import { toContent } from '@loupe/domain/prescriptions/editing';
import { findPrescription, STALE_REVISION } from '@loupe/domain/prescriptions/rules';
import type { Prescription, PrescriptionContent } from '@loupe/domain/prescriptions/schemas';

import type { AccountCore } from '../account';
import { getBookingKey } from '../bookings/cache';
import { BLANK_DRAFT, isUnsent, type LocalDraft, openDraftStore } from './draft-store';
import { startDraftSync } from './draft-sync';
import { prefetchPrescriptionLibrary } from './library';

/** A booking as the server last described it. */
export type BookingPrescriptions = { id: string; prescriptions: Prescription[] };

export type PrescriptionDrafts = Awaited<ReturnType<typeof openPrescriptionDrafts>>;

function toBase(serverDraft: Prescription | undefined): LocalDraft['base'] {
  return serverDraft ? { id: serverDraft.id, revision: serverDraft.revision } : null;
}

/** The account's drafts. An edit is stored on the phone at once, and reaches the server later. */
export async function openPrescriptionDrafts(account: AccountCore) {
  const draftStore = await openDraftStore(account);
  const { store, getDraft, updateDraft, removeDraft } = draftStore;
  const sync = startDraftSync(account, draftStore);
  account.socket.addListener('ready', () => prefetchPrescriptionLibrary(account));

  function editDraft(
    bookingId: string,
    getChange: (content: PrescriptionContent) => Partial<PrescriptionContent>,
  ): void {
    const { content } = getDraft(bookingId);
    updateDraft(bookingId, { content: { ...content, ...getChange(content) }, hasNewChanges: true });
    sync.scheduleSave(bookingId);
  }

  function takeServerVersion({ id, prescriptions }: BookingPrescriptions): void {
    const serverDraft = findPrescription(prescriptions, 'draft');
    if (!serverDraft) return removeDraft(id);
    updateDraft(id, { ...BLANK_DRAFT, content: toContent(serverDraft), base: toBase(serverDraft) });
  }

  /** Rebases the phone's content. If a prescription was shared meanwhile, it becomes a correction. */
  function keepLocalVersion({ id, prescriptions }: BookingPrescriptions): void {
    updateDraft(id, { base: toBase(findPrescription(prescriptions, 'draft')), refusal: null });
    editDraft(id, () => ({ replacesId: findPrescription(prescriptions, 'current')?.id ?? null }));
  }

  /** Follows a newer revision on the server, unless that would lose unsent changes. */
  function reconcileDraft(bookingId: string): void {
    // Read from the cache, because a component's props can still hold a draft that was just discarded.
    const booking = account.queryClient.getQueryData<BookingPrescriptions>(
      getBookingKey(bookingId),
    );
    if (!booking) return;
    const draft = getDraft(bookingId);
    const baseRevision = draft.base?.revision ?? 0;
    const isOutdated = booking.prescriptions.some(({ state, revision }) =>
      state === 'draft' ? revision > baseRevision : draft.base && revision >= baseRevision,
    );
    if (isOutdated && !isUnsent(draft)) takeServerVersion(booking);
  }

  return {
    ...sync,
    store,
    getDraft,
    editDraft,
    removeDraft,
    reconcileDraft,
    takeServerVersion,
    keepLocalVersion,
    markConflict: (bookingId: string) =>
      updateDraft(bookingId, { refusal: STALE_REVISION, hasNewChanges: true }),
    countUnsent: () => draftStore.listUnsentBookingIds().length,
  };
}
