import { hasLogin } from './urlLogins';

/** A search is sent while the user types, so these also match the start of an address. */
const ADDRESS_PATTERNS = [
  /:\//, // A scheme
  /^[^\s:]+:\S*$/, // `user:password`, a port, or the start of a scheme
  /\S@/, // The end of a login
  /\.\w+(?::\d+)?[/?#]/, // A host and what follows it
  /\?\S*=/, // A query
];

/**
 * Decides whether `text` may go to anyone but the site that it names. To `fetch` an address, a
 * server needs all of it, so only a login forbids that. A `search` may name a site, but no more of
 * an address, since a private feed has its token in the path or the query.
 */
export function canLeaveDevice(text: string, purpose: 'fetch' | 'search'): boolean {
  if (purpose === 'fetch') return !hasLogin(text);
  return !ADDRESS_PATTERNS.some((pattern) => pattern.test(text));
}
