import { selectIsPlaying } from '../playback/playbackStore';
import { useCommand } from '../queries/useCommand';
import { isSameRef } from '../queue/queueRefs';
import type { QueueRef } from '../types';
import { useServices } from './useServices';

/** Returns a stable function that plays the episode from `positionSec`. */
export function usePlayEpisodeFrom(episodeId: number): (positionSec: number) => void {
  const { playback } = useServices();
  return useCommand({
    async mutationFn(positionSec: number) {
      const ref: QueueRef = { refType: 'episode', refId: episodeId };
      const isCurrent = (): boolean => isSameRef(playback.store.getState().currentItem, ref);
      if (!isCurrent()) await playback.playItems([ref]);
      // Offline, `playItems` can have chosen a stored item instead.
      if (!isCurrent()) return;
      playback.seekToTime(positionSec);
      if (!selectIsPlaying(playback.store.getState())) playback.startPlayback();
    },
  }).mutate;
}
