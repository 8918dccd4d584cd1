import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

/** Stops `Date` in each test of the file, except for `moveClock`. Timers stay real. */
export function installFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

export function moveClock(duration: Duration) {
  jest.setSystemTime(add(new Date(), duration));
}
