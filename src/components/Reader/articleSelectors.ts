import type { TextRange } from '../../articles/blocks';
import { type PlaybackState, selectItemUtterance } from '../../playback/playbackStore';
import { isArticleRef } from '../../queue/queueRefs';

export function getPassageId(articleId: number): string {
  return `article-${articleId}`;
}

export function selectCurrentArticleId({ currentItem }: PlaybackState): number | null {
  return currentItem && isArticleRef(currentItem) ? currentItem.refId : null;
}

/** Returns the sentence to highlight in an article, from its selection or from the queue. */
export function selectArticleSpokenRange(
  state: PlaybackState,
  articleId: number,
): TextRange | null {
  if (state.passage?.id === getPassageId(articleId)) return state.passage.utterance;
  // The Reader shows the deferred text, which lacks the spoken sentence.
  if (state.deferredItem) return null;
  return selectItemUtterance(state, { refType: 'article', refId: articleId });
}
