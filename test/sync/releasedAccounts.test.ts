import { createDatabase } from '../../src/database/createDatabase';
import { listAccountFeeds } from '../../src/database/repositories/feedRepository';
import { createReleasedDatabase } from '../database/createReleasedDatabase';

test.each([
  ['of the publisher', '', false],
  ['only of the service', 'sync:', true],
])('migrates a synced feed with guids %s', async (_case, guidPrefix, isFromAccount) => {
  const driver = await createReleasedDatabase();
  await driver.executeStatement(`UPDATE articles SET guid = '${guidPrefix}' || guid`);

  const { database } = createDatabase(driver);

  expect(await listAccountFeeds(database, 1)).toMatchObject([{ isFromAccount }]);
});

test('marks a migrated feed with unlinked articles for a lookup on the service', async () => {
  const { database } = createDatabase(await createReleasedDatabase());

  expect(await listAccountFeeds(database, 1)).toMatchObject([{ unmatchedSince: new Date(0) }]);
});
