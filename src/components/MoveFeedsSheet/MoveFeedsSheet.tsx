import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';
import { FolderSheet } from '../FolderSheet';

interface MoveFeedsSheetProps {
  feeds: Feed[];
  onMoved?: () => void;
  onClose: () => void;
}

export function MoveFeedsSheet({ feeds, onMoved, onClose }: MoveFeedsSheetProps): ReactNode {
  const { library } = useServices();
  const feedIds = feeds.map((feed) => feed.id);
  const folderIds = [...new Set(feeds.map((feed) => feed.folderId))];
  const { mutate: moveFeeds } = useCommand({
    mutationFn: (folderId: number | null) => library.updateFeedSettings(feedIds, { folderId }),
    onSuccess: onMoved,
  });

  return (
    <FolderSheet
      title="Move to folder"
      selectedFolderId={folderIds.length === 1 ? folderIds[0] : undefined}
      onSelect={moveFeeds}
      onClose={onClose}
    />
  );
}
