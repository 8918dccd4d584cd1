import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { selectChapterIndex } from '../../playback/playbackStore';
import type { AudioItem } from '../../queue/queueHandlers';
import { joinMetadata } from '../../utils/formatting';
import { EpisodeSheet } from '../EpisodeSheet';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './PlayerSheet.styles';

export interface EpisodeTitlesProps {
  item: AudioItem;
  onOpenShow: (feedUrl: string) => void;
}

/** The titles of the episode, its show and its current chapter. A press opens the show notes. */
export function EpisodeTitles({ item, onOpenShow }: EpisodeTitlesProps): ReactNode {
  const styles = useStyles();
  const chapterIndex = usePlaybackState(selectChapterIndex);
  const chapter = item.chapters[chapterIndex];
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
          {chapter && joinMetadata(`Chapter ${chapterIndex + 1}`, chapter.title)}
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
