import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactNode, useState } from 'react';
import { useFoldersQuery } from '../../queries/folderQueries';
import { ChoiceRow } from '../ChoiceRow';
import { FolderDialog } from '../FolderDialog';
import { ListRow } from '../ListRow';
import { QueryContent } from '../QueryContent';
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
  const foldersQuery = useFoldersQuery();
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  function selectFolder(folderId: number | null): void {
    onSelect(folderId);
    onClose();
  }

  return (
    <>
      <Sheet title={title} onClose={onClose}>
        <QueryContent query={foldersQuery} skeleton={null}>
          {(folders) =>
            [NO_FOLDER, ...folders].map(({ id, name }) => (
              <ChoiceRow
                key={id}
                role="radio"
                title={name}
                isSelected={id === selectedFolderId}
                onPress={() => selectFolder(id)}
              />
            ))
          }
        </QueryContent>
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
