import type { QueueEntry } from '../database/repositories/queueRepository';
import { getUserMessage } from '../utils/userError';
import { ConnectionError } from './connectionError';

interface Failure {
  /** In the user's words. */
  message: string;
  isConnectionFailure: boolean;
  /** In milliseconds since the epoch. */
  retryTime: number;
}

/** The queue items that could not play. In one round, each item is tried at most once. */
export interface FailureLog {
  /** Returns false if the item has failed before, or another in this round for the same cause. */
  recordFailure(itemId: number, error: unknown): boolean;
  getFailure(itemId: number): Failure | undefined;
  deleteFailure(itemId: number): void;
  clearFailures(): void;
  hasFailures(): boolean;
  startRound(): void;
  /** Whether `entry` should not be tried now. */
  isBlocked(entry: QueueEntry): boolean;
}

/** An attempt can stall in silence, so an item that has failed twice is not tried in every round. */
const REPEATED_FAILURE_DELAY_MS = 3 * 60_000;

export function createFailureLog(): FailureLog {
  const failuresById = new Map<number, Failure>();
  const roundItemIds = new Set<number>();

  return {
    recordFailure(itemId, error) {
      const message = getUserMessage(error);
      const isRepeated = failuresById.has(itemId);
      const isKnownCause = [...roundItemIds].some(
        (id) => failuresById.get(id)?.message === message,
      );
      roundItemIds.add(itemId);
      failuresById.set(itemId, {
        message,
        isConnectionFailure: error instanceof ConnectionError,
        retryTime: isRepeated ? Date.now() + REPEATED_FAILURE_DELAY_MS : 0,
      });
      return !isRepeated && !isKnownCause;
    },
    getFailure: (itemId) => failuresById.get(itemId),
    deleteFailure: (itemId) => void failuresById.delete(itemId),
    clearFailures: () => failuresById.clear(),
    hasFailures: () => failuresById.size > 0,
    startRound: () => roundItemIds.clear(),
    isBlocked({ id, needsConnection }) {
      const failure = failuresById.get(id);
      if (!failure || (failure.isConnectionFailure && !needsConnection)) return false;
      return roundItemIds.has(id) || Date.now() < failure.retryTime;
    },
  };
}
