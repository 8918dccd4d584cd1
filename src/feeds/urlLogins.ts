/** A private feed has its login in its URL, as in `https://user:password@host/feed`. */
const LOGIN_PATTERN = /(https?:\/\/)[^\s"/?#]*@/g;

/** `text` is a URL, or JSON that contains URLs. */
export function removeLogins(text: string): string {
  return text.replace(LOGIN_PATTERN, '$1');
}

export function hasLogin(url: string): boolean {
  return removeLogins(url) !== url;
}

/** Gives `targetUrl` the login of `sourceUrl` if it has the same host and is no less secure. */
export function inheritLogin(targetUrl: string, sourceUrl: string): string {
  const target = new URL(targetUrl);
  const source = new URL(sourceUrl);
  const isDowngrade = source.protocol === 'https:' && target.protocol === 'http:';
  if (target.host !== source.host || isDowngrade || hasLogin(targetUrl)) return targetUrl;
  target.username = source.username;
  target.password = source.password;
  return target.href;
}
