import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import { subscribeToReconnection } from '../core/network';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { FeedService } from '../feeds/createFeedService';
import type { FilterService } from '../filters/createFilterService';
import type { NotificationService } from '../notifications/createNotificationService';
import type { OfflineService } from '../offline/createOfflineService';
import type { PodcastService } from '../podcasts/createPodcastService';
import type { SyncService } from '../sync/createSyncService';
import type { TranslationService } from '../translation/createTranslationService';
import { UserError } from '../utils/userError';

export interface LibraryService {
  /** Fetches new articles and does all the work that follows from them. */
  refreshLibrary(): Promise<void>;
  /** Like `refreshLibrary`, but resolves once the articles are listed, and rejects offline. */
  fetchNewArticles(): Promise<void>;
}

interface Dependencies extends Pick<CoreServices, 'ready' | 'networkMonitor'> {
  feeds: Pick<FeedService, 'refreshFeeds' | 'pruneArticles'>;
  articles: Pick<ArticleService, 'fetchMissingFullText' | 'deleteOrphanedImages'>;
  podcasts: Pick<PodcastService, 'queueNewEpisodes' | 'reconcileDownloads'>;
  offline: Pick<OfflineService, 'saveArticles'>;
  sync: Pick<SyncService, 'syncAccounts' | 'syncCompletions'>;
  entitlements: Pick<EntitlementService, 'catchUpRequests'>;
  filters: Pick<FilterService, 'applyRules'>;
  notifications: NotificationService;
  translation: Pick<TranslationService, 'translateFeeds'>;
}

/** Finds its own work in the database, so it can run at any time and more than once. */
type RefreshStep = () => Promise<unknown>;

/** Runs `steps` in order. A failed step is logged, and the next refresh repeats it. */
async function runSteps(steps: RefreshStep[]): Promise<void> {
  for (const step of steps) await step().catch(console.error);
}

export function createLibraryService(dependencies: Dependencies): LibraryService {
  const { ready, networkMonitor, feeds, articles, sync, entitlements, filters, notifications } =
    dependencies;
  const followUpSteps: RefreshStep[] = [
    dependencies.podcasts.queueNewEpisodes,
    articles.fetchMissingFullText,
    dependencies.offline.saveArticles,
    dependencies.translation.translateFeeds,
    feeds.pruneArticles,
    articles.deleteOrphanedImages,
    dependencies.podcasts.reconcileDownloads,
  ];

  async function fetchArticles(): Promise<void> {
    await ready;
    await Promise.all([feeds.refreshFeeds(), sync.syncAccounts()]).finally(filters.applyRules);
  }

  subscribeToReconnection(networkMonitor, () => runSteps(followUpSteps));
  sync.syncCompletions.subscribe(() => runSteps([filters.applyRules]));
  entitlements.catchUpRequests.subscribe(() => runSteps([filters.applyRules, ...followUpSteps]));

  return {
    async refreshLibrary() {
      await runSteps([() => notifications.refreshAndNotify(fetchArticles), ...followUpSteps]);
    },
    async fetchNewArticles() {
      if (!networkMonitor.getState().isOnline) throw new UserError('Offline');
      await fetchArticles();
      void runSteps(followUpSteps);
    },
  };
}
