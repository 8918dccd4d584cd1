import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Feed } from '../../types';
import { ConfirmDialog } from '../ConfirmDialog';

interface DeleteFeedsDialogProps {
  feeds: Feed[];
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteFeedsDialog({
  feeds,
  onDeleted,
  onClose,
}: DeleteFeedsDialogProps): ReactNode {
  const { library } = useServices();
  const feedIds = feeds.map((feed) => feed.id);
  const subject = feeds.length === 1 ? `“${feeds[0]?.title}”` : `${feeds.length} sources`;
  const isSynced = feeds.some((feed) => feed.accountId !== null);
  const syncWarning = isSynced ? ' Your sync service unsubscribes too, if it can.' : '';

  return (
    <ConfirmDialog
      title={`Delete ${subject}?`}
      message={`Stories that you saved, tagged or added to your Playlist stay. The rest are removed.${syncWarning}`}
      confirmLabel="Delete"
      onConfirm={() => library.deleteFeeds(feedIds).then(onDeleted)}
      onClose={onClose}
    />
  );
}
