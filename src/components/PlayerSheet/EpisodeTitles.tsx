import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { type PlaybackState, selectChapterIndex } from '../../playback/playbackStore';
import { joinMetadata } from '../../utils/formatting';
import { EpisodeSheet } from '../EpisodeSheet';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './PlayerSheet.styles';

export interface EpisodeTitlesProps {
  item: QueueEntry;
  onOpenShow: (feedUrl: string) => void;
}

function selectChapterLabel(state: PlaybackState): string | undefined {
  const index = selectChapterIndex(state);
  const chapter = state.chapters[index];
  return chapter && joinMetadata(`Chapter ${index + 1}`, chapter.title);
}

/** The titles of the episode, its show and its current chapter. A press opens the show notes. */
export function EpisodeTitles({ item, onOpenShow }: EpisodeTitlesProps): ReactNode {
  const styles = useStyles();
  const chapterLabel = usePlaybackState(selectChapterLabel);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint="Opens the show notes"
        onPress={() => setIsSheetOpen(true)}
        style={styles.episodeTitles}
      >
        <Text variant="sheetTitle" numberOfLines={2} style={styles.centeredText}>
          {item.title}
        </Text>
        <View style={styles.showTitle}>
          <Text variant="bodyMedium" color="primary" numberOfLines={1} style={styles.centeredText}>
            {item.sourceName}
          </Text>
          <Icon icon={Info} size={16} color="primary" />
        </View>
        <Text
          variant="secondary"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.centeredText}
        >
          {chapterLabel}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <EpisodeSheet
          episodeId={item.refId}
          onOpenShow={onOpenShow}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
