import {
  deleteAllQueueItems,
  deletePlayedItems,
  deleteQueueItems,
  getCurrentEntry,
  saveNarrationPosition,
} from '../database/repositories/queueRepository';
import type { TextPosition } from '../narration/buildNarration';
import { findIndexAtPosition } from '../narration/findUtterances';
import { isSameRef } from '../queue/queueRefs';
import { type ItemDeletion, removeItems, restoreItems } from '../queue/queueRemovals';
import type { QueueRef } from '../types';
import type { ItemSelector } from './createItemSelector';
import type { PlaybackEngine } from './createPlaybackEngine';
import type { QueueTracker } from './createQueueTracker';
import type { EngineContext, Prelude } from './engineContext';
import { buildNarrationPosition } from './narrationPositions';
import type { PlaybackRemoval, QueueCommands } from './playbackService';
import { buildSpokenItemState, selectIsPlaying } from './playbackStore';

export function createQueueCommands(
  { database, queue, store }: EngineContext,
  { changeQueue }: QueueTracker,
  engine: PlaybackEngine,
  selector: ItemSelector,
): QueueCommands {
  /** `selectStart` runs before the store receives the new current item. */
  async function startItems(
    refs: QueueRef[],
    selectStart: () => Promise<Prelude | void>,
  ): Promise<void> {
    const completion = engine.switchItem(async () => {
      selector.setRequestedRefs(refs);
      await queue.prependItems(refs);
      return selectStart();
    });
    engine.startPlayback();
    await completion;
    queue.prefetchItems(refs);
  }

  /** Returns false if `ref` is not the store's current item. */
  function seekLoadedItem(ref: QueueRef, position: TextPosition): boolean {
    const { currentItem: item } = store.getState();
    if (item?.medium !== 'speech' || !isSameRef(ref, item)) return false;
    store.setState(buildSpokenItemState(item, findIndexAtPosition(item.narration, position)));
    return true;
  }

  async function saveStartPosition(ref: QueueRef, position: TextPosition): Promise<void> {
    const entry = await getCurrentEntry(database);
    const item = entry && (await queue.loadItem(entry));
    if (item?.medium !== 'speech' || !isSameRef(ref, item)) return;
    const index = findIndexAtPosition(item.narration, position);
    await saveNarrationPosition(database, buildNarrationPosition(item, index));
  }

  function removeWithUndo(deleteItems: ItemDeletion): Promise<PlaybackRemoval> {
    return changeQueue(async () => {
      const state = store.getState();
      const removal = await removeItems(database, deleteItems);
      return { ...removal, wasPlaying: selectIsPlaying(state), sleepTimer: state.sleepTimer };
    });
  }

  return {
    async playItems(refs) {
      if (refs.length === 0) return;
      // An item that was chosen by itself is tried even offline, so that its failure is explained.
      await startItems(refs, refs.length > 1 ? selector.selectFirstAvailable : async () => {});
    },
    playItemFrom(ref, position) {
      // The store never holds another position of a playing `ref`, which the Reader would scroll to.
      seekLoadedItem(ref, position);
      return startItems([ref], async () => {
        if (!seekLoadedItem(ref, position)) await saveStartPosition(ref, position);
      });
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
    removeItem: (itemId) =>
      removeWithUndo((transaction) => deleteQueueItems(transaction, [itemId])),
    clearPlayedItems: () => removeWithUndo(deletePlayedItems),
    clearQueue: () => removeWithUndo(deleteAllQueueItems),
    async restoreItems(removal) {
      const wasEmpty = store.getState().currentItem === null;
      await changeQueue(() => restoreItems(database, removal));
      if (!wasEmpty || store.getState().currentItem?.id !== removal.formerIds[0]) return;
      store.setState(({ sleepTimer }) => ({ sleepTimer: sleepTimer ?? removal.sleepTimer }));
      if (removal.wasPlaying) engine.startPlayback();
    },
  };
}
