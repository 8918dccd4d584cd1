import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { Artwork } from '../Artwork';
import { NextButton } from '../NextButton';
import { PassedHeadlinesOffer } from '../PassedHeadlinesOffer';
import { PlaybackProgress } from '../PlaybackProgress';
import { PlayButton } from '../PlayButton';
import { PlayerSheet } from '../PlayerSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './MiniPlayer.styles';
import { StatusLine } from './StatusLine';

/** Floats at the bottom of its parent while the queue has a current item, or ended with headlines. */
export function MiniPlayer(): ReactNode {
  const item = usePlaybackState((state) => state.currentItem);
  const styles = useStyles();
  if (item) return <MiniPlayerCard item={item} />;

  return (
    <View style={styles.overlay}>
      <PassedHeadlinesOffer style={styles.card} />
    </View>
  );
}

function MiniPlayerCard({ item }: { item: QueueEntry }): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      <View role="group" aria-label="Mini player" style={styles.card}>
        <Touchable
          accessibilityHint="Opens the player"
          onPress={() => setIsSheetOpen(true)}
          style={styles.summary}
        >
          <Artwork name={item.sourceName} imageUrl={item.imageUrl} size={44} />
          <View style={styles.text}>
            <Text variant="bodyBold" numberOfLines={1}>
              {item.title}
            </Text>
            <StatusLine sourceName={item.sourceName} />
          </View>
        </Touchable>
        <PlayButton size="small" />
        <NextButton />
        <PlaybackProgress style={styles.progress} />
      </View>
      {isSheetOpen && <PlayerSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
