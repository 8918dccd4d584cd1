import { useStore } from 'zustand';
import type { PlaybackState } from '../stores/playbackStore';
import { useServices } from './useServices';

export function usePlaybackState<Selection>(
  selector: (state: PlaybackState) => Selection,
): Selection {
  return useStore(useServices().playback.store, selector);
}
