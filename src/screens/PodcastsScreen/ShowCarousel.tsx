import { useNavigation } from '@react-navigation/native';
import Podcast from 'lucide-react-native/icons/podcast';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import type { ShowListItem } from '../../database/repositories/showRepository';
import { useSubscribedShowsQuery, useUnplayedLabelLookup } from '../../queries/showQueries';
import type { Feed } from '../../types';
import { styles } from './PodcastsScreen.styles';

const MAX_COVER_COUNT = 12;

export function ShowCarousel(): ReactNode {
  return (
    <QueryContent query={useSubscribedShowsQuery()} skeleton={<ListSkeleton rowCount={1} />}>
      {(shows) => (shows.length > 0 ? <ShowCovers shows={shows} /> : <NoShowsCard />)}
    </QueryContent>
  );
}

function ShowCovers({ shows }: { shows: ShowListItem[] }): ReactNode {
  const { navigate } = useNavigation();
  const getUnplayedLabel = useUnplayedLabelLookup();
  return (
    <Section title="Your shows" action={{ label: 'See all', onPress: () => navigate('Shows') }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.covers}
      >
        {shows.slice(0, MAX_COVER_COUNT).map(({ feed }) => (
          <ShowCover key={feed.id} feed={feed} unplayedLabel={getUnplayedLabel(feed.id)} />
        ))}
      </ScrollView>
    </Section>
  );
}

function ShowCover({
  feed,
  unplayedLabel,
}: {
  feed: Feed;
  unplayedLabel: string | null;
}): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Touchable
      kind="card"
      aria-label={feed.title}
      accessibilityHint={unplayedLabel === null ? undefined : `${unplayedLabel} unplayed`}
      onPress={() => navigate('ShowDetail', { feedUrl: feed.url })}
    >
      <Artwork name={feed.title} imageUrl={feed.imageUrl} size={104} />
      {unplayedLabel !== null && (
        <View aria-hidden style={styles.badge}>
          <Badge value={unplayedLabel} />
        </View>
      )}
    </Touchable>
  );
}

function NoShowsCard(): ReactNode {
  return (
    <Card>
      <RowLayout
        icon={Podcast}
        title="No shows yet"
        subtitle="Subscribe to a show, and hear its episodes in one Playlist with your news."
      />
    </Card>
  );
}
