import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useMultiSelection } from '../../hooks/useMultiSelection';
import { FeedSelectionBar } from './FeedSelectionBar';
import { SourcesHeader } from './SourcesHeader';
import { SourceTree } from './SourceTree';
import { useSources } from './useSources';

export function SourcesScreen(): ReactNode {
  const navigation = useNavigation();
  const sourcesQuery = useSources();
  const selection = useMultiSelection();
  const feeds = sourcesQuery.data?.feeds ?? [];
  const selectedFeeds = feeds.filter((feed) => selection.selectedIds?.includes(feed.id));

  return (
    <Screen>
      {selection.selectedIds ? (
        <FeedSelectionBar feeds={selectedFeeds} onClose={selection.endSelection} />
      ) : (
        <SourcesHeader
          feedCount={feeds.length}
          folderCount={sourcesQuery.data?.folders.length ?? 0}
          onSelect={selection.startSelection}
        />
      )}
      <QueryContent query={sourcesQuery} skeleton={<ListSkeleton layout="listRow" />}>
        {(sources) =>
          sources.feeds.length + sources.folders.length > 0 ? (
            <SourceTree sources={sources} selection={selection} />
          ) : (
            <ScrollColumn>
              <EmptyState
                icon={Rss}
                title="No sources yet"
                message="Search for a site, paste its address or import an OPML file."
                action={{
                  label: 'Add source',
                  icon: Plus,
                  onPress: () => navigation.navigate('AddSource'),
                }}
              />
            </ScrollColumn>
          )
        }
      </QueryContent>
    </Screen>
  );
}
