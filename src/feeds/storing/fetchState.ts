import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import type { Feed } from '../../types';
import type { FeedError } from '../feedError';

type FetchState = Partial<Pick<Feed, 'lastFetched' | 'errorCode' | 'failingSince' | 'retryAfter'>>;

export function isWaitingForRetry({ retryAfter }: Feed): boolean {
  return retryAfter !== null && isFuture(retryAfter);
}

export function getSuccessState(): FetchState {
  return { lastFetched: new Date(), errorCode: null, failingSince: null, retryAfter: null };
}

/** `failingSince` is the start of the feed's current run of failures, if it has one. */
export function getFailureState(error: FeedError, failingSince: Date | null): FetchState {
  return {
    errorCode: error.code,
    failingSince: failingSince ?? new Date(),
    // Downloading an oversized feed at every refresh would use up a data plan.
    retryAfter: error.code === 'tooLarge' ? addDays(new Date(), 1) : error.retryAfter,
  };
}
