/**
 * Matches only absolute URLs that the parser returns unchanged, as most in feeds and articles are.
 * On a phone, `URL` is interpreted JavaScript that takes about 100 times as long as this test.
 */
const NORMALIZED_URL_PATTERN =
  /^https?:\/\/(?:[a-z\d-]+\.)+[a-z]+(?:\/(?!\.|%2[eE])[\w!$%&()*+,.:;=@~-]*)+(?:[?#][\w!#$%&()*+,./:;=?@~-]*)?$/;

/** Resolves `reference` against `baseUrl`. Returns null unless the result is an http(s) URL. */
export function resolveHttpUrl(
  reference: string | null | undefined,
  baseUrl?: string,
): string | null {
  if (!reference?.trim()) return null;
  if (NORMALIZED_URL_PATTERN.test(reference)) return reference;
  const url = URL.parse(reference, baseUrl);
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url.href : null;
}

/** Starts a site's "subscribe" link, as in `feed://host/rss` or `feed:https://host/rss`. */
export const FEED_SCHEME_PATTERN = /^(?:feeds?|itpc|pcast|podcast):(?:\/\/|(?=https?:))/i;

/** Reads an address as a user types it: with no scheme or a feed's, it is https. */
export function parseTypedUrl(input: string): string | null {
  const address = input.trim().replace(FEED_SCHEME_PATTERN, '');
  // The lookahead distinguishes `host:8080` from `mailto:name`.
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i.test(address);
  return resolveHttpUrl(hasScheme ? address : `https://${address}`);
}

/** Returns the host of the absolute `url`, without `www.`, for display. */
export function getDisplayHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
