import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';

interface LibraryRefresh {
  isRefreshing: boolean;
  refreshLibrary: () => void;
}

export function useLibraryRefresh(onStart?: () => void): LibraryRefresh {
  const { library } = useServices();
  const { isPending, mutate } = useMutation({
    mutationFn: () => library.fetchNewArticles(),
    onMutate: onStart,
  });
  return { isRefreshing: isPending, refreshLibrary: mutate };
}
