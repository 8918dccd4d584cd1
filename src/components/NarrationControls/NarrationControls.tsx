import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { useServices } from '../../hooks/useServices';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { useAppendToQueue } from '../../queries/queueQueries';
import type { QueueRef } from '../../types';
import { ControlBar } from '../ControlBar';
import { IconButton } from '../IconButton';
import { NextButton } from '../NextButton';
import { PlaybackProgress } from '../PlaybackProgress';
import { PlayButton } from '../PlayButton';
import { SeekButton } from '../SeekButton';
import { SpeedControl } from '../SpeedControl';
import { styles } from './NarrationControls.styles';

interface NarrationControlsProps {
  itemRef: QueueRef;
  /** The first and the last control. For the current item they replace the speed and Next. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The transport while `itemRef` is the queue's current item; otherwise Play and queueing. */
export function NarrationControls({
  itemRef,
  leading,
  trailing,
}: NarrationControlsProps): ReactNode {
  const { speech } = useServices();
  const isCurrent = useIsCurrentItem(itemRef);
  const voiceSpeed = useVoicePrefs((prefs) => prefs.speed);
  const queueItems = useAppendToQueue();

  const speedControl = (
    <SpeedControl
      title="Reading speed"
      speed={voiceSpeed}
      onChange={(speed) => speech.voiceStore.setState({ speed })}
    />
  );
  const playButton = <PlayButton size="medium" itemRef={itemRef} />;
  const queueButton = (
    <IconButton icon={ListPlus} label="Add to Playlist" onPress={() => queueItems([itemRef])} />
  );

  return (
    <ControlBar divider={<PlaybackProgress itemRef={itemRef} style={styles.progress} />}>
      <View style={styles.control}>{leading ?? (isCurrent && speedControl)}</View>
      <View style={styles.control}>{isCurrent ? <SeekButton direction={-1} /> : speedControl}</View>
      <View style={styles.control}>{playButton}</View>
      <View style={styles.control}>{isCurrent ? <SeekButton direction={1} /> : queueButton}</View>
      <View style={styles.control}>{trailing ?? (isCurrent && <NextButton />)}</View>
    </ControlBar>
  );
}
