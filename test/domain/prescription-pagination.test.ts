import { estimateLineCount, splitText } from '@loupe/domain/prescriptions/document/pagination';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const LINE_WIDTH_EM = 10;
const MAX_LINE_COUNT = 3;
const TEXT = fc.string({
  unit: fc.constantFrom('a', 'W', ' ', '\n', 'कि', 'م', '🙂'),
  size: 'medium',
});

function assertForAnyText(assertion: (parts: string[], text: string) => void) {
  const property = fc.property(TEXT, (text) =>
    assertion(splitText(text, LINE_WIDTH_EM, MAX_LINE_COUNT), text),
  );
  fc.assert(property, { seed: 1 });
}

test('splitting a text loses only white space', () => {
  assertForAnyText((parts, text) =>
    assert.equal(parts.join('').replace(/\s/g, ''), text.replace(/\s/g, '')),
  );
});

test('no part of a split text exceeds the line limit', () => {
  assertForAnyText((parts) =>
    assert.ok(parts.every((part) => estimateLineCount([part], LINE_WIDTH_EM) <= MAX_LINE_COUNT)),
  );
});

test('a split never falls inside a number', () => {
  const parts = splitText('0.025% '.repeat(30), LINE_WIDTH_EM, MAX_LINE_COUNT);

  assert.deepEqual(
    parts.flatMap((part) => part.split(' ')),
    Array(30).fill('0.025%'),
  );
});
