import { useNavigation } from '@react-navigation/native';
import type { PagedQuery } from '../queries/usePagedQuery';

/** Returns a list's `onEndReached` handler. */
export function useNextPageLoader(query: PagedQuery<unknown>): () => Promise<void> {
  const navigation = useNavigation();
  return async () => {
    // On a hidden screen the list measures zero height and reaches its end after every page.
    if (!navigation.isFocused()) return;
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Cancelling a running refetch would leave stale rows. With `cancelRefetch: false`,
    // `fetchNextPage` awaits that refetch and loads no page, so it may need a second call.
    const { data } = await query.fetchNextPage({ cancelRefetch: false });
    if (data?.length === query.data?.length) await query.fetchNextPage({ cancelRefetch: false });
  };
}
