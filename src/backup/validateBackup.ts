import { and, eq, getTableName, ne, sql } from 'drizzle-orm';
import type { Database } from '../database/createDatabase';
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
import { isValidRow } from './isValidRow';

export interface ValidatedBackup {
  path: string;
  manifest: BackupManifest;
  /** Unlike the manifest's row count, it omits deleted feeds and the feed of manual articles. */
  subscribedFeedCount: number;
}

const MAX_MANIFEST_BYTES = 100_000;
const FOREIGN_MESSAGE = 'This file isn’t an Earshot backup.';
const DAMAGED_MESSAGE = 'This backup is incomplete or damaged.';
const NEWER_MESSAGE = 'This backup is from a newer Earshot. Update the app to restore it.';

/** Checks the file at `path`, and throws a `UserError` that names its fault if it has one. */
export async function validateBackup(database: Database, path: string): Promise<ValidatedBackup> {
  try {
    return await runWithAttachedBackup(database, path, async () => {
      await validateSchema(database);
      const manifest = await readManifest(database);
      await validateRows(database, manifest);
      const isSubscribed = and(eq(feeds.subscribed, true), ne(feeds.kind, 'manual'));
      const subscribedFeedCount = await countBackupRows(database, feeds, isSubscribed);
      return { path, manifest, subscribedFeedCount };
    });
  } catch (error) {
    if (error instanceof UserError) throw error;
    const isOtherFormat = String(getRootCause(error)).includes('not a database');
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
    sql`select json from backup.manifest where octet_length(json) <= ${MAX_MANIFEST_BYTES} limit 1`,
  );
  const manifest: unknown = JSON.parse(json);
  const header = manifestHeaderSchema.safeParse(manifest).data;
  if (!header) throw new UserError(FOREIGN_MESSAGE);
  if (header.formatVersion > BACKUP_FORMAT_VERSION) throw new UserError(NEWER_MESSAGE);
  return manifestSchema.parse(manifest);
}

async function validateRows(database: Database, { rowCounts }: BackupManifest): Promise<void> {
  const [checkResult] = await database.get<[string]>(sql`pragma backup.quick_check(1)`);
  if (checkResult !== 'ok') throw new UserError(DAMAGED_MESSAGE);

  for (const table of BACKUP_TABLES) {
    const rowCount = await countBackupRows(database, table);
    // A restore reads each table by ranges of rowids, from 1 to the row count.
    const isRestorable = and(sql`rowid between 1 and ${rowCount}`, isValidRow(table));
    const restorableCount = await countBackupRows(database, table, isRestorable);
    const isComplete = rowCount === rowCounts[getTableName(table)] && rowCount === restorableCount;
    if (!isComplete) throw new UserError(DAMAGED_MESSAGE);
  }
}
