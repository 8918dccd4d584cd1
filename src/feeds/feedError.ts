import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { FeedErrorCode } from '../database/schema';
import type { Feed } from '../types';
import { formatDay, formatTime } from '../utils/formatting';
import { UserError } from '../utils/userError';

/** `message` explains a failure; `status` labels a followed feed that is failing. */
const ERROR_TEXTS: Record<FeedErrorCode, { message: string; status: string }> = {
  unreachable: {
    message: 'This site can’t be reached. It may be down, or the address may be wrong.',
    status: 'Not reachable',
  },
  timeout: { message: 'This site took too long to answer.', status: 'Not answering' },
  notFound: { message: 'The site has nothing at this address.', status: 'Not found' },
  forbidden: {
    message: 'This site refused access. The feed may be private.',
    status: 'Access refused',
  },
  rateLimited: { message: 'This site is busy. Try again later.', status: 'Site busy' },
  serverError: {
    message: 'This site is having trouble. Try again later.',
    status: 'Site having trouble',
  },
  invalidRedirect: {
    message: 'This address redirects without ever reaching a page.',
    status: 'Broken redirect',
  },
  tooLarge: {
    message: 'This feed is too large for Earshot to read.',
    status: 'Feed too large',
  },
  notAFeed: { message: 'No feed was found at this address.', status: 'No feed at this address' },
  malformed: { message: 'This feed is damaged and can’t be read.', status: 'Feed unreadable' },
};

export function getFeedErrorMessage(code: FeedErrorCode): string {
  return ERROR_TEXTS[code].message;
}

export class FeedError extends UserError {
  readonly code: FeedErrorCode;
  /** The time before which the publisher asked not to be contacted again. */
  readonly retryAfter: Date | null;

  constructor(code: FeedErrorCode, options: ErrorOptions & { retryAfter?: Date | null } = {}) {
    super(getFeedErrorMessage(code), options);
    this.code = code;
    this.retryAfter = options.retryAfter ?? null;
  }
}

/** For `Promise.catch`: makes a `FeedError` the result and rethrows any other error. */
export function rethrowUnlessFeedError(error: unknown): FeedError {
  if (error instanceof FeedError) return error;
  throw error;
}

/** "Not reachable since Tuesday", or null if the last refresh of `feed` succeeded. */
export function describeFeedError(
  { errorCode, failingSince }: Pick<Feed, 'errorCode' | 'failingSince'>,
  now = new Date(),
): string | null {
  if (!errorCode || !failingSince) return null;
  return `${ERROR_TEXTS[errorCode].status} since ${formatStartTime(failingSince, now)}`;
}

function formatStartTime(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount < 1) return formatTime(date);
  if (dayCount === 1) return 'yesterday';
  return dayCount < 7 ? format(date, 'EEEE') : formatDay(date);
}
