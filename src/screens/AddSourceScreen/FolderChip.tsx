import Folder from 'lucide-react-native/icons/folder';
import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { FolderSheet } from '../../components/FolderSheet';
import { useFoldersQuery } from '../../queries/folderQueries';

interface FolderChipProps {
  folderId: number | null;
  onChange: (folderId: number | null) => void;
}

export function FolderChip({ folderId, onChange }: FolderChipProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const folders = useFoldersQuery().data ?? [];
  const label = folders.find(({ id }) => id === folderId)?.name ?? 'No folder';
  return (
    <>
      <Chip
        icon={Folder}
        label={label}
        accessibilityLabel={`Folder: ${label}`}
        hasDropdown
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <FolderSheet
          title="Add to folder"
          selectedFolderId={folderId}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
