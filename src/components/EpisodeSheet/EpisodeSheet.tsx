import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEpisodeQuery } from '../../queries/episodeQueries';
import { formatDay } from '../../utils/formatting';
import { Artwork } from '../Artwork';
import { EpisodePlayButton } from '../EpisodeControls';
import { EpisodeNotes } from '../EpisodeNotes';
import { EpisodeStatus } from '../EpisodeStatus';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { EpisodeChips } from './EpisodeChips';
import { styles } from './EpisodeSheet.styles';

interface EpisodeSheetProps {
  episodeId: number;
  /** Adds "Go to show". */
  onOpenShow?: (feedUrl: string) => void;
  onClose: () => void;
}

/** An episode's show notes and all of its actions. */
export function EpisodeSheet({ episodeId, onOpenShow, onClose }: EpisodeSheetProps): ReactNode {
  const { data: episode } = useEpisodeQuery(episodeId);
  if (!episode) return null;

  return (
    <Sheet title={episode.title} layout="padded" onClose={onClose}>
      <View style={styles.header}>
        <Artwork name={episode.showTitle} imageUrl={episode.imageUrl} size={56} />
        <View style={styles.details}>
          <Text variant="label" numberOfLines={2}>
            {episode.showTitle}
          </Text>
          <Text variant="metadata" color="onSurfaceVariant">
            {formatDay(episode.publishedAt)}
          </Text>
          <EpisodeStatus episode={episode} />
        </View>
        <EpisodePlayButton episode={episode} />
      </View>
      <EpisodeChips episode={episode} onOpenShow={onOpenShow} />
      <EpisodeNotes episode={episode} />
    </Sheet>
  );
}
