import { useEffect } from 'react';
import { loadLanguageDetector } from '../articles/detectLanguage';

/** After the first screen is painted, and before the user has chosen an article from it. */
const PRELOAD_DELAY_MS = 1000;

export function usePreloadLanguageDetector(): void {
  useEffect(() => {
    const timeoutId = setTimeout(loadLanguageDetector, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}
