import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsBuffering } from '../../hooks/useIsBuffering';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsPlaying } from '../../playback/playbackStore';
import { usePlayItem } from '../../queries/queueQueries';
import type { QueueRef } from '../../types';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import { useStyles } from './PlayButton.styles';

const SIZES = {
  small: { diameter: 40, iconSize: 18 },
  medium: { diameter: 56, iconSize: 24 },
  large: { diameter: 72, iconSize: 30 },
};

interface PlayButtonProps {
  size: keyof typeof SIZES;
  /** The item to play. Without it, the button controls the queue's current item. */
  itemRef?: QueueRef;
  /** Tells screen readers which item of a list the button plays. */
  itemTitle?: string;
  /** For a button beside the screen's main action. */
  isAlwaysTonal?: boolean;
  isTonalWhilePaused?: boolean;
}

export function PlayButton({
  size,
  itemRef,
  itemTitle,
  isAlwaysTonal = false,
  isTonalWhilePaused = false,
}: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const isCurrent = useIsCurrentItem(itemRef);
  const isPlaying = usePlaybackState((state) => isCurrent && selectIsPlaying(state));
  const isBuffering = useIsBuffering(isCurrent);
  const playItem = usePlayItem();

  const isTonal = isAlwaysTonal || (isTonalWhilePaused && !isPlaying);
  const { diameter, iconSize } = SIZES[size];
  const actionName = isPlaying ? 'Pause' : 'Play';
  const color = isTonal ? 'primary' : 'onPrimary';

  return (
    <Touchable
      aria-label={itemTitle ? `${actionName} ${itemTitle}` : actionName}
      aria-busy={isBuffering}
      onPress={() => (itemRef && !isPlaying ? playItem(itemRef) : playback.togglePlayback())}
      style={styles.target}
    >
      <View
        aria-hidden
        style={[
          styles.circle,
          isTonal && styles.tonalCircle,
          { width: diameter, height: diameter },
        ]}
      >
        {isBuffering ? (
          <Spinner label="Loading" color={color} />
        ) : (
          <Icon icon={isPlaying ? Pause : Play} size={iconSize} color={color} isFilled />
        )}
      </View>
    </Touchable>
  );
}
