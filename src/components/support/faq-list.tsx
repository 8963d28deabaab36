import { searchFaqs } from '@loupe/domain/support/faq-search';
import type { Faq } from '@loupe/domain/support/schemas';
import { Fragment, useState } from 'react';

import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TextField } from '@/components/ui/text-field';
import { useFaqs } from '@/data/support';

import { FaqItem } from './faq-item';

const MAX_QUERY_LENGTH = 200;

export function FaqList() {
  const query = useFaqs();
  const [searchText, setSearchText] = useState('');
  return (
    <ScrollBody onRefresh={query.refetch}>
      <TextField
        label="Search questions"
        placeholder="Commission, no-show, offline…"
        inputMode="search"
        maxLength={MAX_QUERY_LENGTH}
        leading={<Icon name="search" color="secondaryText" />}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>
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
