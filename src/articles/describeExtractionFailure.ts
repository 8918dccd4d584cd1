import type { ApiErrorCode } from '../api/apiError';

/** The app's own error code, for a page that was extracted but is not the article. */
export const UNRELATED_PAGE_CODE = 'unrelatedPage';

const CAUSES_BY_CODE: Record<string, string | undefined> = {
  addressNotAllowed: 'This page is not on the public web.',
  contentTooLarge: 'The page is too large.',
  fetchFailed: 'The site didn’t provide the page.',
  fetchTimeout: 'The site took too long to answer.',
  invalidRequest: 'The page’s address is not valid.',
  noArticle: 'There is no story on this page.',
  publisherRateLimited: 'The site is busy.',
  publisherRefused: 'The site refused to provide the page.',
  rateLimited: 'Earshot’s server is busy.',
  serverUnreachable: 'Earshot’s server can’t be reached.',
  [UNRELATED_PAGE_CODE]: 'The site sent a different page.',
  unsupportedContent: 'The link is to a file, not a web page.',
} satisfies Partial<Record<ApiErrorCode | typeof UNRELATED_PAGE_CODE, string>>;

/** Returns the cause that `errorCode` stands for, in the user's words. */
export function describeExtractionFailure(errorCode: string | null): string {
  return CAUSES_BY_CODE[errorCode ?? ''] ?? 'Earshot’s server had a problem.';
}
