import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';

const FIRST_MIGRATION = ['CREATE TABLE notes (body)', "INSERT INTO notes VALUES ('first')"];
const SECOND_MIGRATION = ["INSERT INTO notes VALUES ('second')"];

test('applies only the missing migrations', async () => {
  const driver = createNodeSqlDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION]);

  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await driver.executeStatement('SELECT * FROM notes')).toEqual([['first'], ['second']]);
});

test('rolls back a migration that fails midway', async () => {
  const driver = createNodeSqlDriver();

  const migration = migrateDatabase(driver, [FIRST_MIGRATION, [...SECOND_MIGRATION, 'INVALID']]);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await driver.executeStatement('SELECT * FROM notes')).toEqual([['first']]);
});

test('refuses a database of a newer release', async () => {
  const driver = createNodeSqlDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateDatabase(driver, [FIRST_MIGRATION])).rejects.toThrow('newer Earshot');
});
