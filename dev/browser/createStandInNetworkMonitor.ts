import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/core/createCoreServices';

const POLL_INTERVAL_MS = 5000;

/** The preview is online while the stand-in answers, so it needs no network but loopback. */
export function createStandInNetworkMonitor(standInUrl: string): NetworkMonitor {
  const store = createStore(() => ({ isOnline: true, isWifi: true }));

  function pollStandIn(): void {
    fetch(`${standInUrl}/health`).then(
      () => store.setState({ isOnline: true }),
      () => store.setState({ isOnline: false }),
    );
  }

  window.addEventListener('online', pollStandIn);
  window.addEventListener('offline', pollStandIn);
  setInterval(pollStandIn, POLL_INTERVAL_MS);
  return store;
}
