import Check from 'lucide-react-native/icons/check';
import ListStart from 'lucide-react-native/icons/list-start';
import Podcast from 'lucide-react-native/icons/podcast';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { EpisodeDetail } from '../../database/repositories/episodeRepository';
import { useServices } from '../../hooks/useServices';
import { useInsertNext } from '../../queries/queueQueries';
import { useCommand } from '../../queries/useCommand';
import { Chip } from '../Chip';
import { DeleteDownloadDialog, useEpisodeActions } from '../EpisodeControls';
import { styles } from './EpisodeSheet.styles';

interface EpisodeChipsProps {
  episode: EpisodeDetail;
  onOpenShow?: (feedUrl: string) => void;
}

export function EpisodeChips({ episode, onOpenShow }: EpisodeChipsProps): ReactNode {
  const { podcasts } = useServices();
  const { id, played, feedUrl } = episode;
  const { mutate: togglePlayed } = useCommand({
    mutationFn: () => podcasts.setEpisodePlayed(id, !played),
  });
  const insertNext = useInsertNext();
  const [isConfirming, setIsConfirming] = useState(false);
  const { queue, download, retry } = useEpisodeActions(episode, () => setIsConfirming(true));

  return (
    <View style={styles.chips}>
      <Chip
        {...queue}
        label={episode.queueItemId === null ? 'Add to Playlist' : 'In Playlist'}
        isSelected={episode.queueItemId !== null}
      />
      <Chip
        icon={ListStart}
        label="Play next"
        onPress={() => insertNext({ refType: 'episode', refId: id })}
      />
      {retry && <Chip {...retry} label="Retry download" />}
      <Chip
        {...download}
        label={episode.downloadState === null ? download.label : `${download.label} download`}
      />
      <Chip
        icon={played ? Undo2 : Check}
        label={played ? 'Mark unplayed' : 'Mark played'}
        onPress={togglePlayed}
      />
      {onOpenShow && (
        <Chip
          icon={Podcast}
          label="Show"
          accessibilityLabel="Go to show"
          onPress={() => onOpenShow(feedUrl)}
        />
      )}
      {isConfirming && (
        <DeleteDownloadDialog episode={episode} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}
