import { formatGreeting } from '@loupe/domain/text/greeting';
import { html } from '@loupe/domain/text/html';
import { normalizeSearchText } from '@loupe/domain/text/search';
import assert from 'node:assert/strict';
import { test } from 'node:test';

test('html escapes interpolated text', () => {
  assert.equal(
    html`<p>${'<pea size & "thin"'}</p>`.markup,
    '<p>&lt;pea size &amp; &quot;thin&quot;</p>',
  );
});

test('html does not escape nested markup again', () => {
  const words = ['a&b', 'c'].map((word) => html`<b>${word}</b>`);

  assert.equal(html`<p>${words}</p>`.markup, '<p><b>a&amp;b</b><b>c</b></p>');
});

test('html renders zero but omits false and null', () => {
  assert.equal(html`${0}${false}${null}`.markup, '0');
});

const EQUIVALENT_SEARCH_TEXTS = [
  ['  JOSÉ  Núñez ', 'jose nunez'],
  ['İpek Işık', 'ipek isik'],
  ['Straße', 'STRASSE'],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['مُحَمَّد', 'محمد'],
  ['ज़ोया', 'जोया'],
];

for (const [stored, typed] of EQUIVALENT_SEARCH_TEXTS) {
  test(`search treats "${stored}" as "${typed}"`, () => {
    assert.equal(normalizeSearchText(stored), normalizeSearchText(typed));
  });
}

test('search distinguishes Devanagari vowel signs', () => {
  assert.notEqual(normalizeSearchText('मीरा'), normalizeSearchText('मोर'));
});

test('the greeting shortens a name as people write it', () => {
  const names = ['Dr Nandini Rao', 'Dr.Anil Kumar K.', 'Dr Sara Lee, MD', 'Drew Patel', ''];

  assert.deepEqual(
    names.map((name) => formatGreeting(name, 18 * 60)),
    [
      'Good evening, Dr\u00a0Rao',
      'Good evening, Dr\u00a0Kumar',
      'Good evening, Dr\u00a0Lee',
      'Good evening, Drew',
      'Good evening',
    ],
  );
});
