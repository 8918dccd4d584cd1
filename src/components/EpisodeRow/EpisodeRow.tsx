import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { DeleteDownloadDialog, EpisodePlayButton, useEpisodeActions } from '../EpisodeControls';
import { EpisodeStatus } from '../EpisodeStatus';
import { SwipeableRow } from '../SwipeableRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './EpisodeRow.styles';

interface EpisodeRowProps {
  episode: EpisodeListItem;
  /** Starts the line above the title. */
  overline: string;
  leading?: ReactNode;
  onOpen: (episodeId: number) => void;
}

/** A swipe to the right queues the episode, and one to the left downloads it. */
export function EpisodeRow({ episode, overline, leading, onOpen }: EpisodeRowProps): ReactNode {
  const styles = useStyles();
  // The list can recycle the row for another episode while the dialog is open.
  const [episodeToDelete, setEpisodeToDelete] = useState<EpisodeListItem | null>(null);
  const { queue, download } = useEpisodeActions(episode, () => setEpisodeToDelete(episode));

  return (
    <SwipeableRow rightSwipeAction={queue} leftSwipeAction={download} style={styles.row}>
      <Touchable
        kind="row"
        accessibilityHint="Opens the show notes"
        screenReaderActions={[queue, download].map(({ accessibilityLabel, onPress }) => ({
          label: accessibilityLabel,
          onPress,
        }))}
        onPress={() => onOpen(episode.id)}
        style={styles.summary}
      >
        {leading}
        <View style={styles.text}>
          <EpisodeStatus episode={episode} prefix={overline} />
          <Text
            variant="headline"
            color={episode.played ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={3}
          >
            {episode.title}
          </Text>
        </View>
      </Touchable>
      <EpisodePlayButton episode={episode} />
      {episodeToDelete && (
        <DeleteDownloadDialog episode={episodeToDelete} onClose={() => setEpisodeToDelete(null)} />
      )}
    </SwipeableRow>
  );
}
