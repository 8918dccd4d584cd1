import Download from 'lucide-react-native/icons/download';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useServices } from '../../hooks/useServices';
import { isFailedDownload } from '../../podcasts/describeEpisode';
import { useAppendToQueue, useRemoveEntry } from '../../queries/queueQueries';
import { useCommandCallback } from '../../queries/useCommand';
import type { SwipeAction } from '../SwipeableRow';

export interface EpisodeAction extends SwipeAction {
  /** Also names the episode. */
  accessibilityLabel: string;
}

interface EpisodeActions {
  queue: EpisodeAction;
  /** Starts the download, or removes it in any state. */
  download: EpisodeAction;
  /** Null unless the download has failed. */
  retry: EpisodeAction | null;
}

/** The actions that a row's swipes and the sheet's buttons share. */
export function useEpisodeActions(
  { id, title, queueItemId, downloadState }: EpisodeListItem,
  confirmDeletion: () => void,
): EpisodeActions {
  const { podcasts } = useServices();
  const appendToQueue = useAppendToQueue();
  const removeEntry = useRemoveEntry();
  const requestDownloads = useCommandCallback({
    mutationFn: (ids: number[]) => podcasts.requestDownloads(ids),
  });
  const removeDownloads = useCommandCallback({
    mutationFn: (ids: number[]) => podcasts.removeDownloads(ids),
  });
  const request = { color: 'success', onPress: () => requestDownloads([id]) } as const;
  const removal = { color: 'error', icon: X, onPress: () => removeDownloads([id]) } as const;

  function getLabels(label: string): Pick<EpisodeAction, 'label' | 'accessibilityLabel'> {
    return { label, accessibilityLabel: `${label} download of ${title}` };
  }

  function getDownloadAction(): EpisodeAction {
    if (downloadState === null) {
      return {
        ...request,
        icon: Download,
        label: 'Download',
        accessibilityLabel: `Download ${title}`,
      };
    }
    if (downloadState === 'complete') {
      return { ...getLabels('Delete'), color: 'error', icon: Trash, onPress: confirmDeletion };
    }
    return { ...removal, ...getLabels(downloadState === 'pending' ? 'Cancel' : 'Dismiss') };
  }

  return {
    queue:
      queueItemId === null
        ? {
            label: 'Playlist',
            accessibilityLabel: `Add ${title} to Playlist`,
            icon: ListPlus,
            color: 'primary',
            onPress: () => appendToQueue([{ refType: 'episode', refId: id }]),
          }
        : {
            label: 'Remove',
            accessibilityLabel: `Remove ${title} from Playlist`,
            icon: ListCheck,
            color: 'primary',
            onPress: () => removeEntry(queueItemId),
          },
    download: getDownloadAction(),
    retry: isFailedDownload(downloadState)
      ? { ...request, ...getLabels('Retry'), icon: RotateCw }
      : null,
  };
}
