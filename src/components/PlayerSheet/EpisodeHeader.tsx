import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { selectChapterIndex } from '../../playback/playbackStore';
import type { AudioItem } from '../../queue/queueHandlers';
import { joinMetadata } from '../../utils/formatting';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { HEADER_ARTWORK_SIZE, useStyles } from './PlayerSheet.styles';
import { SheetDragArea } from './SheetDragArea';

/** The titles of the episode and of its current chapter. */
export function EpisodeHeader({
  item,
  hasArtwork,
}: {
  item: AudioItem;
  hasArtwork: boolean;
}): ReactNode {
  const styles = useStyles();
  const chapterIndex = usePlaybackState(selectChapterIndex);
  const chapter = item.chapters[chapterIndex];
  const textStyle = !hasArtwork && styles.centeredText;
  return (
    <SheetDragArea style={styles.header}>
      {hasArtwork && (
        <Artwork name={item.sourceName} imageUrl={item.imageUrl} size={HEADER_ARTWORK_SIZE} />
      )}
      <View style={styles.titles}>
        <Text variant="sheetTitle" role="heading" numberOfLines={2} style={textStyle}>
          {item.title}
        </Text>
        {chapter && (
          <Text variant="metadata" color="onSurfaceVariant" numberOfLines={1} style={textStyle}>
            {joinMetadata(`Chapter ${chapterIndex + 1}`, chapter.title)}
          </Text>
        )}
      </View>
    </SheetDragArea>
  );
}
