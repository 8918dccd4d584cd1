import { useEffect } from 'react';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import type { TextSource } from '../../database/schema';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { useIsOnline } from '../../queries/useIsOnline';
import type { Action } from '../../types';

export interface FullTextState {
  isFetching: boolean;
  hasFailed: boolean;
  retryFetch: () => void;
  refetchPage: () => void;
  /** Shows the article's other text. Null if it has only one. */
  switchAction: Action | null;
}

const SWITCH_LABELS = { feed: 'Show the feed’s text', page: 'Show the site’s text' };

function getOtherSource({ content, url, videoOnly }: ArticleDetail): TextSource | null {
  if (url === null || videoOnly) return null;
  if (content.fullHtml === null) return 'page';
  return content.excerptHtml.trim() ? 'feed' : null;
}

/** Fetches the full text of `article` when it opens and when the connection returns. */
export function useFullText(
  article: ArticleDetail,
  { isExcerpt }: ArticleDocument,
  onSwitch: () => void,
): FullTextState {
  const { articles, notices } = useServices();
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
    mutationFn: (source: TextSource) => articles.switchText(article.id, source),
    onSuccess: onSwitch,
  });

  // A correction, or a change to the feed's setting, makes the text due again while it is open.
  const isDue = article.extractState === 'pending';
  useEffect(() => fetchFullText(), [fetchFullText, isOnline]);
  useEffect(() => {
    if (isDue) fetchFullText();
  }, [fetchFullText, isDue]);

  // A failure is hidden while it is retried, unless `article` has no text to show in the meantime,
  // as after an import.
  const hidesFailure = isRetrying || ((isIdle || isPending) && article.wordCount > 0);
  const hasFailed = isExcerpt && article.extractState === 'failed' && !hidesFailure;
  const otherSource = getOtherSource(article);
  return {
    isFetching: isSwitching || (isExcerpt && !hasFailed),
    hasFailed,
    retryFetch,
    refetchPage,
    switchAction: otherSource && {
      label: SWITCH_LABELS[otherSource],
      onPress: () => switchText(otherSource),
    },
  };
}
