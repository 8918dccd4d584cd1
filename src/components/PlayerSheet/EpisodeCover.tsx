import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { QueueEntry } from '../../database/repositories/queueEntryRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { type PlaybackState, selectChapterIndex } from '../../stores/playbackStore';
import { joinMetadata } from '../../utils/formatting';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { useStyles } from './PlayerSheet.styles';

const MAX_ARTWORK_SIZE = 400;

function selectChapterLabel(state: PlaybackState): string | undefined {
  const index = selectChapterIndex(state);
  const chapter = state.chapters[index];
  return chapter && joinMetadata(`Chapter ${index + 1}`, chapter.title);
}

/** The artwork takes the space that the titles and the controls leave. */
export function EpisodeCover({ item }: { item: QueueEntry }): ReactNode {
  const styles = useStyles();
  const chapterLabel = usePlaybackState(selectChapterLabel);
  const [artworkSize, setArtworkSize] = useState(0);

  function fitArtwork({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setArtworkSize(Math.min(layout.width, layout.height, MAX_ARTWORK_SIZE));
  }

  return (
    <View style={styles.cover}>
      <View onLayout={fitArtwork} style={styles.artworkArea}>
        {artworkSize > 0 && (
          <Artwork name={item.sourceTitle} imageUrl={item.imageUrl} size={artworkSize} />
        )}
      </View>
      <Text variant="sheetTitle" role="heading" numberOfLines={2} style={styles.centeredText}>
        {item.title}
      </Text>
      <Text variant="bodyMedium" color="primary" numberOfLines={1} style={styles.centeredText}>
        {item.sourceTitle}
      </Text>
      <Text
        variant="secondary"
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.centeredText}
      >
        {chapterLabel}
      </Text>
    </View>
  );
}
