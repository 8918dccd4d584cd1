import fc from 'fast-check';
import { SyncError } from '../../src/sync/syncError';
import { installFakeTimers } from './installFakeTimers';
import { createSyncedFixture, createSyncFixture, CREDENTIALS } from './syncFixture';

installFakeTimers();
// The one test builds an app for each run and each restart.
jest.setTimeout(120_000);

const TITLES = ['Ferry', 'Bridge', 'Otters'];

const changeArbitrary = fc.record({
  title: fc.constantFrom(...TITLES),
  field: fc.constantFrom('read', 'saved'),
});
const methodArbitrary = fc.constantFrom('pushDirty', 'pullChanges');
const stepArbitrary = fc.oneof(
  fc.record({ kind: fc.constantFrom('toggleLocally', 'toggleRemotely'), change: changeArbitrary }),
  fc.record({ kind: fc.constant('toggleLocally'), change: changeArbitrary }),
  fc.record({ kind: fc.constantFrom('restartApp', 'publishArticle') }),
  fc.record({ kind: fc.constantFrom('toggleOmission', 'toggleAccount') }),
  fc.record({
    kind: fc.constant('runSync'),
    droppedMethod: fc.option(methodArbitrary, { freq: 2 }),
    concurrentEdit: fc.option(fc.record({ method: methodArbitrary, change: changeArbitrary })),
  }),
);

/**
 * Runs steps against the engine and records the expected state: the last change of a field wins,
 * except that a remote change loses to a local one that is still in the outbox. When the feed
 * joins an account, a field is set if it is set on either side.
 */
async function createSimulation() {
  let fixture = await createSyncedFixture();
  const { server, remoteFeed } = fixture;
  TITLES.slice(1).forEach((title) => server.addItem(remoteFeed, { title }));
  await fixture.sync.syncAccounts();
  const expectedStates = selectStates([...server.items.values()]);
  const findItem = (title) => [...server.items.values()].find((item) => item.title === title);

  async function toggleLocally({ change: { title, field } }) {
    const value = !(await fixture.getArticle(title))[field];
    await (field === 'read' ? fixture.setRead : fixture.setSaved)(title, value);
    expectedStates[title][field] = value;
  }

  async function toggleRemotely({ change: { title, field } }) {
    const item = findItem(title);
    item[field] = !item[field];
    const { id } = await fixture.getArticle(title);
    const outbox = await fixture.listOutbox();
    const isPending = outbox.some((row) => row.articleId === id && row.field === field);
    if (!isPending) expectedStates[title][field] = item[field];
  }

  function toggleOmission() {
    if (!server.omittedFeedIds.delete(remoteFeed.remoteId)) {
      server.omittedFeedIds.add(remoteFeed.remoteId);
    }
  }

  async function connectAccount() {
    for (const { title, read, saved } of await fixture.listArticles()) {
      const item = findItem(title);
      expectedStates[title] = { read: read || item.read, saved: saved || item.saved };
    }
    await fixture.storeAccount(CREDENTIALS);
    await runSync({});
  }

  async function toggleAccount() {
    server.beforeResponse = () => undefined;
    const account = await fixture.getAccount();
    await (account ? fixture.sync.removeAccount(account, { keepsFeeds: true }) : connectAccount());
  }

  async function runSync({ droppedMethod, concurrentEdit }) {
    server.beforeResponse = async (method) => {
      if (method === concurrentEdit?.method) await toggleLocally(concurrentEdit);
      if (method === droppedMethod) throw new SyncError('unreachable', 'Dropped response');
    };
    await fixture.sync.syncAccounts();
    await expectPendingChangesShown();
  }

  async function expectPendingChangesShown() {
    const articles = await fixture.listArticles();
    for (const { articleId, field, value } of await fixture.listOutbox()) {
      expect(articles.find(({ id }) => id === articleId)[field]).toBe(value);
    }
  }

  return {
    server,
    expectedStates,
    listArticles: fixture.listArticles,
    listOutbox: fixture.listOutbox,
    toggleLocally,
    toggleRemotely,
    toggleOmission,
    toggleAccount,
    runSync,
    runFinalSync: async () => ((await fixture.getAccount()) ? runSync({}) : connectAccount()),
    restartApp: async () => (fixture = await createSyncFixture(fixture)),
    publishArticle: () => Object.assign(expectedStates, selectStates([server.addItem(remoteFeed)])),
  };
}

function selectStates(articles) {
  return Object.fromEntries(articles.map(({ title, read, saved }) => [title, { read, saved }]));
}

test('converges and loses no change under any order of edits, faults, omissions and account changes', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 30 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = await createSimulation();

    for (const step of steps) {
      await simulation[step.kind](step);
      jest.clearAllTimers();
    }
    await simulation.runFinalSync();

    expect(selectStates(await simulation.listArticles())).toEqual(simulation.expectedStates);
    expect(selectStates([...simulation.server.items.values()])).toEqual(simulation.expectedStates);
    expect(await simulation.listOutbox()).toEqual([]);
  });

  await fc.assert(property, { seed: 7, numRuns: 50 });
});
