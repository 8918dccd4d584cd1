import { selectNarration } from '../playback/playbackStore';
import { formatDuration } from '../utils/formatting';
import { getRemainingSec } from '../utils/remainingTime';
import { usePlaybackState } from './usePlaybackState';

/** Returns "4 min left" for the current item, or null while its duration is unknown. */
export function useRemainingTimeLabel(): string | null {
  return usePlaybackState((state) => {
    const isKnown = state.durationSec > 0 && !selectNarration(state)?.document.isExcerpt;
    return isKnown ? `${formatDuration(getRemainingSec(state))} left` : null;
  });
}
