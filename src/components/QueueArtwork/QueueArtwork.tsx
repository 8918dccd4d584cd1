import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { useServices } from '../../hooks/useServices';
import { Artwork } from '../Artwork';
import { Icon } from '../Icon';
import { ENTRY_ICONS } from './entryIcons';
import { useStyles } from './QueueArtwork.styles';

/** The picture of a queue entry or, if the entry belongs to no feed, the icon of its kind. */
export function QueueArtwork({ entry, size }: { entry: QueueEntry; size: number }): ReactNode {
  const styles = useStyles();
  const { articles } = useServices();
  if (entry.feedId !== null) {
    return (
      <Artwork
        name={entry.sourceName}
        imageUrl={entry.imageUrl}
        size={size}
        findSavedUri={
          entry.refType === 'article'
            ? (imageUrl) => articles.findSavedImageUri(entry.refId, imageUrl)
            : undefined
        }
      />
    );
  }
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Icon icon={ENTRY_ICONS[entry.refType]} size={size / 2} color="primary" />
    </View>
  );
}
