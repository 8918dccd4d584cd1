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
import { useFeedTreeQuery } from '../../queries/feedQueries';
import { FeedSelectionBar } from './FeedSelectionBar';
import { FeedTreeList } from './FeedTreeList';
import { SourcesHeader } from './SourcesHeader';

export function SourcesScreen(): ReactNode {
  const navigation = useNavigation();
  const treeQuery = useFeedTreeQuery();
  const selection = useMultiSelection();
  const feeds = treeQuery.data?.feeds ?? [];
  const selectedFeeds = feeds.filter((feed) => selection.selectedIds?.includes(feed.id));

  return (
    <Screen>
      {selection.selectedIds ? (
        <FeedSelectionBar feeds={selectedFeeds} onClose={selection.endSelection} />
      ) : (
        <SourcesHeader
          feedCount={feeds.length}
          folderCount={treeQuery.data?.folders.length ?? 0}
          onSelect={selection.startSelection}
        />
      )}
      <QueryContent query={treeQuery} skeleton={<ListSkeleton layout="listRow" />}>
        {(tree) =>
          tree.feeds.length + tree.folders.length > 0 ? (
            <FeedTreeList tree={tree} selection={selection} />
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
