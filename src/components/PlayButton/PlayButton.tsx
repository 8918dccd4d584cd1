import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsBuffering } from '../../hooks/useIsBuffering';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { selectIsPlaying } from '../../stores/playbackStore';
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
  /** With `onPress`, makes the button control one item. By default it controls the queue. */
  isPlaying?: boolean;
  onPress?: () => void;
}

export function PlayButton({ size, isPlaying, onPress }: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const isQueuePlaying = usePlayback(selectIsPlaying);
  const isBuffering = useIsBuffering();
  const showsPause = isPlaying ?? isQueuePlaying;
  const { diameter, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={showsPause ? 'Pause' : 'Play'}
      aria-busy={showsPause && isBuffering}
      onPress={() => (onPress ?? playback.togglePlayback)()}
      style={styles.target}
    >
      <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
        {showsPause && isBuffering ? (
          <Spinner label="Loading" color="onPrimary" />
        ) : (
          <Icon icon={showsPause ? Pause : Play} size={iconSize} color="onPrimary" isFilled />
        )}
      </View>
    </Touchable>
  );
}
