import { createReloadScheduler } from '../../src/queries/createReloadScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSchedulerFixture() {
  const reloadTables = jest.fn();
  const scheduler = createReloadScheduler(reloadTables);

  function writeAndWait(tableName: string, durationMs: number) {
    scheduler.scheduleReload([tableName]);
    jest.advanceTimersByTime(durationMs);
  }

  return { reloadTables, scheduler, writeAndWait };
}

test('reloads after a single write without delay', () => {
  const { reloadTables, writeAndWait } = createSchedulerFixture();

  writeAndWait('feeds', 0);

  expect(reloadTables.mock.calls).toEqual([[['feeds']]]);
});

test('merges the writes that follow a reload', () => {
  const { reloadTables, writeAndWait } = createSchedulerFixture();
  writeAndWait('feeds', 0);

  writeAndWait('articles', 100);
  writeAndWait('tags', 100);

  expect(reloadTables.mock.calls).toEqual([[['feeds']], [['articles', 'tags']]]);
});

test('reloads every 800 ms while writes keep coming', () => {
  const { reloadTables, writeAndWait } = createSchedulerFixture();
  writeAndWait('feeds', 100);
  writeAndWait('feeds', 100);
  reloadTables.mockClear();

  for (let count = 0; count < 40; count += 1) writeAndWait('feeds', 100);

  expect(reloadTables).toHaveBeenCalledTimes(5);
});

test('reloads without delay again after the writes have paused', () => {
  const { reloadTables, writeAndWait } = createSchedulerFixture();
  writeAndWait('feeds', 100);
  writeAndWait('feeds', 1000);

  writeAndWait('tags', 0);

  expect(reloadTables).toHaveBeenLastCalledWith(['tags']);
});

test('runs a flushed reload at once, and only once', () => {
  const { reloadTables, scheduler, writeAndWait } = createSchedulerFixture();
  writeAndWait('feeds', 0);
  writeAndWait('tags', 0);

  scheduler.flushReload();

  expect(reloadTables).toHaveBeenLastCalledWith(['tags']);
  expect(jest.getTimerCount()).toBe(0);
});
