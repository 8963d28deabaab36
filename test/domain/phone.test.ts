import { parseCodeInput } from '@loupe/domain/auth/code-input';
import { normalizePhone } from '@loupe/domain/auth/phone';
import { codeSchema } from '@loupe/domain/auth/schemas';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const SPELLINGS = [
  '9876543210',
  '098765 43210',
  '+91 98765-43210',
  '+91 0 9876543210',
  '(+91) 98765.43210',
  '0091 98765 43210',
  '91 98765 43210',
  '९८७६५ ४३२१०',
  '＋９１９８７６５４３２１０',
  '\u202a+91\u00a098765\u201143210\u202c',
];

for (const spelling of SPELLINGS) {
  test(`${spelling} is the Indian number +919876543210`, () => {
    assert.equal(normalizePhone(spelling, '+91'), '+919876543210');
  });
}

test('a national number that starts with the country code keeps those digits', () => {
  assert.equal(normalizePhone('9198765432', '+91'), '+919198765432');
});

test('an international prefix overrides the country code field', () => {
  assert.equal(normalizePhone('+44 7400 123456', '+91'), '+447400123456');
});

test('the country code may be typed without its plus sign', () => {
  assert.equal(normalizePhone('07400 123456', ' 44 '), '+447400123456');
});

for (const text of ['', '98765', '98765432101234', 'call 9876543210']) {
  test(`"${text}" is not a phone number`, () => {
    assert.equal(normalizePhone(text, '+91'), null);
  });
}

test('a code keeps its leading zeros, in any script and with spaces', () => {
  assert.equal(codeSchema.parse(' ٠٠٤ ٢١٧ '), '004217');
});

for (const [previousCode, text, expectedCode] of [
  ['00', '004', '004'],
  ['004', '00', '00'],
  ['00421', '004217', '004217'],
  ['', '004 217', '004217'],
  ['00', '00004217', '004217'],
  ['00', '004217', '004217'],
  ['111111', '111111004217', '004217'],
  ['', '[7:12 pm] 004217 is your code. It works for 5 minutes.', '004217'],
]) {
  test(`the code input turns "${text}" after "${previousCode}" into ${expectedCode}`, () => {
    assert.equal(parseCodeInput(text, previousCode), expectedCode);
  });
}
