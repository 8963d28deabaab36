import {
  describeDeadline,
  describeOutcome,
  formatVisitNumber,
} from '@loupe/domain/bookings/format';
import { findNextVisit, getMainAction } from '@loupe/domain/bookings/next-step';
import { checkJoin } from '@loupe/domain/bookings/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildBooking, buildSlot, MET, parseTime } from './booking-builder';

test('the call is open from 10 minutes before the start until 15 after the end', () => {
  const times = [
    parseTime('17:50') - 1,
    parseTime('17:50'),
    parseTime('18:35') - 1,
    parseTime('18:35'),
  ];

  const codes = times.map(
    (now) => checkJoin(buildBooking({ status: 'in_progress', attendance: MET }), now)?.code,
  );

  assert.deepEqual(codes, ['call_not_open', undefined, undefined, 'call_closed']);
});

test('completion does not block a rejoin', () => {
  assert.equal(checkJoin(buildBooking({ status: 'completed' }), parseTime('18:30')), null);
});

test('the main action follows the visit from joining to prescribing', () => {
  const stages = [
    {},
    { status: 'in_progress', attendance: MET },
    { status: 'in_progress', attendance: MET, isPatientWaiting: true },
    { status: 'completed' },
    { status: 'completed', prescriptionSummary: { diagnosis: 'Eczema', medicineCount: 1 } },
  ];

  const actions = stages.map((stage) => getMainAction(buildBooking(stage)));

  assert.deepEqual(actions, ['join', 'complete', 'join', 'prescribe', null]);
});

test('the next visit skips one that was left open', () => {
  const leftOpen = buildBooking({ status: 'in_progress', attendance: MET });
  const later = buildBooking({ slot: buildSlot('18:20', '18:40') });

  assert.equal(findNextVisit([leftOpen, later], parseTime('18:19')), leftOpen);
  assert.equal(findNextVisit([leftOpen, later], parseTime('18:20')), later);
});

test('a waiting patient is the next visit', () => {
  const waiting = buildBooking({ slot: buildSlot('18:20', '18:40'), isPatientWaiting: true });

  assert.equal(findNextVisit([buildBooking(), waiting], parseTime('18:12')), waiting);
});

test('an outcome says what happened, who did it and why', () => {
  const outcomes = [
    ['cancelled', 'patient', 'Feeling better'],
    ['cancelled', 'office', 'Payment failed'],
    ['cancelled', 'system', null],
    ['declined', 'practitioner', 'Away'],
    ['completed', 'system', null],
  ].map(([status, by, reason]) =>
    describeOutcome(buildBooking({ status, outcome: { by, reason } })),
  );

  assert.deepEqual(
    outcomes.map(({ title, reason }) => `${title}: ${reason}`),
    [
      'Cancelled by the patient: Feeling better',
      'Cancelled by Loupe support: Payment failed',
      'Cancelled automatically: The patient joined, but you were never in the call together.',
      'Declined by you: Away',
      'Completed automatically: The call lasted at least half the slot.',
    ],
  );
});

test('a visit warns of its no-show from its start until the deadline', () => {
  const titles = ['17:59', '18:04', '18:15'].map(
    (time) => describeDeadline(buildBooking(), parseTime(time))?.title,
  );

  assert.deepEqual(titles, [undefined, 'Becomes a no-show in 11 min', undefined]);
});

test('a visit in which the two missed each other warns of its cancellation', () => {
  const booking = buildBooking({ status: 'in_progress', attendance: { ...MET, met: false } });

  assert.equal(describeDeadline(booking, parseTime('18:30')).title, 'Will be cancelled in 5 min');
});

test('a visit number has the right ordinal suffix', () => {
  assert.deepEqual([0, 1, 2, 3, 10, 11, 20, 111].map(formatVisitNumber), [
    'New patient',
    '2nd visit',
    '3rd visit',
    '4th visit',
    '11th visit',
    '12th visit',
    '21st visit',
    '112th visit',
  ]);
});
