import { useEffect } from 'react';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import type { TextSource } from '../../database/schema';
import { useServices } from '../../hooks/useServices';
import { selectIsPlaying } from '../../playback/playbackStore';
import { useCommand } from '../../queries/useCommand';
import { useIsOnline } from '../../queries/useIsOnline';
import { selectCurrentArticleId } from './articleSelectors';

export interface FullTextState {
  isFetching: boolean;
  hasFailed: boolean;
  retryFetch: () => void;
  refetchPage: () => void;
  switchText: (source: TextSource) => void;
}

/** Fetches the full text of `article` when it opens and when the connection returns. */
export function useFullText(article: ArticleDetail, { isExcerpt }: ArticleDocument): FullTextState {
  const { articles, notices, playback } = useServices();
  const isOnline = useIsOnline();
  const mutationFn = (): Promise<void> => articles.fetchFullText(article.id);
  const { mutate: fetchFullText, isIdle, isPending } = useCommand({ mutationFn });
  const { mutate: retryFetch, isPending: isRetrying } = useCommand({ mutationFn });

  const { mutate: refetchPage } = useCommand({
    mutationFn: () => articles.refetchPage(article.id),
    onMutate: () => notices.showNotice('Fetching the page…'),
    onSuccess: () => notices.showNotice('The story is up to date'),
  });
  const { mutate: switchText, isPending: isSwitching } = useCommand({
    async mutationFn(source: TextSource) {
      await articles.switchText(article.id, source);
      // The voice would otherwise finish the text that it has started.
      const state = playback.store.getState();
      if (selectCurrentArticleId(state) === article.id && selectIsPlaying(state))
        playback.pausePlayback();
    },
  });

  useEffect(() => fetchFullText(), [fetchFullText, isOnline]);

  // A failure is hidden while it is retried, unless `article` has no text to show in the meantime,
  // as after an import.
  const hidesFailure = isRetrying || ((isIdle || isPending) && article.wordCount > 0);
  const hasFailed = isExcerpt && article.extractState === 'failed' && !hidesFailure;
  return {
    isFetching: isSwitching || (isExcerpt && !hasFailed),
    hasFailed,
    retryFetch,
    refetchPage,
    switchText,
  };
}
