/** `foreground` is work that the user is waiting for. */
type Priority = 'foreground' | 'background';

interface Task<Result> {
  result: Promise<Result>;
  start: () => void;
}

/** The count of running tasks at which no further task of each priority starts. */
const CONCURRENCY_LIMITS: Record<Priority, number> = { foreground: 6, background: 3 };

/**
 * Limits the concurrency of `runTask`. Requests for an id that is waiting or running share one run.
 * Foreground tasks start first, and have slots that background tasks cannot occupy.
 */
export function createScheduler<Result>(
  runTask: (id: number) => Promise<Result>,
): (id: number, priority: Priority) => Promise<Result> {
  const tasksById = new Map<number, Task<Result>>();
  const waitingIds = { foreground: new Set<number>(), background: new Set<number>() };
  let runningCount = 0;

  function startWaitingTasks(): void {
    for (const priority of ['foreground', 'background'] as const) {
      for (const id of waitingIds[priority]) {
        if (runningCount >= CONCURRENCY_LIMITS[priority]) return;
        waitingIds[priority].delete(id);
        runningCount += 1;
        tasksById.get(id)?.start();
      }
    }
  }

  function addTask(id: number): Task<Result> {
    let start = (): void => undefined;
    const result = new Promise<void>((resolve) => (start = resolve))
      .then(() => runTask(id))
      .finally(() => {
        tasksById.delete(id);
        runningCount -= 1;
        startWaitingTasks();
      });
    const task = { result, start };
    tasksById.set(id, task);
    waitingIds.background.add(id);
    return task;
  }

  return (id, priority) => {
    const task = tasksById.get(id) ?? addTask(id);
    if (priority === 'foreground' && waitingIds.background.delete(id)) {
      waitingIds.foreground.add(id);
    }
    startWaitingTasks();
    return task.result;
  };
}
