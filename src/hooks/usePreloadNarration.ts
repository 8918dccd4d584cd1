import { useEffect } from 'react';
import { preloadNarration } from '../narration/preloadNarration';
import { useServices } from './useServices';

/** After the first screen is painted, and before the user has chosen an article from it. */
const PRELOAD_DELAY_MS = 1000;

export function usePreloadNarration(): void {
  const { locale, yieldToEventLoop } = useServices();
  useEffect(() => {
    const timeoutId = setTimeout(
      () => void preloadNarration(locale.languageCode, yieldToEventLoop),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [locale, yieldToEventLoop]);
}
