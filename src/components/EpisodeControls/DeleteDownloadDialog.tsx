import type { ReactNode } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useServices } from '../../hooks/useServices';
import { ConfirmDialog } from '../ConfirmDialog';

interface DeleteDownloadDialogProps {
  episode: EpisodeListItem;
  onClose: () => void;
}

export function DeleteDownloadDialog({ episode, onClose }: DeleteDownloadDialogProps): ReactNode {
  const { podcasts } = useServices();
  return (
    <ConfirmDialog
      title="Delete this download?"
      message={`“${episode.title}” will need a connection to play.`}
      confirmLabel="Delete"
      onConfirm={() => podcasts.removeDownloads([episode.id])}
      onClose={onClose}
    />
  );
}
