import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNextEntryQuery } from '../../queries/queueQueries';
import { Icon } from '../Icon';
import { QueueArtwork } from '../QueueArtwork';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './PlayerSheet.styles';

export function UpNextCard({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { data: entry } = useNextEntryQuery();
  return (
    <Touchable accessibilityHint="Opens the Playlist" onPress={onPress} style={styles.upNext}>
      {entry && <QueueArtwork entry={entry} size={36} />}
      <View style={styles.titles}>
        <Text variant="sectionLabel" color="onSurfaceVariant">
          Up next
        </Text>
        <Text variant="bodyMedium" numberOfLines={1}>
          {entry === null ? 'Nothing else in your Playlist' : entry?.title}
        </Text>
      </View>
      <Icon icon={ListMusic} />
    </Touchable>
  );
}
