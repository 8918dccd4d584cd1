import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import fc from 'fast-check';
import { isIdColumn, LIBRARY_TABLES } from '../../src/backup/backupTables';
import { appendChecksum } from '../../src/backup/checksum';
import { replaceLibrary } from '../../src/backup/replaceLibrary';
import { validateBackup } from '../../src/backup/validateBackup';
import { writeBackup } from '../../src/backup/writeBackup';
import { createDatabase, type Database } from '../../src/database/createDatabase';
import { ID_LIST_COLUMNS } from '../../src/database/schemaRoles';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';
import { createTemporaryFileStore } from './backupFixtures';

const ROW_NUMBERS = [1, 2, 3];

/** Row `rowNumber` of each table has that id and refers to the rows with that id. */
function createValueArbitrary(column: SQLiteColumn, rowNumber: number): fc.Arbitrary<unknown> {
  if (isIdColumn(column) || (column.primary && column.dataType === 'number')) {
    return fc.constant(rowNumber);
  }
  const arbitraries: Record<string, fc.Arbitrary<unknown>> = {
    boolean: fc.boolean(),
    date: fc.nat().map((time) => new Date(time)),
    json: fc.array(fc.nat()),
    number: fc.nat(),
    string: fc.string({ unit: 'grapheme' }).map((text) => `${rowNumber} ${text}`),
  };
  const arbitrary = column.enumValues
    ? fc.constantFrom(...column.enumValues)
    : arbitraries[column.dataType]!;
  return column.notNull ? arbitrary : fc.option(arbitrary);
}

function createRowsArbitrary(table: SQLiteTable) {
  const columns = Object.entries(getTableColumns(table));
  const createRowArbitrary = (rowNumber: number) =>
    fc.record(
      Object.fromEntries(
        columns.map(([key, column]) => [key, createValueArbitrary(column, rowNumber)]),
      ),
    );
  return fc.tuple(...ROW_NUMBERS.map(createRowArbitrary));
}

/** Omits the columns that a restore resets to sign an account out. */
async function readTables(database: Database) {
  const tables = await Promise.all(LIBRARY_TABLES.map((table) => database.select().from(table)));
  return tables.map((rows) =>
    rows.map((row) =>
      'secretRef' in row ? { ...row, secretRef: null, status: null, errorCode: null } : row,
    ),
  );
}

/** Uses no services, which would act on the random rows. */
async function copyThroughBackup(source: Database, target: Database) {
  const fileStore = createTemporaryFileStore();
  await writeBackup(source, fileStore.getPath('backup'), {
    createdAt: new Date(),
    preferences: {},
  });
  await appendChecksum(fileStore, 'backup');
  const backup = await validateBackup(fileStore, 'backup');
  await replaceLibrary({ database: target, preferenceStores: [] }, backup);
}

test('every column that is named like a row id has a foreign key or is in schemaRoles.ts', () => {
  const undeclaredNames = LIBRARY_TABLES.flatMap((table) =>
    Object.entries(getTableColumns(table))
      .filter(([key, column]) => /Ids?$/.test(key) && column.dataType !== 'string')
      .filter(([, column]) => !isIdColumn(column) && !ID_LIST_COLUMNS.includes(column))
      .map(([key]) => `${getTableName(table)}.${key}`),
  );

  expect(undeclaredNames).toEqual([]);
});

test('preserves every column of every table', async () => {
  const property = fc.asyncProperty(
    fc.tuple(...LIBRARY_TABLES.map(createRowsArbitrary)),
    async (rowsByTable) => {
      const source = createDatabase(createNodeSqlDriver());
      const target = createDatabase(createNodeSqlDriver());
      for (const [index, table] of LIBRARY_TABLES.entries()) {
        await source.database.insert(table).values(rowsByTable[index]!);
      }

      await copyThroughBackup(source.database, target.database);

      expect(await readTables(target.database)).toEqual(await readTables(source.database));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 15 });
});
