import type { Message } from '@loupe/domain/chat/schemas';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { getInstantDate } from '@loupe/domain/time/calendar';

import type { QueuedMessage } from '@/data/chat/store';

/** `at` is an instant, or a date for a row that has no time. */
export type ThreadRow = { key: string; at: string } & (
  | { type: 'loader' }
  | { type: 'day' }
  | { type: 'message'; message: Message }
  | { type: 'queued'; message: QueuedMessage }
  | { type: 'prescription'; prescription: Prescription }
);

const LOADER_ROW: ThreadRow = { type: 'loader', key: 'loader', at: '' };

type Thread = {
  /** Newest first. */
  messages: Message[] | undefined;
  hasOlderMessages: boolean;
  /** Oldest first. */
  queuedMessages: QueuedMessage[];
  prescriptions: Prescription[];
  today: string;
};

/** The rows of a thread, newest first, as an inverted list takes them. */
export function buildThreadRows(thread: Thread): ThreadRow[] {
  const { messages = [], hasOlderMessages, queuedMessages, prescriptions, today } = thread;
  const rows = messages.map(toMessageRow);

  for (const prescription of prescriptions) {
    const { id, sharedAt } = prescription;
    if (!sharedAt) continue;
    const row: ThreadRow = { type: 'prescription', key: id, at: sharedAt, prescription };
    const olderIndex = rows.findIndex(({ at }) => Date.parse(at) <= Date.parse(sharedAt));
    if (olderIndex >= 0) rows.splice(olderIndex, 0, row);
    else if (!hasOlderMessages) rows.push(row);
  }

  // The history can hold a message whose receipt has not arrived yet.
  const storedKeys = new Set(rows.map(({ key }) => key));
  const queuedRows = queuedMessages
    .map((message) => toQueuedRow(message, today))
    .filter(({ key }) => !storedKeys.has(key));
  const datedRows = insertDayRows([...queuedRows.reverse(), ...rows]);
  return hasOlderMessages ? [...datedRows, LOADER_ROW] : datedRows;
}

function toMessageRow(message: Message): ThreadRow {
  const key = `${message.from}:${message.clientId}`;
  return { type: 'message', key, at: message.createdAt, message };
}

function toQueuedRow(message: QueuedMessage, today: string): ThreadRow {
  return { type: 'queued', key: `practitioner:${message.clientId}`, at: today, message };
}

function insertDayRows(rows: ThreadRow[]): ThreadRow[] {
  return rows.flatMap((row, index): ThreadRow[] => {
    const date = getInstantDate(row.at);
    const olderRow = rows[index + 1];
    const isFirstOfDay = !olderRow || getInstantDate(olderRow.at) !== date;
    return isFirstOfDay ? [row, { type: 'day', key: `day:${row.key}`, at: date }] : [row];
  });
}
