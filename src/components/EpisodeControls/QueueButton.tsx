import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeRepository';
import { useQueueEdits } from '../../hooks/useQueueEdits';
import { useQueueItems } from '../../hooks/useQueueItems';
import { IconButton } from '../IconButton';

export function QueueButton({ episode }: { episode: EpisodeListItem }): ReactNode {
  const { id, title, queueItemId } = episode;
  const queueItems = useQueueItems();
  const { removeEntry } = useQueueEdits();

  return queueItemId === null ? (
    <IconButton
      icon={ListPlus}
      label={`Add ${title} to Playlist`}
      color="onSurfaceVariant"
      onPress={() => queueItems([{ refType: 'episode', refId: id }])}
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
