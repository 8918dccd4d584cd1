import { useCommand } from '../queries/useCommand';
import { useServices } from './useServices';

interface LibraryRefresh {
  isRefreshing: boolean;
  refreshLibrary: () => void;
}

export function useLibraryRefresh(onStart?: () => void): LibraryRefresh {
  const { library } = useServices();
  const { isPending, mutate } = useCommand({
    mutationFn: () => library.fetchNewArticles(),
    onMutate: onStart,
  });
  return { isRefreshing: isPending, refreshLibrary: mutate };
}
