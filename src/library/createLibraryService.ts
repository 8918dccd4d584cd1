import type { CoreServices } from '../core/createCoreServices';
import { deleteManualArticle, resetTextChoices } from '../database/repositories/articleRepository';
import { deleteFeeds, getFeed, updateFeeds } from '../database/repositories/feedRepository';
import type { SyncService } from '../sync/createSyncService';
import type { Feed } from '../types';
import { validateName } from '../utils/validateName';
import {
  createLibraryRefresher,
  type LibraryRefresher,
  type RefreshDependencies,
  runSteps,
} from './createLibraryRefresher';

export type FeedSettings = Pick<
  Feed,
  | 'folderId'
  | 'notify'
  | 'showHeadlines'
  | 'translateAll'
  | 'offlineSave'
  | 'voice'
  | 'voiceLanguage'
  | 'voiceSpeed'
>;

/** The commands whose write has consequences in several features. */
export interface LibraryService extends LibraryRefresher {
  /** Rejects with a `UserError` for an invalid `title`. */
  renameFeed(feedId: number, title: string): Promise<void>;
  /** Also starts the translation or the offline saving that `settings` enables. */
  updateFeedSettings(feedIds: number[], settings: Partial<FeedSettings>): Promise<void>;
  /** Null chooses for each article. The setting also applies to the feed's stored articles. */
  setTextSource(feedId: number, textSource: Feed['textSource']): Promise<void>;
  /** Deletes feeds and shows with their files, and unsubscribes from the synced ones. */
  deleteFeeds(feedIds: number[]): Promise<void>;
  /** Deletes a manual article with its files. */
  deleteArticle(articleId: number): Promise<void>;
  /** Disconnects the account, and deletes the files of the feeds that are deleted with it. */
  removeAccount: SyncService['removeAccount'];
}

type Dependencies = RefreshDependencies &
  Pick<CoreServices, 'database'> & {
    sync: Pick<SyncService, 'removeAccount' | 'removeFeedsFromAccounts' | 'feedDeletions'>;
  };

const MAX_FEED_TITLE_LENGTH = 200;

export function createLibraryService(dependencies: Dependencies): LibraryService {
  const { database, articles, podcasts, sync } = dependencies;
  const refresher = createLibraryRefresher(dependencies);

  function deleteOrphanedFiles(): Promise<void> {
    return runSteps([articles.deleteOrphanedImages, podcasts.reconcileDownloads]);
  }

  sync.feedDeletions.subscribe(deleteOrphanedFiles);

  return {
    ...refresher,
    async renameFeed(feedId, input) {
      const title = validateName(input, { maxLength: MAX_FEED_TITLE_LENGTH });
      await updateFeeds(database, [feedId], { title, isRenamed: true });
    },
    async updateFeedSettings(feedIds, settings) {
      await updateFeeds(database, feedIds, settings);
      if (settings.translateAll || settings.offlineSave) void refresher.processStoredArticles();
    },
    async setTextSource(feedId, textSource) {
      await database.transaction(async (transaction) => {
        if ((await getFeed(transaction, feedId))?.textSource === textSource) return;
        await updateFeeds(transaction, [feedId], { textSource });
        await resetTextChoices(transaction, feedId);
      });
      void refresher.processStoredArticles();
    },
    async deleteFeeds(feedIds) {
      await database.transaction(async (transaction) => {
        await sync.removeFeedsFromAccounts(transaction, feedIds);
        await deleteFeeds(transaction, feedIds);
      });
      await deleteOrphanedFiles();
    },
    async deleteArticle(articleId) {
      await deleteManualArticle(database, articleId);
      await deleteOrphanedFiles();
    },
    async removeAccount(account, options) {
      await sync.removeAccount(account, options);
      await deleteOrphanedFiles();
    },
  };
}
