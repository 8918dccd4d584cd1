import type * as tables from './schema';

export type Article = typeof tables.articles.$inferSelect;
export type ArticleContent = typeof tables.articleContents.$inferSelect;
export type Episode = typeof tables.episodes.$inferSelect;
export type Feed = typeof tables.feeds.$inferSelect;
export type FilterRule = typeof tables.filterRules.$inferSelect;
export type Folder = typeof tables.folders.$inferSelect;
export type QueueItem = typeof tables.queueItems.$inferSelect;
export type Summary = typeof tables.summaries.$inferSelect;
export type SyncAccount = typeof tables.syncAccounts.$inferSelect;
export type Tag = typeof tables.tags.$inferSelect;

/** Identifies something that can be queued and played. */
export type QueueRef = Pick<QueueItem, 'refType' | 'refId'>;
export type RefType = QueueItem['refType'];
