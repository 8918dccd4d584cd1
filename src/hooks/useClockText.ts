import { useSyncExternalStore } from 'react';

const UPDATE_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, UPDATE_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the result of `formatText`, which reads the clock, and renders again when it changes. */
export function useClockText(formatText: () => string): string {
  return useSyncExternalStore(subscribeToClock, formatText);
}
