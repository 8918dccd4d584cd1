/** A private feed has its login in its URL, as in `https://user:password@host/feed`. */
const LOGIN_PATTERN = /(https?:\/\/)([^\s"/?#<>]*@)/gi;

/** `text` is a URL, or JSON or HTML that contains URLs. */
export function removeLogins(text: string): string {
  return text.replace(LOGIN_PATTERN, '$1');
}

/** Returns each login in `text`, as `user:password@`. */
export function listLogins(text: string): string[] {
  return [...text.matchAll(LOGIN_PATTERN)].flatMap((match) => match[2] ?? []);
}

export function hasLogin(url: string): boolean {
  return removeLogins(url) !== url;
}

/** Whether storing `targetUrl` in place of `sourceUrl` would discard the only copy of a login. */
export function losesLogin(targetUrl: string, sourceUrl: string): boolean {
  return hasLogin(sourceUrl) && !hasLogin(targetUrl);
}

/** Whether `targetUrl` has the host of `sourceUrl` and is no less secure. */
export function canForwardLogin(targetUrl: string, sourceUrl: string): boolean {
  const target = new URL(targetUrl);
  const source = new URL(sourceUrl);
  const isDowngrade = source.protocol === 'https:' && target.protocol === 'http:';
  return target.host === source.host && !isDowngrade;
}

/** Gives `targetUrl` the login of `sourceUrl`, if that is safe and it has none of its own. */
export function inheritLogin(targetUrl: string, sourceUrl: string): string {
  if (!canForwardLogin(targetUrl, sourceUrl) || hasLogin(targetUrl)) return targetUrl;
  const target = new URL(targetUrl);
  const source = new URL(sourceUrl);
  target.username = source.username;
  target.password = source.password;
  return target.href;
}

/** Moves the login of `url` into a header, for native clients, which ignore one in a URL. */
export function extractLogin(url: string): { url: string; headers?: Record<string, string> } {
  if (!hasLogin(url)) return { url };
  const { username, password } = new URL(url);
  if (!username && !password) return { url };
  const loginBytes = `${username}:${password}`.replace(/%([\da-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return { url: removeLogins(url), headers: { Authorization: `Basic ${btoa(loginBytes)}` } };
}
