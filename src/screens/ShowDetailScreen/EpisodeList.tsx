import { FlashList } from '@shopify/flash-list';
import Podcast from 'lucide-react-native/icons/podcast';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { EpisodeRow } from '../../components/EpisodeRow';
import { EpisodeSheet } from '../../components/EpisodeSheet';
import { QueryContent } from '../../components/QueryContent';
import { RefreshControl } from '../../components/RefreshControl';
import type { Show } from '../../database/repositories/showRepository';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { useNextPageLoader } from '../../hooks/useNextPageLoader';
import { useShowEpisodesQuery } from '../../queries/episodeQueries';
import { formatDay } from '../../utils/formatting';
import { styles } from './ShowDetailScreen.styles';
import { ShowHeader } from './ShowHeader';

/** Anchoring would follow the first row to the end of the list when the sort order is reversed. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function EpisodeList({ show }: { show: Show }): ReactNode {
  const query = useShowEpisodesQuery(show);
  const loadNextPage = useNextPageLoader(query);
  const [openEpisodeId, setOpenEpisodeId] = useState<number | null>(null);
  const { isRefreshing, refreshLibrary } = useLibraryRefresh();

  return (
    <>
      <QueryContent query={query}>
        {(episodes) => (
          <FlashList
            data={episodes}
            keyExtractor={(episode) => String(episode.id)}
            renderItem={({ item }) => (
              <EpisodeRow
                episode={item}
                overline={formatDay(item.publishedAt)}
                onPress={() => setOpenEpisodeId(item.id)}
              />
            )}
            ListHeaderComponent={<ShowHeader show={show} />}
            ListEmptyComponent={
              <EmptyState
                icon={Podcast}
                title="No episodes yet"
                message="They appear here once the show publishes them."
              />
            }
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshLibrary} />}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
      {openEpisodeId !== null && (
        <EpisodeSheet episodeId={openEpisodeId} onClose={() => setOpenEpisodeId(null)} />
      )}
    </>
  );
}
