import type { CoreServices } from '../core/createCoreServices';
import { subscribeToReconnection } from '../core/network';
import type { ReadonlyStore } from '../stores/createPersistedStore';
import type { LibraryService } from './createLibraryService';

export const REFRESH_INTERVAL_MINUTES = 30;

/** Switching between apps does not refresh more often than this. */
const MIN_REFRESH_GAP_MS = 5 * 60_000;
const LAUNCH_DELAY_MS = 1000;

interface Dependencies extends Pick<CoreServices, 'appLifecycle' | 'networkMonitor'> {
  carConnection: ReadonlyStore<{ isConnected: boolean }>;
  library: Pick<LibraryService, 'refreshLibrary'>;
}

/**
 * Refreshes at launch, on return to the app, on reconnection and at the regular interval, which the
 * background task does not cover while the app is on screen. A car's display counts as a screen.
 */
export function startForegroundRefresh({
  appLifecycle,
  carConnection,
  networkMonitor,
  library,
}: Dependencies): void {
  let lastRefreshTime = -Infinity;

  function refreshIfDue(): void {
    const isOnScreen = appLifecycle.getState().isForeground || carConnection.getState().isConnected;
    const canRefresh = isOnScreen && networkMonitor.getState().isOnline;
    if (!canRefresh || Date.now() - lastRefreshTime < MIN_REFRESH_GAP_MS) return;
    lastRefreshTime = Date.now();
    void library.refreshLibrary();
  }

  appLifecycle.subscribe(refreshIfDue);
  carConnection.subscribe(refreshIfDue);
  subscribeToReconnection(networkMonitor, refreshIfDue);
  setInterval(refreshIfDue, REFRESH_INTERVAL_MINUTES * 60_000);
  // Parsing feeds would compete with the first render.
  setTimeout(refreshIfDue, LAUNCH_DELAY_MS);
}
