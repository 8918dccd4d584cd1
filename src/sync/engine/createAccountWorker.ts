import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import pLimit from 'p-limit';
import type { CoreServices } from '../../core/createCoreServices';
import { getAccount, updateAccount } from '../../database/repositories/syncAccountRepository';
import type { Progress } from '../../feeds/progressStore';
import type { SyncAccount } from '../../types';
import type { Emitter } from '../../utils/createEmitter';
import { type Credentials, loadCredentials } from '../credentials';
import type { SyncClient } from '../syncClient';
import { hasErrorCode, SyncError } from '../syncError';
import { pushAccount, syncAccount } from './syncAccount';
import type { SyncContext } from './syncContext';

/** Runs one account's operations in sequence. A failure sets its status and does not reject. */
export interface AccountWorker {
  runSync(): Promise<void>;
  /** Does nothing after a failure: the retry or the next sign-in sends the changes. */
  runPush(): Promise<void>;
  /** Aborts the current request and resolves when no operation runs. The worker stays stopped. */
  stopOperations(): Promise<void>;
}

interface Dependencies extends Pick<CoreServices, 'database' | 'secretStore' | 'notices'> {
  feedDeletions: Emitter<void>;
  /** Resolves with undefined while the account may not sync. */
  loadAccount(): Promise<SyncAccount | undefined>;
  createClient(credentials: Credentials, signal: AbortSignal): SyncClient;
  setProgress(accountId: number, progress: Progress | undefined): void;
}

type Operation = (context: SyncContext) => Promise<void>;

const FIRST_RETRY_DELAYS_MINUTES = [1, 5];
const LATER_RETRY_DELAY_MINUTES = 30;

export function createAccountWorker(dependencies: Dependencies): AccountWorker {
  const { database, secretStore, notices, loadAccount, createClient, setProgress } = dependencies;
  const mutex = pLimit(1);
  const abortController = new AbortController();
  let loggedInClient: SyncClient | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Reuses the previous login, and logs in again once if the service no longer accepts it. */
  async function runWithLogin(account: SyncAccount, operation: Operation): Promise<void> {
    const reportProgress = (progress: Progress): void => setProgress(account.id, progress);
    const context = { ...dependencies, account, reportProgress };
    if (loggedInClient) {
      try {
        return await operation({ ...context, client: loggedInClient });
      } catch (error) {
        loggedInClient = null;
        if (!hasErrorCode(error, 'authentication')) throw error;
      }
    }
    const credentials = await loadCredentials(secretStore, account);
    const client = createClient(credentials, abortController.signal);
    await client.login();
    loggedInClient = client;
    await operation({ ...context, client });
  }

  async function recordFailure(account: SyncAccount, error: unknown): Promise<void> {
    // A restore replaces the account, which fails the writes of a running operation.
    if (!(await getAccount(database, account.id))) return;
    const errorCode = error instanceof SyncError ? error.code : null;
    if (!errorCode) notices.showError(error);
    const status = errorCode === 'authentication' ? 'authError' : 'unreachable';
    await updateAccount(database, account.id, { status, errorCode });
    if (status === 'authError') return;

    const delayMinutes = FIRST_RETRY_DELAYS_MINUTES[failureCount] ?? LATER_RETRY_DELAY_MINUTES;
    failureCount += 1;
    retryTimer = setTimeout(runSync, minutesToMilliseconds(delayMinutes));
  }

  async function runOperation(account: SyncAccount, operation: Operation): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await runWithLogin(account, operation);
      failureCount = 0;
      await updateAccount(database, account.id, { status: 'ok', errorCode: null });
    } catch (error) {
      if (!abortController.signal.aborted) await recordFailure(account, error);
    }
  }

  function enqueueTask(task: (account: SyncAccount) => Promise<void>): Promise<void> {
    return mutex(async () => {
      const account = await loadAccount();
      if (account && !abortController.signal.aborted) await task(account);
    }).catch(notices.showError);
  }

  function runSync(): Promise<void> {
    return enqueueTask((account) => {
      setProgress(account.id, { completedCount: 0, totalCount: 0 });
      return runOperation(account, syncAccount).finally(() => setProgress(account.id, undefined));
    });
  }

  return {
    runSync,
    runPush: () =>
      enqueueTask(async (account) => {
        if (account.status === 'ok') await runOperation(account, pushAccount);
      }),
    stopOperations() {
      abortController.abort();
      return mutex(() => clearTimeout(retryTimer));
    },
  };
}
