import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback';
import { selectProgress } from '../../stores/playbackStore';
import { ProgressBar } from '../ProgressBar';

/** The current item's progress. Its own subscription spares the parent a render at each update. */
export function PlaybackProgress({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return <ProgressBar label="Progress" fraction={usePlayback(selectProgress)} style={style} />;
}
