import { type ArticleService, createArticleService } from './articles/createArticleService';
import { type BackupService, createBackupService } from './backup/createBackupService';
import type { DatabaseFileStore } from './backup/databaseFileStore';
import type { CarAdapters } from './car/carDependencies';
import { connectMediaSession } from './car/connectMediaSession';
import {
  type CoreAdapters,
  type CoreServices,
  createCoreServices,
} from './core/createCoreServices';
import type { Billing } from './entitlements/billing';
import {
  createEntitlementService,
  type EntitlementService,
} from './entitlements/createEntitlementService';
import { createFeedService, type FeedService } from './feeds/createFeedService';
import { createFilterService, type FilterService } from './filters/createFilterService';
import {
  createImportService,
  type ImportService,
  type SharingAdapters,
} from './library/createImportService';
import { createLibraryService, type LibraryService } from './library/createLibraryService';
import {
  createNotificationService,
  type NotificationService,
} from './notifications/createNotificationService';
import type { Notifier } from './notifications/notifier';
import { createOfflineService, type OfflineService } from './offline/createOfflineService';
import { createPlaybackService } from './playback/createPlaybackService';
import type { PlaybackService } from './playback/playbackService';
import { createPodcastService, type PodcastService } from './podcasts/createPodcastService';
import {
  createSpeechService,
  type SpeechAdapters,
  type SpeechService,
} from './speech/createSpeechService';
import { createSummaryService, type SummaryService } from './summaries/createSummaryService';
import type { SummaryAdapters } from './summaries/providerKeys';
import { createSyncService, type SyncService } from './sync/createSyncService';
import {
  createTranslationService,
  type TranslationService,
} from './translation/createTranslationService';
import type { TranslationAdapters } from './translation/resolveTranslationSettings';

/** Everything that differs between a phone, the preview and a test. */
export interface Adapters
  extends
    CarAdapters,
    CoreAdapters,
    SharingAdapters,
    SpeechAdapters,
    SummaryAdapters,
    TranslationAdapters {
  billing: Billing;
  databaseFileStore: DatabaseFileStore;
  notifier: Notifier;
}

export interface Services
  extends CoreServices, Pick<Adapters, 'deviceTranslator' | 'notifier' | 'shareText'> {
  entitlements: EntitlementService;
  articles: ArticleService;
  feeds: FeedService;
  podcasts: PodcastService;
  speech: SpeechService;
  playback: PlaybackService;
  imports: ImportService;
  sync: SyncService;
  offline: OfflineService;
  filters: FilterService;
  notifications: NotificationService;
  backup: BackupService;
  summaries: SummaryService;
  translation: TranslationService;
  library: LibraryService;
}

/** Builds the app's object graph. Each entry point calls it once, at module scope. */
export function createServices(adapters: Adapters): Services {
  const base = { ...adapters, ...createCoreServices(adapters) };
  const entitlements = createEntitlementService(base);
  const core = { ...base, entitlements, ready: Promise.all([base.ready, entitlements.ready]) };

  const articles = createArticleService(core);
  const feeds = createFeedService(core);
  const podcasts = createPodcastService({ ...core, articles, feeds });
  const speech = createSpeechService(core);
  const playback = createPlaybackService({ ...core, articles, podcasts, speech });
  const listening = { ...core, articles, feeds, podcasts, speech, playback };
  connectMediaSession(listening);

  const features = {
    ...listening,
    imports: createImportService(listening),
    sync: createSyncService(listening),
    offline: createOfflineService(listening),
    filters: createFilterService(listening),
    notifications: createNotificationService(listening),
    summaries: createSummaryService(listening),
    translation: createTranslationService(listening),
    backup: createBackupService(listening),
  };
  return { ...features, library: createLibraryService(features) };
}
