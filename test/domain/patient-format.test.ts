import { formatPatient, formatShortName } from '@loupe/domain/patients/format';
import assert from 'node:assert/strict';
import { test } from 'node:test';

test('a right-to-left name is enclosed in left-to-right marks', () => {
  const patient = { firstName: 'علي', age: 45, sex: 'male' };

  assert.equal(formatPatient(patient), '\u200eعلي\u200e, 45, male');
});

test('only a name of over 12 characters is truncated', () => {
  const patients = [{ firstName: 'Maria de los Ángeles' }, { firstName: 'Meera' }];

  assert.deepEqual(patients.map(formatShortName), ['Maria de los…', 'Meera']);
});
