import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatDuration, formatRelativeDay, formatTimeRange } from '@loupe/domain/time/format';
import { createLocalTimeResolver, resolveLocalTime, toInstant } from '@loupe/domain/time/zone';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const INSTANT_CASES = [
  ['2027-01-07T19:00:00Z', 'Asia/Kolkata', '2027-01-08T00:30:00.000+05:30'],
  ['2027-01-07T19:00:00Z', 'America/St_Johns', '2027-01-07T15:30:00.000-03:30'],
  ['2027-03-14T06:59:00Z', 'America/New_York', '2027-03-14T01:59:00.000-05:00'],
  ['2027-03-14T07:00:00Z', 'America/New_York', '2027-03-14T03:00:00.000-04:00'],
];

for (const [utcTime, timeZone, expected] of INSTANT_CASES) {
  test(`${utcTime} in ${timeZone} is ${expected}`, () => {
    assert.equal(toInstant(Date.parse(utcTime), timeZone), expected);
  });
}

test('an instant parses back to its exact millisecond', () => {
  const property = fc.property(
    fc.date({ min: new Date('2000-01-01'), max: new Date('2200-01-01'), noInvalidDate: true }),
    fc.constantFrom('UTC', 'Asia/Kathmandu', 'America/St_Johns', 'Pacific/Kiritimati'),
    (date, timeZone) => Date.parse(toInstant(date.getTime(), timeZone)) === date.getTime(),
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});

const DATES_NEAR_CLOCK_CHANGES = {
  'America/New_York': ['2027-03-13', '2027-03-14', '2027-03-15', '2027-11-07'],
  'America/Havana': ['2027-03-13', '2027-03-14', '2027-11-06', '2027-11-07'],
  'America/Santiago': ['2027-04-03', '2027-04-04'],
};

for (const [timeZone, dates] of Object.entries(DATES_NEAR_CLOCK_CHANGES)) {
  test(`a date's resolver agrees with resolveLocalTime near clock changes in ${timeZone}`, () => {
    const minutes = Array.from({ length: 48 }, (_, index) => index * 30);
    for (const date of dates) {
      const expected = minutes.map((minute) => resolveLocalTime(date, minute, timeZone));
      assert.deepEqual(minutes.map(createLocalTimeResolver(date, timeZone)), expected);
    }
  });
}

const RELATIVE_DAYS = {
  '2027-01-01': 'Today',
  '2027-01-02': 'Tomorrow',
  '2026-12-31': 'Yesterday',
  '2027-01-09': 'Sat 9 Jan',
  '2026-12-12': '12 Dec 2026',
};

for (const [date, expected] of Object.entries(RELATIVE_DAYS)) {
  test(`on 1 January 2027, ${date} reads "${expected}"`, () => {
    assert.equal(formatRelativeDay(date, '2027-01-01'), expected);
  });
}

test('a time range within one half of the day names that half once', () => {
  assert.equal(
    formatTimeRange('2027-01-07T18:20:00+05:30', '2027-01-07T18:40:00+05:30'),
    '6:20–6:40 pm',
  );
});

test('a time range across noon names both halves', () => {
  assert.equal(
    formatTimeRange('2027-01-07T11:50:00+05:30', '2027-01-07T12:10:00+05:30'),
    '11:50 am–12:10 pm',
  );
});

test('a duration rounds up to the minute', () => {
  assert.equal(formatDuration(84 * MINUTE_MS + 1), '1 h 25 min');
});
