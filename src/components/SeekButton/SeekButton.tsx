import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { SEEK_STEP_SEC } from '../../playback/playbackService';
import { selectIsAudio } from '../../playback/playbackStore';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './SeekButton.styles';

/** Moves by one sentence in a narration, and by a fixed time in an episode. */
export function SeekButton({ direction }: { direction: 1 | -1 }): ReactNode {
  const { playback } = useServices();
  const isEpisode = usePlaybackState(selectIsAudio);
  const isForward = direction === 1;

  if (!isEpisode) {
    return (
      <IconButton
        icon={isForward ? FastForward : Rewind}
        label={isForward ? 'Next sentence' : 'Previous sentence'}
        onPress={() => playback.seekByStep(direction)}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${isForward ? 'Forward' : 'Back'} ${SEEK_STEP_SEC} seconds`}
      onPress={() => playback.seekByStep(direction)}
      style={styles.button}
    >
      <Icon icon={isForward ? RotateCw : RotateCcw} size={32} />
      <Text variant="label" allowFontScaling={false} style={styles.seconds}>
        {SEEK_STEP_SEC}
      </Text>
    </Touchable>
  );
}
