import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { searchArticles } from '../../src/database/repositories/articleRepository';
import { createReleasedDatabase } from '../database/createReleasedDatabase';
import { createDevice, createDeviceWithArticle, editBackup } from './backupFixtures';

const FOREIGN = 'isn’t an Earshot backup';
const DAMAGED = 'damaged';
const CHECKSUM_BYTES = 44;

/** Returns a device with rows in every table, and the path of its backup. */
async function createValidBackup() {
  const source = await createDevice({ sqlDriver: await createReleasedDatabase() });
  return { source, filePath: await source.exportBackup() };
}

function editFile(statements: string) {
  return (filePath: string) => editBackup(filePath, statements);
}

function editManifest(jsonPath: string, value: string) {
  return editFile(`UPDATE manifest SET json = json_set(json, '${jsonPath}', ${value})`);
}

function resizeFile(computeByteCount: (byteCount: number) => number) {
  return (filePath: string) => truncateSync(filePath, computeByteCount(statSync(filePath).size));
}

function overwriteText(text: string) {
  return (filePath: string) => {
    const bytes = readFileSync(filePath);
    writeFileSync(filePath, bytes.fill(0, bytes.indexOf(text), bytes.indexOf(text) + text.length));
  };
}

test.each([
  ['a text file', (filePath: string) => writeFileSync(filePath, 'Text. '.repeat(100)), FOREIGN],
  ['an empty file', resizeFile(() => 0), FOREIGN],
  ['another SQLite database', editFile('DROP TABLE manifest'), FOREIGN],
  ['a file with a view', editFile('CREATE VIEW extra AS SELECT 1'), FOREIGN],
  ['a file over 4 GB', resizeFile(() => 4 * 1024 ** 3 + 1), 'too large'],
  ['a newer backup', editManifest('$.formatVersion', '99'), 'newer Earshot'],
  ['a backup of a newer schema', editManifest('$.schemaVersion', '999'), 'newer Earshot'],
  ['a backup without its checksum', resizeFile((byteCount) => byteCount - CHECKSUM_BYTES), DAMAGED],
  ['zeros in the text of an article', overwriteText('Night ferry'), DAMAGED],
  ['half of a backup', resizeFile((byteCount) => byteCount / 2), DAMAGED],
  ['a backup without its last bytes', resizeFile((byteCount) => byteCount - 9), DAMAGED],
  ['an oversized manifest', editManifest('$.extra', 'hex(zeroblob(1000000))'), DAMAGED],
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
  ['a repeated guid', editFile("UPDATE articles SET guid = 'repeated'"), DAMAGED],
])('refuses %s and keeps the library', async (_description, damageFile, expectedMessage) => {
  const { filePath } = await createValidBackup();
  const target = await createDeviceWithArticle('Night trains');
  await damageFile(filePath);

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

describe('a single changed bit', () => {
  async function createBitFlipCheck() {
    const { source, filePath } = await createValidBackup();
    const validBytes = readFileSync(filePath);
    async function expectRefusal(bitIndex: number) {
      const bytes = Buffer.from(validBytes);
      bytes[Math.floor(bitIndex / 8)]! ^= 1 << (bitIndex % 8);
      writeFileSync(filePath, bytes);
      await expect(source.pickBackup(filePath)).rejects.toThrow(DAMAGED);
    }
    return { bitCount: validBytes.length * 8, expectRefusal };
  }

  test('is refused anywhere in the file', async () => {
    const { bitCount, expectRefusal } = await createBitFlipCheck();

    const property = fc.asyncProperty(fc.nat(bitCount - 1), expectRefusal);

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('is refused at every position of the checksum itself', async () => {
    const { bitCount, expectRefusal } = await createBitFlipCheck();

    for (let index = bitCount - CHECKSUM_BYTES * 8; index < bitCount; index += 1) {
      await expectRefusal(index);
    }
  });
});
