import { useNavigation } from '@react-navigation/native';
import type { PagedQuery } from './usePagedQuery';

/** Returns a list's `onEndReached` handler. */
export function useNextPageLoader(query: PagedQuery<unknown>): () => void {
  const navigation = useNavigation();
  return () => {
    // On a hidden screen the list measures zero height and reaches its end after every page.
    if (!navigation.isFocused()) return;
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
}
