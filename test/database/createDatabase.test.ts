import { cachePreparedQuery } from '../../src/database/cachePreparedQuery';
import { createDatabase } from '../../src/database/createDatabase';
import { getLibraryUsage } from '../../src/database/getLibraryUsage';
import { getOrCreateFolder, listFolders } from '../../src/database/repositories/folderRepository';
import { folders } from '../../src/database/schema';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';

const LARGE_FOLDER = { name: 'x'.repeat(100_000), sort: 0 };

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

test('prepares a cached query once for all transactions', async () => {
  const { database } = createDatabase(createNodeSqlDriver());
  const prepareQuery = jest.fn(() => ({}));
  const getQuery = cachePreparedQuery(prepareQuery);

  await database.transaction(async (transaction) => getQuery(transaction));
  await database.transaction(async (transaction) => getQuery(transaction));

  expect(prepareQuery).toHaveBeenCalledTimes(1);
});

test('publishes nothing for a read', async () => {
  const { database, tableChanges } = createDatabase(createNodeSqlDriver());
  const listener = jest.fn();
  tableChanges.subscribe(listener);

  await listFolders(database);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a full disk as the cause of a failed transaction', async () => {
  const { database } = createDatabase(createNodeSqlDriver());
  await database.run('PRAGMA max_page_count = 1');

  const write = database.transaction((transaction) =>
    transaction.insert(folders).values(LARGE_FOLDER),
  );

  await expect(write).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
});

test('shrinks after a deletion', async () => {
  const { database } = createDatabase(createNodeSqlDriver());
  const initialUsage = await getLibraryUsage(database);
  await database.insert(folders).values(LARGE_FOLDER);

  await database.delete(folders);

  expect(await getLibraryUsage(database)).toEqual(initialUsage);
});
