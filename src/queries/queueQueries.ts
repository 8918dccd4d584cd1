import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  type ArticleFilter,
  type ArticleListItem,
  listPlayableArticles,
} from '../database/repositories/articleRepository';
import {
  getNextEntry,
  listOfflineQueueItems,
  listQueueEntries,
  QUEUE_ENTRY_TABLES,
  type QueueEntry,
} from '../database/repositories/queueRepository';
import {
  articleContents,
  articles,
  articleTags,
  episodeDownloads,
  episodes,
  feeds,
  queueItems,
  summaries,
} from '../database/schema';
import type { PlaybackRemoval } from '../playback/playbackService';
import { type OfflineQueueSummary, summarizeOfflineQueue } from '../queue/summarizeOfflineQueue';
import type { QueueRef } from '../types';
import { useAllServices } from './servicesContext';
import { useCommandCallback } from './useCommand';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useQueueEntriesQuery(): UseQueryResult<QueueEntry[]> {
  return useDatabaseQuery({
    key: ['queueEntries'],
    tables: QUEUE_ENTRY_TABLES,
    query: listQueueEntries,
  });
}

export function useNextEntryQuery(): UseQueryResult<QueueEntry | null> {
  return useDatabaseQuery({
    key: ['nextQueueEntry'],
    tables: QUEUE_ENTRY_TABLES,
    query: getNextEntry,
  });
}

export function usePlayableArticlesQuery(filter: ArticleFilter): UseQueryResult<ArticleListItem[]> {
  return useDatabaseQuery({
    key: ['playableArticles', filter],
    tables: [articles, articleContents, articleTags, feeds, queueItems],
    query: (database) => listPlayableArticles(database, filter),
  });
}

export function useOfflineQueueSummary(): OfflineQueueSummary {
  const percentages = useStore(useAllServices().podcasts.percentageStore);
  const { data: items = [] } = useDatabaseQuery({
    key: ['offlineQueueItems'],
    tables: [queueItems, articles, episodes, summaries, episodeDownloads],
    query: listOfflineQueueItems,
  });
  return summarizeOfflineQueue(items, percentages);
}

/** Returns a function that appends items to the queue and confirms it with a toast. */
export function useAppendToQueue(): (refs: QueueRef[]) => void {
  const { playback, notices } = useAllServices();
  return useCommandCallback({
    mutationFn: (refs: QueueRef[]) => playback.appendItems(refs),
    onSuccess: (addedCount) =>
      notices.showNotice(addedCount > 0 ? 'Added to Playlist' : 'Already in Playlist'),
  });
}

export function useAppendArticlesToQueue(): (articleIds: number[]) => void {
  const appendToQueue = useAppendToQueue();
  return (articleIds) => appendToQueue(articleIds.map((refId) => ({ refType: 'article', refId })));
}

export function usePlayItem(): (itemRef: QueueRef) => void {
  const { playback } = useAllServices();
  return useCommandCallback({ mutationFn: (itemRef: QueueRef) => playback.playItems([itemRef]) });
}

export function useInsertNext(): (itemRef: QueueRef) => void {
  const { playback, notices } = useAllServices();
  return useCommandCallback({
    mutationFn: (itemRef: QueueRef) => playback.insertItemsNext([itemRef]),
    onSuccess: () => notices.showNotice('Plays next'),
  });
}

export function useMoveEntry(): (entry: QueueEntry, toIndex: number) => void {
  const { playback } = useAllServices();
  const moveItem = useCommandCallback({
    mutationFn: ({ id, toIndex }: { id: number; toIndex: number }) =>
      playback.moveItem(id, toIndex),
  });
  return ({ id }, toIndex) => moveItem({ id, toIndex });
}

export function useRemoveEntry(): (entryId: number) => void {
  return useUndoableRemoval('Removed from Playlist', useAllServices().playback.removeItem);
}

export function useClearPlayed(): () => void {
  const { playback } = useAllServices();
  return useUndoableRemoval<void>('Played items cleared', playback.clearPlayedItems);
}

export function useClearQueue(): () => void {
  return useUndoableRemoval<void>('Playlist cleared', useAllServices().playback.clearQueue);
}

function useUndoableRemoval<Variables>(
  message: string,
  removeItems: (variables: Variables) => Promise<PlaybackRemoval>,
): (variables: Variables) => void {
  const { playback, notices } = useAllServices();
  return useCommandCallback({
    mutationFn: removeItems,
    onSuccess: (removedItems) =>
      notices.showNotice(message, {
        label: 'Undo',
        onPress: () => playback.restoreItems(removedItems),
      }),
  });
}
