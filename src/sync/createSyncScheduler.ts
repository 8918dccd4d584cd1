import { createStore } from 'zustand/vanilla';
import { subscribeToReconnection } from '../core/network';
import { countOutboxChanges } from '../database/repositories/outboxRepository';
import { listAccounts } from '../database/repositories/syncAccountRepository';
import { outboxChanges } from '../database/schema';
import { subscribeToTables } from '../database/subscribeToTables';
import type { Progress } from '../feeds/progressStore';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import type { SyncAccount } from '../types';
import { createCoalescedTask } from '../utils/createCoalescedTask';
import { createEmitter, type Emitter } from '../utils/createEmitter';
import { type AccountWorker, createAccountWorker } from './engine/createAccountWorker';
import { identifyAccountFeeds } from './identifyAccountFeeds';
import { selectUnlockedAccounts } from './selectUnlockedAccounts';
import type { SyncDependencies } from './syncDependencies';

export interface SyncScheduler {
  /** By account id. An account has an entry while it syncs; `totalCount` is 0 until it downloads. */
  progressStore: ReadonlyStore<Record<number, Progress | undefined>>;
  /** Emits after each sync that downloaded articles, also if it then failed. */
  syncCompletions: Emitter<void>;
  /** Emits when a sync has deleted a feed. */
  feedDeletions: Emitter<void>;
  listUnlockedAccounts(): Promise<SyncAccount[]>;
  syncAccount(account: SyncAccount): Promise<void>;
  /** Skips accounts that need a sign-in. Does nothing offline. */
  syncAccounts(): Promise<void>;
  /** Starts `syncAccounts` in the background. Requests made while it runs share one further run. */
  requestSync(): void;
  stopAccount(account: SyncAccount): Promise<void>;
}

/** The changes that the user makes within this time share one push. */
const PUSH_DELAY_MS = 2000;

/** Decides when each account syncs: on request, on reconnect, and soon after a local change. */
export function createSyncScheduler(dependencies: SyncDependencies): SyncScheduler {
  const { database, tableChanges, httpClient, networkMonitor, notices, entitlements } =
    dependencies;
  const progressStore = createStore<Record<number, Progress | undefined>>(() => ({}));
  const syncCompletions = createEmitter<void>();
  const feedDeletions = createEmitter<void>();
  const workersByAccountId = new Map<number, AccountWorker>();
  const requestSync = createCoalescedTask(syncAccounts, notices.showError).requestRun;
  let isPushScheduled = false;

  async function listUnlockedAccounts(): Promise<SyncAccount[]> {
    return selectUnlockedAccounts(await listAccounts(database), entitlements.isProUnlocked());
  }

  function setProgress(accountId: number, progress: Progress | undefined): void {
    const hasDownloaded = Boolean(progressStore.getState()[accountId]?.totalCount);
    progressStore.setState({ [accountId]: progress });
    if (!progress && hasDownloaded) syncCompletions.emit();
  }

  function getWorker({ id }: SyncAccount): AccountWorker {
    const worker =
      workersByAccountId.get(id) ??
      createAccountWorker({
        ...dependencies,
        createClient: (credentials, signal) =>
          dependencies.createClient(credentials, httpClient, signal),
        setProgress,
        feedDeletions,
        async loadAccount() {
          if (!networkMonitor.getState().isOnline) return undefined;
          return (await listUnlockedAccounts()).find((account) => account.id === id);
        },
      });
    workersByAccountId.set(id, worker);
    return worker;
  }

  async function syncAccount(account: SyncAccount): Promise<void> {
    await getWorker(account).runSync();
    await identifyAccountFeeds({ ...dependencies, feedDeletions }, account.id);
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

  subscribeToTables(tableChanges, [outboxChanges], () => {
    if (isPushScheduled) return;
    isPushScheduled = true;
    setTimeout(() => pushAccounts().catch(notices.showError), PUSH_DELAY_MS);
  });

  subscribeToReconnection(networkMonitor, requestSync);
  entitlements.subscribeToUnlocks(requestSync);

  return {
    progressStore,
    syncCompletions,
    feedDeletions,
    listUnlockedAccounts,
    syncAccount,
    syncAccounts,
    requestSync,
    async stopAccount(account) {
      await getWorker(account).stopOperations();
      workersByAccountId.delete(account.id);
    },
  };
}
