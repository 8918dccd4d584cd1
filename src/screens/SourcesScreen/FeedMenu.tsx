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
import type { FeedWithCount } from '../../feeds/feedTree';
import { useMarkAllReadItem } from './useMarkAllReadItem';

export function FeedMenu({ feed }: { feed: FeedWithCount }): ReactNode {
  const navigation = useNavigation();
  const markAllReadItem = useMarkAllReadItem({ feedId: feed.id }, feed.unreadCount);
  const [openDialog, setOpenDialog] = useState<'rename' | 'move' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const items = [
    {
      label: 'Feed settings',
      icon: SlidersHorizontal,
      onPress: () => navigation.navigate('FeedSettings', { feedId: feed.id }),
    },
    markAllReadItem,
    { label: 'Rename', icon: Pencil, onPress: () => setOpenDialog('rename') },
    { label: 'Move to folder', icon: FolderInput, onPress: () => setOpenDialog('move') },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenDialog('delete') },
  ].filter((item) => item !== undefined);

  return (
    <>
      <OverflowMenu label={`Options for ${feed.title}`} color="onSurfaceVariant" items={items} />
      {openDialog === 'rename' && <RenameFeedDialog feed={feed} onClose={closeDialog} />}
      {openDialog === 'move' && <MoveFeedsSheet feeds={[feed]} onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteFeedsDialog feeds={[feed]} onClose={closeDialog} />}
    </>
  );
}
