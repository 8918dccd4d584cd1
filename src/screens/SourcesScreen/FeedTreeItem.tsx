import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import type { FeedTreeRow } from '../../feeds/feedTree';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import type { Folder } from '../../types';
import { formatCount } from '../../utils/formatting';
import { FeedRow } from './FeedRow';
import { FolderRow } from './FolderRow';
import { GroupChoiceRow } from './GroupChoiceRow';

interface FeedTreeItemProps {
  row: FeedTreeRow;
  /** All folders, in order. */
  folders: Folder[];
  selection: MultiSelection;
}

export function FeedTreeItem({ row, folders, selection }: FeedTreeItemProps): ReactNode {
  if (row.type === 'feed') return <FeedRow feed={row.feed} selection={selection} />;
  if (!selection.selectedIds) return <FolderRow node={row} folders={folders} />;
  return (
    <GroupChoiceRow
      title={row.folder.name}
      subtitle={formatCount(row.feedIds.length, 'source')}
      leading={<Icon icon={FolderOpen} size={28} color="primary" />}
      feedIds={row.feedIds}
      selection={selection}
    />
  );
}
