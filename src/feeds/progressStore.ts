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

/** Like `Promise.all`, but counts `tasks` in `store` and rejects only after all have settled. */
export async function trackProgress<Result>(
  store: ProgressStore,
  tasks: Promise<Result>[],
): Promise<Result[]> {
  const totalCount = tasks.length;
  if (totalCount === 0) return [];
  let completedCount = 0;

  function countCompletion(): void {
    completedCount += 1;
    store.setState({ progress: { completedCount, totalCount } });
  }

  store.setState({ progress: { completedCount, totalCount } });
  await Promise.allSettled(tasks.map((task) => task.finally(countCompletion)));
  store.setState({ progress: null });
  return Promise.all(tasks);
}
