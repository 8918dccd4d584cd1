import { readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { getTableName } from 'drizzle-orm';
import { LIBRARY_TABLES } from '../../src/backup/backupTables';
import { searchArticles } from '../../src/database/repositories/articleRepository';
import { listQueueEntries } from '../../src/database/repositories/queueRepository';
import { createDatabaseFile, createDevice } from './backupFixtures';

const STATEMENTS = readFileSync(path.join(__dirname, 'backupVersion1.sql'), 'utf8');

async function restoreVersion1() {
  const device = await createDevice();
  const filePath = createDatabaseFile(STATEMENTS);
  await device.restoreBackup(filePath);
  return { ...device, filePath };
}

test('restores the library of a version 1 backup', async () => {
  const { database } = await restoreVersion1();

  expect(await listQueueEntries(database)).toMatchObject([
    { title: 'Night ferry' },
    { title: 'Owls' },
    { title: 'Ferry summary' },
  ]);
});

test('restores the settings of a version 1 backup', async () => {
  const { settingsStore } = await restoreVersion1();

  expect(settingsStore.getState().theme).toBe('amoled');
});

test('restores every row of a version 1 backup', async () => {
  const { database, filePath } = await restoreVersion1();
  const { rowCounts } = JSON.parse(
    String(new Sqlite(filePath).prepare('SELECT json FROM manifest').pluck().get()),
  );

  for (const table of LIBRARY_TABLES.filter((candidate) => getTableName(candidate) in rowCounts)) {
    expect(await database.$count(table)).toBe(rowCounts[getTableName(table)]);
  }
});

test('a search finds an article of a version 1 backup', async () => {
  const { database } = await restoreVersion1();

  expect(await searchArticles(database, 'left on', 10)).toMatchObject([{ title: 'Night ferry' }]);
});

test.each(['DROP TABLE tags', 'ALTER TABLE articles DROP COLUMN saved', 'DELETE FROM episodes'])(
  'refuses a version 1 backup after %s',
  async (statement) => {
    const device = await createDevice();

    const filePath = createDatabaseFile(`${STATEMENTS}; ${statement}`);

    await expect(device.pickBackup(filePath)).rejects.toThrow('damaged');
  },
);

test('a search finds the excerpt of an opened article of a version 1 backup', async () => {
  const device = await createDevice();
  const opening = `UPDATE article_contents SET full_html = '<p>Glacier</p>';
    UPDATE search_text SET body = 'Glacier'`;

  await device.restoreBackup(createDatabaseFile(`${STATEMENTS}; ${opening}`));

  expect(await searchArticles(device.database, 'glacier left', 10)).toHaveLength(1);
});
