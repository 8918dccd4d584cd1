import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactNode, useState } from 'react';
import { useFolders } from '../../hooks/useFolders';
import { ChoiceRow } from '../ChoiceRow';
import { FolderDialog } from '../FolderDialog';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface FolderSheetProps {
  title: string;
  /** Null selects "No folder", and undefined selects nothing. */
  selectedFolderId: number | null | undefined;
  onSelect: (folderId: number | null) => void;
  onClose: () => void;
}

const NO_FOLDER = { id: null, name: 'No folder' };

/** A sheet for choosing or creating a folder. It closes after a choice. */
export function FolderSheet({
  title,
  selectedFolderId,
  onSelect,
  onClose,
}: FolderSheetProps): ReactNode {
  const folders = useFolders().data ?? [];
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  function selectFolder(folderId: number | null): void {
    onSelect(folderId);
    onClose();
  }

  return (
    <>
      <Sheet title={title} onClose={onClose}>
        {[NO_FOLDER, ...folders].map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={name}
            isSelected={id === selectedFolderId}
            onPress={() => selectFolder(id)}
          />
        ))}
        <ListRow
          icon={FolderPlus}
          title="New folder"
          trailing={null}
          onPress={() => setIsCreatingFolder(true)}
        />
      </Sheet>
      {isCreatingFolder && (
        <FolderDialog onSaved={selectFolder} onClose={() => setIsCreatingFolder(false)} />
      )}
    </>
  );
}
