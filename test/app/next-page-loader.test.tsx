import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { NextPageLoader } from '@/components/ui/next-page-loader';
import { Text } from '@/components/ui/text';
import { createPagedQueryOptions } from '@/data/query-client';

const CACHED_PAGE = { items: ['cached'], nextCursor: 'next' };
const FRESH_PAGE = { items: ['fresh'], nextCursor: 'next' };
const OLDER_PAGE = { items: ['older'], nextCursor: null };

function ListScreen({ queryClient, fetchPage }) {
  const query = useInfiniteQuery(createPagedQueryOptions(['list'], fetchPage), queryClient);
  return <List query={query} />;
}

/** Like `PagedList`, it reaches its end without rendering the query's owner again. */
function List({ query }) {
  const { data, error, hasNextPage } = query;
  const [isAtEnd, setIsAtEnd] = useState(false);
  if (!isAtEnd) return <Button label="Scroll to the end" onPress={() => setIsAtEnd(true)} />;
  if (hasNextPage) return <NextPageLoader query={query} error={error} />;
  return <Text>{data.join(', ')}</Text>;
}

async function scrollToEndAfterRefetch(fetchPage) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  queryClient.setQueryData(['list'], { pages: [CACHED_PAGE], pageParams: [null] });
  render(<ListScreen queryClient={queryClient} fetchPage={fetchPage} />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await userEvent.press(screen.getByRole('button', { name: 'Scroll to the end' }));
}

test('the next page loads after a refetch that changed nothing', async () => {
  await scrollToEndAfterRefetch(async (cursor) => (cursor ? OLDER_PAGE : CACHED_PAGE));

  expect(await screen.findByText(/older/)).toHaveTextContent('cached, older');
});

test('Retry after a failed refetch replaces the stale page before it adds the next', async () => {
  const fetchPage = jest
    .fn(async (cursor) => (cursor ? OLDER_PAGE : FRESH_PAGE))
    .mockRejectedValueOnce(new Error('Bad gateway'));
  await scrollToEndAfterRefetch(fetchPage);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/older/)).toHaveTextContent('fresh, older');
});
