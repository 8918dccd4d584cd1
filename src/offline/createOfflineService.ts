import { difference } from 'es-toolkit/array';
import pLimit from 'p-limit';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import { deleteAllFiles } from '../core/fileStore';
import { assertOnline } from '../core/network';
import {
  deleteFailedOfflineSaves,
  deleteOfflineSaves,
  listDueOfflineSaveIds,
  recordOfflineSaveAttempt,
} from '../database/repositories/offlineSaveRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';

export interface OfflineService {
  /** Stores the full text and images of feeds with `offlineSave`. The next run does what is left. */
  saveArticles(): Promise<void>;
  /** Like `saveArticles`, without waiting for the retry delays of the feed. Rejects offline. */
  retrySaves(feedId: number): Promise<void>;
  /** Deletes every stored image, so that no article counts as saved offline. */
  clearImages(): Promise<void>;
}

interface Dependencies extends Pick<CoreServices, 'database' | 'fileStore' | 'networkMonitor'> {
  articles: Pick<ArticleService, 'fetchFullTextInBackground' | 'saveImages'>;
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
}

const MAX_ARTICLES_PER_RUN = 60;
const BATCH_SIZE = 3;

export function createOfflineService(dependencies: Dependencies): OfflineService {
  const { database, fileStore, networkMonitor, articles, entitlements } = dependencies;
  const mutex = pLimit(1);

  /** An outage of the network or the server does not count as an attempt. */
  async function saveArticle(id: number): Promise<'attempted' | 'outage'> {
    const extractionOutcome = await articles.fetchFullTextInBackground(id);
    if (extractionOutcome === 'outage') return 'outage';
    const hasAllImages = await articles.saveImages(id);
    if (!networkMonitor.getState().isOnline) return 'outage';
    await recordOfflineSaveAttempt(database, id, extractionOutcome === 'complete' && hasAllImages);
    return 'attempted';
  }

  function canSave(): boolean {
    return entitlements.isProUnlocked() && networkMonitor.getState().isOnline;
  }

  async function saveDueArticles(): Promise<void> {
    const attemptedIds: number[] = [];
    while (canSave() && attemptedIds.length < MAX_ARTICLES_PER_RUN) {
      const ids = difference(await listDueOfflineSaveIds(database), attemptedIds).slice(
        0,
        BATCH_SIZE,
      );
      const outcomes = await Promise.all(ids.map(saveArticle));
      if (ids.length === 0 || outcomes.includes('outage')) return;
      attemptedIds.push(...ids);
    }
  }

  return {
    saveArticles: () => mutex(saveDueArticles),
    async retrySaves(feedId) {
      assertOnline(networkMonitor);
      await deleteFailedOfflineSaves(database, feedId);
      await mutex(saveDueArticles);
    },

    async clearImages() {
      await deleteAllFiles(fileStore, 'images');
      await deleteOfflineSaves(database);
    },
  };
}
