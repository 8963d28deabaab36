import { prescriptionRoutes } from '@loupe/domain/prescriptions/routes';
import { isDraftConflict } from '@loupe/domain/prescriptions/rules';
import type { DraftInput } from '@loupe/domain/prescriptions/schemas';
import { SECOND_MS } from '@loupe/domain/time/durations';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { isTransientError, RequestError } from '@/api/errors';

import type { AccountCore } from '../account';
import { cachePrescription, refreshBooking } from './cache';
import { type DraftStore, isUnsent } from './draft-store';

const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 3 * SECOND_MS;

/** Sends each draft's changes to the server, one save at a time for each booking. */
export function startDraftSync(account: AccountCore, draftStore: DraftStore) {
  const { api, queryClient, signal } = account;
  const { getDraft, updateDraft } = draftStore;
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const runningFlushes = new Map<string, Promise<void>>();

  /**
   * An unanswered save may have been stored, so it is repeated unchanged before any newer content
   * goes. The server recognizes its `saveId` and replies with the revision to build on.
   */
  function prepareSave(bookingId: string): DraftInput {
    const { content, base, pendingSave } = getDraft(bookingId);
    if (pendingSave) return pendingSave;
    const save = { ...content, revision: base?.revision, saveId: randomUUID() };
    updateDraft(bookingId, { pendingSave: save, hasNewChanges: false });
    return save;
  }

  async function sendSave(bookingId: string): Promise<void> {
    const request = { params: { id: bookingId }, body: prepareSave(bookingId) };
    // If the app is killed during the request, it must find the same `saveId` at its next start.
    await draftStore.waitForWrite();
    try {
      const saved = await api.callRoute(prescriptionRoutes.saveDraft, request);
      const base = { id: saved.id, revision: saved.revision };
      updateDraft(bookingId, { base, pendingSave: null, refusal: null });
      cachePrescription(queryClient, saved);
    } catch (error) {
      if (error instanceof RequestError && !signal.aborted) recordFailure(bookingId, error);
      throw error;
    }
  }

  function recordFailure(bookingId: string, error: RequestError): void {
    const { refusal } = error;
    if (isTransientError(error)) {
      updateDraft(bookingId, { refusal });
      return scheduleSave(bookingId, RETRY_DELAY_MS);
    }
    // An edit made during the request may have fixed the value that was refused.
    if (getDraft(bookingId).hasNewChanges) scheduleSave(bookingId);
    updateDraft(bookingId, { refusal, pendingSave: null, hasNewChanges: true });
    void refreshBooking(queryClient, bookingId);
  }

  async function sendAllSaves(bookingId: string): Promise<void> {
    while (isUnsent(getDraft(bookingId))) await sendSave(bookingId);
  }

  /** Resolves once the server has the draft's latest content. */
  function flushDraft(bookingId: string): Promise<void> {
    const flush =
      runningFlushes.get(bookingId) ??
      sendAllSaves(bookingId).finally(() => runningFlushes.delete(bookingId));
    runningFlushes.set(bookingId, flush);
    return flush;
  }

  function saveInBackground(bookingId: string): void {
    if (signal.aborted || !onlineManager.isOnline()) return;
    if (isDraftConflict(getDraft(bookingId).refusal)) return;
    // The draft's `refusal` reports a failure.
    flushDraft(bookingId).catch(() => undefined);
  }

  function cancelSave(bookingId: string): void {
    clearTimeout(timers.get(bookingId));
  }

  function scheduleSave(bookingId: string, delayMs = SAVE_DELAY_MS): void {
    cancelSave(bookingId);
    timers.set(bookingId, setTimeout(saveInBackground, delayMs, bookingId));
  }

  const saveUnsentDrafts = () => draftStore.listUnsentBookingIds().forEach(saveInBackground);
  const removeNetworkListener = onlineManager.subscribe(saveUnsentDrafts);
  signal.addEventListener('abort', () => {
    removeNetworkListener();
    timers.forEach((timer) => clearTimeout(timer));
  });
  saveUnsentDrafts();

  return { scheduleSave, cancelSave, flushDraft };
}
