import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { type SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import fc from 'fast-check';
import { LIBRARY_TABLES } from '../../src/backup/backupTables';
import type { Database } from '../../src/database/createDatabase';
import * as schema from '../../src/database/schema';
import { createDevice } from './backupFixtures';

/** These describe the device: its purchase, its downloaded files and its unfinished restore. */
const DEVICE_TABLES = [
  schema.entitlements,
  schema.episodeDownloads,
  schema.offlineSaves,
  schema.pendingRestores,
];
const ROW_NUMBERS = [1, 2, 3];

/** Row `rowNumber` of each table has that id and refers to the rows with that id. */
function createValueArbitrary(
  key: string,
  column: SQLiteColumn,
  rowNumber: number,
): fc.Arbitrary<unknown> {
  if (column.dataType === 'number' && /^id$|Id$/.test(key)) return fc.constant(rowNumber);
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
        columns.map(([key, column]) => [key, createValueArbitrary(key, column, rowNumber)]),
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

test('covers every table that is not specific to the device', () => {
  const schemaTables = Object.values(schema).filter((value) => is(value, SQLiteTable));

  const coveredNames = [...LIBRARY_TABLES, ...DEVICE_TABLES].map(getTableName);

  expect(coveredNames.sort()).toEqual(schemaTables.map(getTableName).sort());
});

test('preserves every column of every table', async () => {
  const property = fc.asyncProperty(
    fc.tuple(...LIBRARY_TABLES.map(createRowsArbitrary)),
    async (rowsByTable) => {
      const [source, target] = [await createDevice(), await createDevice()];
      for (const [index, table] of LIBRARY_TABLES.entries()) {
        await source.database.insert(table).values(rowsByTable[index]!);
      }

      await target.restoreBackup(await source.exportBackup());

      expect(await readTables(target.database)).toEqual(await readTables(source.database));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 15 });
});
