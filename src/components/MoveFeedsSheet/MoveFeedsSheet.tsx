import { useMutation } from '@tanstack/react-query';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactNode, useState } from 'react';
import { updateFeeds } from '../../database/repositories/feedRepository';
import { useServices } from '../../hooks/useServices';
import { useSources } from '../../hooks/useSources';
import type { Feed } from '../../types';
import { ChoiceRow } from '../ChoiceRow';
import { FolderDialog } from '../FolderDialog';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface MoveFeedsSheetProps {
  feeds: Feed[];
  onMoved?: () => void;
  onClose: () => void;
}

const NO_FOLDER = { id: null, name: 'No folder' };

export function MoveFeedsSheet({ feeds, onMoved, onClose }: MoveFeedsSheetProps): ReactNode {
  const { database } = useServices();
  const folders = useSources().data?.folders ?? [];
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const feedIds = feeds.map((feed) => feed.id);
  const { mutate: moveFeeds } = useMutation({
    mutationFn: (folderId: number | null) =>
      updateFeeds(database, feedIds, { folderId }).then(onMoved),
    onSuccess: () => onClose(),
  });

  return (
    <>
      <Sheet title="Move to folder" onClose={onClose}>
        {[NO_FOLDER, ...folders].map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={name}
            isSelected={feeds.every((feed) => feed.folderId === id)}
            onPress={() => moveFeeds(id)}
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
        <FolderDialog onSaved={moveFeeds} onClose={() => setIsCreatingFolder(false)} />
      )}
    </>
  );
}
