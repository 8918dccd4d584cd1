import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useAppendToQueue, useQueueEdits } from '../../queries/queueQueries';
import { IconButton } from '../IconButton';

export function QueueButton({ episode }: { episode: EpisodeListItem }): ReactNode {
  const { id, title, queueItemId } = episode;
  const appendToQueue = useAppendToQueue();
  const { removeEntry } = useQueueEdits();

  return queueItemId === null ? (
    <IconButton
      icon={ListPlus}
      label={`Add ${title} to Playlist`}
      color="onSurfaceVariant"
      onPress={() => appendToQueue([{ refType: 'episode', refId: id }])}
    />
  ) : (
    <IconButton
      icon={ListCheck}
      label={`Remove ${title} from Playlist`}
      color="primary"
      onPress={() => removeEntry(queueItemId)}
    />
  );
}
