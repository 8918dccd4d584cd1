import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ListStart from 'lucide-react-native/icons/list-start';
import Podcast from 'lucide-react-native/icons/podcast';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  type EpisodeDetail,
  markEpisodePlayed,
  markEpisodeUnplayed,
} from '../../database/repositories/episodeRepository';
import { useQueueEdits } from '../../hooks/useQueueEdits';
import { useServices } from '../../hooks/useServices';
import { Chip } from '../Chip';
import { styles } from './EpisodeSheet.styles';

interface EpisodeChipsProps {
  episode: EpisodeDetail;
  onOpenShow?: (feedUrl: string) => void;
}

export function EpisodeChips({ episode, onOpenShow }: EpisodeChipsProps): ReactNode {
  const { database } = useServices();
  const { id, played, feedUrl } = episode;
  const { mutate: togglePlayed } = useMutation({
    mutationFn: () =>
      played ? markEpisodeUnplayed(database, id) : markEpisodePlayed(database, id),
  });
  const { insertNext } = useQueueEdits();

  return (
    <View style={styles.chips}>
      <Chip
        icon={ListStart}
        label="Play next"
        onPress={() => insertNext({ refType: 'episode', refId: id })}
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
    </View>
  );
}
