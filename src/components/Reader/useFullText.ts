import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { needsExtraction } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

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
  const { mutate: fetchFullText, isIdle, isPending } = useMutation({ mutationFn });
  const { mutate: retryFetch, isPending: isRetrying } = useMutation({ mutationFn });

  useEffect(() => fetchFullText(), [fetchFullText, isOnline]);

  // With no excerpt to read meanwhile, as after an import, an earlier failure is shown at once.
  const hidesFailure = isRetrying || ((isIdle || isPending) && article.wordCount > 0);
  const isMissing = needsExtraction(article);
  const hasFailed = isMissing && article.extractState === 'failed' && !hidesFailure;
  return { isFetching: isMissing && !hasFailed, hasFailed, retryFetch };
}
