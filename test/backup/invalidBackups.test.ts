import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { LIBRARY_TABLES } from '../../src/backup/backupTables';
import type { Database } from '../../src/database/createDatabase';
import { searchArticles } from '../../src/database/repositories/articleRepository';
import { UserError } from '../../src/utils/userError';
import { createReleasedDatabase } from '../database/createReleasedDatabase';
import { createDevice, createDeviceWithArticle } from './backupFixtures';

const FOREIGN = 'isn’t an Earshot backup';
const DAMAGED = 'damaged';

/** Returns a device with rows in every table, and the path of its backup. */
async function createValidBackup() {
  const source = await createDevice({ sqlDriver: await createReleasedDatabase() });
  return { source, filePath: await source.exportBackup() };
}

function editFile(statements: string) {
  return (filePath: string) => new Sqlite(filePath).exec(statements).close();
}

function editManifest(jsonPath: string, value: string) {
  return editFile(`UPDATE manifest SET json = json_set(json, '${jsonPath}', ${value})`);
}

function resizeFile(computeByteCount: (byteCount: number) => number) {
  return (filePath: string) => truncateSync(filePath, computeByteCount(statSync(filePath).size));
}

function countRows(database: Database) {
  return Promise.all(
    LIBRARY_TABLES.map(async (table) => (await database.select().from(table)).length),
  );
}

test.each([
  ['a text file', (filePath: string) => writeFileSync(filePath, 'Text. '.repeat(100)), FOREIGN],
  ['an empty file', resizeFile(() => 0), FOREIGN],
  ['another SQLite database', editFile('DROP TABLE manifest'), FOREIGN],
  ['a file with a view', editFile('CREATE VIEW extra AS SELECT 1'), FOREIGN],
  ['a file over 4 GB', resizeFile(() => 4 * 1024 ** 3 + 1), 'too large'],
  ['a newer backup', editManifest('$.formatVersion', '99'), 'newer Earshot'],
  ['half of a backup', resizeFile((byteCount) => byteCount / 2), DAMAGED],
  ['a backup without its last bytes', resizeFile((byteCount) => byteCount - 9), DAMAGED],
  ['an oversized manifest', editManifest('$.extra', 'hex(zeroblob(100000))'), DAMAGED],
  ['missing rows', editFile('DELETE FROM episodes'), DAMAGED],
  ['a missing table', editFile('DROP TABLE tags'), DAMAGED],
  ['a missing column', editFile('ALTER TABLE articles DROP COLUMN saved'), DAMAGED],
  ['an unknown enum value', editFile("UPDATE sync_accounts SET type = 'other'"), DAMAGED],
  ['malformed JSON', editFile("UPDATE episodes SET chapters = '[{'"), DAMAGED],
  ['an impossible date', editFile('UPDATE articles SET published_at = 1e18'), DAMAGED],
  ['bytes instead of text', editFile("UPDATE feeds SET title = x'00'"), DAMAGED],
  ['a rowid out of range', editFile('UPDATE summaries SET rowid = 9999'), DAMAGED],
  ['search text of no article', editFile('UPDATE search_text SET article_id = rowid + 9'), DAMAGED],
  ['an article of no feed', editFile('UPDATE articles SET feed_id = 99'), DAMAGED],
])('refuses %s and keeps the library', async (_description, damageFile, expectedMessage) => {
  const { filePath } = await createValidBackup();
  const target = await createDeviceWithArticle('Night trains');
  damageFile(filePath);

  await expect(target.restoreBackup(filePath)).rejects.toThrow(expectedMessage);

  expect(await searchArticles(target.database, 'night', 10)).toMatchObject([
    { id: target.articleId },
  ]);
});

test('deletes its copy of a refused file', async () => {
  const target = await createDeviceWithArticle();

  await expect(target.pickBackup(__filename)).rejects.toThrow(FOREIGN);

  expect(target.listTemporaryFiles()).toEqual([]);
});

test('a backup with a changed byte is refused or restored with every row', async () => {
  const { source, filePath } = await createValidBackup();
  const validBytes = readFileSync(filePath);
  // Most of a small database is the zeros of unused space.
  const usedOffsets = [...validBytes.keys()].filter((offset) => validBytes[offset] !== 0);
  const offsetArbitrary = fc.nat(usedOffsets.length - 1).map((index) => usedOffsets[index]!);

  const property = fc.asyncProperty(offsetArbitrary, fc.nat(255), async (offset, byte) => {
    const target = await createDeviceWithArticle();
    const previousCounts = await countRows(target.database);
    writeFileSync(filePath, Buffer.from(validBytes).fill(byte, offset, offset + 1));

    const error = await target.restoreBackup(filePath).catch((reason: unknown) => reason);

    const expectedCounts =
      error instanceof UserError ? previousCounts : await countRows(source.database);
    expect(await countRows(target.database)).toEqual(expectedCounts);
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
