import type { ApiErrorCode } from '../api/apiError';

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
  unsupportedContent: 'The link is to a file, not a web page.',
} satisfies Partial<Record<ApiErrorCode, string>>;

/** Returns the cause that `errorCode` stands for, in the user's words. */
export function describeExtractionFailure(errorCode: string | null): string {
  return CAUSES_BY_CODE[errorCode ?? ''] ?? 'Earshot’s server had a problem.';
}
