import type { LucideIcon } from 'lucide-react-native';
import Captions from 'lucide-react-native/icons/captions';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import ListCheck from 'lucide-react-native/icons/list-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useDownloadPercentage } from '../../hooks/useDownloadPercentage';
import { useNetworkRestriction } from '../../hooks/useNetworkRestriction';
import {
  describeDownload,
  describeProgress,
  isFailedDownload,
} from '../../podcasts/describeEpisode';
import type { ColorName } from '../../theme';
import { joinMetadata } from '../../utils/formatting';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './EpisodeStatus.styles';

interface EpisodeStatusProps {
  episode: EpisodeListItem;
  prefix?: string;
}

/** One line with an episode's length or progress and the state of its download. */
export function EpisodeStatus({ episode, prefix }: EpisodeStatusProps): ReactNode {
  const percentage = useDownloadPercentage(episode.id);
  const restriction = useNetworkRestriction();
  const state = episode.downloadState;

  return (
    <View style={styles.status}>
      <Text
        variant="metadata"
        color={isFailedDownload(state) ? 'error' : 'onSurfaceVariant'}
        style={styles.label}
      >
        {joinMetadata(
          prefix,
          describeProgress(episode),
          state !== 'complete' && describeDownload({ state, percentage, restriction }),
        )}
      </Text>
      {state === 'complete' && (
        <StatusIcon icon={CircleArrowDown} label="Downloaded" color="success" />
      )}
      {episode.queueItemId !== null && (
        <StatusIcon icon={ListCheck} label="In Playlist" color="primary" />
      )}
      {episode.hasTranscript && (
        <StatusIcon icon={Captions} label="Has a transcript" color="onSurfaceVariant" />
      )}
    </View>
  );
}

interface StatusIconProps {
  icon: LucideIcon;
  label: string;
  color: ColorName;
}

function StatusIcon({ icon, label, color }: StatusIconProps): ReactNode {
  return (
    <View role="img" aria-label={label}>
      <Icon icon={icon} size={14} color={color} />
    </View>
  );
}
