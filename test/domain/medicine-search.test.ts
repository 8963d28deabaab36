import { formatProduct } from '@loupe/domain/prescriptions/medicine-line';
import { findNotationIssues } from '@loupe/domain/prescriptions/notation';
import { MEDICINES } from '@loupe/domain/prescriptions/vocabulary/medicines';
import {
  buildSearchIndex,
  buildVocabularyIndex,
  searchProducts,
} from '@loupe/domain/prescriptions/vocabulary/search';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const vocabularyIndex = buildVocabularyIndex();

function searchVocabulary(query: string) {
  return searchProducts(vocabularyIndex, query).map(formatProduct);
}

test('the vocabulary has about 250 medicines, and no name twice', () => {
  const names = MEDICINES.flatMap((medicine) => medicine.names.map((name) => name.toLowerCase()));

  assert.ok(MEDICINES.length >= 250);
  assert.equal(new Set(names).size, names.length);
});

test('the vocabulary uses no error-prone notation', () => {
  assert.deepEqual(searchVocabulary('').flatMap(findNotationIssues), []);
});

test('a US name finds the international name', () => {
  assert.equal(searchVocabulary('cyclosporine')[0], 'Ciclosporin 25 mg capsule');
});

test('a US name finds a past line too', () => {
  const line = { name: 'Aciclovir', strength: '400 mg', form: 'tablet' };

  assert.deepEqual(searchProducts(buildSearchIndex([line]), 'acyclo'), [line]);
});

test('word order, case, accents and spacing do not matter', () => {
  for (const query of ['doxy 100 mg cap', ' CAP  100mg Dóxy']) {
    assert.deepEqual(searchVocabulary(query), ['Doxycycline 100 mg capsule']);
  }
});

test('a medicine comes before the combinations that hold it, and never finds a longer name', () => {
  const results = searchVocabulary('tretinoin');

  assert.equal(results[0], 'Tretinoin 0.025% cream');
  assert.ok(results.includes('Clindamycin + tretinoin 1.2% + 0.025% gel'));
  assert.ok(!results.some((result) => result.startsWith('Isotretinoin')));
});
