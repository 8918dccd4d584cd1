import { useEffect } from 'react';
import { preloadNarration } from '../narration/preloadNarration';

/** After the first screen is painted, and before the user has chosen an article from it. */
const PRELOAD_DELAY_MS = 1000;

export function usePreloadNarration(): void {
  useEffect(() => {
    const timeoutId = setTimeout(preloadNarration, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}
