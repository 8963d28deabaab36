import { searchFaqs } from '@loupe/domain/support/faq-search';
import type { Faq } from '@loupe/domain/support/schemas';
import { Fragment, useState } from 'react';

import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SearchField } from '@/components/ui/search-field';
import { useFaqs } from '@/data/support';

import { FaqItem } from './faq-item';

const MAX_SEARCH_LENGTH = 200;

export function FaqList() {
  const query = useFaqs();
  const [searchText, setSearchText] = useState('');
  return (
    <ScrollBody onRefresh={query.refetch}>
      <SearchField
        label="Search questions"
        placeholder="Commission, no-show…"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={['text', 'text']}>
        {(faqs) => <FaqTopics faqs={searchFaqs(faqs, searchText)} />}
      </QueryView>
    </ScrollBody>
  );
}

function FaqTopics({ faqs }: { faqs: Faq[] }) {
  if (faqs.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No answers found"
        message="Try fewer or different words, or contact support."
      />
    );
  }
  const topics = [...new Set(faqs.map((faq) => faq.topic))];
  return topics.map((topic) => (
    <Fragment key={topic}>
      <Heading title={topic} />
      <ListCard>
        {faqs
          .filter((faq) => faq.topic === topic)
          .map((faq) => (
            <FaqItem key={faq.id} faq={faq} />
          ))}
      </ListCard>
    </Fragment>
  ));
}
