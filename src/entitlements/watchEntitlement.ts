import type { AppLifecycle } from '../core/createCoreServices';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import { type Entitlement, getRemainingMs } from './entitlement';

/** A longer delay, such as a month, overflows `setTimeout` and fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Calls `listener` when the entitlement may have changed or expired. Returns a function that unsubscribes. */
export function watchEntitlement(
  store: ReadonlyStore<Entitlement>,
  appLifecycle: AppLifecycle,
  listener: () => void,
): () => void {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiry(): void {
    clearTimeout(expiryTimer);
    const remainingMs = getRemainingMs(store.getState());
    if (remainingMs <= 0) return;
    expiryTimer = setTimeout(handleChange, Math.min(remainingMs, MAX_TIMEOUT_MS));
  }

  function handleChange(): void {
    scheduleExpiry();
    listener();
  }

  scheduleExpiry();
  const unsubscribeFromStore = store.subscribe(handleChange);
  // Timers do not advance while the device sleeps.
  const unsubscribeFromLifecycle = appLifecycle.subscribe(handleChange);
  return () => {
    clearTimeout(expiryTimer);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
