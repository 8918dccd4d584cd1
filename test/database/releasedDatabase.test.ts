import { createDatabase } from '../../src/database/createDatabase';
import { searchArticles } from '../../src/database/repositories/articleRepository';
import { articles, queueItems } from '../../src/database/schema';
import { articleSearch } from '../../src/database/searchIndex';
import type { SqlDriver } from '../../src/database/sqlDriver';
import { createReleasedDatabase } from './createReleasedDatabase';

/** Returns a function that reads the tables and columns that the database has now. */
async function createTableReader(driver: SqlDriver) {
  const queries = await driver.executeStatement(
    `SELECT 'SELECT rowid, ' || group_concat('"' || columns.name || '"') || ' FROM ' || tables.name
     FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type != 'shadow' AND tables.name NOT LIKE 'sqlite%schema' GROUP BY tables.name`,
  );
  return () => Promise.all(queries.map(([query]) => driver.executeStatement(String(query))));
}

test('the fixture has rows in every table', async () => {
  const readTables = await createTableReader(await createReleasedDatabase());

  expect(await readTables()).not.toContainEqual([]);
});

test('the migrations keep every row', async () => {
  const driver = await createReleasedDatabase();
  const readTables = await createTableReader(driver);
  const releasedTables = await readTables();

  await createDatabase(driver).migrated;

  expect(await readTables()).toEqual(releasedTables);
});

test('a search finds a migrated article', async () => {
  const { database } = createDatabase(await createReleasedDatabase());

  expect(await searchArticles(database, 'cafe op', 10)).toMatchObject([{ title: 'Night ferry' }]);
});

test('deleting the migrated articles empties the search index', async () => {
  const { database } = createDatabase(await createReleasedDatabase());

  await database.delete(articles);

  expect(await database.$count(articleSearch)).toBe(0);
});

test('deleting a migrated article deletes its queue item', async () => {
  const { database } = createDatabase(await createReleasedDatabase());

  await database.delete(articles);

  expect(await database.select().from(queueItems)).toMatchObject([
    { refType: 'episode' },
    { refType: 'summary' },
  ]);
});
