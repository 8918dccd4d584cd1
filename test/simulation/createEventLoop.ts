import { flushPromises } from '../support/createListener';

/** Runs events in virtual time, which also advances by `getWorkMs` while one is being handled. */
export function createEventLoop(getWorkMs = () => 0) {
  const events: { timeMs: number; resolve: () => void }[] = [];
  const idleCallbacks: (() => void)[] = [];
  let idleMs = -getWorkMs();
  const getTimeMs = () => idleMs + getWorkMs();

  return {
    getTimeMs,
    waitFor(durationMs: number) {
      return new Promise<void>((resolve) => {
        const timeMs = getTimeMs() + durationMs;
        const index = events.findLastIndex((event) => event.timeMs <= timeMs) + 1;
        events.splice(index, 0, { timeMs, resolve });
      });
    },
    /** Like React Native's idle callback, it resolves only when no event is due. */
    waitUntilIdle: () => new Promise<void>((resolve) => idleCallbacks.push(resolve)),
    /** Returns false if no event is left. */
    async runNextEvent() {
      const isEventDue = events[0] !== undefined && events[0].timeMs <= getTimeMs();
      const idleCallback = isEventDue ? undefined : idleCallbacks.shift();
      const event = idleCallback ? { timeMs: 0, resolve: idleCallback } : events.shift();
      if (event) idleMs += Math.max(0, event.timeMs - getTimeMs());
      event?.resolve();
      await flushPromises();
      return event !== undefined || events.length + idleCallbacks.length > 0;
    },
  };
}
