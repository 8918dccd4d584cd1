const ILLEGAL_PATH_CHARACTER_PATTERN = /[[\]|^]|%(?![\da-f]{2})/gi;
/** Brackets are legal here, and escaping them could invalidate a signed URL. */
const ILLEGAL_QUERY_CHARACTER_PATTERN = /[{}|^`\\]|%(?![\da-f]{2})/gi;

/**
 * Escapes the characters that a WHATWG URL may contain and `java.net.URI` rejects. On Android,
 * expo-file-system passes the URL of a download to `URI.create`.
 */
export function escapeDownloadUrl(input: string): string {
  const url = new URL(input);
  url.pathname = url.pathname.replace(ILLEGAL_PATH_CHARACTER_PATTERN, encodeURIComponent);
  url.search = url.search.replace(ILLEGAL_QUERY_CHARACTER_PATTERN, encodeURIComponent);
  url.hash = '';
  return url.href;
}
