import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** `progress` is null while nothing runs. */
export type ProgressStore = StoreApi<{ progress: Progress | null }>;

export function createProgressStore(): ProgressStore {
  return createStore<{ progress: Progress | null }>(() => ({ progress: null }));
}

/**
 * Like `Promise.all`, but counts `tasks` in `store` and rejects only after all have settled. Each
 * update renders a screen, so there is at most one for each percent.
 */
export async function trackProgress<Result>(
  store: ProgressStore,
  tasks: Promise<Result>[],
): Promise<Result[]> {
  const totalCount = tasks.length;
  if (totalCount === 0) return [];
  let completedCount = 0;

  const getPercentage = (count: number): number => Math.floor((100 * count) / totalCount);

  function countCompletion(): void {
    completedCount += 1;
    if (getPercentage(completedCount) === getPercentage(completedCount - 1)) return;
    store.setState({ progress: { completedCount, totalCount } });
  }

  store.setState({ progress: { completedCount, totalCount } });
  await Promise.allSettled(tasks.map((task) => task.finally(countCompletion)));
  store.setState({ progress: null });
  return Promise.all(tasks);
}
