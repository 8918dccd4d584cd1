/** Keeps continuous rendering from starving the caller. */
const TIMEOUT_MS = 100;

/**
 * Android stops `setTimeout` on a locked screen, and React Native's `setImmediate` is a microtask.
 * An idle callback goes straight to the JavaScript thread's task queue.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: TIMEOUT_MS }));
}
