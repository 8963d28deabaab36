import { findCandidate, findDescription } from '@loupe/domain/calls/signal';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const description = { type: 'answer', sdp: 'v=0' } as const;
const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

test('a description is read whether it is wrapped or bare', () => {
  assert.deepEqual([{ description }, description].map(findDescription), [description, description]);
});

test('a candidate is read whether it is wrapped or bare', () => {
  assert.deepEqual([{ candidate }, candidate].map(findCandidate), [candidate, candidate]);
});

test('the end of the candidates holds nothing to apply', () => {
  const signal = { candidate: null };

  assert.deepEqual([findDescription(signal), findCandidate(signal)], [undefined, undefined]);
});
