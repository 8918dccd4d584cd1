import { useMutation } from '@tanstack/react-query';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import type { EpisodeListItem } from '../../database/repositories/episodeListRepository';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../IconButton';

export function QueueButton({ episode }: { episode: EpisodeListItem }): ReactNode {
  const { notices, playback } = useServices();
  const { id, title, queueItemId } = episode;
  const { mutate: appendEpisode } = useMutation({
    mutationFn: () => playback.appendItems([{ refType: 'episode', refId: id }]),
    onSuccess: () => notices.showNotice('Added to Playlist'),
  });
  const { mutate: removeItem } = useMutation({
    mutationFn: playback.removeItem,
    onSuccess: (removedItems) =>
      notices.showNotice('Removed from Playlist', {
        label: 'Undo',
        onPress: () => playback.restoreItems(removedItems),
      }),
  });

  return queueItemId === null ? (
    <IconButton
      icon={ListPlus}
      label={`Add ${title} to Playlist`}
      color="onSurfaceVariant"
      onPress={appendEpisode}
    />
  ) : (
    <IconButton
      icon={ListCheck}
      label={`Remove ${title} from Playlist`}
      color="primary"
      onPress={() => removeItem(queueItemId)}
    />
  );
}
