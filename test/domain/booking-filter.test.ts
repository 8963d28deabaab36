import { updatePages } from '@loupe/domain/bookings/filter';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildBooking, buildSlot } from './booking-builder';

const UPCOMING = { status: ['accepted', 'in_progress'] };

function buildVisit(hour: number, overrides = {}) {
  return buildBooking({
    id: String(hour),
    slot: buildSlot(`${hour}:00`, `${hour}:20`),
    ...overrides,
  });
}

function buildPage(hours: number[], nextCursor: string | null = null) {
  return { items: hours.map((hour) => buildVisit(hour)), nextCursor };
}

function listHours(pages) {
  return pages.flatMap(({ items }) => items.map(({ id }) => Number(id)));
}

test('a booking that joins a list is inserted in order', () => {
  const pages = [buildPage([10, 12], 'cursor'), buildPage([14])];

  assert.deepEqual(listHours(updatePages(pages, UPCOMING, buildVisit(13))), [10, 12, 13, 14]);
});

test('a list with finished bookings is ordered latest first', () => {
  assert.deepEqual(listHours(updatePages([buildPage([14, 10])], {}, buildVisit(15))), [15, 14, 10]);
});

test('a booking that no longer matches is removed', () => {
  const cancelled = buildVisit(10, { status: 'cancelled' });

  assert.deepEqual(listHours(updatePages([buildPage([10, 12])], UPCOMING, cancelled)), [12]);
});

for (const [order, filter, hours] of [
  ['ascending', UPCOMING, [10, 12]],
  ['descending', {}, [14, 12]],
]) {
  test(`the last loaded booking of a list in ${order} order is replaced in place`, () => {
    const changed = buildVisit(12, { isPatientWaiting: true });

    const [{ items }] = updatePages([buildPage(hours, 'cursor')], filter, changed);

    assert.deepEqual(items.slice(1), [changed]);
  });
}

test('a booking beyond the loaded pages is left for the next page', () => {
  assert.deepEqual(
    listHours(updatePages([buildPage([10], 'cursor')], UPCOMING, buildVisit(13))),
    [10],
  );
});

test('a search result takes only a booking that matches every term', () => {
  const countMatches = (q: string) =>
    listHours(updatePages([buildPage([])], { q }, buildVisit(10))).length;

  assert.deepEqual([countMatches('PALMS méera'), countMatches('palms rohan')], [1, 0]);
});
