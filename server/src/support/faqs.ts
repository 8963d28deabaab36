import type { Page, PageQuery } from '@loupe/domain/api/page';
import type { Faq } from '@loupe/domain/support/schemas';

import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';
import { buildFaqTopics } from './faq-text';

export function listFaqs({ config }: Context, query: PageQuery): Page<Faq> {
  const { cursorValue } = getPageParams(query, 'ascending');
  const faqs = Object.entries(buildFaqTopics(config))
    .flatMap(([topic, entries]) => entries.map((entry) => ({ ...entry, topic })))
    .map((entry, index) => ({ ...entry, id: `faq-${index + 1}`, order: index + 1 }))
    .filter(({ order }) => order > cursorValue);
  return buildPage(
    faqs,
    query,
    (faq) => [faq.order, faq.id],
    (faq) => faq,
  );
}
