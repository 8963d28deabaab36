import { normalizeDigits } from './digits';

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, the Arabic tatweel and the
// Devanagari nukta. Indic vowel signs are letters to a reader, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u093c\u0640]/g;

// Letters that people type as their plain forms, but that Unicode does not decompose.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Folds case, accents, width and spacing. Apply it to both the query and the searched text. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßæœøđłıς’]/g, (character) => PLAIN_FORMS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** A text matches a query when it contains every one of these terms. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[ ,;]+/)
    .filter(Boolean);
}
