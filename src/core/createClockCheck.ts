import type { AxiosInstance } from 'axios';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** A response from a cache has an earlier `Date`. */
const MAX_CLOCK_SKEW_MS = millisecondsInDay;
const CONFIRMATION_LIFETIME_MS = millisecondsInHour;

/**
 * Returns a function that tells whether a recent response of `httpClient` has agreed with the
 * device's clock. A response with no `Date` header agrees with any clock.
 */
export function createClockCheck(httpClient: AxiosInstance): () => boolean {
  let confirmationTime = -Infinity;
  httpClient.interceptors.response.use((response) => {
    const skewMs = Math.abs(Date.now() - Date.parse(response.headers.date));
    if (Number.isNaN(skewMs) || skewMs <= MAX_CLOCK_SKEW_MS) confirmationTime = Date.now();
    return response;
  });
  return () => Math.abs(Date.now() - confirmationTime) <= CONFIRMATION_LIFETIME_MS;
}
