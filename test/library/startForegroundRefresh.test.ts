import { createStore } from 'zustand/vanilla';
import { startForegroundRefresh } from '../../src/library/startForegroundRefresh';

const MINUTE_MS = 60_000;

/** Starts the schedule and lets the launch refresh pass. */
function createFixture() {
  const appLifecycle = createStore(() => ({ isForeground: true }));
  const networkMonitor = createStore(() => ({ isOnline: true, isWifi: true }));
  const carConnection = createStore(() => ({ isConnected: false }));
  const refreshLibrary = jest.fn();
  startForegroundRefresh({
    appLifecycle,
    carConnection,
    networkMonitor,
    library: { refreshLibrary },
  });
  jest.advanceTimersByTime(MINUTE_MS);
  refreshLibrary.mockClear();
  return { appLifecycle, carConnection, networkMonitor, refreshLibrary };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('refreshes every 30 minutes in the foreground', () => {
  const { refreshLibrary } = createFixture();

  jest.advanceTimersByTime(60 * MINUTE_MS);

  expect(refreshLibrary).toHaveBeenCalledTimes(2);
});

test.each([
  [1, 0],
  [45, 1],
])('a return after %d minutes causes %d refreshes', (minutes, expectedCount) => {
  const { appLifecycle, refreshLibrary } = createFixture();
  appLifecycle.setState({ isForeground: false });
  jest.advanceTimersByTime(minutes * MINUTE_MS);

  appLifecycle.setState({ isForeground: true });

  expect(refreshLibrary).toHaveBeenCalledTimes(expectedCount);
});

test('refreshes in the background when a car connects', () => {
  const { appLifecycle, carConnection, refreshLibrary } = createFixture();
  appLifecycle.setState({ isForeground: false });
  jest.advanceTimersByTime(45 * MINUTE_MS);

  carConnection.setState({ isConnected: true });

  expect(refreshLibrary).toHaveBeenCalledTimes(1);
});

test('refreshes on reconnection if a car connected while offline', () => {
  const { appLifecycle, carConnection, networkMonitor, refreshLibrary } = createFixture();
  appLifecycle.setState({ isForeground: false });
  networkMonitor.setState({ isOnline: false });
  jest.advanceTimersByTime(45 * MINUTE_MS);
  carConnection.setState({ isConnected: true });

  networkMonitor.setState({ isOnline: true });

  expect(refreshLibrary).toHaveBeenCalledTimes(1);
});
