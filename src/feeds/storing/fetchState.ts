import type { Feed } from '../../types';
import { isBeforeDeadline } from '../../utils/retryPolicy';
import type { FeedError } from '../feedError';
import { MAX_RETRY_AFTER_MS } from '../limits';

type FailureState = Pick<Feed, 'errorCode' | 'failingSince' | 'failureCount' | 'retryAfter'>;

export const NO_FAILURE: FailureState = {
  errorCode: null,
  failingSince: null,
  failureCount: 0,
  retryAfter: null,
};

export function isWaitingForRetry({ retryAfter }: Feed): boolean {
  return isBeforeDeadline(retryAfter, MAX_RETRY_AFTER_MS);
}

export function getSuccessState(): FailureState & Pick<Feed, 'lastFetched' | 'nextRefreshAt'> {
  return { ...NO_FAILURE, lastFetched: new Date(), nextRefreshAt: null };
}

export function getFailureState(error: FeedError, previousState = NO_FAILURE): FailureState {
  return {
    errorCode: error.code,
    failingSince: previousState.failingSince ?? new Date(),
    failureCount: previousState.failureCount + 1,
    // Downloading an oversized feed at every refresh would use up a data plan.
    retryAfter:
      error.code === 'tooLarge' ? new Date(Date.now() + MAX_RETRY_AFTER_MS) : error.retryAfter,
  };
}
