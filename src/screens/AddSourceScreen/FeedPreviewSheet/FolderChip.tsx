import Folder from 'lucide-react-native/icons/folder';
import { type ReactNode, useState } from 'react';
import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import { useSources } from '../../../hooks/useSources';

interface FolderChipProps {
  folderId: number | null;
  onChange: (folderId: number | null) => void;
}

/** Renders nothing while the library has no folder to choose. */
export function FolderChip({ folderId, onChange }: FolderChipProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const folders = useSources().data?.folders ?? [];
  if (folders.length === 0) return null;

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
        <OptionSheet
          title="Folder"
          options={[
            { value: null, label: 'No folder' },
            ...folders.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValue={folderId}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
