import {
  generateSlots,
  isWithinSchedule,
  listBookableDates,
} from '@loupe/domain/availability/slots';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { getMinuteOfDay } from '@loupe/domain/time/format';
import { toInstant } from '@loupe/domain/time/zone';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { arbitraryRange, createRange, createRule } from '../support/ranges';

const MONDAY = '2027-01-11';
const SPRING_FORWARD = '2027-03-14';
const FALL_BACK = '2027-11-07';
const KOLKATA = { timeZone: 'Asia/Kolkata', slotMinutes: 20, rules: [], overrides: [] };
const NEW_YORK = { ...KOLKATA, timeZone: 'America/New_York', slotMinutes: 30 };
const UTC = { ...KOLKATA, timeZone: 'UTC' };

const createOverride = (kind, range) => ({ kind, date: MONDAY, ...createRange(range) });

/** The UTC start times of the open slots. */
function listOpenTimes(settings, date) {
  return generateSlots(settings, date)
    .filter(({ state }) => state === 'open')
    .map(({ startAt }) => new Date(startAt).toISOString().slice(11, 16));
}

for (const [timeZone, expectedTimes] of [
  ['Asia/Kolkata', ['04:30', '04:50', '05:10']],
  ['Asia/Kathmandu', ['04:15', '04:35', '04:55']],
]) {
  test(`Monday 10:00–11:10 gives three 20-minute slots in ${timeZone}`, () => {
    const settings = { ...KOLKATA, timeZone, rules: [createRule(1, '10:00-11:10')] };
    assert.deepEqual(listOpenTimes(settings, MONDAY), expectedTimes);
  });
}

test('a rule gives nothing on another weekday', () => {
  assert.deepEqual(listOpenTimes({ ...UTC, rules: [createRule(0, '10:00-11:00')] }, MONDAY), []);
});

test('a range that is shorter than a slot gives nothing', () => {
  assert.deepEqual(listOpenTimes({ ...UTC, rules: [createRule(1, '10:00-10:19')] }, MONDAY), []);
});

test('a range can end at midnight', () => {
  const settings = { ...UTC, rules: [createRule(1, '23:20-24:00')] };
  assert.deepEqual(listOpenTimes(settings, MONDAY), ['23:20', '23:40']);
});

test('a rule keeps its wall-clock time across clock changes', () => {
  const settings = { ...NEW_YORK, rules: [createRule(0, '12:30-13:00')] };
  const times = ['2027-03-07', SPRING_FORWARD, FALL_BACK].flatMap((date) =>
    listOpenTimes(settings, date),
  );
  assert.deepEqual(times, ['17:30', '16:30', '17:30']);
});

test('a skipped hour gives no slot', () => {
  const settings = { ...NEW_YORK, rules: [createRule(0, '02:00-03:00')] };
  assert.deepEqual(listOpenTimes(settings, SPRING_FORWARD), []);
});

test('the slots on both sides of a skipped hour remain', () => {
  const settings = { ...NEW_YORK, rules: [createRule(0, '01:30-03:30')] };
  assert.deepEqual(listOpenTimes(settings, SPRING_FORWARD), ['06:30', '07:00']);
});

test('no slot runs through a skipped hour and past the end of its range', () => {
  const settings = { ...NEW_YORK, rules: [createRule(0, '01:45-02:15')] };
  assert.deepEqual(listOpenTimes(settings, SPRING_FORWARD), []);
});

test('a repeated hour gives only its first occurrence', () => {
  const settings = { ...NEW_YORK, rules: [createRule(0, '01:00-02:30')] };
  assert.deepEqual(listOpenTimes(settings, FALL_BACK), ['05:00', '05:30', '07:00']);
});

test('a clock change at midnight skips the first hour of the day', () => {
  const settings = {
    ...NEW_YORK,
    timeZone: 'America/Havana',
    rules: [createRule(0, '00:00-01:30')],
  };
  assert.deepEqual(listOpenTimes(settings, SPRING_FORWARD), ['05:00']);
});

