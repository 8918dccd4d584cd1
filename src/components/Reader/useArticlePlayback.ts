import type { TextRange } from '../../articles/blocks';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import type { TextPosition } from '../../narration/buildNarration';
import { type PlaybackState, selectIsPlaying } from '../../playback/playbackStore';
import { useCommand } from '../../queries/useCommand';
import { selectArticleSpokenRange, selectCurrentArticleId } from './articleSelectors';

interface ArticlePlayback {
  isSpoken: boolean;
  selectSpokenRange: (state: PlaybackState) => TextRange | null;
  /** Starts the voice at a position in the text that the Reader shows. */
  playFrom: (position: TextPosition) => void;
}

export function useArticlePlayback(articleId: number): ArticlePlayback {
  const { playback } = useServices();
  const isSpoken = usePlaybackState(
    (state) => selectCurrentArticleId(state) === articleId && selectIsPlaying(state),
  );
  const selectSpokenRange = (state: PlaybackState): TextRange | null =>
    selectArticleSpokenRange(state, articleId);
  const { mutate: playFrom } = useCommand({
    mutationFn(position: TextPosition) {
      // The engine adopts a deferred text at a pause.
      if (playback.store.getState().deferredItem) playback.pausePlayback();
      return playback.playItemFrom({ refType: 'article', refId: articleId }, position);
    },
  });
  return { isSpoken, selectSpokenRange, playFrom };
}
