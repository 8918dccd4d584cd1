import { omit } from 'es-toolkit/object';
import { type ArticleService, createArticleService } from './articles/createArticleService';
import { createTagService, type TagService } from './articles/createTagService';
import { type BackupService, createBackupService } from './backup/createBackupService';
import type { DatabaseFileStore } from './backup/databaseFileStore';
import type { RecoveryAdapters } from './backup/replaceCorruptDatabase';
import type { CarAdapters } from './car/carDependencies';
import { connectMediaSession } from './car/connectMediaSession';
import { type CommuteService, createCommuteService } from './commute/createCommuteService';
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
import { createFolderService, type FolderService } from './feeds/createFolderService';
import { createFilterService, type FilterService } from './filters/createFilterService';
import { createHeadlineService, type HeadlineService } from './headlines/createHeadlineService';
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
import { createQueueService, type QueueService } from './queue/createQueueService';
import {
  createSpeechService,
  type SpeechAdapters,
  type SpeechService,
} from './speech/createSpeechService';
import { createSummaryService, type SummaryService } from './summaries/createSummaryService';
import type { SummaryAdapters } from './summaries/providerKeys';
import { createSyncClient } from './sync/clients/createSyncClient';
import { createSyncService, type SyncService } from './sync/createSyncService';
import type { SyncDependencies } from './sync/syncDependencies';
import {
  createTranslationService,
  type TranslationService,
} from './translation/createTranslationService';
import type { TranslationAdapters } from './translation/resolveTranslationSettings';
import { removeLogins } from './utils/urlLogins';

/** Everything that differs between a phone, the preview and a test. */
export interface Adapters
  extends
    CarAdapters,
    CoreAdapters,
    RecoveryAdapters,
    SharingAdapters,
    SpeechAdapters,
    SummaryAdapters,
    TranslationAdapters {
  billing: Billing;
  databaseFileStore: DatabaseFileStore;
  notifier: Notifier;
  /** Returns the average colour of an image as `#RRGGBB`. Rejects if the image cannot be loaded. */
  readAverageColor(imageUrl: string): Promise<string>;
  /** Replaces the clients of the real sync services. */
  createSyncClient?: SyncDependencies['createClient'];
}

/** What `src/queries` reads from. No component receives these. */
export type DataSources = Pick<
  CoreServices,
  'apiClient' | 'database' | 'fileStore' | 'tableChanges'
>;

/** The members of `CoreServices` that only the services use. */
const PRIVATE_CORE_KEYS = [
  'httpClient',
  'secretStore',
  'serverHttpClient',
  'settingsStorage',
  'sqlDriver',
  'suspendDatabase',
] as const;

export interface Services
  extends
    Omit<CoreServices, (typeof PRIVATE_CORE_KEYS)[number]>,
    Pick<
      Adapters,
      'deviceTranslator' | 'notifier' | 'readAverageColor' | 'restartApp' | 'shareText'
    > {
  carConnection: CarAdapters['mediaSession']['carConnection'];
  entitlements: EntitlementService;
  articles: ArticleService;
  tags: TagService;
  feeds: FeedService;
  folders: FolderService;
  notifications: NotificationService;
  offline: OfflineService;
  filters: FilterService;
  translation: TranslationService;
  summaries: SummaryService;
  sync: SyncService;
  podcasts: PodcastService;
  speech: SpeechService;
  queue: QueueService;
  playback: PlaybackService;
  headlines: HeadlineService;
  commute: CommuteService;
  backup: BackupService;
  imports: ImportService;
  library: LibraryService;
}

/**
 * Builds the app's object graph. Each entry point calls it once, at module scope. A service gets
 * `core`, and by name each other service and adapter that it depends on.
 */
export function createServices(adapters: Adapters): Services {
  const { audioPlayer, billing, createDeviceVoice, databaseFileStore, deviceTranslator } = adapters;
  const { allowsInsecureServer, mediaSession, notifier, shareReceiver, shareText } = adapters;
  const { quarantineDatabase, restartApp } = adapters;
  const createClient = adapters.createSyncClient ?? createSyncClient;

  const base = createCoreServices(adapters);
  const entitlements = createEntitlementService({ database: base.database, billing });
  const core: CoreServices = { ...base, ready: Promise.all([base.ready, entitlements.ready]) };

  const articles = createArticleService(core);
  const feeds = createFeedService(core);
  const notifications = createNotificationService({ ...core, notifier, entitlements });
  const offline = createOfflineService({ ...core, articles, entitlements });
  const filters = createFilterService({ ...core, entitlements });
  const translation = createTranslationService({
    ...core,
    deviceTranslator,
    articles,
    entitlements,
  });
  const summaries = createSummaryService({ ...core, allowsInsecureServer, articles, entitlements });
  const sync = createSyncService({ ...core, createClient, entitlements, feeds });
  const podcasts = createPodcastService({ ...core, feeds });
  const speech = createSpeechService({ ...core, audioPlayer, createDeviceVoice });
  const queue = createQueueService({ ...core, articles, podcasts, speech, summaries });
  const playback = createPlaybackService({ ...core, audioPlayer, queue, speech });
  const headlines = createHeadlineService({ ...core, articles, playback });
  const commute = createCommuteService({ ...core, articles, playback, queue, speech });
  const preferenceStores = [core.settingsStore, speech.voiceStore, summaries.prefsStore];
  const backup = createBackupService({
    ...core,
    databaseFileStore,
    playback,
    preferenceStores,
    quarantineDatabase,
    restartApp,
  });
  const imports = createImportService({ ...core, shareReceiver, articles, playback });
  const library = createLibraryService({
    ...core,
    articles,
    entitlements,
    feeds,
    filters,
    notifications,
    offline,
    podcasts,
    queue,
    sync,
    translation,
  });
  connectMediaSession({ ...core, mediaSession, articles, commute, headlines, playback });

  return {
    ...omit(core, PRIVATE_CORE_KEYS),
    deviceTranslator,
    notifier,
    readAverageColor: adapters.readAverageColor,
    restartApp,
    shareText: (text) => shareText(removeLogins(text)),
    carConnection: mediaSession.carConnection,
    entitlements,
    articles,
    tags: createTagService(core),
    feeds,
    folders: createFolderService(core),
    notifications,
    offline,
    filters,
    translation,
    summaries,
    sync,
    podcasts,
    speech,
    queue,
    playback,
    headlines,
    commute,
    backup,
    imports,
    library,
  };
}
