import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { NextButton } from '../NextButton';
import { PassedHeadlinesOffer } from '../PassedHeadlinesOffer';
import { PlaybackProgress } from '../PlaybackProgress';
import { PlayButton } from '../PlayButton';
import { CurrentItemButton } from './CurrentItemButton';
import { useStyles } from './MiniPlayer.styles';

/** Floats at the bottom of its parent while the queue has a current item, or ended with headlines. */
export function MiniPlayer({ showsCurrentItem = true }: { showsCurrentItem?: boolean }): ReactNode {
  const item = usePlaybackState((state) => state.currentItem);
  const styles = useStyles();
  if (item) return showsCurrentItem && <MiniPlayerCard item={item} />;

  return (
    <View style={styles.overlay}>
      <PassedHeadlinesOffer style={styles.card} />
    </View>
  );
}

function MiniPlayerCard({ item }: { item: QueueEntry }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View role="group" aria-label="Mini player" style={styles.card}>
        <CurrentItemButton item={item} />
        <PlayButton size="small" />
        <NextButton />
        <PlaybackProgress style={styles.progress} />
      </View>
    </View>
  );
}
