import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as schema from './schema';

/** The tables that describe this device or its files. A backup copies every other table. */
export const DEVICE_TABLES: SQLiteTable[] = [
  schema.entitlements,
  schema.episodeDownloads,
  schema.episodeTranscripts,
  schema.offlineSaves,
  schema.pendingRestores,
  schema.retentionCheckpoints,
  schema.searchIndexStates,
];

/** The columns that hold a row's id although they have no foreign key. */
export const UNCONSTRAINED_ID_COLUMNS: SQLiteColumn[] = [
  schema.filterRules.appliedThroughId,
  schema.queueItems.refId,
];

/** The columns that hold a JSON array of row ids. */
export const ID_LIST_COLUMNS: SQLiteColumn[] = [
  schema.headlineRuns.articleIds,
  schema.summaries.articleIds,
];
