import { useNavigation } from '@react-navigation/native';
import Podcast from 'lucide-react-native/icons/podcast';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { ShowRow } from '../../components/ShowRow';
import type { ShowListItem } from '../../database/repositories/showRepository';
import { describeFeedError } from '../../feeds/feedError';
import { useClockText } from '../../hooks/useClockText';
import { useSubscribedShowsQuery, useUnplayedLabelLookup } from '../../queries/showQueries';
import { formatDay, joinMetadata } from '../../utils/formatting';

export function ShowsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Your shows" />
      <ScrollColumn>
        <QueryContent query={useSubscribedShowsQuery()}>
          {(shows) => <ShowList shows={shows} />}
        </QueryContent>
      </ScrollColumn>
    </Screen>
  );
}

function describeShow(
  { feed, lastPublishedAt }: ShowListItem,
  unplayedLabel: string | null,
): string {
  const latestEpisode = lastPublishedAt
    ? `Latest episode: ${formatDay(lastPublishedAt)}`
    : 'No episodes yet';
  return (
    describeFeedError(feed) ??
    joinMetadata(unplayedLabel && `${unplayedLabel} unplayed`, latestEpisode)
  );
}

interface SubscribedShowRowProps {
  show: ShowListItem;
  unplayedLabel: string | null;
}

function SubscribedShowRow({ show, unplayedLabel }: SubscribedShowRowProps): ReactNode {
  const subtitle = useClockText(() => describeShow(show, unplayedLabel));
  const subtitleColor = show.feed.errorCode ? 'error' : undefined;
  return <ShowRow show={show.feed} subtitle={subtitle} subtitleColor={subtitleColor} />;
}

function ShowList({ shows }: { shows: ShowListItem[] }): ReactNode {
  const { navigate } = useNavigation();
  const getUnplayedLabel = useUnplayedLabelLookup();
  if (shows.length === 0) {
    return (
      <EmptyState
        icon={Podcast}
        title="No shows yet"
        message="The shows that you subscribe to are listed here."
        action={{ label: 'Browse popular podcasts', onPress: () => navigate('PodcastCategories') }}
      />
    );
  }

  return (
    <View>
      {shows.map((show) => (
        <SubscribedShowRow
          key={show.feed.id}
          show={show}
          unplayedLabel={getUnplayedLabel(show.feed.id)}
        />
      ))}
    </View>
  );
}
