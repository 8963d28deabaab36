import {
  addTreatment,
  BLANK_CONTENT,
  BLANK_LINE,
  checkContentLimits,
  moveLine,
  parseDurationDays,
} from '@loupe/domain/prescriptions/editing';
import { listDuplicateWarnings, listLineWarnings } from '@loupe/domain/prescriptions/line-warnings';
import { listDirections } from '@loupe/domain/prescriptions/medicine-line';
import { addWeekday, isWeekdayMissing } from '@loupe/domain/prescriptions/weekdays';
import assert from 'node:assert/strict';
import { test } from 'node:test';

function createLine(fields = {}) {
  return {
    ...BLANK_LINE,
    name: 'Urea',
    dose: 'Thin layer',
    frequency: 'at night',
    durationDays: 5,
    ...fields,
  };
}

function readLine(fields: object) {
  return listDirections(createLine(fields)).join(' | ');
}

test('a line reads back with its site, instructions and quantity', () => {
  assert.equal(
    readLine({ site: 'both hands', instructions: 'After washing', quantity: '30 g' }),
    'Thin layer to both hands, at night for 5 days. | After washing | Quantity: 30 g',
  );
});

test('a site that has its own preposition gets no second one', () => {
  assert.equal(readLine({ site: 'on the face' }), 'Thin layer on the face, at night for 5 days.');
});

test('a taper reads back step by step', () => {
  const furtherSteps = [{ dose: '½ tablet', frequency: 'at night', durationDays: 1 }];

  assert.equal(
    readLine({ dose: '2 tablets', furtherSteps }),
    '2 tablets at night for 5 days,\nthen ½ tablet at night for 1 day.',
  );
});

test('a number in the dose never runs into a number in the frequency', () => {
  assert.equal(readLine({ dose: '1', frequency: '2 times a day' }), '1, 2 times a day for 5 days.');
  assert.equal(readLine({ dose: '१', frequency: '२ बार' }), '१, २ बार for 5 days.');
});

test('right-to-left text is isolated from the rest of the sentence', () => {
  assert.equal(
    readLine({ frequency: 'مرتين يوميا' }),
    'Thin layer \u2068مرتين يوميا\u2069 for 5 days.',
  );
});

test('a duration is read as people type it', () => {
  for (const text of ['14', ' 14 ', '14 Days', '14d', '१४', '١٤']) {
    assert.equal(parseDurationDays(text).durationDays, 14, text);
  }
});

test('a duration that is not a whole number of days from 1 to 365 gets an error', () => {
  for (const text of ['1.5', '1,5', '1 5', '0', '366', '-3', '1e2', '2 weeks']) {
    const error = 'Enter a whole number of days from 1 to 365.';
    assert.deepEqual(parseDurationDays(text), { durationDays: null, error }, text);
  }
});

test('a template is added to what is typed, and overwrites nothing', () => {
  const content = {
    ...BLANK_CONTENT,
    diagnosis: 'Acne',
    advice: 'Do not use soap',
    medicines: [createLine()],
  };
  const otherLine = createLine({ durationDays: 30 });
  const template = {
    ...BLANK_CONTENT,
    diagnosis: 'Eczema',
    advice: 'Use soap',
    medicines: [otherLine],
  };

  assert.deepEqual(addTreatment(content, template), {
    ...content,
    diagnosis: 'Acne; Eczema',
    advice: 'Do not use soap\nUse soap',
    medicines: [createLine(), otherLine],
  });
});

test('adding a template twice adds nothing the second time', () => {
  const template = {
    ...BLANK_CONTENT,
    diagnosis: 'Acne',
    advice: 'One\nTwo',
    medicines: [createLine()],
  };
  const content = addTreatment(BLANK_CONTENT, template);

  assert.deepEqual(addTreatment(content, template), content);
});

test("a repeat leaves out the earlier visit's notes, date and correction", () => {
  const previous = {
    ...BLANK_CONTENT,
    notes: 'Pregnant',
    followUpDate: '2026-01-01',
    replacesId: 'a',
  };

  assert.deepEqual(addTreatment(BLANK_CONTENT, previous), BLANK_CONTENT);
});

test('a line moves up and down', () => {
  assert.deepEqual(moveLine(['a', 'b', 'c'], 2, 1), ['a', 'c', 'b']);
  assert.deepEqual(moveLine(['a', 'b', 'c'], 0, 1), ['b', 'a', 'c']);
});

test('a medicine listed twice is found under its other name and case', () => {
  const lines = ['Aciclovir', 'Urea', ' ACYCLOVIR', '', ''].map((name) => createLine({ name }));

  assert.deepEqual(listDuplicateWarnings(lines).map(Boolean), [true, false, true, false, false]);
});

test("a line's warnings cover its blanks, weekday and notation", () => {
  const line = createLine({ strength: '.5 mg', frequency: 'weekly', durationDays: null });

  assert.deepEqual(listLineWarnings(line), [
    'Needs number of days, weekday',
    '“.5” can be misread',
  ]);
});

test('only a weekly frequency without a weekday is missing one', () => {
  const missing = ['Weekly', 'once a week', '1x/wk', 'every other week', 'once weekly if needed'];
  const others = ['weekly on Mondays', 'once a week (Sat)', 'twice a day', 'daily for a week'];

  assert.deepEqual([...missing, ...others].filter(isWeekdayMissing), missing);
});

test('a frequency that no fixed weekdays fit asks for none', () => {
  const frequencies = [
    '2-3 times a week',
    'once or twice a week',
    '5 days a week',
    'up to twice a week',
    'daily, less each week',
  ];

  assert.deepEqual(frequencies.filter(isWeekdayMissing), []);
});

test('choosing a weekday keeps the typed frequency', () => {
  assert.equal(addWeekday('every other week ', 'Friday'), 'every other week on Friday');
});

test('a twice-weekly frequency asks for two weekdays', () => {
  const frequency = addWeekday(addWeekday('twice a week', 'Monday'), 'Thursday');

  assert.equal(frequency, 'twice a week on Monday and Thursday');
  assert.equal(isWeekdayMissing(frequency), false);
});

test('text past its limit is reported with its medicine', () => {
  const medicines = [createLine(), createLine({ instructions: 'a'.repeat(1001) })];

  const { message } = checkContentLimits({ ...BLANK_CONTENT, medicines });

  assert.equal(message, 'Medicine 2: Use at most 1000 characters.');
});
