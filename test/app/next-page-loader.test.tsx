import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';

import { NextPageLoader } from '@/components/ui/next-page-loader';
import { Text } from '@/components/ui/text';
import { createPagedQueryOptions } from '@/data/query-client';

function List({ queryClient, fetchPage }) {
  const query = useInfiniteQuery(createPagedQueryOptions(['list'], fetchPage), queryClient);
  return query.hasNextPage ? (
    <NextPageLoader query={query} />
  ) : (
    <Text>{query.data.join(', ')}</Text>
  );
}

test('Retry after a failed refetch replaces the stale page before it adds the next', async () => {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const stalePage = { items: ['stale'], nextCursor: 'next' };
  queryClient.setQueryData(['list'], { pages: [stalePage], pageParams: [null] });
  const fetchPage = jest
    .fn(async (cursor) =>
      cursor ? { items: ['older'], nextCursor: null } : { items: ['fresh'], nextCursor: 'next' },
    )
    .mockRejectedValueOnce(new Error('Bad gateway'));
  render(<List queryClient={queryClient} fetchPage={fetchPage} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/older/)).toHaveTextContent('fresh, older');
});
