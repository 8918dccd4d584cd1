import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { feeds } from '../../src/database/schema';
import { reloadQueries } from '../../src/queries/reloadQueries';

/** Starts a query on `feeds` whose first result is outdated. */
function startQuery() {
  const client = new QueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('outdated').mockResolvedValue('current');
  const observer = new QueryObserver(client, {
    queryKey: ['feeds'],
    queryFn,
    meta: { tables: [feeds] },
  });
  observer.subscribe(jest.fn());
  return { client, queryFn };
}

test('reloads a query whose first load overlapped the write', async () => {
  const { client } = startQuery();

  await reloadQueries(client, ['feeds']);

  expect(client.getQueryData(['feeds'])).toBe('current');
});

test('does not reload a query that reads other tables', async () => {
  const { client, queryFn } = startQuery();

  await reloadQueries(client, ['tags']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
