// A history that is long enough for its older half to be in the n-gram index.
import { buildSearchText } from '@loupe/domain/bookings/filter';
import { splitSearchTerms } from '@loupe/domain/text/search';
import { DAY_MS } from '@loupe/domain/time/durations';
import { listOpenSlots } from '@loupe/server/availability/slots';
import { acceptBooking, completeBooking, declineBooking } from '@loupe/server/bookings/actions';
import { recordAttendance } from '@loupe/server/bookings/attendance';
import { listBookings } from '@loupe/server/bookings/list';
import { requestBooking } from '@loupe/server/bookings/requests';
import { listSearchRanges } from '@loupe/server/bookings/search-index';
import { savePatient } from '@loupe/server/patients/patients';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRequestedBooking, PATIENT, setUpPractice } from '../support/bookings';
import { PROFILE } from '../support/practitioners';
import { sharePrescription } from '../support/prescriptions';
import { listBookingIds } from './booking-steps';

const BOOKING_COUNT = 400;
const LEFT_OPEN_INDEX = 3;
const WORDS = `itchy itching Núñez ИРИНА अनन्या مُحَمَّد 手部湿疹复发 아토피 2% 0.05% o’brien "red"
  a_b a-b (arm) AND NOT near* 🙂🔥rash seborrhoeic dermatitis dermatosis`.split(/\s+/);
const LONG_CONCERN = `${'아토피 '.repeat(900)}vitiligo`;

const wordArbitrary = fc.constantFrom(...WORDS);
const termArbitrary = fc
  .tuple(wordArbitrary, fc.nat(3), fc.integer({ min: 1, max: 12 }))
  .map(([word, start, length]) => [...word].slice(start, start + length).join(''));
const queryArbitrary = fc.record({
  q: fc.array(termArbitrary, { minLength: 1, maxLength: 3 }).map((terms) => terms.join(' ')),
  status: fc.constantFrom(undefined, ['completed'], ['declined'], ['declined', 'expired']),
  limit: fc.constantFrom(1, 7, 100),
});

/** Every fifth request is declined, so the next booking shares its start time. */
function createHistory({ server, practitioner }) {
  const context = server.getContext();
  const owner = { role: 'practitioner', id: practitioner.id };
  const wordPairs = fc.sample(fc.tuple(wordArbitrary, wordArbitrary), {
    numRuns: BOOKING_COUNT,
    seed: 1,
  });
  return [LONG_CONCERN, ...wordPairs.map((words) => words.join(', '))].map((concern, index) => {
    const [slot] = listOpenSlots(context, owner.id, { limit: 1 }).items;
    const patientId = savePatient(context, `history-${index}`, PATIENT).id;
    const request = { slotId: slot.id, patientId, concern, feeMinor: PROFILE.feeMinor };
    const { id } = requestBooking(context, { ...request, photoUrls: [] });
    if (index % 5 === 4) return declineBooking(context, owner, id, 'Away');
    acceptBooking(context, owner, id);
    server.advanceTimeWithoutSweep(Date.parse(slot.start) - server.getNow());
    if (index === LEFT_OPEN_INDEX) {
      return recordAttendance(context, id, { practitioner: true, patient: true });
    }
    return completeBooking(context, owner, id);
  });
}

function listAllPages({ server, practitioner }, query) {
  const bookings = [];
  for (let cursor = ''; cursor !== null;) {
    const page = listBookings(server.getContext(), practitioner.id, { ...query, cursor });
    bookings.push(...page.items);
    cursor = page.nextCursor;
  }
  return bookings;
}

test('a search of a long history', async (t) => {
  // This server keeps no connection alive, so none can time out during the synchronous steps.
  const practice = await setUpPractice(t, { isPersistent: true });
  const { server, practitioner } = practice;
  const history = server.getContext().db.runTransaction(() => createHistory(practice));

  await t.test('returns what a scan of every booking would, in the same order', () => {
    const entries = listAllPages(practice, { limit: 100 }).map((booking) => ({
      ...booking,
      text: buildSearchText(booking),
    }));
    const property = fc.property(queryArbitrary, (query) => {
      const terms = splitSearchTerms(query.q);
      const expectedIds = entries
        .filter(({ status }) => !query.status || query.status.includes(status))
        .filter(({ text }) => terms.every((term) => text.includes(term)))
        .map(({ id }) => id);
      const ids = listAllPages(practice, query).map(({ id }) => id);
      assert.deepEqual(ids, expectedIds);
    });
    fc.assert(property, { numRuns: 200, seed: 1 });
  });

  await t.test('reads no old booking that lacks the term', () => {
    const terms = splitSearchTerms(history[1].reference);
    const search = { terms, statuses: ['completed'], until: Infinity, limit: 20 };
    const ranges = [...listSearchRanges(server.getContext(), practitioner.id, search)];

    const readBookings = history.slice(0, 100).filter(({ slot }) => {
      const startAt = Date.parse(slot.start);
      return ranges.some(({ from, until }) => from <= startAt && startAt < until);
    });

    // The first booking's text is too long for the index.
    assert.deepEqual(readBookings, [history[0], history[1]]);
  });

  await t.test('finds a word in a text that is too long for the index', async () => {
    assert.deepEqual(await listBookingIds(practice, { q: 'vitiligo' }), [history[0].id]);
  });

  await t.test('accepts the largest number of terms', async () => {
    const terms = Array.from({ length: 100 }, (_, index) => String.fromCodePoint(0x4e00 + index));

    assert.deepEqual(await listBookingIds(practice, { q: terms.join(' ') }), []);
  });

  await t.test("follows a change of an old patient's name", async () => {
    const { id, patientId } = history[5];

    await server.platform.put(`/platform/patients/${patientId}`, {
      ...PATIENT,
      fullName: 'Pillai',
    });

    assert.deepEqual(await listBookingIds(practice, { q: 'pillai' }), [id]);
  });

  await t.test('finds a diagnosis that was shared late', async () => {
    await sharePrescription({ ...practice, booking: history[2] });

    assert.deepEqual(await listBookingIds(practice, { q: 'eczema' }), [history[2].id]);
  });

  await t.test('finds an old visit under the outcome that it got later', async () => {
    const { id } = history[LEFT_OPEN_INDEX];

    await server.office.post(`/office/bookings/${id}/cancel`, { reason: 'Left open' });

    assert.deepEqual(await listBookingIds(practice, { q: 'meera', status: 'cancelled' }), [id]);
  });

  await t.test('finds a booking that was made after the clock moved back', async () => {
    server.setTime(Date.parse(history[0].slot.start) - DAY_MS);

    const { id } = await createRequestedBooking(practice, { concern: 'Melasma' });

    assert.deepEqual(await listBookingIds(practice, { q: 'melasma' }), [id]);
  });
});
