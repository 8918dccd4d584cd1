import {
  deleteAllQueueItems,
  deletePlayedItems,
  deleteQueueItems,
  restoreQueueItems,
} from '../database/repositories/queueRepository';
import { findIndexAtPosition } from '../narration/findUtterances';
import { isSameRef } from '../queue/queueRefs';
import type { QueueRef } from '../types';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import type { QueueCommands } from './playbackService';
import { buildSpokenItemState } from './playbackStore';

export function createQueueCommands(
  { database, queue, store }: EngineContext,
  { changeQueue }: QueueTracker,
  engine: PlaybackEngine,
): QueueCommands {
  async function playItems(refs: QueueRef[]): Promise<void> {
    if (refs.length === 0) return;
    const completion = engine.switchItem(() => queue.prependItems(refs));
    engine.startPlayback();
    await completion;
    queue.prefetchItems(refs);
  }

  return {
    playItems,
    async playItemFrom(ref, position) {
      await playItems([ref]);
      const { currentItem } = store.getState();
      if (currentItem?.medium !== 'speech' || !isSameRef(ref, currentItem)) return;
      const index = findIndexAtPosition(currentItem.narration, position);
      store.setState(buildSpokenItemState(currentItem, index));
      engine.restartIfPlaying();
    },
    async insertItemsNext(refs) {
      await changeQueue(() => queue.insertItemsNext(refs));
      queue.prefetchItems(refs);
    },
    async appendItems(refs) {
      const appendedCount = await changeQueue(() => queue.appendItems(refs));
      queue.prefetchItems(refs);
      return appendedCount;
    },
    moveItem: (itemId, toIndex) => changeQueue(() => queue.moveItem(itemId, toIndex)),
    removeItem: (itemId) => changeQueue(() => deleteQueueItems(database, [itemId])),
    clearPlayedItems: () => changeQueue(() => deletePlayedItems(database)),
    clearQueue: () => changeQueue(() => deleteAllQueueItems(database)),
    restoreItems: (items) => changeQueue(() => restoreQueueItems(database, items)),
  };
}
