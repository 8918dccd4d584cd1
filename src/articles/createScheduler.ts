import pLimit from 'p-limit';

/** `foreground` is work that the user is waiting for. */
type Priority = 'foreground' | 'background';

const FOREGROUND_CONCURRENCY = 5;
const BACKGROUND_CONCURRENCY = 3;

/**
 * Limits the concurrency of `runTask` separately for each priority, so that background tasks never
 * delay a foreground one. Requests for an id that is queued or running share one run.
 */
export function createScheduler<Result>(
  runTask: (id: number) => Promise<Result>,
): (id: number, priority: Priority) => Promise<Result> {
  const limiters = {
    foreground: pLimit(FOREGROUND_CONCURRENCY),
    background: pLimit(BACKGROUND_CONCURRENCY),
  };
  /** `result` is set once the task has started. */
  const tasksById = new Map<number, { result?: Promise<Result> }>();

  return (id, priority) => {
    const task = tasksById.get(id) ?? {};
    tasksById.set(id, task);

    function startTask(): Promise<Result> {
      task.result ??= runTask(id).finally(() => tasksById.delete(id));
      return task.result;
    }

    return task.result ?? limiters[priority](startTask);
  };
}
