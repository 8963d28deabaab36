// Keyset pagination. A cursor encodes the sort key of the last row of the previous page.
import type { Page, PageQuery } from '@loupe/domain/api/page';

import { createInvalidFieldError } from '../http/refusals';

/** A sort value and the id that breaks its ties. */
type SortKey = [value: number, id: string];

/**
 * The `:cursorValue`, `:cursorId` and `:limit` parameters of a paged query. `limit` is one more
 * than the page size, so that `buildPage` can tell whether another page follows.
 */
export function getPageParams({ cursor, limit }: PageQuery, order: 'ascending' | 'descending') {
  const firstValue = order === 'ascending' ? 0 : Number.MAX_SAFE_INTEGER;
  const [cursorValue, cursorId]: SortKey = cursor ? decodeCursor(cursor) : [firstValue, ''];
  return { cursorValue, cursorId, limit: limit + 1 };
}

export function buildPage<Row, Item>(
  rows: Row[],
  { limit }: PageQuery,
  getSortKey: (row: Row) => SortKey,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
  };
}

/** The sort key of a row whose `sequence` is unique in its list. */
export function getSequenceKey({ sequence }: { sequence: number }): SortKey {
  return [sequence, ''];
}

/**
 * Reads a page of each status and merges them, oldest first. One status is an index range, whereas
 * `status IN (…)` can make SQLite read every matching row to sort them.
 */
export function listRowsOfStatuses<Status, Row extends { sequence: number }>(
  statuses: Status[],
  listRows: (status: Status) => Row[],
): Row[] {
  return statuses.flatMap(listRows).sort((first, second) => first.sequence - second.sequence);
}

export function encodeCursor(sortKey: SortKey): string {
  return Buffer.from(sortKey.join(':')).toString('base64url');
}

function decodeCursor(cursor: string): SortKey {
  const match = /^(\d{1,16}):([\w-]*)$/.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) throw createInvalidFieldError('cursor', 'That cursor is not from this list.');
  return [Number(match[1]), match[2] ?? ''];
}
