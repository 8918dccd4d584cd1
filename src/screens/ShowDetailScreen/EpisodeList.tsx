import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { EpisodeRow } from '../../components/EpisodeRow';
import { EpisodeSheet } from '../../components/EpisodeSheet';
import { QueryContent } from '../../components/QueryContent';
import { RefreshControl } from '../../components/RefreshControl';
import { VirtualList } from '../../components/VirtualList';
import type { EpisodeFilter, EpisodeListItem } from '../../database/repositories/episodeRepository';
import type { Show } from '../../database/repositories/showRepository';
import { useClockText } from '../../hooks/useClockText';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { useNextPageLoader } from '../../hooks/useNextPageLoader';
import { useScrollHairline } from '../../hooks/useScrollHairline';
import { useShowEpisodesQuery } from '../../queries/episodeQueries';
import { CENTERED_COLUMN } from '../../theme';
import { formatDay } from '../../utils/formatting';
import { NoEpisodes } from './NoEpisodes';
import { useStyles } from './ShowDetailScreen.styles';
import { ShowSkeleton } from './ShowSkeleton';
import { SubsetChips } from './SubsetChips';

/** Anchoring would follow the first row to the end of the list when the sort order is reversed. */
const NO_SCROLL_ANCHORING = { disabled: true };
/** Below a `ListHeaderComponent`, FlashList mounts as many rows as if the header had no height. */
const HEADER_ROW = 'header' as const;

interface EpisodeListProps {
  show: Show;
  searchText: string;
  header: ReactNode;
}

function DatedEpisodeRow(props: Omit<ComponentProps<typeof EpisodeRow>, 'overline'>): ReactNode {
  const day = useClockText(() => formatDay(props.episode.publishedAt));
  return <EpisodeRow {...props} overline={day} />;
}

export function EpisodeList({ show, searchText, header }: EpisodeListProps): ReactNode {
  const styles = useStyles();
  const hairline = useScrollHairline();
  const [subset, setSubset] = useState<EpisodeFilter['subset']>('all');
  const query = useShowEpisodesQuery(show, { subset, searchText });
  const loadNextPage = useNextPageLoader(query);
  const [openEpisodeId, setOpenEpisodeId] = useState<number | null>(null);
  const { isRefreshing, refreshLibrary } = useLibraryRefresh();

  const renderRow = ({ item }: { item: EpisodeListItem | typeof HEADER_ROW }): ReactElement =>
    item === HEADER_ROW ? (
      <>
        {header}
        {show.episodeCount > 0 && <SubsetChips show={show} subset={subset} onChange={setSubset} />}
      </>
    ) : (
      <View style={CENTERED_COLUMN}>
        <DatedEpisodeRow episode={item} onOpen={setOpenEpisodeId} />
      </View>
    );

  return (
    <View style={styles.content}>
      <VirtualList
        data={[HEADER_ROW, ...(query.isSuccess ? query.data : [])]}
        keyExtractor={(row) => (row === HEADER_ROW ? row : String(row.id))}
        getItemType={(row) => (row === HEADER_ROW ? row : 'episode')}
        renderItem={renderRow}
        ListFooterComponent={
          <QueryContent query={query} skeleton={<ShowSkeleton />}>
            {(episodes) =>
              episodes.length === 0 && <NoEpisodes subset={subset} searchText={searchText} />
            }
          </QueryContent>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshLibrary} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onScroll={hairline.onScroll}
        contentContainerStyle={styles.list}
      />
      {/* As the list's own border, it would leave a gap in the tint while it is transparent. */}
      <View style={[styles.hairline, hairline.style]} />
      {openEpisodeId !== null && (
        <EpisodeSheet episodeId={openEpisodeId} onClose={() => setOpenEpisodeId(null)} />
      )}
    </View>
  );
}
