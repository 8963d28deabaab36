import { MINUTE_MS } from '@loupe/domain/time/durations';
import { QueryObserver } from '@tanstack/react-query';

import { RequestError } from '@/api/errors';
import { createQueryClient } from '@/data/query-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryFn) {
  const observer = new QueryObserver(createQueryClient(jest.fn()), { queryKey: ['test'], queryFn });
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
