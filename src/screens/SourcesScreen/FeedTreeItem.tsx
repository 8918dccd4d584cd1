import type { ReactNode } from 'react';
import type { FeedTreeRow } from '../../feeds/feedTree';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import type { Folder } from '../../types';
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
  return <GroupChoiceRow title={row.folder.name} feedIds={row.feedIds} selection={selection} />;
}
