import { sql } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';
import { UserError } from '../utils/userError';
import {
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  countBackupRows,
  manifestHeaderSchema,
  manifestSchema,
  runWithAttachedBackup,
} from './backupFormat';

/** A longer manifest is truncated, and so fails to parse. */
const MAX_MANIFEST_LENGTH = 100_000;
const FOREIGN_MESSAGE = 'This file isn’t an Earshot backup.';
const DAMAGED_MESSAGE = 'This backup is incomplete or damaged.';
const NEWER_MESSAGE = 'This backup is from a newer Earshot. Update the app to restore it.';

/** Returns the manifest of the backup at `path`, or throws a `UserError` that names its fault. */
export async function validateBackup(database: Database, path: string): Promise<BackupManifest> {
  try {
    return await runWithAttachedBackup(database, path, async () => {
      await validateSchema(database);
      const manifest = await readManifest(database);
      await validateContent(database, manifest);
      return manifest;
    });
  } catch (error) {
    if (error instanceof UserError) throw error;
    // Drizzle wraps the driver's error, which is SQLITE_NOTADB for a file of any other format.
    const isOtherFormat = error instanceof Error && String(error.cause).includes('not a database');
    throw new UserError(isOtherFormat ? FOREIGN_MESSAGE : DAMAGED_MESSAGE, { cause: error });
  }
}

/** Accepts only stored tables, which have a root page: reading a view might never end. */
async function validateSchema(database: Database): Promise<void> {
  const entries = await database.values<[string, number]>(
    sql`select name, rootpage from backup.sqlite_schema`,
  );
  const hasManifest = entries.some(([name]) => name === 'manifest');
  const hasOnlyTables = entries.every(([, rootPage]) => rootPage > 0);
  if (!hasManifest || !hasOnlyTables) throw new UserError(FOREIGN_MESSAGE);
}

async function readManifest(database: Database): Promise<BackupManifest> {
  const [json] = await database.get<[string]>(
    sql`select substr(json, 1, ${MAX_MANIFEST_LENGTH}) from backup.manifest limit 1`,
  );
  const manifest: unknown = JSON.parse(json);
  const header = manifestHeaderSchema.safeParse(manifest).data;
  if (!header) throw new UserError(FOREIGN_MESSAGE);
  if (header.formatVersion > BACKUP_FORMAT_VERSION) throw new UserError(NEWER_MESSAGE);
  return manifestSchema.parse(manifest);
}

async function validateContent(database: Database, { rowCounts }: BackupManifest): Promise<void> {
  const [checkResult] = await database.get<[string]>(sql`pragma backup.quick_check(1)`);
  if (checkResult !== 'ok') throw new UserError(DAMAGED_MESSAGE);
  for (const [tableName, expectedCount] of Object.entries(rowCounts)) {
    const rowCount = await countBackupRows(database, tableName);
    if (rowCount !== expectedCount) throw new UserError(DAMAGED_MESSAGE);
  }
}
