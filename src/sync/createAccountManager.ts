import { assertOnline } from '../core/network';
import { listAccountFeeds } from '../database/repositories/feedRepository';
import {
  deleteAccount,
  getAccount,
  insertAccount,
  listAccounts,
  updateAccount,
} from '../database/repositories/syncAccountRepository';
import type { SyncAccount } from '../types';
import { UserError } from '../utils/userError';
import type { SyncScheduler } from './createSyncScheduler';
import { buildSecretRef, type Credentials } from './credentials';
import { storeReadItems } from './engine/storeReadItems';
import {
  getCoveredDate,
  isKeptAfterRemoval,
  unlinkAccountFeeds,
} from './engine/unlinkAccountFeeds';
import type { SyncDependencies } from './syncDependencies';
import { SyncError } from './syncError';

export interface AccountManager {
  /** Logs in and stores nothing. Rejects with a `UserError` that names the cause. */
  testCredentials(credentials: Credentials): Promise<void>;
  /** Resolves after the login; the first sync continues in the background. */
  addAccount(credentials: Credentials): Promise<SyncAccount>;
  /** Resolves after the login; the sync that sends the outbox continues in the background. */
  updatePassword(account: SyncAccount, password: string): Promise<void>;
  /**
   * Changes nothing on the service. Saved, tagged and queued articles always stay, as do the feeds
   * that the user had before the account.
   */
  removeAccount(account: SyncAccount, options: { keepsFeeds: boolean }): Promise<void>;
}

const FINAL_PULL_TIMEOUT_MS = 10_000;

export function createAccountManager(
  dependencies: SyncDependencies,
  scheduler: SyncScheduler,
): AccountManager {
  const { database, httpClient, secretStore, networkMonitor, notices, entitlements } = dependencies;

  async function testCredentials(credentials: Credentials): Promise<void> {
    assertOnline(networkMonitor);
    await dependencies.createClient(credentials, httpClient).login();
  }

  async function assertCanAdd(secretRef: string): Promise<void> {
    const accounts = await listAccounts(database);
    if (accounts.some((account) => account.secretRef === secretRef)) {
      throw new UserError('This account is already connected.');
    }
    if (accounts.length > 0 && !entitlements.isProUnlocked()) {
      throw new UserError('A second account needs Earshot PRO.');
    }
  }

  /** A failure is ignored, because an account must be removable when its service is gone. */
  async function pullRecentReads(
    accountId: number,
    password: string,
    keepsFeeds: boolean,
  ): Promise<void> {
    const account = await getAccount(database, accountId);
    if (!account?.lastSync || account.status !== 'ok' || !networkMonitor.getState().isOnline) {
      return;
    }
    const feeds = await listAccountFeeds(database, accountId);
    if (!feeds.some((feed) => feed.subscribed && isKeptAfterRemoval(feed, keepsFeeds))) return;

    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), FINAL_PULL_TIMEOUT_MS);
    const client = dependencies.createClient(
      { ...account, password },
      httpClient,
      abortController.signal,
    );
    try {
      await client.login();
      await storeReadItems({ database, account, client }, getCoveredDate(account.lastSync));
    } catch (error) {
      if (!(error instanceof SyncError)) throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    testCredentials,

    async addAccount(credentials) {
      const { password, ...identity } = credentials;
      const secretRef = buildSecretRef(identity);
      await assertCanAdd(secretRef);
      await testCredentials(credentials);
      await secretStore.setSecret(secretRef, password);
      const account = await insertAccount(database, { ...identity, secretRef });
      scheduler.syncAccount(account).catch(notices.showError);
      return account;
    },

    async updatePassword(account, password) {
      await testCredentials({ ...account, password });
      await secretStore.setSecret(account.secretRef, password);
      await updateAccount(database, account.id, { status: 'ok', errorCode: null });
      scheduler.syncAccount(account).catch(notices.showError);
    },

    async removeAccount(account, options) {
      const password = await secretStore.getSecret(account.secretRef);
      // Without the password, a sync that starts before the row is deleted cannot log in.
      await secretStore.deleteSecret(account.secretRef);
      await scheduler.stopAccount(account);
      if (password) await pullRecentReads(account.id, password, options.keepsFeeds);
      await database.transaction(async (transaction) => {
        await unlinkAccountFeeds(transaction, account.id, options);
        await deleteAccount(transaction, account.id);
      });
    },
  };
}
