import { selectRemainingSeconds } from '../stores/playbackStore';
import { formatDuration } from '../utils/formatting';
import { usePlayback } from './usePlayback';

/** Returns "4 min left" for the current item, or null while its duration is unknown. */
export function useTimeLeftLabel(): string | null {
  return usePlayback((state) =>
    state.durationSec > 0 ? `${formatDuration(selectRemainingSeconds(state))} left` : null,
  );
}
