import { removeLogins } from '../utils/urlLogins';

/** Equal for URLs that differ only in their scheme, login, `www.` prefix or trailing slash. */
export function getFeedUrlKey(url: string): string {
  return removeLogins(url)
    .replace(/^https?:\/\/(?:www\.)?/, '')
    .replace(/\/$/, '');
}
