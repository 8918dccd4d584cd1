import { useMutation } from '@tanstack/react-query';
import type { QueueEntry, RemovedItem } from '../database/repositories/queueRepository';
import type { QueueRef } from '../types';
import { useServices } from './useServices';

interface QueueEdits {
  playEntry: (entry: QueueEntry) => void;
  insertNext: (itemRef: QueueRef) => void;
  moveEntry: (entry: QueueEntry, toIndex: number) => void;
  removeEntry: (entryId: number) => void;
  clearPlayed: () => void;
  clearAll: () => void;
}

/** The queue's commands, with a toast for a failure and Undo for a removal. */
export function useQueueEdits(): QueueEdits {
  const { playback, notices } = useServices();
  const { mutate: runEdit } = useMutation({ mutationFn: (edit: () => Promise<void>) => edit() });

  function runRemoval(message: string, removeItems: () => Promise<RemovedItem[]>): void {
    runEdit(async () => {
      const removedItems = await removeItems();
      notices.showNotice(message, {
        label: 'Undo',
        onPress: () => playback.restoreItems(removedItems),
      });
    });
  }

  return {
    playEntry: (entry) => runEdit(() => playback.playItems([entry])),
    insertNext: (itemRef) =>
      runEdit(async () => {
        await playback.insertItemsNext([itemRef]);
        notices.showNotice('Plays next');
      }),
    moveEntry: (entry, toIndex) => runEdit(() => playback.moveItem(entry.id, toIndex)),
    removeEntry: (entryId) =>
      runRemoval('Removed from Playlist', () => playback.removeItem(entryId)),
    clearPlayed: () => runRemoval('Played items cleared', playback.clearPlayedItems),
    clearAll: () => runRemoval('Playlist cleared', playback.clearQueue),
  };
}
