const QUERY_PATTERN = /\?[^#]*/;
const TRACKING_PARAMETER_PATTERN = /^(?:utm_\w+|fbclid|gclid)=/;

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
