/** Stands for expo-task-manager and expo-background-task, which share their tasks. */
const executors = new Map<string, () => Promise<number>>();

export const registeredTasks: { minimumInterval: number; runTask(): Promise<number> }[] = [];
export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (taskName: string, executor) => void executors.set(taskName, executor);

export async function registerTaskAsync(taskName: string, { minimumInterval }) {
  const runTask = executors.get(taskName);
  if (!runTask) throw new Error(`Task '${taskName}' is not defined`);
  registeredTasks.push({ minimumInterval, runTask });
}

afterEach(() => {
  executors.clear();
  registeredTasks.splice(0);
});
