import {
  createProfileFormSchema,
  getEditedFields,
  toProfileFormValues,
} from '@loupe/domain/profile/form';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PROFILE } from '../support/practitioners';

const IMAGES = { photoUrl: null, signatureUrl: null };
const VALUES = toProfileFormValues({ ...PROFILE, ...IMAGES, currency: 'INR', clinicAddress: null });

function parseForm(fields) {
  return createProfileFormSchema('INR', '2027-01-11').safeParse({ ...VALUES, ...fields });
}

function listIssues(fields) {
  return (
    parseForm(fields).error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? []
  );
}

const createQualifications = (year) => [{ ...VALUES.qualifications[0], year }];

test('an unedited form parses to the saved profile', () => {
  assert.deepEqual(parseForm({}).data, { ...PROFILE, ...IMAGES, clinicAddress: '' });
});

for (const text of ['12', ' 12 ', '012', '१२', '١٢', '12+', '12 years', '12 Yrs.', '12.0']) {
  test(`experience typed as "${text}" is 12`, () => {
    assert.equal(parseForm({ experienceYears: text }).data.experienceYears, 12);
  });
}

for (const text of ['', '1.5', '-3', '1e1', '10-12', '6 months']) {
  test(`experience typed as "${text}" is refused`, () => {
    assert.deepEqual(listIssues({ experienceYears: text }), [
      ['experienceYears', 'Enter your experience in whole years.'],
    ]);
  });
}

test('the fee is parsed to minor units', () => {
  assert.equal(parseForm({ feeMinor: '₹ 1,255.50' }).data.feeMinor, 125_550);
});

test('a fee of 0 is refused', () => {
  assert.deepEqual(listIssues({ feeMinor: '0' }), [['feeMinor', 'The fee must be more than 0.']]);
});

for (const [year, expectedMessage] of [
  ['1949', 'Enter a year from 1950 onwards.'],
  ['1950', undefined],
  ['2027', undefined],
  ['2028', 'Enter a year no later than 2027.'],
]) {
  test(`the year ${year} is ${expectedMessage ? 'refused' : 'accepted'}`, () => {
    const expectedIssues = expectedMessage ? [['qualifications.0.year', expectedMessage]] : [];
    assert.deepEqual(listIssues({ qualifications: createQualifications(year) }), expectedIssues);
  });
}

test('languages are split on any usual separator, without duplicates', () => {
  const { data } = parseForm({ languages: 'English, hindi ;Mandarin and اردو، ENGLISH,' });
  assert.deepEqual(data.languages, ['English', 'hindi', 'Mandarin', 'اردو']);
});

test('a language that is too long is reported on the languages field', () => {
  assert.deepEqual(listIssues({ languages: `English, ${'x'.repeat(41)}` }), [
    ['languages', 'Use at most 40 characters.'],
  ]);
});

test('only the fields that differ count as edits', () => {
  assert.deepEqual(getEditedFields({ ...structuredClone(VALUES), bio: '' }, VALUES), { bio: '' });
});
