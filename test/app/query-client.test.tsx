import { MINUTE_MS } from '@loupe/domain/time/durations';
import { QueryObserver } from '@tanstack/react-query';

import { RequestError } from '@/api/errors';
import { createQueryClient, refreshQueries } from '@/data/query-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryFn, queryClient = createQueryClient(jest.fn())) {
  const observer = new QueryObserver(queryClient, { queryKey: ['test'], queryFn });
  observer.subscribe(jest.fn());
  return observer;
}

test('a query that has used up its retries is fetched again later', async () => {
  const queryFn = jest.fn().mockRejectedValue(new RequestError(502));
  const observer = observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  queryFn.mockResolvedValue('balance');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(observer.getCurrentResult().data).toBe('balance');
});

test('a refused query is not fetched again', async () => {
  const refusal = { code: 'not_found', message: 'Not found.' };
  const queryFn = jest.fn().mockRejectedValue(new RequestError(404, refusal));
  observeQuery(queryFn);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a prefetch that was in flight during a change is fetched again for its screen', async () => {
  const queryClient = createQueryClient(jest.fn());
  const slowReply = new Promise((resolve) => setTimeout(resolve, 100, 'old balance'));
  const queryFn = jest.fn().mockReturnValueOnce(slowReply).mockResolvedValue('new balance');
  void queryClient.prefetchQuery({ queryKey: ['test'], queryFn });

  void refreshQueries(queryClient);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const observer = observeQuery(queryFn, queryClient);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(observer.getCurrentResult().data).toBe('new balance');
});
