import pLimit from 'p-limit';

/** A task that never overlaps itself. All requests made before a run starts share that run. */
interface CoalescedTask {
  requestRun(): void;
  /** Resolves when the task has run for every request made so far. */
  waitUntilIdle(): Promise<void>;
  /** Runs `operation` between two runs, and then the run that it requested, if any. */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createCoalescedTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): CoalescedTask {
  const mutex = pLimit(1);
  let isRequested = false;

  async function runIfRequested(): Promise<void> {
    if (!isRequested) return;
    isRequested = false;
    await task();
  }

  return {
    requestRun() {
      if (isRequested) return;
      isRequested = true;
      mutex(runIfRequested).catch(onError);
    },
    waitUntilIdle: () => mutex(runIfRequested),
    runExclusively: (operation) => mutex(() => operation().finally(runIfRequested)),
  };
}
