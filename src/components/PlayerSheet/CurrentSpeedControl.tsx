import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsAudio } from '../../playback/playbackStore';
import { SpeedControl } from '../SpeedControl';

/** The speed of the current item: its show's or its source's own, and otherwise the voice's. */
export function CurrentSpeedControl(): ReactNode {
  const { playback } = useServices();
  const speed = usePlaybackState((state) => state.speed);
  const hasFeedSpeed = usePlaybackState((state) => Boolean(state.currentItem?.feedSpeed));
  const readingTitle = hasFeedSpeed ? 'Speed for this source' : 'Reading speed';
  const isEpisode = usePlaybackState(selectIsAudio);

  return (
    <SpeedControl
      icon={Gauge}
      title={isEpisode ? 'Speed for this show' : readingTitle}
      speed={speed}
      onChange={playback.setSpeed}
    />
  );
}
