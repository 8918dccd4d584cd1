import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Feed } from '../../types';
import { PromptDialog } from '../PromptDialog';

interface RenameFeedDialogProps {
  feed: Feed;
  onClose: () => void;
}

export function RenameFeedDialog({ feed, onClose }: RenameFeedDialogProps): ReactNode {
  const { library } = useServices();
  return (
    <PromptDialog
      title="Rename source"
      fieldLabel="Name"
      initialValue={feed.title}
      confirmLabel="Rename"
      onSubmit={(title) => library.renameFeed(feed.id, title)}
      onClose={onClose}
    />
  );
}
