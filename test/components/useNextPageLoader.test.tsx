import { NavigationContainer } from '@react-navigation/native';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { useNextPageLoader } from '../../src/hooks/useNextPageLoader';

test('loads the next page without cancelling a reload in progress', async () => {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['articles'],
    queryFn: jest.fn().mockResolvedValueOnce('outdated').mockResolvedValue('current'),
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
    select: ({ pages }) => pages,
    gcTime: Infinity,
  });
  const query = await observer.refetch();
  const { result } = renderHook(() => useNextPageLoader(query), { wrapper: NavigationContainer });
  void query.refetch();

  await result.current();

  expect(observer.getCurrentResult().data).toEqual(['current', 'current']);
});
