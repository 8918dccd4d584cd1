import { searchArticles } from '../../src/database/repositories/articleRepository';
import { getUserMessage } from '../../src/utils/userError';
import { insertTestArticle } from '../support/libraryFixtures';
import { createDevice, createDeviceWithArticle } from './backupFixtures';

test('a restore that fills the disk keeps the library', async () => {
  const [source, target] = [await createDeviceWithArticle(), await createDeviceWithArticle()];
  await insertTestArticle(source.database, source.feed.id, {
    excerptHtml: 'Text. '.repeat(50_000),
  });
  const filePath = await source.exportBackup();
  await target.database.run('PRAGMA max_page_count = 1');

  await expect(target.restoreBackup(filePath)).rejects.toThrow('out of space');

  expect(await searchArticles(target.database, 'night', 10)).toMatchObject([
    { id: target.articleId },
  ]);
});

test('a backup that fills the disk leaves no partial file', async () => {
  const { sqlDriver, exportBackup, listTemporaryFiles } = await createDevice();
  const { executeStatement } = sqlDriver;
  sqlDriver.executeStatement = async (sql, parameters) => {
    const rows = await executeStatement(sql, parameters);
    if (sql.startsWith('attach')) await executeStatement('PRAGMA backup.max_page_count = 5');
    return rows;
  };

  await expect(exportBackup()).rejects.toThrow('out of space');

  expect(listTemporaryFiles()).toEqual([]);
});

test('a full disk after the commit is not reported as an unchanged library', async () => {
  const { settingsStore, exportBackup, restoreBackup } = await createDevice();
  jest.spyOn(settingsStore, 'setState').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  const message = await restoreBackup(await exportBackup()).catch(getUserMessage);

  expect(message).toBe('This device is out of space. Free some and try again.');
});
