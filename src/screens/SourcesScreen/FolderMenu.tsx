import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FolderDialog } from '../../components/FolderDialog';
import { OverflowMenu } from '../../components/OverflowMenu';
import type { FolderNode } from '../../feeds/feedTree';
import { useOpenArticleList } from '../../hooks/useOpenArticleList';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Folder } from '../../types';
import { useMarkAllReadItem } from './useMarkAllReadItem';

interface FolderMenuProps {
  node: FolderNode;
  /** All folders, in order. */
  folders: Folder[];
}

export function FolderMenu({ node, folders }: FolderMenuProps): ReactNode {
  const { folder, feedIds, unreadCount } = node;
  const { deleteFolder, swapFolders } = useServices().folders;
  const openArticleList = useOpenArticleList();
  const markAllReadItem = useMarkAllReadItem({ folderId: folder.id, feedIds }, unreadCount);
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { mutate: swapWithFolder } = useCommand({
    mutationFn: (other: Folder) => swapFolders(folder, other),
  });
  const previous = folders[folders.indexOf(folder) - 1];
  const next = folders[folders.indexOf(folder) + 1];
  const items = [
    {
      label: 'Show stories',
      icon: Newspaper,
      onPress: () => openArticleList({ view: 'unread', folderId: folder.id }),
    },
    markAllReadItem,
    { label: 'Rename', icon: Pencil, onPress: () => setOpenDialog('rename') },
    previous && { label: 'Move up', icon: ArrowUp, onPress: () => swapWithFolder(previous) },
    next && { label: 'Move down', icon: ArrowDown, onPress: () => swapWithFolder(next) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenDialog('delete') },
  ].filter((item) => item !== undefined);

  return (
    <>
      <OverflowMenu label={`Options for ${folder.name}`} color="onSurfaceVariant" items={items} />
      {openDialog === 'rename' && <FolderDialog folder={folder} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={`Delete “${folder.name}”?`}
          message="Its sources stay, outside any folder."
          confirmLabel="Delete"
          onConfirm={() => deleteFolder(folder.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
