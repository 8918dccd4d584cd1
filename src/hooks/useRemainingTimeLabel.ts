import { selectRemainingSec } from '../playback/playbackStore';
import { formatDuration } from '../utils/formatting';
import { usePlaybackState } from './usePlaybackState';

/** Returns "4 min left" for the current item, or null while its duration is unknown. */
export function useRemainingTimeLabel(): string | null {
  return usePlaybackState((state) =>
    state.durationSec > 0 ? `${formatDuration(selectRemainingSec(state))} left` : null,
  );
}
