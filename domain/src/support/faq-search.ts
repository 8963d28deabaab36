import { normalizeSearchText, splitSearchTerms } from '../text/search';
import type { Faq } from './schemas';

// People type whole questions, and these words say nothing about the topic.
const STOP_WORDS = new Set(
  (
    "a am an are can can't cannot did do does don't for get how i in is isn't it me my not of on " +
    'the to was what when where which who why will with'
  ).split(' '),
);
const EDGE_PUNCTUATION = /^\p{P}+|\p{P}+$/gu;
const INFLECTED_WORD = /^(.{3,}?)(als?|ing|ed|s)$/;

/** The FAQs that contain every word of `query`. Those whose question alone does come first. */
export function searchFaqs(faqs: Faq[], query: string): Faq[] {
  const stems = splitSearchTerms(query)
    .map((term) => term.replace(EDGE_PUNCTUATION, ''))
    .filter((term) => !STOP_WORDS.has(term))
    .map((term) => term.replace(INFLECTED_WORD, '$1'));

  function containsStems(...texts: string[]): boolean {
    const searchText = normalizeSearchText(texts.join(' '));
    return stems.every((stem) => searchText.includes(stem));
  }

  const matches = faqs.filter((faq) =>
    containsStems(faq.topic, faq.question, faq.answer, faq.keywords),
  );
  return [
    ...matches.filter((faq) => containsStems(faq.question)),
    ...matches.filter((faq) => !containsStems(faq.question)),
  ];
}
