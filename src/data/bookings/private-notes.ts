import { bookingRoutes } from '@loupe/domain/bookings/routes';
import { SECOND_MS } from '@loupe/domain/time/durations';
import { onlineManager } from '@tanstack/react-query';

import { getErrorMessage, isTransientError } from '@/api/errors';

import type { AccountCore } from '../account';
import { openPersistedStore } from '../persisted-store';
import { applySavedNotes } from './cache';

const SAVE_DELAY_MS = SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;

export type UnsavedEdit = {
  text: string;
  /** The server's text when the edit began. */
  baseText: string;
  /** The text of a save that has had no reply, which the server may or may not have stored. */
  sentText?: string;
  /** Why the server refused `text`. */
  errorMessage?: string;
};
type UnsavedEdits = Record<string, UnsavedEdit>;

export type PrivateNotes = Awaited<ReturnType<typeof openPrivateNotes>>;

/** Stores each edit on the device at once, by booking id, and keeps it until the server has it. */
export async function openPrivateNotes(account: AccountCore) {
  const { api, socket, queryClient, signal } = account;
  const { store } = await openPersistedStore<UnsavedEdits>(account, {
    storageKey: 'private-notes',
    initialState: {},
    contentName: 'notes',
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve();

  function editNotes(bookingId: string, savedText: string, text: string): void {
    const { baseText = savedText, sentText } = store.getState()[bookingId] ?? {};
    store.setState({ [bookingId]: { text, baseText, sentText } });
    scheduleSave(SAVE_DELAY_MS);
  }

  /** Saves run in series, so an older text cannot reach the server last. */
  function scheduleSave(delayMs: number): void {
    clearTimeout(timer);
    if (signal.aborted) return;
    timer = setTimeout(() => void (lastSave = lastSave.then(saveAll)), delayMs);
  }

  async function saveAll(): Promise<void> {
    for (const bookingId of Object.keys(store.getState())) {
      if (onlineManager.isOnline()) await saveEdit(bookingId);
      else scheduleSave(RETRY_DELAY_MS);
    }
  }

  async function saveEdit(id: string): Promise<void> {
    const edit = store.getState()[id];
    if (!edit) return;
    // An unanswered save is repeated first, or the server would take its text for another device's.
    const { baseText, sentText = edit.text } = edit;
    store.setState({ [id]: { ...edit, sentText } });
    try {
      const body = { text: sentText, baseText };
      const reply = await api.callRoute(bookingRoutes.savePrivateNotes, { params: { id }, body });
      applySavedNotes(queryClient, id, reply.text);
      rebaseEdit(id, sentText, reply.text);
    } catch (error) {
      if (isTransientError(error)) scheduleSave(RETRY_DELAY_MS);
      else recordRefusal(id, sentText, getErrorMessage(error));
    }
  }

  /** Drops a saved edit, or keeps what was typed while `sentText` was in flight. */
  function rebaseEdit(id: string, sentText: string, savedText: string): void {
    const { [id]: edit, ...otherEdits } = store.getState();
    if (!edit || edit.text === sentText) return store.setState(otherEdits, true);
    // The server puts another device's text before the text that was sent.
    const mergedPrefix = savedText.slice(0, savedText.length - sentText.length);
    store.setState({ [id]: { text: mergedPrefix + edit.text, baseText: savedText } });
    scheduleSave(SAVE_DELAY_MS);
  }

  function recordRefusal(id: string, sentText: string, errorMessage: string): void {
    const edit = store.getState()[id];
    if (!edit) return;
    store.setState({ [id]: { text: edit.text, baseText: edit.baseText, errorMessage } });
    if (edit.text !== sentText) scheduleSave(SAVE_DELAY_MS);
  }

  scheduleSave(0);
  socket.addListener('ready', () => scheduleSave(0));
  signal.addEventListener('abort', () => clearTimeout(timer));
  return { store, editNotes, countUnsent: () => Object.keys(store.getState()).length };
}
