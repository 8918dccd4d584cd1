/** Equal for URLs that differ only in their scheme, a `www.` prefix or a trailing slash. */
export function getFeedUrlKey(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?/, '').replace(/\/$/, '');
}
