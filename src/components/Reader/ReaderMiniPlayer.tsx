import { type ReactNode, useState } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { selectIsPlaying } from '../../playback/playbackStore';
import { MiniPlayer } from '../MiniPlayer';
import { selectCurrentArticleId } from './articleSelectors';

/** Keeps the controls of another item that was playing when this article was opened. */
export function ReaderMiniPlayer({ articleId }: { articleId: number }): ReactNode {
  const [wasPlaying] = useState(usePlaybackState(selectIsPlaying));
  const isCurrent = usePlaybackState((state) => selectCurrentArticleId(state) === articleId);
  return wasPlaying && !isCurrent && <MiniPlayer />;
}
