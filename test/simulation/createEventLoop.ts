import { flushPromises } from '../support/createListener';

/** Runs events in virtual time, which also advances by `getWorkMs` while one is being handled. */
export function createEventLoop(getWorkMs = () => 0) {
  const events: { timeMs: number; resolve: () => void }[] = [];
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
    /** Returns false if no event is left. */
    async runNextEvent() {
      const event = events.shift();
      if (event) idleMs += Math.max(0, event.timeMs - getTimeMs());
      event?.resolve();
      await flushPromises();
      return event !== undefined || events.length > 0;
    },
  };
}
