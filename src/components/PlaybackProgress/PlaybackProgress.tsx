import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { selectProgress } from '../../playback/playbackStore';
import type { QueueRef } from '../../types';
import { ProgressBar } from '../ProgressBar';

interface PlaybackProgressProps {
  /** Leaves the bar empty unless this is the current item. */
  itemRef?: QueueRef;
  style?: StyleProp<ViewStyle>;
}

/** The current item's progress. It has its own subscription, so its parent does not re-render. */
export function PlaybackProgress({ itemRef, style }: PlaybackProgressProps): ReactNode {
  const isCurrent = useIsCurrentItem(itemRef);
  const fraction = usePlaybackState((state) => (isCurrent ? selectProgress(state) : 0));
  return <ProgressBar label="Listening progress" fraction={fraction} style={style} />;
}
