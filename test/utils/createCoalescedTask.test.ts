import { createCoalescedTask } from '../../src/utils/createCoalescedTask';
import { flushPromises } from '../support/createListener';

function createFixture() {
  const finishCallbacks: (() => void)[] = [];
  const task = createCoalescedTask(
    () => new Promise((resolve) => finishCallbacks.push(resolve)),
    console.error,
  );
  return { task, finishCallbacks };
}

test('runs once for the requests that precede the run', async () => {
  const { task, finishCallbacks } = createFixture();

  task.requestRun();
  task.requestRun();
  await flushPromises();
  finishCallbacks[0]();
  await task.waitUntilIdle();

  expect(finishCallbacks).toHaveLength(1);
});

test('runs again, after the current run, for a request made during it', async () => {
  const { task, finishCallbacks } = createFixture();
  task.requestRun();
  await flushPromises();

  task.requestRun();
  await flushPromises();
  const runCountBeforeFinish = finishCallbacks.length;
  finishCallbacks[0]();
  await flushPromises();

  expect([runCountBeforeFinish, finishCallbacks.length]).toEqual([1, 2]);
});
