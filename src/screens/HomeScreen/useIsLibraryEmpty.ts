import { hasAnyArticle } from '../../database/repositories/articleRepository';
import { articles } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useIsLibraryEmpty(): boolean {
  const query = useDatabaseQuery({
    key: ['hasAnyArticle'],
    tables: [articles],
    query: hasAnyArticle,
  });
  return query.data === false;
}
