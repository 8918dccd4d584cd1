import { insertTestFeed } from '../support/libraryFixtures';
import { installFakeTimers } from '../sync/installFakeTimers';
import { createSyncedFixture, CREDENTIALS } from '../sync/syncFixture';
import { addBackupHelpers, editBackup } from './backupFixtures';

installFakeTimers();

async function createSyncedDevice() {
  return addBackupHelpers(await createSyncedFixture());
}

test('a restored account sends its outbox after a sign-in', async () => {
  const { sync, item, setSaved, getAccount, exportBackup, restoreBackup } =
    await createSyncedDevice();
  await setSaved('Ferry');
  await restoreBackup(await exportBackup());

  await sync.updatePassword(await getAccount(), CREDENTIALS.password);
  await sync.syncAccounts();

  expect(item.saved).toBe(true);
});

test('a restored account cannot be added again', async () => {
  const { sync, exportBackup, restoreBackup } = await createSyncedDevice();

  await restoreBackup(await exportBackup());

  await expect(sync.addAccount(CREDENTIALS)).rejects.toThrow('already connected');
});

test('an account with an edited address does not refer to the stored password', async () => {
  const { account, getAccount, exportBackup, restoreBackup } = await createSyncedDevice();
  const filePath = await exportBackup();
  await editBackup(filePath, "UPDATE sync_accounts SET server_url = 'https://other.test'");

  await restoreBackup(filePath);

  expect((await getAccount()).secretRef).not.toBe(account.secretRef);
});

test('a sync that is running during a restore ends without an error', async () => {
  const { sync, server, shownNotices, exportBackup, restoreBackup } = await createSyncedDevice();
  const filePath = await exportBackup();
  server.beforeResponse = (method) => method === 'pullChanges' && restoreBackup(filePath);

  await sync.syncAccounts();

  expect(shownNotices).toEqual([]);
});

test('removing a restored account deletes only the feeds that came from it', async () => {
  const { sync, server, database, getAccount, listFeeds, exportBackup, restoreBackup } =
    await createSyncedDevice();
  const { url } = await insertTestFeed(database);
  server.addFeed({ url });
  await sync.syncAccounts();
  await restoreBackup(await exportBackup());

  await sync.removeAccount(await getAccount(), { keepsFeeds: false });

  expect(await listFeeds()).toMatchObject([{ url }]);
});
