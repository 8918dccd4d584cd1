import { useState } from 'react';
import { useIsOnline } from '../queries/useIsOnline';

/** Returns the URLs that failed to load, and a function that adds one. A reconnection clears them. */
export function useFailedImageUrls(): [string[], (url: string) => void] {
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailedUrls([]);
  }
  return [failedUrls, (url) => setFailedUrls((urls) => [...urls, url])];
}
