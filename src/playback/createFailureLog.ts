import type { QueueEntry } from '../database/repositories/queueRepository';
import type { Translations } from '../narration/phrases/buildPhrase';
import { ConnectionError, translateError } from './playbackErrors';

interface Failure {
  cause: Translations;
  isConnectionFailure: boolean;
  /** In milliseconds since the epoch. */
  retryTime: number;
}

/** The queue items that could not play. In one round, each item is tried at most once. */
export interface FailureLog {
  /** Returns false if the item has failed before, or another in this round for the same cause. */
  recordFailure(entry: QueueEntry, error: unknown): boolean;
  getFailure(itemId: number): Failure | undefined;
  deleteFailure(itemId: number): void;
  clearFailures(): void;
  hasFailures(): boolean;
  startRound(): void;
  /** Makes the items that have failed repeatedly due in the next round. */
  clearRetryDelays(): void;
  /** Whether `entry` should not be tried now. */
  isBlocked(entry: QueueEntry): boolean;
}

/** An attempt can stall in silence, so an item that has failed twice is not tried in every round. */
const REPEATED_FAILURE_DELAY_MS = 3 * 60_000;
/** One page may be slow. All texts come from one server, so a further attempt would fail too. */
const MAX_TEXT_FAILURES_PER_ROUND = 2;

export function createFailureLog(): FailureLog {
  const failuresById = new Map<number, Failure>();
  const roundItemIds = new Set<number>();
  let textFailureCount = 0;

  return {
    recordFailure({ id: itemId, refType }, error) {
      const isConnectionFailure = error instanceof ConnectionError;
      const cause = translateError(error);
      const isRepeated = failuresById.has(itemId);
      const isKnownCause = [...roundItemIds].some(
        (id) => failuresById.get(id)?.cause.en === cause.en,
      );
      roundItemIds.add(itemId);
      if (isConnectionFailure && refType === 'article') textFailureCount += 1;
      failuresById.set(itemId, {
        cause,
        isConnectionFailure,
        retryTime: isRepeated ? Date.now() + REPEATED_FAILURE_DELAY_MS : 0,
      });
      return !isRepeated && !isKnownCause;
    },
    getFailure: (itemId) => failuresById.get(itemId),
    deleteFailure: (itemId) => void failuresById.delete(itemId),
    clearFailures: () => failuresById.clear(),
    hasFailures: () => failuresById.size > 0,

    startRound() {
      roundItemIds.clear();
      textFailureCount = 0;
    },

    clearRetryDelays() {
      for (const failure of failuresById.values()) failure.retryTime = 0;
    },
    isBlocked({ id, needsConnection, refType }) {
      const needsText = needsConnection && refType === 'article';
      if (needsText && textFailureCount >= MAX_TEXT_FAILURES_PER_ROUND) return true;

      const failure = failuresById.get(id);
      if (!failure || (failure.isConnectionFailure && !needsConnection)) return false;
      return roundItemIds.has(id) || Date.now() < failure.retryTime;
    },
  };
}
