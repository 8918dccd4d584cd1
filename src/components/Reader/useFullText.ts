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
  const {
    mutate: fetchFullText,
    isIdle,
    isPending,
  } = useMutation({ mutationFn: () => articles.fetchFullText(article.id) });

  useEffect(() => fetchFullText(), [fetchFullText, isOnline]);

  const isMissing = needsExtraction(article);
  const hasFailed = isMissing && article.extractState === 'failed' && !isIdle && !isPending;
  return { isFetching: isMissing && !hasFailed, hasFailed, retryFetch: fetchFullText };
}
