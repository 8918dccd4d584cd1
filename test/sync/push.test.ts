import { addMinutes } from 'date-fns/addMinutes';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from './installFakeTimers';
import { createSyncedFixture, createSyncFixture } from './syncFixture';

installFakeTimers();

test('pushes before it pulls', async () => {
  const { sync, server, setRead } = await createSyncedFixture();
  await setRead('Ferry');

  await sync.syncAccounts();

  expect(server.calls).toEqual(['pushDirty', 'pullChanges']);
});

test('pushes two seconds after a change, without a pull', async () => {
  const { server, item, setSaved } = await createSyncedFixture();
  await setSaved('Ferry');

  await jest.advanceTimersByTimeAsync(2000);

  expect(item.saved).toBe(true);
  expect(server.calls).toEqual(['pushDirty']);
});

test('sends nothing offline', async () => {
  const { sync, server, networkMonitor, setRead } = await createSyncedFixture();
  networkMonitor.setState({ isOnline: false });
  await setRead('Ferry');

  await sync.syncAccounts();

  expect(server.calls).toEqual([]);
});

test('pushes an offline change on reconnect', async () => {
  const { item, networkMonitor, setRead } = await createSyncedFixture();
  networkMonitor.setState({ isOnline: false });
  await setRead('Ferry');
  await jest.runOnlyPendingTimersAsync();

  networkMonitor.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(item.read).toBe(true);
});

test('keeps a change across a restart', async () => {
  const fixture = await createSyncedFixture();
  await fixture.setRead('Ferry');
  jest.clearAllTimers();

  await (await createSyncFixture(fixture)).sync.syncAccounts();

  expect(fixture.item.read).toBe(true);
});

test('merges a local change of one field with a remote change of the other', async () => {
  const { sync, item, setRead, getArticle } = await createSyncedFixture();
  await setRead('Ferry');
  item.saved = true;

  await sync.syncAccounts();

  expect(item).toMatchObject({ read: true, saved: true });
  expect(await getArticle('Ferry')).toMatchObject({ read: true, saved: true });
});

test('keeps a change that is made during a pull', async () => {
  const { sync, server, setSaved, getArticle } = await createSyncedFixture();
  server.beforeResponse = () => setSaved('Ferry');

  await sync.syncAccounts();

  expect(await getArticle('Ferry')).toMatchObject({ saved: true });
});

test('keeps a change that reverses the one being pushed', async () => {
  const { sync, server, setRead, listOutbox } = await createSyncedFixture();
  await setRead('Ferry');
  server.beforeResponse = () => setRead('Ferry', false);

  await sync.syncAccounts();

  expect(await listOutbox()).toMatchObject([{ field: 'read', value: false }]);
});

test.each([
  { delayMinutes: 60, expectedSaved: true },
  { delayMinutes: 1, expectedSaved: false },
  { delayMinutes: -60, expectedSaved: false },
])(
  'ends with saved $expectedSaved when the remote save is $delayMinutes min after a local unsave',
  async ({ delayMinutes, expectedSaved }) => {
    const { sync, server, item, setSaved, getArticle } = await createSyncedFixture();
    item.saved = true;
    await sync.syncAccounts();
    await setSaved('Ferry', false);
    server.savedTimes.set(item.remoteId, addMinutes(new Date(), delayMinutes));

    await sync.syncAccounts();

    expect(await getArticle('Ferry')).toMatchObject({ saved: expectedSaved });
  },
);

describe('a rejected change', () => {
  async function syncWithRejection() {
    const fixture = await createSyncedFixture();
    const otherItem = fixture.server.addItem(fixture.remoteFeed, { title: 'Bridge' });
    await fixture.sync.syncAccounts();
    fixture.server.rejectedKeys.add(fixture.item.remoteId);
    await fixture.setRead('Ferry');
    await fixture.setRead('Bridge');
    await fixture.sync.syncAccounts();
    return { ...fixture, otherItem };
  }

  test('does not block the rest of its batch', async () => {
    const { otherItem } = await syncWithRejection();

    expect(otherItem.read).toBe(true);
  });

  test('leaves the outbox with a notice', async () => {
    const { listOutbox, shownNotices } = await syncWithRejection();

    expect(await listOutbox()).toEqual([]);
    expect(shownNotices).toEqual([{ message: 'FreshRSS didn’t accept 1 change' }]);
  });
});

test('writes no outbox row for a local article', async () => {
  const { database, setRead, listOutbox } = await createSyncedFixture();
  await insertTestArticle(database, (await insertTestFeed(database)).id, { title: 'Local' });

  await setRead('Local');

  expect(await listOutbox()).toEqual([]);
});
