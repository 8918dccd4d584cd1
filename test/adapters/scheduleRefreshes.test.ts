import { createStore } from 'zustand/vanilla';
import { startNetworkMonitor } from '../../src/adapters/deviceNetworkMonitor';
import { scheduleRefreshes } from '../../src/adapters/scheduleRefreshes';
import { changeNetwork } from '../fakes/native/expoNetwork';
import { BackgroundTaskResult, registeredTasks } from '../fakes/native/expoTasks';
import { flushPromises } from '../support/createListener';

jest.mock('expo-background-task', () => jest.requireActual('../fakes/native/expoTasks'));
jest.mock('expo-network', () => jest.requireActual('../fakes/native/expoNetwork'));
jest.mock('expo-task-manager', () => jest.requireActual('../fakes/native/expoTasks'));
jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

function registerTask(refreshLibrary: () => unknown, networkMonitor = startNetworkMonitor()) {
  scheduleRefreshes({
    appLifecycle: createStore(() => ({ isForeground: false })),
    carConnection: createStore(() => ({ isConnected: false })),
    library: { refreshLibrary },
    networkMonitor,
  });
  return registeredTasks[0]!;
}

test('registers a task with an interval of 30 minutes', () => {
  expect(registerTask(jest.fn()).minimumInterval).toBe(30);
});

test('the task succeeds only after the refresh has ended', async () => {
  const onRefreshEnd = jest.fn();
  const { runTask } = registerTask(() => flushPromises().then(onRefreshEnd));

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(onRefreshEnd).toHaveBeenCalled();
});

test('the task corrects an outdated offline state before it refreshes', async () => {
  changeNetwork('NONE');
  const networkMonitor = startNetworkMonitor();
  const onRefresh = jest.fn();
  const { runTask } = registerTask(() => onRefresh(networkMonitor.getState()), networkMonitor);
  changeNetwork('WIFI', { sendsEvent: false });

  await runTask();

  expect(onRefresh).toHaveBeenCalledWith({ isOnline: true, isWifi: true });
});
