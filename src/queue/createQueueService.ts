import type { CoreServices } from '../core/createCoreServices';
import { assertOnline } from '../core/network';
import {
  type ArticleFilter,
  listPlayableArticleIds,
} from '../database/repositories/articleRepository';
import { listOfflineQueueItems, type QueueEntry } from '../database/repositories/queueRepository';
import type { QueueRef } from '../types';
import { type ArticleHandlerDependencies, createArticleHandler } from './createArticleHandler';
import { createEpisodeHandler, type EpisodeHandlerDependencies } from './createEpisodeHandler';
import {
  createHeadlinesHandler,
  type HeadlinesHandlerDependencies,
} from './createHeadlinesHandler';
import { createQueueEditor, type QueueEditor } from './createQueueEditor';
import { createSummaryHandler, type SummaryHandlerDependencies } from './createSummaryHandler';
import type { PlayableItem, QueueHandlers } from './queueHandlers';
import { groupIdsByRefType } from './queueRefs';

export interface QueueService extends QueueEditor {
  handlers: QueueHandlers;
  /** Returns null if the entry's row has been deleted. */
  loadItem(entry: QueueEntry): Promise<PlayableItem | null>;
  /** Starts fetching what `refs` will need in order to play. */
  prefetchItems(refs: QueueRef[]): void;
  /** Makes the unfinished items playable offline. Rejects if the text of any is unavailable. */
  downloadQueue(): Promise<void>;
  /** Lists what "Play all" queues: the first articles that match `filter` and have text to speak. */
  listPlayableArticles(filter: ArticleFilter): Promise<QueueRef[]>;
}

type Dependencies = ArticleHandlerDependencies &
  EpisodeHandlerDependencies &
  HeadlinesHandlerDependencies &
  SummaryHandlerDependencies &
  Pick<CoreServices, 'networkMonitor'>;

export function createQueueService(dependencies: Dependencies): QueueService {
  const { database, networkMonitor } = dependencies;
  const handlers: QueueHandlers = {
    article: createArticleHandler(dependencies),
    episode: createEpisodeHandler(dependencies),
    summary: createSummaryHandler(dependencies),
    headlines: createHeadlinesHandler(dependencies),
  };

  return {
    ...createQueueEditor(database, handlers),
    handlers,
    loadItem: (entry) => handlers[entry.refType].loadItem(entry),
    prefetchItems(refs) {
      for (const [refType, ids] of groupIdsByRefType(refs)) handlers[refType].prefetchItems?.(ids);
    },
    async downloadQueue() {
      assertOnline(networkMonitor);
      const missingItems = (await listOfflineQueueItems(database)).filter((item) => !item.isStored);
      await Promise.all(
        groupIdsByRefType(missingItems).map(([refType, ids]) =>
          handlers[refType].downloadItems?.(ids),
        ),
      );
    },
    async listPlayableArticles(filter) {
      const rows = await listPlayableArticleIds(database, filter);
      return rows.map(({ id }) => ({ refType: 'article', refId: id }));
    },
  };
}
