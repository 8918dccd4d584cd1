import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../core/createCoreServices';
import { countOutboxChanges } from '../database/repositories/outboxRepository';
import { listAccounts } from '../database/repositories/syncAccountRepository';
import { deleteShowArticles } from '../database/repositories/syncedArticleRepository';
import { listAccountFeeds } from '../database/repositories/syncedFeedRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { FeedService } from '../feeds/createFeedService';
import type { Progress } from '../feeds/progressStore';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import type { SyncAccount } from '../types';
import { createEmitter, type Emitter } from '../utils/createEmitter';
import type { Credentials } from './credentials';
import { type AccountWorker, createAccountWorker } from './engine/createAccountWorker';
import { selectUnlockedAccounts } from './selectUnlockedAccounts';
import type { SyncClient } from './syncClient';

export interface SyncScheduler {
  /** By account id. An account has an entry while it syncs; `totalCount` is 0 until it downloads. */
  progressStore: ReadonlyStore<Record<number, Progress | undefined>>;
  /** Emits after each sync that downloaded articles, also if it then failed. */
  syncCompletions: Emitter<void>;
  listUnlockedAccounts(): Promise<SyncAccount[]>;
  syncAccount(account: SyncAccount): Promise<void>;
  /** Skips accounts that need a sign-in. Does nothing offline. */
  syncAccounts(): Promise<void>;
  stopAccount(account: SyncAccount): Promise<void>;
}

export interface SyncDependencies extends Pick<
  CoreServices,
  'database' | 'tableChanges' | 'httpClient' | 'secretStore' | 'networkMonitor' | 'notices'
> {
  feeds: Pick<FeedService, 'identifyFeeds' | 'subscriptionsAdded'>;
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
  createClient(
    credentials: Credentials,
    httpClient: AxiosInstance,
    signal?: AbortSignal,
  ): SyncClient;
}

/** Merges a run of swipes into one push. */
const PUSH_DELAY_MS = 2000;

/** Decides when each account syncs: on request, on reconnect, and soon after a local change. */
export function createSyncScheduler(dependencies: SyncDependencies): SyncScheduler {
  const { database, tableChanges, httpClient, networkMonitor, notices, feeds, entitlements } =
    dependencies;
  const progressStore = createStore<Record<number, Progress | undefined>>(() => ({}));
  const syncCompletions = createEmitter<void>();
  // Not keyed by id, because restoring a backup can give an id to a different account.
  const workersBySecretRef = new Map<string, AccountWorker>();
  let isPushScheduled = false;

  async function listUnlockedAccounts(): Promise<SyncAccount[]> {
    return selectUnlockedAccounts(await listAccounts(database), entitlements.isProUnlocked());
  }

  function setProgress(accountId: number, progress: Progress | undefined): void {
    const hasDownloaded = Boolean(progressStore.getState()[accountId]?.totalCount);
    progressStore.setState({ [accountId]: progress });
    if (!progress && hasDownloaded) syncCompletions.emit();
  }

  function getWorker({ secretRef }: SyncAccount): AccountWorker {
    const worker =
      workersBySecretRef.get(secretRef) ??
      createAccountWorker({
        ...dependencies,
        createClient: (credentials, signal) =>
          dependencies.createClient(credentials, httpClient, signal),
        setProgress,
        async loadAccount() {
          if (!networkMonitor.getState().isOnline) return undefined;
          return (await listUnlockedAccounts()).find((account) => account.secretRef === secretRef);
        },
      });
    workersBySecretRef.set(secretRef, worker);
    return worker;
  }

  async function identifyNewFeeds(account: SyncAccount): Promise<void> {
    const accountFeeds = await listAccountFeeds(database, account.id);
    const newFeeds = accountFeeds.filter((feed) => feed.subscribed && feed.lastFetched === null);
    if (newFeeds.length === 0 || !networkMonitor.getState().isOnline) return;
    await feeds.identifyFeeds(newFeeds);
    await deleteShowArticles(
      database,
      newFeeds.map((feed) => feed.id),
    );
  }

  async function syncAccount(account: SyncAccount): Promise<void> {
    await getWorker(account).runSync();
    await identifyNewFeeds(account);
  }

  async function syncAccounts(): Promise<void> {
    const accounts = await listUnlockedAccounts();
    await Promise.all(accounts.filter(({ status }) => status !== 'authError').map(syncAccount));
  }

  async function pushAccounts(): Promise<void> {
    isPushScheduled = false;
    const pushes = (await listUnlockedAccounts()).map(async (account) => {
      if ((await countOutboxChanges(database, account.id)) > 0) await getWorker(account).runPush();
    });
    await Promise.all(pushes);
  }

  tableChanges.subscribe((tableNames) => {
    if (isPushScheduled || !tableNames.includes('outbox_changes')) return;
    isPushScheduled = true;
    setTimeout(() => pushAccounts().catch(notices.showError), PUSH_DELAY_MS);
  });

  networkMonitor.subscribe(({ isOnline }, { isOnline: wasOnline }) => {
    if (isOnline && !wasOnline) syncAccounts().catch(notices.showError);
  });

  return {
    progressStore,
    syncCompletions,
    listUnlockedAccounts,
    syncAccount,
    syncAccounts,
    async stopAccount(account) {
      await getWorker(account).stop();
      workersBySecretRef.delete(account.secretRef);
    },
  };
}
