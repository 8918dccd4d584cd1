import {
  deleteAllQueueItems,
  deletePlayedItems,
  deleteQueueItems,
  restoreQueueItems,
} from '../database/repositories/queueRepository';
import { findIndexAtPosition } from '../narration/findUtterances';
import { appendItems, insertItemsNext, moveItem, prependItems } from '../queue/queueEdits';
import { isSameRef } from '../queue/queueRefs';
import type { QueueRef } from '../types';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext } from './engineContext';
import { buildNarrationState } from './narrationPositions';
import type { QueueCommands } from './playbackService';

export function createQueueCommands(
  { articles, database, store }: EngineContext,
  { changeQueue }: QueueTracker,
  engine: PlaybackEngine,
): QueueCommands {
  function prefetchFullText(refs: QueueRef[]): void {
    articles.prefetchFullText(refs.flatMap((ref) => (ref.refType === 'article' ? ref.refId : [])));
  }

  async function playItems(refs: QueueRef[]): Promise<void> {
    if (refs.length === 0) return;
    const completion = engine.switchItem(() => prependItems(database, refs));
    engine.startPlayback();
    await completion;
    prefetchFullText(refs);
  }

  return {
    playItems,
    async playItemFrom(ref, position) {
      await playItems([ref]);
      const { currentItem, narration } = store.getState();
      if (!narration || !isSameRef(ref, currentItem)) return;
      store.setState(buildNarrationState(narration, findIndexAtPosition(narration, position)));
      engine.restartIfPlaying();
    },
    async insertItemsNext(refs) {
      await changeQueue(() => insertItemsNext(database, refs));
      prefetchFullText(refs);
    },
    async appendItems(refs) {
      const appendedCount = await changeQueue(() => appendItems(database, refs));
      prefetchFullText(refs);
      return appendedCount;
    },
    moveItem: (itemId, toIndex) => changeQueue(() => moveItem(database, itemId, toIndex)),
    removeItem: (itemId) => changeQueue(() => deleteQueueItems(database, [itemId])),
    clearPlayedItems: () => changeQueue(() => deletePlayedItems(database)),
    clearQueue: () => changeQueue(() => deleteAllQueueItems(database)),
    restoreItems: (items) => changeQueue(() => restoreQueueItems(database, items)),
  };
}
