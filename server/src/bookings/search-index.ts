// `booking_search` holds the text that decides whether a booking matches. `booking_ngrams` only
// narrows down which of a practitioner's older rows a search has to read.
import { buildSearchText } from '@loupe/domain/bookings/filter';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { MINUTE_MS } from '@loupe/domain/time/durations';

import type { Context } from '../context';
import {
  buildNgramDocument,
  buildNgramQuery,
  type SearchEntry,
  type SearchFilter,
} from './ngram-tokens';

// The text of recent visits still changes, and scanning this many costs no more than the index.
const UNINDEXED_VISIT_COUNT = 200;
// More than one, so that the index catches up with a history that it does not cover yet.
const BATCH_SIZE = 3;
// A document holds the bookings of one start time. Its rowid ends with that time in epoch minutes,
// so that the index returns its matches in list order.
const ROWIDS_PER_PARTITION = 1e9;
const MAX_CANDIDATES_PER_RESULT = 3;

type Partition = { number: number; practitionerId: string; lastStartAt: number };

/** The bookings that start at or after `from`, and before `until`. */
export type StartRange = { from: number; until: number };

export function indexBooking(context: Context, booking: Booking): void {
  const { id, practitionerId, slot, status } = booking;
  const startAt = Date.parse(slot.start);
  const changeCount = context.db.runStatement(
    `INSERT INTO booking_search (practitionerId, startAt, id, searchText)
     VALUES (:practitionerId, :startAt, :id, :searchText)
     ON CONFLICT DO UPDATE SET searchText = :searchText WHERE searchText <> :searchText`,
    { practitionerId, startAt, id, searchText: buildSearchText(booking) },
  );
  if (changeCount === 0) return;

  const partition = findPartition(context, practitionerId);
  if (partition && startAt <= partition.lastStartAt) writeDocument(context, partition, startAt);
  // A new request bears this cost, so that the practitioner's own actions stay fast.
  if (status === 'requested') extendNgramIndex(context, practitionerId);
}

/** Indexes the next batch of older bookings, inside a transaction. Returns the batch's size. */
export function extendNgramIndex(context: Context, practitionerId: string): number {
  const { db } = context;
  const rows = db.getRows<{ startAt: number }>(
    `SELECT DISTINCT startAt FROM booking_search
     WHERE practitionerId = :practitionerId AND startAt > :lastStartAt AND startAt <= (
       SELECT startAt FROM booking_search WHERE practitionerId = :practitionerId AND startAt < :now
       ORDER BY startAt DESC LIMIT 1 OFFSET ${UNINDEXED_VISIT_COUNT}
     )
     ORDER BY startAt LIMIT ${BATCH_SIZE}`,
    {
      practitionerId,
      lastStartAt: findPartition(context, practitionerId)?.lastStartAt ?? 0,
      now: context.getNow(),
    },
  );
  for (const { startAt } of rows) {
    const partition = db.getRow<Partition>(
      `INSERT INTO ngram_partitions (practitionerId, lastStartAt) VALUES (:practitionerId, :startAt)
       ON CONFLICT DO UPDATE SET lastStartAt = :startAt RETURNING *`,
      { practitionerId, startAt },
    );
    if (partition) writeDocument(context, partition, startAt);
  }
  return rows.length;
}

/** Yields ranges, latest first, that together hold every match that starts before `until`. */
export function* listSearchRanges(
  context: Context,
  practitionerId: string,
  { until, limit, ...filter }: SearchFilter & { until: number; limit: number },
): Generator<StartRange> {
  const partition = findPartition(context, practitionerId);
  const unindexedFrom = Math.min(until, partition ? partition.lastStartAt + 1 : 0);
  yield { from: unindexedFrom, until };
  if (!partition) return;

  const candidateLimit = limit * MAX_CANDIDATES_PER_RESULT;
  const candidates = context.db.getRows<{ startAt: number }>(
    `SELECT rowid % ${ROWIDS_PER_PARTITION} * ${MINUTE_MS} AS startAt FROM booking_ngrams(:query)
     WHERE rowid <= CAST(:lastRowid AS INTEGER) ORDER BY rowid DESC LIMIT +:candidateLimit`,
    {
      query: buildNgramQuery(partition.number, filter),
      lastRowid: getRowid(partition, unindexedFrom - 1),
      candidateLimit,
    },
  );
  for (const { startAt } of candidates) yield { from: startAt, until: startAt + 1 };

  // A caller that reads on has rejected most candidates, so a scan of the rest is cheaper.
  const lastCandidate = candidates[candidateLimit - 1];
  if (lastCandidate) yield { from: 0, until: lastCandidate.startAt };
}

function findPartition({ db }: Context, practitionerId: string): Partition | undefined {
  return db.getRow('SELECT * FROM ngram_partitions WHERE practitionerId = :practitionerId', {
    practitionerId,
  });
}

function writeDocument({ db }: Context, partition: Partition, startAt: number): void {
  const entries = db.getRows<SearchEntry>(
    `SELECT searchText, status FROM booking_search JOIN bookings USING (practitionerId, startAt, id)
     WHERE practitionerId = :practitionerId AND startAt = :startAt`,
    { practitionerId: partition.practitionerId, startAt },
  );
  db.runStatement(
    'REPLACE INTO booking_ngrams (rowid, tokens) VALUES (CAST(:rowid AS INTEGER), :tokens)',
    { rowid: getRowid(partition, startAt), tokens: buildNgramDocument(partition.number, entries) },
  );
}

function getRowid(partition: Partition, startAt: number): number {
  return partition.number * ROWIDS_PER_PARTITION + Math.floor(startAt / MINUTE_MS);
}
