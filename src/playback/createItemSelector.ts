import { sortBy } from 'es-toolkit/array';
import { subscribeToReconnection } from '../core/network';
import {
  listQueueEntries,
  type QueueEntry,
  setCurrentItem,
} from '../database/repositories/queueRepository';
import { NOTES } from '../narration/phrases/notes';
import { isSameRef } from '../queue/queueRefs';
import type { QueueRef } from '../types';
import { announceNote } from './announceNote';
import { CAUSES } from './causes';
import { createConnectionWaiter } from './createConnectionWaiter';
import { createFailureLog } from './createFailureLog';
import type { EngineContext, Prelude } from './engineContext';
import { isFullTextDue } from './isFullTextDue';
import { ConnectionError, translateError } from './playbackErrors';

/**
 * Decides which item is current when some cannot play. It never changes the queue's order, so an
 * item that was passed over plays as soon as it can. The `select` methods are changes of the queue.
 */
export interface ItemSelector {
  /** Whether `entry` is worth an attempt now. */
  isAvailable(entry: QueueEntry): boolean;
  /** Selects the first item that can play now. */
  selectFirstAvailable(): Promise<Prelude | undefined>;
  /** Selects an item to play instead of `entry`, or else one to wait for. */
  selectAfterFailure(entry: QueueEntry, error: unknown): Promise<Prelude | undefined>;
  /** Whether an excerpt is worth speaking although its full text may still arrive. */
  acceptsExcerpt(entry: QueueEntry): Promise<boolean>;
  /** Records what the user has asked to play. */
  setRequestedRefs(refs: QueueRef[]): void;
  /** Makes every item worth another attempt, and its failure worth another note. */
  resetFailures(): void;
}

const MIN_STALL_MS = 5000;
/** A dead zone and an outage of Earshot's server differ only in how long they last. */
const SERVER_OUTAGE_THRESHOLD_MS = 2 * 60_000;

export function createItemSelector(context: EngineContext): ItemSelector {
  const { database, networkMonitor, store } = context;
  const failureLog = createFailureLog();
  const waiter = createConnectionWaiter(context);
  let requestedRefs: QueueRef[] = [];
  let isOfflineAnnounced = false;
  let statusChangeTime = 0;
  let reconnectionTime = 0;
  let isServerDown = false;

  function resetFailures(): void {
    failureLog.clearFailures();
    isOfflineAnnounced = false;
  }

  function isOnline(): boolean {
    return networkMonitor.getState().isOnline;
  }

  function isAvailable(entry: QueueEntry): boolean {
    return !failureLog.isBlocked(entry) && (isOnline() || !entry.needsConnection);
  }

  function isWorthWaiting({ id, needsConnection }: QueueEntry): boolean {
    return failureLog.getFailure(id)?.isConnectionFailure ?? needsConnection;
  }

  async function listOrderedEntries(): Promise<QueueEntry[]> {
    const entries = (await listQueueEntries(database)).filter(({ state }) => state !== 'done');
    return sortBy(entries, ['order']);
  }

  async function selectEntry({ id, state }: QueueEntry): Promise<void> {
    if (state !== 'playing') await setCurrentItem(database, id);
  }

  async function selectFirstAvailable(): Promise<Prelude | undefined> {
    failureLog.startRound();
    if (isOnline() && !failureLog.hasFailures()) return;
    const entries = await listOrderedEntries();
    const entry = entries.find(isAvailable);
    if (!entry) return;
    await selectEntry(entry);
    if (isOnline() || isOfflineAnnounced || !entries[0]?.needsConnection) return;
    isOfflineAnnounced = true;
    return (signal) => announceNote(context, { translations: NOTES.playingStored }, signal);
  }

  async function selectAfterFailure(
    failedEntry: QueueEntry,
    error: unknown,
  ): Promise<Prelude | undefined> {
    const { id, title } = failedEntry;
    const isNewFailure = failureLog.recordFailure(failedEntry, error);
    const entries = await listOrderedEntries();
    const candidates = entries.filter((entry) => entry.id !== id && isAvailable(entry));
    // A quick, repeated failure is the publisher's, and must not postpone every other stream.
    const suspectsNetwork = isNewFailure || Date.now() - statusChangeTime > MIN_STALL_MS;
    const storedEntry = candidates.find(({ needsConnection }) => !needsConnection);
    const substitute = (suspectsNetwork && storedEntry) || candidates[0];
    if (!substitute) return selectUnavailable(entries);

    await selectEntry(substitute);
    if (!isNewFailure) return;
    isOfflineAnnounced ||= !isOnline() && error instanceof ConnectionError;
    const note = { translations: NOTES.skipped, values: { title }, cause: translateError(error) };
    return (signal) => announceNote(context, note, signal);
  }

  async function selectUnavailable(entries: QueueEntry[]): Promise<Prelude | undefined> {
    const entry = entries.find(isWorthWaiting) ?? entries[0];
    if (!entry) return;
    await selectEntry(entry);
    failureLog.startRound();
    failureLog.clearRetryDelays();
    const cause = failureLog.getFailure(entry.id)?.cause ?? CAUSES.offline;
    return isWorthWaiting(entry) ? waiter.buildWaitPrelude(cause) : waiter.buildStopPrelude(cause);
  }

  subscribeToReconnection(networkMonitor, () => {
    reconnectionTime = Date.now();
    isServerDown = false;
    resetFailures();
  });
  store.subscribe(({ currentItem, status }, previous) => {
    if (status === previous.status) return;
    statusChangeTime = Date.now();
    if (currentItem && status === 'playing') failureLog.deleteFailure(currentItem.id);
  });

  return {
    isAvailable,
    selectFirstAvailable,
    selectAfterFailure,
    resetFailures,
    setRequestedRefs(refs) {
      requestedRefs = refs;
      isServerDown = false;
      resetFailures();
    },
    async acceptsExcerpt(entry) {
      const isRequestedAlone =
        requestedRefs.length === 1 && isSameRef(entry, requestedRefs[0] ?? null);
      if (isRequestedAlone || !isOnline()) return isRequestedAlone;
      const waitStartTime = Math.max(store.getState().waitStartTime ?? Infinity, reconnectionTime);
      isServerDown ||= Date.now() - waitStartTime >= SERVER_OUTAGE_THRESHOLD_MS;
      if (isFullTextDue(context, entry) && !isServerDown) return false;

      // Without the server, excerpts are better than silence.
      const entries = await listOrderedEntries();
      return !entries.some((other) => !other.needsConnection && isAvailable(other));
    },
  };
}
