import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { listSourceRows, type SourceRow, type Sources } from '../../library/sourceTree';
import { toggleListItem } from '../../utils/toggleListItem';
import { FeedRow } from './FeedRow';
import { FolderRow } from './FolderRow';
import { useStyles } from './SourcesScreen.styles';

interface SourceTreeProps {
  sources: Sources;
  selection: MultiSelection;
}

function getRowKey(row: SourceRow): string {
  return row.type === 'folder' ? `folder-${row.folder.id}` : `feed-${row.feed.id}`;
}

export function SourceTree({ sources, selection }: SourceTreeProps): ReactNode {
  const styles = useStyles();
  const [filterText, setFilterText] = useState('');
  const [collapsedFolderIds, setCollapsedFolderIds] = useState<number[]>([]);

  return (
    <View style={styles.column}>
      <View style={styles.filter}>
        <SearchField label="Filter sources" value={filterText} onChangeText={setFilterText} />
      </View>
      <FlashList
        data={listSourceRows(sources, { filterText, collapsedFolderIds })}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matching source"
            message={`No source has “${filterText.trim()}” in its name.`}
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
            {row.type === 'feed' ? (
              <FeedRow feed={row.feed} selection={selection} />
            ) : (
              <FolderRow
                node={row}
                folders={sources.folders}
                onToggle={() =>
                  setCollapsedFolderIds(toggleListItem(collapsedFolderIds, row.folder.id))
                }
              />
            )}
          </View>
        )}
      />
    </View>
  );
}
