import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useDownloadPercentage } from '../../hooks/useDownloadPercentage';
import { useServices } from '../../hooks/useServices';
import { isFailedDownload } from '../../podcasts/describeEpisode';
import { useCommand } from '../../queries/useCommand';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { ProgressButton } from '../ProgressButton';

export function DownloadButton({ episode }: { episode: EpisodeListItem }): ReactNode {
  const { podcasts } = useServices();
  const { id, title, downloadState } = episode;
  const percentage = useDownloadPercentage(id) ?? 0;
  const { mutate: requestDownload } = useCommand({
    mutationFn: () => podcasts.requestDownloads([id]),
  });
  const { mutate: cancelDownload } = useCommand({
    mutationFn: () => podcasts.removeDownloads([id]),
  });

  if (downloadState === 'complete') return <DeleteDownloadButton key={id} episode={episode} />;
  if (downloadState === 'pending') {
    return (
      <ProgressButton
        label={`Cancel download of ${title}`}
        fraction={percentage / 100}
        onPress={cancelDownload}
      />
    );
  }
  return isFailedDownload(downloadState) ? (
    <IconButton
      icon={RotateCw}
      label={`Retry download of ${title}`}
      color="error"
      onPress={requestDownload}
    />
  ) : (
    <IconButton
      icon={Download}
      label={`Download ${title}`}
      color="onSurfaceVariant"
      onPress={requestDownload}
    />
  );
}

function DeleteDownloadButton({ episode }: { episode: EpisodeListItem }): ReactNode {
  const { podcasts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={CircleCheck}
        label={`Delete download of ${episode.title}`}
        color="success"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this download?"
          message={`“${episode.title}” will need a connection to play.`}
          confirmLabel="Delete"
          onConfirm={() => podcasts.removeDownloads([episode.id])}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
