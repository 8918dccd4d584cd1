import { useMutation } from '@tanstack/react-query';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlayback } from '../../hooks/usePlayback';
import { useQueueItems } from '../../hooks/useQueueItems';
import { useServices } from '../../hooks/useServices';
import { isSameRef } from '../../playback/isSameRef';
import { selectProgress } from '../../stores/playbackStore';
import type { QueueRef } from '../../types';
import { ControlBar } from '../ControlBar';
import { IconButton } from '../IconButton';
import { NextButton } from '../NextButton';
import { PlayButton } from '../PlayButton';
import { ProgressBar } from '../ProgressBar';
import { SeekButton } from '../SeekButton';
import { SpeedControl } from '../SpeedControl';
import { styles } from './NarrationControls.styles';

/** The transport while `itemRef` is the queue's current item; otherwise Play and queueing. */
export function NarrationControls({ itemRef }: { itemRef: QueueRef }): ReactNode {
  const { playback } = useServices();
  const isCurrent = usePlayback((state) => isSameRef(state.currentItem, itemRef));
  const progress = usePlayback((state) => (isCurrent ? selectProgress(state) : 0));
  const queueItems = useQueueItems();
  const { mutate: playItem } = useMutation({
    mutationFn: () => playback.playItems([itemRef]),
  });

  return (
    <ControlBar
      divider={
        <ProgressBar label="Listening progress" fraction={progress} style={styles.progress} />
      }
    >
      <View style={styles.control}>
        <SpeedControl />
      </View>
      <View style={styles.control}>{isCurrent && <SeekButton direction={-1} />}</View>
      <View style={styles.control}>
        {isCurrent ? (
          <PlayButton size="medium" />
        ) : (
          <PlayButton size="medium" isPlaying={false} onPress={playItem} />
        )}
      </View>
      <View style={styles.control}>{isCurrent && <SeekButton direction={1} />}</View>
      <View style={styles.control}>
        {isCurrent ? (
          <NextButton />
        ) : (
          <IconButton
            icon={ListPlus}
            label="Add to Playlist"
            onPress={() => queueItems([itemRef])}
          />
        )}
      </View>
    </ControlBar>
  );
}
