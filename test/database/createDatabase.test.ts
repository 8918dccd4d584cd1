import { createDatabase } from '../../src/database/createDatabase';
import { getOrCreateFolder, listFolders } from '../../src/database/repositories/folderRepository';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';

test('keeps a write that was made during a transaction that rolls back', async () => {
  const { database } = createDatabase(createNodeSqlDriver());

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await getOrCreateFolder(transaction, 'Rolled back');
      throw new Error('Simulated failure');
    }),
    getOrCreateFolder(database, 'Unrelated'),
  ]);

  expect(await listFolders(database)).toMatchObject([{ name: 'Unrelated' }]);
});

test('publishes the tables of a transaction once', async () => {
  const { database, tableChanges } = createDatabase(createNodeSqlDriver());
  const listener = jest.fn();
  tableChanges.subscribe(listener);

  await database.transaction(async (transaction) => {
    await getOrCreateFolder(transaction, 'News');
    await getOrCreateFolder(transaction, 'Science');
  });

  expect(listener.mock.calls).toEqual([[['folders']]]);
});

test('publishes nothing for a read', async () => {
  const { database, tableChanges } = createDatabase(createNodeSqlDriver());
  const listener = jest.fn();
  tableChanges.subscribe(listener);

  await listFolders(database);

  expect(listener).not.toHaveBeenCalled();
});
