import {
  addPeriod,
  copyRules,
  groupIntoPeriods,
  removePeriod,
  suggestRange,
} from '@loupe/domain/availability/edits';
import { describeSlots, formatMinuteRange } from '@loupe/domain/availability/format';
import { checkRuleOverlap } from '@loupe/domain/availability/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRange, createRule } from '../support/ranges';

function createPeriod(kind, rangeText, from, to = from) {
  return { kind, ...createRange(rangeText), from, to };
}

const HOLIDAY = createPeriod('block', '00:00-24:00', '2027-02-27', '2027-03-01');

test('the overlap error names the day and both ranges', () => {
  const refusal = checkRuleOverlap([createRule(1, '10:00-11:00'), createRule(1, '10:30-12:00')]);
  assert.equal(refusal.message, 'Monday 10:30 am–12:00 pm overlaps 10:00–11:00 am.');
});

test('adjacent ranges, and equal ranges on different days, do not overlap', () => {
  const rules = [
    createRule(1, '10:00-11:00'),
    createRule(1, '11:00-12:00'),
    createRule(2, '10:00-11:00'),
  ];
  assert.equal(checkRuleOverlap(rules), null);
});

test('copying a day replaces the hours of the target days only', () => {
  const rules = [
    createRule(1, '10:00-11:00'),
    createRule(2, '10:30-12:00'),
    createRule(3, '18:00-19:00'),
  ];
  assert.deepEqual(copyRules(rules, 1, [2, 0]), [
    rules[0],
    rules[2],
    createRule(2, '10:00-11:00'),
    createRule(0, '10:00-11:00'),
  ]);
});

test('a holiday blocks each of its dates, across the end of a month', () => {
  const dates = addPeriod([], HOLIDAY).map(({ date }) => date);
  assert.deepEqual(dates, ['2027-02-27', '2027-02-28', '2027-03-01']);
});

for (const kind of ['block', 'add']) {
  test(`repeating a period of kind ${kind} changes nothing`, () => {
    const overrides = addPeriod([], { ...HOLIDAY, kind });
    assert.deepEqual(addPeriod(overrides, { ...HOLIDAY, kind }), overrides);
  });
}

test('hours that are added on a blocked day are cut out of the block', () => {
  const dayOff = addPeriod([], createPeriod('block', '00:00-24:00', '2027-02-28'));
  const extraHours = createPeriod('add', '10:00-11:00', '2027-02-28');
  assert.deepEqual(groupIntoPeriods(addPeriod(dayOff, extraHours)), [
    createPeriod('block', '00:00-10:00', '2027-02-28'),
    createPeriod('block', '11:00-24:00', '2027-02-28'),
    extraHours,
  ]);
});

test('removing hours that were added on a day off blocks the whole day again', () => {
  const dayOff = addPeriod([], createPeriod('block', '00:00-24:00', '2027-02-28'));
  const extraHours = createPeriod('add', '10:00-11:00', '2027-02-28');
  assert.deepEqual(removePeriod(addPeriod(dayOff, extraHours), extraHours), dayOff);
});

test('a gap of one day separates two periods', () => {
  const laterDay = createPeriod('block', '00:00-24:00', '2027-03-03');
  assert.deepEqual(groupIntoPeriods(addPeriod(addPeriod([], HOLIDAY), laterDay)), [
    HOLIDAY,
    laterDay,
  ]);
});

test('removing a period keeps the other overrides of its dates', () => {
  const extraHours = addPeriod([], createPeriod('add', '10:00-11:00', '2027-02-28'));
  assert.deepEqual(removePeriod(addPeriod(extraHours, HOLIDAY), HOLIDAY), extraHours);
});

test('a range is described by the slots that it gives', () => {
  assert.equal(
    describeSlots(createRange('10:00-11:10'), 20),
    '3 slots of 20 min, ending at 11:00 am.',
  );
  assert.equal(describeSlots(createRange('10:00-10:10'), 20), 'Too short for a visit of 20 min.');
});

test('the suggested range avoids the hours that the day has', () => {
  const takenRanges = ['10:00-12:00', '18:00-21:00'].map(createRange);
  assert.deepEqual(suggestRange(takenRanges), createRange('14:00-17:00'));
});

test('a range from the morning until midnight does not read as a morning range', () => {
  assert.equal(formatMinuteRange(createRange('10:00-24:00')), '10:00 am–12:00 am');
});
