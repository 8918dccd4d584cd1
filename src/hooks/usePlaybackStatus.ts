import { selectIsWaiting } from '../playback/playbackStore';
import type { ColorName } from '../theme';
import { joinMetadata } from '../utils/formatting';
import { useIsBuffering } from './useIsBuffering';
import { usePlaybackState } from './usePlaybackState';
import { useRemainingTimeLabel } from './useRemainingTimeLabel';

interface PlaybackStatusLine {
  label: string;
  color: ColorName;
  /** 0, which is no limit, for an error. */
  numberOfLines: number;
}

/** Returns the line under the current item's title. */
export function usePlaybackStatus(sourceName: string): PlaybackStatusLine {
  const isWaiting = usePlaybackState(selectIsWaiting);
  const errorMessage = usePlaybackState((state) => state.errorMessage);
  const remainingTimeLabel = useRemainingTimeLabel();
  const isBuffering = useIsBuffering();
  if (errorMessage && !isWaiting) return { label: errorMessage, color: 'error', numberOfLines: 0 };
  const label = isWaiting
    ? 'Waiting for a connection…'
    : joinMetadata(sourceName, isBuffering ? 'Loading…' : remainingTimeLabel);
  return { label, color: 'onSurfaceVariant', numberOfLines: 1 };
}
