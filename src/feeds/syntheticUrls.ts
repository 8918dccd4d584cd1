/** The top-level domain `invalid` never resolves. */
const SYNTHETIC_URL_PREFIX = 'https://sync.invalid/';

/** Builds a unique URL for a feed that exists only on the account's service. */
export function buildSyntheticUrl(accountId: number, remoteId: string): string {
  return `${SYNTHETIC_URL_PREFIX}${accountId}/${encodeURIComponent(remoteId)}`;
}

export function isSyntheticUrl(url: string): boolean {
  return url.startsWith(SYNTHETIC_URL_PREFIX);
}
