import { applyRewrite, findNotationIssues } from '@loupe/domain/prescriptions/notation';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

function listRewrittenTexts(text: string) {
  return findNotationIssues(text).flatMap((issue) =>
    issue.rewrites.map((rewrite) => applyRewrite(text, issue, rewrite)),
  );
}

const EXPECTED_REWRITES = {
  '.5 mg': ['0.5 mg'],
  '.025%': ['0.025%'],
  '1.0 mg': ['1 mg'],
  '10.0mg': ['10mg'],
  '2.50 mL': ['2.5 mL'],
  '1.0': ['1'],
  '10U': ['10 units'],
  '60,000 IU': ['60,000 international units'],
  '1 tablet QD': ['1 tablet once a day'],
  'q.d. after food': ['once a day after food'],
  'Q.O.D.': ['every other day'],
  qhs: ['every night at bedtime'],
  '5cc': ['5 mL'],
  '50 \u00b5g': ['50 mcg'],
  '50\u03bcg/g': ['50 mcg/g'],
  OD: ['once a day', 'in the right eye'],
  'Apply hs.': ['Apply at bedtime.', 'Apply half-strength.'],
  'Tab.5 mg': ['Tab 0.5 mg', 'Tab 5 mg'],
  '60.000 units': ['60 units', '60,000 units'],
};

for (const [text, expected] of Object.entries(EXPECTED_REWRITES)) {
  test(`"${text}" can be rewritten as ${expected.join(' or ')}`, () => {
    assert.deepEqual(listRewrittenTexts(text), expected);
  });
}

test('safe notation, times and ordinary words are left alone', () => {
  const texts = [
    '0.05%',
    '10 mg',
    '1.05 mg',
    '½ tablet',
    'at 8.30 pm',
    'from 10.10.2027',
    '3 months',
    'Use with food',
    'under occlusion',
    'drug',
    'UV light',
    'made in the U.S.',
    'مرتين يوميا',
  ];

  assert.deepEqual(texts.flatMap(findNotationIssues), []);
});

test('the first rewrite of a decimal keeps its value', () => {
  const decimal = fc.stringMatching(/^([1-9]\d{0,2}|0)?\.\d{1,4}$/);
  const property = fc.property(decimal, (number) => {
    const [rewritten = number] = listRewrittenTexts(`${number} mg`);
    assert.equal(parseFloat(rewritten), Number(number));
    assert.deepEqual(findNotationIssues(rewritten), []);
  });
  fc.assert(property, { seed: 1 });
});
