import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useDownloadPercentage } from '../../hooks/useDownloadPercentage';
import { useNetworkRestriction } from '../../hooks/useNetworkRestriction';
import {
  describeDownload,
  describeProgress,
  getPlayedFraction,
  isFailedDownload,
} from '../../podcasts/describeEpisode';
import { joinMetadata } from '../../utils/formatting';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { styles } from './EpisodeStatus.styles';

/** One line with an episode's length or progress and the state of its download. */
export function EpisodeStatus({ episode }: { episode: EpisodeListItem }): ReactNode {
  const percentage = useDownloadPercentage(episode.id);
  const restriction = useNetworkRestriction();
  const state = episode.downloadState;
  const playedFraction = getPlayedFraction(episode);
  return (
    <View style={styles.status}>
      {playedFraction !== null && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar label="Heard" fraction={playedFraction} />
        </View>
      )}
      <Text
        variant="metadata"
        color={isFailedDownload(state) ? 'error' : 'onSurfaceVariant'}
        style={styles.label}
      >
        {joinMetadata(
          describeProgress(episode),
          describeDownload({ state, percentage, restriction }),
        )}
      </Text>
    </View>
  );
}
