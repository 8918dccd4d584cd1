import { useNavigation } from '@react-navigation/native';
import Podcast from 'lucide-react-native/icons/podcast';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import type { ShowListItem } from '../../database/repositories/showRepository';
import { useSubscribedShowsQuery } from '../../queries/showQueries';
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
  return (
    <Section title="Your shows" action={{ label: 'See all', onPress: () => navigate('Shows') }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.covers}
      >
        {shows.slice(0, MAX_COVER_COUNT).map(({ feed }) => (
          <Touchable
            key={feed.id}
            aria-label={feed.title}
            onPress={() => navigate('ShowDetail', { feedUrl: feed.url })}
          >
            <Artwork name={feed.title} imageUrl={feed.imageUrl} size={104} />
          </Touchable>
        ))}
      </ScrollView>
    </Section>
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
