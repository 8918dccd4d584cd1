import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Folder } from '../../types';
import { PromptDialog } from '../PromptDialog';

interface FolderDialogProps {
  /** The folder to rename. Without it, the dialog creates one. */
  folder?: Folder;
  onSaved?: (folderId: number) => void;
  onClose: () => void;
}

export function FolderDialog({ folder, onSaved, onClose }: FolderDialogProps): ReactNode {
  const { folders } = useServices();
  return (
    <PromptDialog
      title={folder ? 'Rename folder' : 'New folder'}
      fieldLabel="Name"
      initialValue={folder?.name}
      confirmLabel={folder ? 'Rename' : 'Create'}
      onSubmit={(name) => folders.saveFolder({ id: folder?.id, name }).then(onSaved)}
      onClose={onClose}
    />
  );
}
