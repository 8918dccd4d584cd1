import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as tables from '../database/schema';

/** The tables that a backup holds. Each comes after the tables that it refers to. */
export const BACKUP_TABLES: SQLiteTable[] = [
  tables.syncAccounts,
  tables.folders,
  tables.tags,
  tables.summaries,
  tables.feeds,
  tables.filterRules,
  tables.showPrefs,
  tables.episodes,
  tables.articles,
  tables.articleContents,
  tables.articleTags,
  tables.prunedArticles,
  tables.hideRuleMatches,
  tables.markReadRuleMatches,
  tables.queueItems,
  tables.narrationPositions,
  tables.outboxChanges,
  tables.pendingSubscriptions,
  tables.pendingUnsubscriptions,
  tables.downloadedItems,
  tables.syncSnapshots,
];
