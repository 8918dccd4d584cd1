import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 50;

/** Returns the total time for which `isRunning` has been true. */
export function useElapsedMs(isRunning: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return undefined;
    let lastTickTime = performance.now();
    const timer = setInterval(() => {
      const tickDurationMs = performance.now() - lastTickTime;
      lastTickTime += tickDurationMs;
      setElapsedMs((previousMs) => previousMs + tickDurationMs);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return elapsedMs;
}
