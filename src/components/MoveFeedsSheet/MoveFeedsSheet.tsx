import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { updateFeeds } from '../../database/repositories/feedRepository';
import { useServices } from '../../hooks/useServices';
import type { Feed } from '../../types';
import { FolderSheet } from '../FolderSheet';

interface MoveFeedsSheetProps {
  feeds: Feed[];
  onMoved?: () => void;
  onClose: () => void;
}

export function MoveFeedsSheet({ feeds, onMoved, onClose }: MoveFeedsSheetProps): ReactNode {
  const { database } = useServices();
  const feedIds = feeds.map((feed) => feed.id);
  const folderIds = [...new Set(feeds.map((feed) => feed.folderId))];
  const { mutate: moveFeeds } = useMutation({
    mutationFn: (folderId: number | null) => updateFeeds(database, feedIds, { folderId }),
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