test('a half-hour clock change skips only that half hour', () => {
  const settings = {
    ...NEW_YORK,
    timeZone: 'Australia/Lord_Howe',
    rules: [createRule(0, '02:00-03:00')],
  };
  assert.deepEqual(listOpenTimes(settings, '2027-10-03'), ['15:30']);
});

for (const [behaviour, overrides, expectedTimes] of [
  [
    'a block removes each slot that it overlaps, even partly',
    [createOverride('block', '10:19-10:21')],
    ['10:40'],
  ],
  [
    'a block leaves the slots that it only touches',
    [createOverride('block', '10:20-10:40')],
    ['10:00', '10:40'],
  ],
  [
    'an added range gives extra slots',
    [createOverride('add', '08:00-08:30')],
    ['08:00', '10:00', '10:20', '10:40'],
  ],
  [
    'an added range gives no slot that overlaps a weekly one',
    [createOverride('add', '10:30-11:30')],
    ['10:00', '10:20', '10:40', '11:10'],
  ],
  [
    'a block also removes added slots',
    [createOverride('add', '08:00-09:00'), createOverride('block', '00:00-24:00')],
    [],
  ],
  [
    'a blocked slot does not displace an added one',
    [createOverride('block', '10:00-10:50'), createOverride('add', '10:50-11:10')],
    ['10:50'],
  ],
]) {
  test(behaviour, () => {
    const settings = { ...UTC, rules: [createRule(1, '10:00-11:00')], overrides };
    assert.deepEqual(listOpenTimes(settings, MONDAY), expectedTimes);
  });
}

test("the 30 bookable dates start with today in the practitioner's zone", () => {
  const dates = listBookableDates(Date.parse('2027-01-31T19:00:00Z'), 'Asia/Kolkata');
  assert.deepEqual([dates.length, dates[0], dates.at(-1)], [30, '2027-02-01', '2027-03-02']);
});

test('a visit that spans two adjacent ranges is within the schedule', () => {
  const schedule = {
    rules: [createRule(1, '10:00-11:00'), createRule(1, '11:00-12:00')],
    overrides: [],
  };
  assert.equal(isWithinSchedule(schedule, MONDAY, createRange('10:50-11:10')), true);
  assert.equal(isWithinSchedule(schedule, MONDAY, createRange('11:50-12:10')), false);
});

const arbitraryDay = fc.constantFrom('2027-03-07', SPRING_FORWARD, FALL_BACK).chain((date) =>
  fc.record({
    date: fc.constant(date),
    timeZone: fc.constantFrom('America/New_York', 'America/Havana', 'Asia/Kathmandu'),
    slotMinutes: fc.constantFrom(15, 20, 30),
    rules: fc.array(
      arbitraryRange.map((range) => ({ ...range, weekday: 0 })),
      { maxLength: 2 },
    ),
    overrides: fc.array(
      fc
        .tuple(arbitraryRange, fc.constantFrom('add', 'block'))
        .map(([range, kind]) => ({ ...range, kind, date })),
      { maxLength: 4 },
    ),
  }),
);

test('no two slots overlap, whatever the schedule', () => {
  const property = fc.property(arbitraryDay, (day) => {
    const slots = generateSlots(day, day.date);
    return slots.slice(1).every((slot, index) => slots[index].endAt <= slot.startAt);
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});

test('no open slot starts or ends in blocked time, whatever the schedule', () => {
  const property = fc.property(arbitraryDay, (day) => {
    const blocks = day.overrides.filter(({ kind }) => kind === 'block');
    return generateSlots(day, day.date)
      .filter(({ state }) => state === 'open')
      .flatMap(({ startAt, endAt }) => [startAt, endAt - MINUTE_MS])
      .map((time) => getMinuteOfDay(toInstant(time, day.timeZone)))
      .every((minute) =>
        blocks.every(({ startMin, endMin }) => minute < startMin || minute >= endMin),
      );
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});
