import { useNavigation } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { DeleteFeedsDialog } from '../../components/DeleteFeedsDialog';
import { MoveFeedsSheet } from '../../components/MoveFeedsSheet';
import { OverflowMenu } from '../../components/OverflowMenu';
import { RenameFeedDialog } from '../../components/RenameFeedDialog';
import type { Feed } from '../../types';

export function FeedMenu({ feed }: { feed: Feed }): ReactNode {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'move' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <OverflowMenu
        label={`Options for ${feed.title}`}
        color="onSurfaceVariant"
        items={[
          {
            label: 'Feed settings',
            icon: SlidersHorizontal,
            onPress: () => navigation.navigate('FeedSettings', { feedId: feed.id }),
          },
          { label: 'Rename', icon: Pencil, onPress: () => setOpenDialog('rename') },
          { label: 'Move to folder', icon: FolderInput, onPress: () => setOpenDialog('move') },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenDialog('delete'),
          },
        ]}
      />
      {openDialog === 'rename' && <RenameFeedDialog feed={feed} onClose={closeDialog} />}
      {openDialog === 'move' && <MoveFeedsSheet feeds={[feed]} onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteFeedsDialog feeds={[feed]} onClose={closeDialog} />}
    </>
  );
}
