import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Services } from '../createServices';
import {
  REFRESH_INTERVAL_MINUTES,
  startForegroundRefresh,
} from '../library/startForegroundRefresh';
import { reloadNetworkState } from './deviceNetworkMonitor';

const TASK_NAME = 'refresh-library';

/** Must run at module scope: the system starts the task with no component mounted. */
export function scheduleRefreshes(services: Services): void {
  defineTask(TASK_NAME, async () => {
    await reloadNetworkState();
    await services.library.refreshLibrary();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES }).catch(console.error);
  startForegroundRefresh(services);
}
