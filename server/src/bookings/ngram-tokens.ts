// Turns a substring search into exact FTS5 tokens. Each token starts with a partition number, so
// that a query reads only one practitioner's postings. FTS5's own trigram tokenizer can do neither
// that nor find a term of one or two characters.
import { isFinalStatus } from '@loupe/domain/bookings/lifecycle';
import { type BookingStatus, bookingStatusSchema } from '@loupe/domain/bookings/schemas';

// Every status is longer than this, so its token never equals that of an n-gram.
const MAX_NGRAM_LENGTH = 5;
// Bounds the time that one document takes. A longer text is a candidate in every search instead.
const MAX_TEXT_LENGTH = 5000;
const WILDCARD_NGRAM = '';
// The tokenizer would split at these, and the query parser would read them as syntax.
const ASCII_SYMBOLS = /[^ \w\P{ASCII}]/gu;

export type SearchEntry = { searchText: string; status: BookingStatus };
export type SearchFilter = { terms: string[]; statuses: BookingStatus[] };

export function buildNgramDocument(partitionNumber: number, entries: SearchEntry[]): string {
  const text = entries.map(({ searchText }) => searchText).join(' ');
  const ngrams = text.length > MAX_TEXT_LENGTH ? [WILDCARD_NGRAM] : listNgrams(text);
  // An open booking has every status, so that a transition never has to update the index.
  const statuses = entries.flatMap(({ status }) =>
    isFinalStatus(status) ? status : bookingStatusSchema.options,
  );
  return joinTokens(partitionNumber, [...ngrams, ...statuses], ' ');
}

/** Matches every document that has an entry which passes the filter, and can match others too. */
export function buildNgramQuery(partitionNumber: number, { terms, statuses }: SearchFilter) {
  const hasEveryTerm = joinTokens(partitionNumber, terms.flatMap(splitTerm), ' AND ');
  const mayHaveTerms = `${hasEveryTerm} OR ${joinTokens(partitionNumber, [WILDCARD_NGRAM], '')}`;
  // Most bookings are completed, so that token would cost more than it saves.
  if (statuses.includes('completed')) return mayHaveTerms;
  return `(${mayHaveTerms}) AND (${joinTokens(partitionNumber, statuses, ' OR ')})`;
}

/** Every substring of each word, up to `MAX_NGRAM_LENGTH`. */
function listNgrams(text: string): Set<string> {
  const ngrams = new Set<string>();
  for (const word of text.split(' ')) {
    for (let start = 0; start < word.length; start += 1) {
      for (let length = 1; length <= MAX_NGRAM_LENGTH; length += 1) {
        ngrams.add(word.slice(start, start + length));
      }
    }
  }
  return ngrams;
}

/** The fewest n-grams that cover `term`. The last overlaps, because a longer one is rarer. */
function splitTerm(term: string): string[] {
  const ngrams: string[] = [];
  for (let end = MAX_NGRAM_LENGTH; end < term.length; end += MAX_NGRAM_LENGTH) {
    ngrams.push(term.slice(end - MAX_NGRAM_LENGTH, end));
  }
  return [...ngrams, term.slice(-MAX_NGRAM_LENGTH)];
}

function joinTokens(partitionNumber: number, values: string[], separator: string): string {
  const tokens = values.map((value) => `${partitionNumber}_${value}`);
  return tokens.join(separator).replace(ASCII_SYMBOLS, '_');
}
