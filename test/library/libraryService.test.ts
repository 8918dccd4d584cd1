import { createLibraryService } from '../../src/library/createLibraryService';
import { createEmitter } from '../../src/utils/createEmitter';
import { flushPromises } from '../support/createListener';
import { createTestCore } from '../support/createTestCore';

/** Each step records its name in `calls`, and `failingStep` then rejects. */
async function createFixture(failingStep?: string) {
  const core = await createTestCore();
  const calls: string[] = [];
  const syncCompletions = createEmitter<void>();
  const catchUpRequests = createEmitter<void>();

  function createSteps(...names: string[]) {
    const createStep = (name: string) => async () => {
      calls.push(name);
      if (name === failingStep) throw new Error(`${name} failed`);
    };
    return Object.fromEntries(names.map((name) => [name, createStep(name)]));
  }

  const library = createLibraryService({
    ...core,
    feeds: createSteps('refreshFeeds', 'pruneArticles'),
    sync: { ...createSteps('syncAccounts'), syncCompletions },
    filters: createSteps('applyRules'),
    articles: createSteps('fetchMissingFullText', 'deleteOrphanedImages'),
    podcasts: createSteps('queueNewEpisodes', 'reconcileDownloads'),
    offline: createSteps('saveArticles'),
    translation: createSteps('translateFeeds'),
    entitlements: { catchUpRequests },
    notifications: { refreshAndNotify: (refresh) => refresh().then(() => calls.push('notify')) },
  });
  return { ...core, library, calls, syncCompletions, catchUpRequests };
}

test('applies the rules to fetched and synced articles before it notifies', async () => {
  const { library, calls } = await createFixture();

  await library.refreshLibrary();

  expect(calls.slice(0, 4)).toEqual(['refreshFeeds', 'syncAccounts', 'applyRules', 'notify']);
});

test.each(['refreshFeeds', 'saveArticles'])('runs the later steps when %s fails', async (step) => {
  const { library, calls } = await createFixture(step);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await library.refreshLibrary();

  expect(calls).toContain('pruneArticles');
});

test('rejects a requested refresh offline', async () => {
  const { library, networkMonitor } = await createFixture();
  networkMonitor.setState({ isOnline: false });

  await expect(library.fetchNewArticles()).rejects.toThrow('Offline');
});

test('applies the rules after a sync that is not part of a refresh', async () => {
  const { syncCompletions, calls } = await createFixture();

  syncCompletions.emit();

  expect(calls).toEqual(['applyRules']);
});

test.each(['applyRules', 'saveArticles', 'translateFeeds'])(
  'runs %s at an unlock',
  async (step) => {
    const { catchUpRequests, calls } = await createFixture();

    catchUpRequests.emit();
    await flushPromises();

    expect(calls).toContain(step);
  },
);

test('retries extraction on reconnection', async () => {
  const { networkMonitor, calls } = await createFixture();
  networkMonitor.setState({ isOnline: false });

  networkMonitor.setState({ isOnline: true });
  await flushPromises();

  expect(calls).toContain('fetchMissingFullText');
});
