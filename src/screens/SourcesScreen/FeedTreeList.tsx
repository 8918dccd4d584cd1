import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { RefreshControl } from '../../components/RefreshControl';
import { SearchField } from '../../components/SearchField';
import { VirtualList } from '../../components/VirtualList';
import {
  type FeedTree,
  type FeedTreeRow,
  filterFeeds,
  listFeedTreeRows,
} from '../../feeds/feedTree';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { useScrollHairline } from '../../hooks/useScrollHairline';
import { useSetting } from '../../hooks/useSetting';
import { FeedTreeItem } from './FeedTreeItem';
import { GroupChoiceRow } from './GroupChoiceRow';
import { useStyles } from './SourcesScreen.styles';

interface FeedTreeListProps {
  tree: FeedTree;
  selection: MultiSelection;
}

function getRowKey(row: FeedTreeRow): string {
  return row.type === 'folder' ? `folder-${row.folder.id}` : `feed-${row.feed.id}`;
}

export function FeedTreeList({ tree, selection }: FeedTreeListProps): ReactNode {
  const styles = useStyles();
  const [filterText, setFilterText] = useState('');
  const [storedCollapsedIds] = useSetting('collapsedFolderIds');
  // During a selection, a tap on a folder selects its feeds and cannot expand it.
  const collapsedFolderIds = selection.selectedIds ? [] : storedCollapsedIds;
  const { isRefreshing, refreshLibrary } = useLibraryRefresh();
  const listRef = useRef<FlashListRef<FeedTreeRow>>(null);
  useScrollToTop(listRef);
  const hairline = useScrollHairline();

  const selectAllRow = selection.selectedIds && (
    <View style={[styles.row, styles.firstRow, styles.lastRow]}>
      <GroupChoiceRow
        title="Select all"
        feedIds={filterFeeds(tree, filterText).map(({ id }) => id)}
        selection={selection}
      />
    </View>
  );

  return (
    <View style={styles.column}>
      <View style={styles.filter}>
        <SearchField label="Filter sources" value={filterText} onChangeText={setFilterText} />
      </View>
      <VirtualList
        ref={listRef}
        data={listFeedTreeRows(tree, { filterText, collapsedFolderIds })}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        style={hairline.style}
        onScroll={hairline.onScroll}
        contentContainerStyle={styles.list}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshLibrary} />}
        ListHeaderComponent={selectAllRow}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matching source"
            message={`No source has “${filterText.trim()}” in its name.`}
            action={{ label: 'Show all sources', onPress: () => setFilterText('') }}
          />
        }
        renderItem={({ item: row }) => (
          <View
            style={[
              styles.row,
              row.isFirstInGroup && styles.firstRow,
              row.isLastInGroup && styles.lastRow,
            ]}
          >
            <FeedTreeItem row={row} folders={tree.folders} selection={selection} />
          </View>
        )}
      />
    </View>
  );
}
