import { and, eq, getTableName, ne, sql } from 'drizzle-orm';
import { createQueryBuilder, type Database } from '../database/createDatabase';
import migrations from '../database/migrations.generated.json';
import { feeds } from '../database/schema';
import { getRootCause } from '../utils/storageErrors';
import { UserError } from '../utils/userError';
import { countBackupRows, runWithAttachedBackup } from './attachedBackup';
import {
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  manifestHeaderSchema,
  manifestSchema,
} from './backupFormat';
import { BACKUP_TABLES } from './backupTables';
import { verifyChecksum } from './checksum';
import type { DatabaseFileStore } from './databaseFileStore';
import { isValidRow } from './isValidRow';
import { type BackupFile, upgradeBackup } from './upgradeBackup';

export interface ValidatedBackup extends BackupFile {
  /** Unlike the manifest's row count, it omits deleted feeds and the feed of manual articles. */
  subscribedFeedCount: number;
}

const MAX_MANIFEST_BYTES = 2_000_000;
const FOREIGN_MESSAGE = 'This file isn’t an Earshot backup.';
const DAMAGED_MESSAGE = 'This backup is incomplete or damaged.';
const NEWER_MESSAGE = 'This backup is from a newer Earshot. Update the app to restore it.';

/**
 * Checks the file called `name` and upgrades it to the current schema. Throws a `UserError` that
 * names its fault if it has one. It uses its own connection, so the library plays no part.
 */
export async function validateBackup(
  fileStore: DatabaseFileStore,
  name: string,
): Promise<ValidatedBackup> {
  const checksum = await verifyChecksum(fileStore, name);
  if (checksum === 'invalid') throw new UserError(DAMAGED_MESSAGE);

  const driver = fileStore.openDatabase('validation.db');
  const database = createQueryBuilder(driver);
  try {
    const path = fileStore.getPath(name);
    const manifest = await runWithAttachedBackup(database, path, () => validateStructure(database));
    if (checksum === 'missing' && manifest.formatVersion > 1) throw new UserError(DAMAGED_MESSAGE);
    const backup = await upgradeBackup(fileStore, { path, manifest });
    return await runWithAttachedBackup(database, backup.path, async () => {
      await validateRows(database, backup.manifest);
      const isSubscribed = and(eq(feeds.subscribed, true), ne(feeds.kind, 'manual'));
      const subscribedFeedCount = await countBackupRows(database, feeds, isSubscribed);
      return { ...backup, subscribedFeedCount };
    });
  } catch (error) {
    if (error instanceof UserError) throw error;
    const isOtherFormat = String(getRootCause(error)).includes('not a database');
    throw new UserError(isOtherFormat ? FOREIGN_MESSAGE : DAMAGED_MESSAGE, { cause: error });
  } finally {
    await driver.closeConnection();
  }
}

/** Runs the checks that hold for every schema version, and returns the manifest. */
async function validateStructure(database: Database): Promise<BackupManifest> {
  const entries = await database.values<[name: string, rootPage: number]>(
    sql`select name, rootpage from backup.sqlite_schema`,
  );
  const hasManifest = entries.some(([name]) => name === 'manifest');
  // Only a stored table has a root page. Reading a view might never end.
  const hasOnlyTables = entries.every(([, rootPage]) => rootPage > 0);
  if (!hasManifest || !hasOnlyTables) throw new UserError(FOREIGN_MESSAGE);

  const manifest = await readManifest(database);
  const [checkResult] = await database.get<[string]>(sql`pragma backup.quick_check(1)`);
  if (checkResult !== 'ok') throw new UserError(DAMAGED_MESSAGE);
  for (const [tableName, expectedCount] of Object.entries(manifest.rowCounts)) {
    const rowCount = await countBackupRows(database, sql.identifier(tableName));
    if (rowCount !== expectedCount) throw new UserError(DAMAGED_MESSAGE);
  }
  return manifest;
}

async function readManifest(database: Database): Promise<BackupManifest> {
  const [json] = await database.get<[string]>(
    sql`select json from backup.manifest where octet_length(json) <= ${MAX_MANIFEST_BYTES} limit 1`,
  );
  const content: unknown = JSON.parse(json);
  const header = manifestHeaderSchema.safeParse(content).data;
  if (!header) throw new UserError(FOREIGN_MESSAGE);
  if (header.formatVersion > BACKUP_FORMAT_VERSION) throw new UserError(NEWER_MESSAGE);
  const manifest = manifestSchema.parse(content);
  if (manifest.schemaVersion > migrations.length) throw new UserError(NEWER_MESSAGE);
  return manifest;
}

async function validateRows(database: Database, { rowCounts }: BackupManifest): Promise<void> {
  for (const table of BACKUP_TABLES) {
    const rowCount = rowCounts[getTableName(table)];
    // A restore reads each table by ranges of rowids, from 1 to the row count.
    const isRestorable = and(sql`rowid between 1 and ${rowCount ?? 0}`, isValidRow(table));
    const restorableCount = await countBackupRows(database, table, isRestorable);
    if (restorableCount !== rowCount) throw new UserError(DAMAGED_MESSAGE);
  }
}
