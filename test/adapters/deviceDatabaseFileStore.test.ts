import { createSqliteDriver } from '../../src/adapters/createSqliteDriver';
import { deviceDatabaseFileStore as store } from '../../src/adapters/deviceDatabaseFileStore';
import { File, Paths } from '../fakes/native/expoFileSystem';

jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));
jest.mock('expo-file-system', () => jest.requireActual('../fakes/native/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../fakes/native/expoSqlite'));

const FILE_NAME = 'backup.db';

async function importText(text: string) {
  const pickedFile = new File(Paths.document, 'picked');
  pickedFile.write(text);
  await store.importFile(FILE_NAME, pickedFile);
}

async function exportText() {
  return new File(await store.exportFile(FILE_NAME)).text();
}

test('another connection attaches a database by its path', async () => {
  const backup = store.openDatabase(FILE_NAME);
  await backup.executeStatement('CREATE TABLE feeds AS SELECT 7');
  await backup.closeConnection();
  const driver = createSqliteDriver('earshot.db');

  await driver.executeStatement('ATTACH ? AS backup', [store.getPath(FILE_NAME)]);

  expect(await driver.executeStatement('SELECT * FROM backup.feeds')).toEqual([[7]]);
});

test('an import replaces the file of that name', async () => {
  await importText('first');

  await importText('second');

  expect(await exportText()).toBe('second');
});

test.each([
  [2, 'bc'],
  [10, 'abc'],
])('reads a tail of at most %d bytes', async (byteCount, expectedText) => {
  await importText('abc');

  expect(Buffer.from(await store.readTail(FILE_NAME, byteCount)).toString()).toBe(expectedText);
});

test.each([
  [0, 'abcXY'],
  [2, 'aXY'],
])('writes a tail from %d bytes before the end', async (offsetFromEnd, expectedText) => {
  await importText('abc');

  await store.writeTail(FILE_NAME, Buffer.from('XY'), offsetFromEnd);

  expect(await exportText()).toBe(expectedText);
});

test('computes the digest of a file', async () => {
  await importText('abc');

  expect(await store.computeMd5(FILE_NAME)).toBe('900150983cd24fb0d6963f7d28e17f72');
});

test('rejects the digest of a deleted file', async () => {
  await importText('abc');
  await store.deleteAllFiles();

  await expect(store.computeMd5(FILE_NAME)).rejects.toThrow('Cannot read backup.db');
});
