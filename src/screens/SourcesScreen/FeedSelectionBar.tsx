import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { DeleteFeedsDialog } from '../../components/DeleteFeedsDialog';
import { MoveFeedsSheet } from '../../components/MoveFeedsSheet';
import { SelectionBar } from '../../components/SelectionBar';
import type { Feed } from '../../types';

interface FeedSelectionBarProps {
  feeds: Feed[];
  onClose: () => void;
}

export function FeedSelectionBar({ feeds, onClose }: FeedSelectionBarProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'move' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <SelectionBar
        selectedCount={feeds.length}
        onClose={onClose}
        actions={[
          { label: 'Move selected', icon: FolderInput, onPress: () => setOpenDialog('move') },
          { label: 'Delete selected', icon: Trash, onPress: () => setOpenDialog('delete') },
        ]}
      />
      {openDialog === 'move' && (
        <MoveFeedsSheet feeds={feeds} onMoved={onClose} onClose={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <DeleteFeedsDialog feeds={feeds} onDeleted={onClose} onClose={closeDialog} />
      )}
    </>
  );
}
