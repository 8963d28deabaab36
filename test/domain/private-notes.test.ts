import { mergePrivateNotes } from '@loupe/domain/bookings/private-notes';
import assert from 'node:assert/strict';
import { test } from 'node:test';

test('an edit of the saved notes replaces them, even with nothing', () => {
  assert.equal(mergePrivateNotes('Old', { text: '', baseText: 'Old' }), '');
});

test('an edit that continues one whose reply was lost is not duplicated', () => {
  assert.equal(mergePrivateNotes('Patch', { text: 'Patch test', baseText: '' }), 'Patch test');
});

test('repeating an edit that was merged changes nothing', () => {
  const edit = { text: 'Phone', baseText: '' };

  assert.equal(mergePrivateNotes(mergePrivateNotes('Tablet', edit), edit), 'Tablet\n\nPhone');
});
