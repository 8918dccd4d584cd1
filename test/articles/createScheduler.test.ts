import { createScheduler } from '../../src/articles/createScheduler';
import { flushPromises } from '../support/createListener';

function createSchedulerFixture() {
  const resolversById = new Map<number, () => void>();
  const scheduleTask = createScheduler(
    (id) => new Promise<void>((resolve) => resolversById.set(id, resolve)),
  );
  return {
    scheduleTask,
    finishTask: (id: number) => resolversById.get(id)!(),
    async listStartedIds() {
      await flushPromises();
      return [...resolversById.keys()];
    },
  };
}

test('runs three background tasks at a time', async () => {
  const { scheduleTask, listStartedIds } = createSchedulerFixture();

  [1, 2, 3, 4, 5].forEach((id) => scheduleTask(id, 'background'));

  expect(await listStartedIds()).toEqual([1, 2, 3]);
});

test('starts the next task when one finishes', async () => {
  const { scheduleTask, finishTask, listStartedIds } = createSchedulerFixture();
  [1, 2, 3, 4, 5].forEach((id) => scheduleTask(id, 'background'));
  await flushPromises();

  finishTask(2);

  expect(await listStartedIds()).toEqual([1, 2, 3, 4]);
});

test('starts a waiting task at once when it is requested in the foreground', async () => {
  const { scheduleTask, listStartedIds } = createSchedulerFixture();
  [1, 2, 3, 4, 5].forEach((id) => scheduleTask(id, 'background'));

  scheduleTask(5, 'foreground');

  expect(await listStartedIds()).toEqual([1, 2, 3, 5]);
});

test('frees the slot of a task that rejects', async () => {
  const scheduleTask = createScheduler((id) => Promise.reject(new Error(`Task ${id} failed`)));

  const results = await Promise.allSettled(
    [1, 2, 3, 4].map((id) => scheduleTask(id, 'background')),
  );

  expect(results.at(-1)).toMatchObject({ reason: { message: 'Task 4 failed' } });
});

test('runs a task that is queued with both priorities once', async () => {
  const runTask = jest.fn(async (id: number) => id);
  const scheduleTask = createScheduler(runTask);
  const backgroundResults = [1, 2, 3, 4].map((id) => scheduleTask(id, 'background'));

  await Promise.all([...backgroundResults, scheduleTask(4, 'foreground')]);

  expect(runTask).toHaveBeenCalledTimes(4);
});
