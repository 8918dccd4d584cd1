import { delay } from 'es-toolkit/promise';
import type { ArticleService } from '../articles/createArticleService';
import type { CoreServices } from '../core/createCoreServices';
import { subscribeToReconnection } from '../core/network';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { FeedService } from '../feeds/createFeedService';
import type { FilterService } from '../filters/createFilterService';
import type { NotificationService } from '../notifications/createNotificationService';
import type { OfflineService } from '../offline/createOfflineService';
import type { PodcastService } from '../podcasts/createPodcastService';
import type { QueueService } from '../queue/createQueueService';
import type { SyncService } from '../sync/createSyncService';
import type { TranslationService } from '../translation/createTranslationService';
import { UserError } from '../utils/userError';
import { applyRetention } from './applyRetention';

export interface LibraryRefresher {
  /** Fetches new articles and does all the work that follows from them. */
  refreshLibrary(): Promise<void>;
  /**
   * Like `refreshLibrary`, but resolves when the new articles are stored, with the follow-up work
   * still running. Shows no notification, and rejects offline.
   */
  fetchNewArticles(): Promise<void>;
  /** Runs every step that follows a fetch, on the articles that are already stored. */
  processStoredArticles(): Promise<void>;
}

export interface RefreshDependencies extends Pick<
  CoreServices,
  'database' | 'isClockConfirmed' | 'ready' | 'networkMonitor' | 'settingsStore'
> {
  feeds: Pick<FeedService, 'refreshFeeds' | 'resumeImport'>;
  articles: Pick<
    ArticleService,
    'fetchMissingFullText' | 'deleteOrphanedImages' | 'maintainSearchIndex'
  >;
  podcasts: Pick<PodcastService, 'reconcileDownloads' | 'updateDownloads'>;
  queue: Pick<QueueService, 'queueNewEpisodes'>;
  offline: Pick<OfflineService, 'saveArticles'>;
  sync: Pick<SyncService, 'syncAccounts' | 'syncCompletions'>;
  entitlements: Pick<EntitlementService, 'subscribeToUnlocks'>;
  filters: Pick<FilterService, 'applyRules'>;
  notifications: NotificationService;
  translation: Pick<TranslationService, 'translateFeeds'>;
}

/** Finds its own work in the database, so it can run at any time and more than once. */
type RefreshStep = () => Promise<unknown>;

/** How long a notification waits for translated headlines. iOS can end a background task early. */
const TRANSLATION_TIMEOUT_MS = 15_000;

/** Runs `steps` in order. A failed step is logged, and the next refresh repeats it. */
export async function runSteps(steps: RefreshStep[]): Promise<void> {
  for (const step of steps) await step().catch(console.error);
}

export function createLibraryRefresher(dependencies: RefreshDependencies): LibraryRefresher {
  const { ready, networkMonitor, feeds, articles, sync, entitlements, filters, notifications } =
    dependencies;
  // A rule can match a translated title.
  const translationSteps = [dependencies.translation.translateFeeds, filters.applyRules];
  const followUpSteps: RefreshStep[] = [
    feeds.resumeImport,
    dependencies.queue.queueNewEpisodes,
    articles.fetchMissingFullText,
    dependencies.offline.saveArticles,
    ...translationSteps,
    () => applyRetention(dependencies),
    articles.deleteOrphanedImages,
    dependencies.podcasts.updateDownloads,
    articles.maintainSearchIndex,
  ];

  async function fetchArticles(): Promise<void> {
    await ready;
    await Promise.all([feeds.refreshFeeds(), sync.syncAccounts()]).finally(filters.applyRules);
  }

  async function fetchAndTranslateArticles(): Promise<void> {
    await fetchArticles();
    await Promise.race([runSteps(translationSteps), delay(TRANSLATION_TIMEOUT_MS)]);
  }

  function processStoredArticles(): Promise<void> {
    return runSteps([filters.applyRules, ...followUpSteps]);
  }

  subscribeToReconnection(networkMonitor, () => runSteps(followUpSteps));
  sync.syncCompletions.subscribe(() => runSteps([filters.applyRules]));
  entitlements.subscribeToUnlocks(processStoredArticles);

  return {
    processStoredArticles,
    async refreshLibrary() {
      await runSteps([
        () => notifications.refreshAndNotify(fetchAndTranslateArticles),
        ...followUpSteps,
      ]);
    },
    async fetchNewArticles() {
      if (!networkMonitor.getState().isOnline) throw new UserError('Offline');
      await fetchArticles();
      void runSteps(followUpSteps);
    },
  };
}
