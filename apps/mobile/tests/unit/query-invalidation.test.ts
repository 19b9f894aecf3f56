import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { invalidateOnChanges } from '@tuckleaf/state/query-invalidation';

const FETCH_DURATION_MS = 300;

/** Observes a slow query over `table.value`, which it reads when its fetch starts. */
function observeQuery() {
  const table = { value: 'old' };
  const queryFn = jest.fn(() => {
    const { value } = table;
    return new Promise((resolve) => setTimeout(() => resolve(value), FETCH_DURATION_MS));
  });
  const queryClient = new QueryClient();
  const subscribe = jest.fn();
  invalidateOnChanges(queryClient, { subscribe });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['rows'],
    queryFn,
    meta: { topics: ['stories'] },
  });
  observer.subscribe(jest.fn());

  function commitValue(value, topic = 'stories') {
    table.value = value;
    subscribe.mock.calls[0][0](new Set([topic]));
  }
  return { observer, queryFn, commitValue };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('repeats a fetch that was in flight during a commit', async () => {
  const { observer, commitValue } = observeQuery();

  commitValue('new');
  await jest.advanceTimersByTimeAsync(FETCH_DURATION_MS * 3);

  expect(observer.getCurrentResult().data).toBe('new');
});

it('ignores a commit of another topic', async () => {
  const { queryFn, commitValue } = observeQuery();

  commitValue('new', 'sessions');
  await jest.advanceTimersByTimeAsync(FETCH_DURATION_MS * 3);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches once for a burst of commits', async () => {
  const { queryFn, commitValue } = observeQuery();

  for (let index = 0; index < 50; index += 1) commitValue(index);
  await jest.advanceTimersByTimeAsync(FETCH_DURATION_MS * 5);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
