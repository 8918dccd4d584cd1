import { createSqliteDriver } from '../../src/adapters/createSqliteDriver';

jest.mock('expo-sqlite', () => jest.requireActual('../fakes/native/expoSqlite'));

test('returns rows as arrays, so that columns may share a name', async () => {
  const driver = createSqliteDriver('earshot.db');

  expect(await driver.executeStatement('SELECT ? AS id, ? AS id', [1, 2])).toEqual([[1, 2]]);
});

test('returns no rows for a statement without a result', async () => {
  const driver = createSqliteDriver('earshot.db');

  expect(await driver.executeStatement('CREATE TABLE feeds (title)')).toEqual([]);
});

test('closes after a statement has failed', async () => {
  const driver = createSqliteDriver('earshot.db');
  await expect(driver.executeStatement('SELECT json(?)', ['{'])).rejects.toMatchObject({
    message: 'malformed JSON',
  });

  await expect(driver.closeConnection()).resolves.toBeUndefined();
});
