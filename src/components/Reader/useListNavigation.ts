import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect } from 'react';
import type {
  AdjacentArticles,
  ArticleDetail,
  ArticleListDefinition,
} from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useAdjacentArticlesQuery } from '../../queries/articleQueries';
import type { MenuItem } from '../OverflowMenu';

export interface ListNavigation extends AdjacentArticles {
  /** Go to the previous and to the next article. */
  actions: [MenuItem, MenuItem];
}

/** Finds the neighbours of `article` in `list`, and fetches the next one's text. Null if it has none. */
export function useListNavigation(
  article: ArticleDetail,
  list: ArticleListDefinition | undefined,
  openArticle: (articleId: number) => void,
): ListNavigation | null {
  const { articles } = useServices();
  const { data: adjacentArticles = {} } = useAdjacentArticlesQuery(list, article);
  const { previous, next } = adjacentArticles;
  const nextId = next?.id;

  useEffect(() => {
    if (nextId !== undefined) articles.prefetchFullText([nextId]);
  }, [articles, nextId]);

  if (!previous && !next) return null;
  return {
    ...adjacentArticles,
    actions: [
      {
        label: 'Previous story',
        icon: ChevronUp,
        isDisabled: !previous,
        onPress: () => previous && openArticle(previous.id),
      },
      {
        label: 'Next story',
        icon: ChevronDown,
        isDisabled: !next,
        onPress: () => next && openArticle(next.id),
      },
    ],
  };
}
