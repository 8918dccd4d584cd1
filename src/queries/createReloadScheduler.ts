export interface ReloadScheduler {
  /** Schedules a reload of the queries that read any of `tableNames`. */
  scheduleReload(tableNames: string[]): void;
  /** Runs the scheduled reload, if there is one, without waiting for its time. */
  flushReload(): void;
}

const MIN_RELOAD_GAP_MS = 200;
/** Applies while writes keep coming, as from a refresh or from storing the queue's full texts. */
const BUSY_RELOAD_GAP_MS = 800;

/** Merges a series of writes into few calls of `reloadTables`. The first write does not wait. */
export function createReloadScheduler(
  reloadTables: (tableNames: string[]) => void,
): ReloadScheduler {
  const changedTableNames = new Set<string>();
  let nextAllowedTime = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function runReload(nextGapMs: number): void {
    clearTimeout(timeoutId);
    nextAllowedTime = performance.now() + nextGapMs;
    const tableNames = [...changedTableNames];
    changedTableNames.clear();
    reloadTables(tableNames);
  }

  return {
    scheduleReload(tableNames) {
      if (changedTableNames.size === 0) {
        const delayMs = Math.max(0, nextAllowedTime - performance.now());
        const nextGapMs = delayMs > 0 ? BUSY_RELOAD_GAP_MS : MIN_RELOAD_GAP_MS;
        timeoutId = setTimeout(() => runReload(nextGapMs), delayMs);
      }
      tableNames.forEach((tableName) => changedTableNames.add(tableName));
    },
    flushReload() {
      if (changedTableNames.size > 0) runReload(MIN_RELOAD_GAP_MS);
    },
  };
}
