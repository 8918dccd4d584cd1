import { createStore } from 'zustand/vanilla';
import {
  createEntitlement,
  getRemainingMs,
  type ProTier,
} from '../../src/entitlements/entitlement';
import { watchEntitlement } from '../../src/entitlements/watchEntitlement';

const HOUR_MS = 3_600_000;

function watchTier(tier: ProTier) {
  const store = createStore(() => createEntitlement(tier));
  const appLifecycle = createStore(() => ({ isForeground: false }));
  const unlockStates: boolean[] = [];
  const unsubscribe = watchEntitlement(store, appLifecycle, () =>
    unlockStates.push(getRemainingMs(store.getState()) > 0),
  );
  return { appLifecycle, unlockStates, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the expiry of a trial', () => {
  const { unlockStates } = watchTier('trial8h');

  jest.advanceTimersByTime(8 * HOUR_MS);

  expect(unlockStates).toEqual([false]);
});

test('reports the expiry of a month, which exceeds the longest timeout', () => {
  const { unlockStates } = watchTier('month');

  jest.advanceTimersByTime(30 * 24 * HOUR_MS);

  expect(unlockStates).toEqual([true, false]);
});

test('reports an expiry during device sleep on return to the app', () => {
  const { appLifecycle, unlockStates } = watchTier('trial8h');
  jest.setSystemTime(Date.now() + 9 * HOUR_MS);

  appLifecycle.setState({ isForeground: true });

  expect(unlockStates).toEqual([false]);
});

test('clears its timer when unsubscribed', () => {
  const { unsubscribe } = watchTier('week');

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
