import { removeLogins } from './urlLogins';

/** Only names that never select content: `id`, `page` or any other `source` may. */
// prettier-ignore
const TRACKING_PARAMETERS = [
  'utm_\\w+=', 'mtm_\\w+=', 'pk_(?:campaign|kwd|medium|source)=', 'at_(?:campaign|medium)=',
  '(?:d|fb|g|ms|tt|tw|y)clk?id=', '[gw]braid=', 'igsh(?:id)?=', 'mc_[ce]id=', '_hs(?:enc|mi)=',
  'mkt_tok=', 'smid=', 'wt_mc=', 'xtor=', '(?:from|ref|source|src)=rss',
];
const TRACKING_PARAMETER_PATTERN = new RegExp(`^(?:${TRACKING_PARAMETERS.join('|')})`, 'i');
/** Some publishers put their tracking parameters in the fragment. */
const PARAMETER_LIST_PATTERN = /([?#])([^#]*)/g;
const ORIGIN_PREFIX_PATTERN = /^https?:\/\/(?:www\.)?/;
const TRAILING_SLASH_PATTERN = /^([^?#]*)\/(?=[?#]|$)/;

function removeTrackingParameters(url: string): string {
  return url.replace(PARAMETER_LIST_PATTERN, (_match, delimiter: string, parameters: string) => {
    const keptParameters = parameters
      .split('&')
      .filter((pair) => pair !== '' && !TRACKING_PARAMETER_PATTERN.test(pair));
    return keptParameters.length > 0 ? delimiter + keptParameters.join('&') : '';
  });
}

/**
 * The comparison of addresses, for feeds and pages. Keys are equal for URLs that differ only in
 * scheme, login, `www.`, trailing slash, tracking parameters or the order of parameters. A fragment
 * is significant, because the posts of a live blog differ in nothing else.
 */
export function getUrlKey(url: string): string {
  return removeTrackingParameters(removeLogins(url))
    .replace(/\?([^#]*)/, (_match, query: string) => `?${query.split('&').sort().join('&')}`)
    .replace(ORIGIN_PREFIX_PATTERN, '')
    .replace(TRAILING_SLASH_PATTERN, '$1');
}

/** Returns a substring of every URL that has the key of `url`, to narrow a query. */
export function getHostAndPath(url: string): string {
  return getUrlKey(url).replace(/[?#].*/, '');
}

/** Removes the fragment and the tracking parameters from a link that the user shares. */
export function normalizePageUrl(pageUrl: string): string {
  return removeTrackingParameters(pageUrl).replace(/#.*/, '');
}
