import { createProgressStore, trackProgress } from '../../src/feeds/progressStore';

async function listReportedCounts(taskCount: number) {
  const store = createProgressStore();
  const counts: number[] = [];
  store.subscribe(({ progress }) => progress && counts.push(progress.completedCount));
  await trackProgress(store, Array(taskCount).fill(Promise.resolve()));
  return counts;
}

test('reports each of a few tasks', async () => {
  expect(await listReportedCounts(3)).toEqual([0, 1, 2, 3]);
});

test('reports each percent of many tasks', async () => {
  const expectedCounts = Array.from({ length: 101 }, (_, percentage) => percentage * 5);

  expect(await listReportedCounts(500)).toEqual(expectedCounts);
});
