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
  /** Tells screen readers which item of a list the button plays. */
  itemTitle?: string;
  isTonal?: boolean;
}

export function PlayButton({
  size,
  isPlaying,
  onPress,
  itemTitle,
  isTonal = false,
}: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const isQueuePlaying = usePlayback(selectIsPlaying);
  const isBuffering = useIsBuffering();
  const showsPause = isPlaying ?? isQueuePlaying;
  const { diameter, iconSize } = SIZES[size];
  const actionName = showsPause ? 'Pause' : 'Play';
  const color = isTonal ? 'primary' : 'onPrimary';

  return (
    <Touchable
      aria-label={itemTitle ? `${actionName} ${itemTitle}` : actionName}
      aria-busy={showsPause && isBuffering}
      onPress={() => (onPress ?? playback.togglePlayback)()}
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
        {showsPause && isBuffering ? (
          <Spinner label="Loading" color={color} />
        ) : (
          <Icon icon={showsPause ? Pause : Play} size={iconSize} color={color} isFilled />
        )}
      </View>
    </Touchable>
  );
}
