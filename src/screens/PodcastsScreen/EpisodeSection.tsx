import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { EpisodeRow } from '../../components/EpisodeRow';
import { ErrorState } from '../../components/ErrorState';
import { Section } from '../../components/Section';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useClockText } from '../../hooks/useClockText';
import { type EpisodeListName, useEpisodeListQuery } from '../../queries/episodeQueries';
import { formatAge, joinMetadata } from '../../utils/formatting';
import { styles } from './PodcastsScreen.styles';

export interface SectionDefinition {
  title: string;
  listName: EpisodeListName;
}

interface EpisodeSectionProps extends SectionDefinition {
  onOpenEpisode: (episodeId: number) => void;
}

const COLLAPSED_ROW_COUNT = 3;

/** Episodes from several shows. A section without any is hidden. */
export function EpisodeSection({ title, listName, onOpenEpisode }: EpisodeSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: episodes = [], error, refetch } = useEpisodeListQuery(listName);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (episodes.length === 0) return null;

  const expansionAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${episodes.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={title}
      action={episodes.length > COLLAPSED_ROW_COUNT ? expansionAction : undefined}
    >
      <View style={styles.episodes}>
        {(isExpanded ? episodes : episodes.slice(0, COLLAPSED_ROW_COUNT)).map((episode) => (
          <SectionRow key={episode.id} episode={episode} onOpenEpisode={onOpenEpisode} />
        ))}
      </View>
    </Section>
  );
}

interface SectionRowProps extends Pick<EpisodeSectionProps, 'onOpenEpisode'> {
  episode: EpisodeListItem;
}

function SectionRow({ episode, onOpenEpisode }: SectionRowProps): ReactNode {
  const age = useClockText(() => formatAge(episode.publishedAt));
  return (
    <EpisodeRow
      episode={episode}
      overline={joinMetadata(episode.showTitle, age)}
      leading={<Artwork name={episode.showTitle} imageUrl={episode.imageUrl} size={52} />}
      onOpen={onOpenEpisode}
    />
  );
}
