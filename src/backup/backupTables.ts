import { integer, type SQLiteTable, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import * as tables from '../database/schema';

/** The library's tables that a backup copies. Each comes after the tables that it refers to. */
export const LIBRARY_TABLES: SQLiteTable[] = [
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

/** The text of the search index. */
export const searchText = sqliteTable('search_text', {
  articleId: integer().notNull(),
  title: text().notNull(),
  body: text().notNull(),
});

/** The highest id that each table has used. */
export const idSequences = sqliteTable('id_sequences', {
  name: text().notNull(),
  seq: integer().notNull(),
});

/** The tables of a backup file, apart from its manifest. */
export const BACKUP_TABLES = [...LIBRARY_TABLES, searchText, idSequences];
