import { useStore } from 'zustand';
import type { PlaybackState } from '../playback/playbackStore';
import { useServices } from './useServices';

export function usePlaybackState<Selection>(
  selector: (state: PlaybackState) => Selection,
): Selection {
  return useStore(useServices().playback.store, selector);
}
