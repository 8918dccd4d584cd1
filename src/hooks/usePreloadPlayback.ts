import { useEffect } from 'react';
import { preloadPlayback } from '../playback/preloadPlayback';
import { useServices } from './useServices';

/** After the first screen is painted, and before the user has chosen an article from it. */
const PRELOAD_DELAY_MS = 1000;

export function usePreloadPlayback(): void {
  const services = useServices();
  useEffect(() => {
    const timeoutId = setTimeout(() => void preloadPlayback(services), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [services]);
}
