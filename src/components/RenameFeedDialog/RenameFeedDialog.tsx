import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { renameFeed } from '../../library/naming';
import type { Feed } from '../../types';
import { PromptDialog } from '../PromptDialog';

interface RenameFeedDialogProps {
  feed: Feed;
  onClose: () => void;
}

export function RenameFeedDialog({ feed, onClose }: RenameFeedDialogProps): ReactNode {
  const { database } = useServices();
  return (
    <PromptDialog
      title="Rename source"
      fieldLabel="Name"
      initialValue={feed.title}
      confirmLabel="Rename"
      onSubmit={(title) => renameFeed(database, feed.id, title)}
      onClose={onClose}
    />
  );
}
