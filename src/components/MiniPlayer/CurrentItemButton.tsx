import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { PlayerSheet } from '../PlayerSheet';
import { QueueArtwork } from '../QueueArtwork';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './MiniPlayer.styles';
import { StatusLine } from './StatusLine';
/** Shows the queue's current item, and opens the Player. */
export function CurrentItemButton({
  item,
  showsSource = true,
}: {
  item: QueueEntry;
  showsSource?: boolean;
}): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint="Opens the player"
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <QueueArtwork entry={item} size={44} />
        <View style={styles.text}>
          <Text variant="bodyBold" numberOfLines={1}>
            {item.title}
          </Text>
          <StatusLine sourceName={showsSource ? item.sourceName : ''} />
        </View>
      </Touchable>
      {isSheetOpen && <PlayerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
