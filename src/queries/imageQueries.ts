import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ArticleImage } from '../articles/blocks';
import { useAllServices } from './servicesContext';

/** Loads the URIs to try for `image`, starting with the copy that is saved for `articleId`. */
export function useImageUrisQuery(
  image: ArticleImage,
  articleId: number | undefined,
): UseQueryResult<string[]> {
  const { articles } = useAllServices();
  return useQuery({
    queryKey: ['imageUris', articleId, image.url, image.imageId],
    queryFn: () => articles.listImageUris(image, articleId),
  });
}
