import { useEffect } from 'react';
import { needsExtraction } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { useIsOnline } from '../../queries/useIsOnline';

export interface FullTextState {
  isFetching: boolean;
  hasFailed: boolean;
  retryFetch: () => void;
}

/** Fetches the full text of `article` when it opens and when the connection returns. */
export function useFullText(article: ArticleDetail): FullTextState {
  const { articles } = useServices();
  const isOnline = useIsOnline();
  const mutationFn = (): Promise<void> => articles.fetchFullText(article.id);
  const { mutate: fetchFullText, isIdle, isPending } = useCommand({ mutationFn });
  const { mutate: retryFetch, isPending: isRetrying } = useCommand({ mutationFn });

  useEffect(() => fetchFullText(), [fetchFullText, isOnline]);

  // A failure is hidden while it is retried, unless `article` has no text to show in the meantime,
  // as after an import.
  const hidesFailure = isRetrying || ((isIdle || isPending) && article.wordCount > 0);
  const isMissing = needsExtraction(article);
  const hasFailed = isMissing && article.extractState === 'failed' && !hidesFailure;
  return { isFetching: isMissing && !hasFailed, hasFailed, retryFetch };
}
