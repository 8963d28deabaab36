import { formatElapsedTime } from '@loupe/domain/calls/format';
import assert from 'node:assert/strict';
import { test } from 'node:test';

for (const [durationMs, expected] of [
  [-500, '00:00'],
  [59_999, '00:59'],
  [247_000, '04:07'],
  [3_661_000, '61:01'],
]) {
  test(`an elapsed time of ${durationMs} ms reads ${expected}`, () => {
    assert.equal(formatElapsedTime(durationMs), expected);
  });
}
