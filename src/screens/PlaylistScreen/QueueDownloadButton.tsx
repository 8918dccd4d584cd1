import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { ProgressButton } from '../../components/ProgressButton';
import { useNetworkRestriction } from '../../hooks/useNetworkRestriction';
import { useServices } from '../../hooks/useServices';
import { useOfflineQueueSummary } from '../../queries/queueQueries';
import { useCommand } from '../../queries/useCommand';

const READY_MESSAGE = 'Playlist is ready offline';
const RESTRICTION_LABELS = { offline: 'Offline', wifiOnly: 'Needs Wi-Fi' };

/** A header action that makes the whole queue playable offline, and shows its progress. */
export function QueueDownloadButton(): ReactNode {
  const { notices, podcasts, queue } = useServices();
  const restriction = useNetworkRestriction();
  const { totalCount, storedCount, failedCount, pendingEpisodeIds, isTransferring, fraction } =
    useOfflineQueueSummary();
  const download = useCommand({ mutationFn: () => queue.downloadQueue() });
  const { mutate: cancelDownload } = useCommand({
    mutationFn: () => podcasts.removeDownloads(pendingEpisodeIds),
    onSuccess: () => download.reset(),
  });

  if (totalCount === 0) return null;
  if (storedCount === totalCount) {
    return (
      <IconButton
        icon={CircleCheck}
        label={READY_MESSAGE}
        color="success"
        onPress={() => notices.showNotice(READY_MESSAGE)}
      />
    );
  }
  if (download.isPending || pendingEpisodeIds.length > 0) {
    const isWaiting = restriction && !isTransferring && !download.isPending;
    return (
      <>
        <LiveText variant="metadata" color="onSurfaceVariant">
          {isWaiting ? RESTRICTION_LABELS[restriction] : `${storedCount} of ${totalCount}`}
        </LiveText>
        <ProgressButton label="Cancel download" fraction={fraction} onPress={cancelDownload} />
      </>
    );
  }
  if (failedCount > 0) {
    return (
      <>
        <LiveText isAlert variant="metadata" color="error">{`${failedCount} failed`}</LiveText>
        <IconButton
          icon={RotateCw}
          label="Retry download"
          color="error"
          onPress={download.mutate}
        />
      </>
    );
  }
  return <IconButton icon={Download} label="Download Playlist" onPress={download.mutate} />;
}
