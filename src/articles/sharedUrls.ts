import { resolveHttpUrl } from '../utils/urls';

/** Parentheses are part of a URL only as a pair, as in `/wiki/Mercury_(planet)`. */
const URL_PATTERN = /https?:\/\/(?:[^\s<>"“”«»()（）「」。，]|\([^\s()]*\))+/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’…\]]{1,5}$/;
const QUERY_PATTERN = /\?[^#]*/;
const TRACKING_PARAMETER_PATTERN = /^(?:utm_\w+|fbclid|gclid)=/;

/** Returns the first http(s) URL in `text`, without the punctuation of the sentence around it. */
export function findFirstUrl(text: string): string | null {
  const match = URL_PATTERN.exec(text)?.[0];
  const isWholeText = match === text.trim();
  return resolveHttpUrl(isWholeText ? match : match?.replace(TRAILING_PUNCTUATION_PATTERN, ''));
}

export function removeTrackingParameters(url: string): string {
  return url.replace(QUERY_PATTERN, (query) => {
    const parameters = query.slice(1).split('&');
    const keptParameters = parameters.filter((pair) => !TRACKING_PARAMETER_PATTERN.test(pair));
    return keptParameters.length > 0 ? `?${keptParameters.join('&')}` : '';
  });
}

/** Removes the fragment and the tracking parameters, which differ between links to one page. */
export function normalizePageUrl(pageUrl: string): string {
  return removeTrackingParameters(pageUrl).replace(/#.*/, '');
}
